.viewport {
  overflow: auto;
  outline-offset: -2px;
  isolation: isolate;
  overflow-anchor: none;
  overscroll-behavior: contain;
  touch-action: pan-x pan-y;
  user-select: none;
  -webkit-tap-highlight-color: transparent;
}

/* viewer/camera.ts sets --page-width, and relies on every length inside scaling with it. */
.pages {
  width: var(--page-width, min(100%, 880px));
  margin: 0 auto;
}

.pages::after {
  content: "";
  display: block;
  padding-top: 22%;
}

.page {
  position: relative;
  margin-bottom: 3%;
  border-radius: 4px;
  background: var(--card);
  box-shadow: 0 1px 6px rgb(0 0 0 / 12%);
}

.page-content {
  position: absolute;
  inset: 0;
  display: flex;
  align-items: center;
  justify-content: center;
}

.page-image {
  display: block;
  width: 100%;
  height: 100%;
  border-radius: 4px;
  pointer-events: none;
}

.page-skeleton {
  width: 80%;
  height: 84%;
  background:
    linear-gradient(var(--muted-tint) 45%, transparent 0) 0 0 / 100% 4%;
  animation: pulse calc(1s * var(--motion, 1)) infinite alternate;
}

/* Sticky on every side, so that it is in view whichever part of the page is. */
.page-failure {
  position: sticky;
  inset: 56px 90px;
  display: grid;
  gap: 8px;
}

/* --x and --y locate the centre on the page. --width and --height are in page widths. */
.field {
  position: absolute;
  top: calc(var(--y) * 100%);
  left: calc(var(--x) * 100%);
  display: grid;
  place-content: center;
  width: max-content;
  min-width: var(--target);
  min-height: var(--target);
  border-radius: 10px;
  transform: translate(-50%, -50%);
}

.field-box {
  --icon-size: 100%;
  --line-width: clamp(1px, var(--page-width) / 450, 2px);
  display: flex;
  align-items: center;
  justify-content: center;
  width: calc(var(--page-width) * var(--width));
  height: calc(var(--page-width) * var(--height));
  border-radius: calc(var(--page-width) / 180);
  background: var(--party-tint);
  color: var(--party);
  font-size: calc(var(--page-width) * var(--font-size));
  font-weight: 600;
  line-height: 1.2;
  outline: var(--line-width) solid var(--party);
  outline-offset: calc(var(--line-width) / -2);
}

.is-optional .field-box {
  outline-style: dashed;
}

.is-filled .field-box {
  align-items: flex-end;
  justify-content: flex-start;
  color: var(--ink);
  font-weight: 400;
  text-align: start;
  outline-color: transparent;
}

.field-date {
  pointer-events: none;
}

.field-date .field-box {
  background: none;
  outline: 0;
}

.is-current {
  z-index: 1;
}

.is-current .field-box {
  outline-color: var(--party);
  box-shadow: 0 0 0 calc(var(--line-width) * 4) var(--party-tint);
}

.ink {
  display: block;
  width: 100%;
  height: 100%;
  object-fit: contain;
  object-position: left;
  pointer-events: none;
}

.field .ink {
  object-position: left bottom;
  animation: write calc(280ms * var(--motion, 1)) ease-out;
}

.field-initials .ink {
  object-position: center bottom;
}

@keyframes write {
  from {
    clip-path: inset(0 100% 0 0);
  }
  to {
    clip-path: inset(0);
  }
}
