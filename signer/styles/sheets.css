/* The dialog is its own backdrop, so that it can fade out after it has closed. */
.sheet {
  position: fixed;
  inset: var(--viewport-top, 0) 0 auto;
  z-index: 2;
  display: flex;
  align-items: flex-end;
  justify-content: center;
  width: 100%;
  max-width: none;
  height: var(--viewport-height, 100%);
  max-height: none;
  padding: 16px 0 0;
  overflow: clip;
  border: 0;
  background: rgb(0 0 0 / 45%);
  color: inherit;
  animation: fade-in calc(300ms * var(--motion, 1));
}

.sheet::backdrop {
  background: none;
}

.sheet-body {
  display: grid;
  grid-auto-rows: max-content;
  gap: var(--gap);
  width: min(100%, 32rem);
  max-height: 100%;
  padding: 0 16px var(--edge-bottom);
  overflow-y: auto;
  border-radius: 24px 24px 0 0;
  background: var(--card);
  overscroll-behavior: contain;
  animation: slide-in calc(300ms * var(--motion, 1))
    cubic-bezier(0.2, 0.8, 0.2, 1);
}

.sheet:not([open]) {
  pointer-events: none;
  animation: fade-out calc(200ms * var(--motion, 1)) forwards;
}

.sheet:not([open]) .sheet-body {
  animation: slide-out calc(200ms * var(--motion, 1)) ease-in forwards;
}

@keyframes fade-in {
  from {
    background: transparent;
  }
}

@keyframes fade-out {
  to {
    opacity: 0;
  }
}

@keyframes slide-in {
  from {
    transform: translateY(var(--slide-distance, 100%));
  }
}

@keyframes slide-out {
  to {
    transform: translateY(var(--slide-distance, 100%));
  }
}

.sheet-header {
  position: sticky;
  top: 0;
  z-index: 1;
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  margin-bottom: -4px;
  padding: var(--gap) 0 4px;
  background: var(--card);
}

.sheet-header .icon-button {
  --icon-size: 18px;
  margin-right: -6px;
  border: 6px solid var(--card);
  border-radius: 50%;
}

.menu-item {
  display: flex;
  align-items: center;
  gap: 14px;
  width: 100%;
  min-height: var(--button-height);
  border-bottom: 1px solid var(--border);
  font-weight: 600;
  text-align: start;
}

.menu-item .icon {
  color: var(--accent);
}

.prose h3 {
  margin: 16px 0 2px;
  font-size: 1rem;
  font-weight: 600;
}

.prose h3 + p {
  color: var(--muted);
  font-size: 0.9375rem;
}

/* Both editors have this height, so that switching does not move the tabs. */
.adopt-editor {
  display: grid;
  min-height: calc((min(100vw, 32rem) - 32px) * 9 / 16 + var(--target));
}

.adopt-editor .stack {
  grid-template-rows: auto 1fr;
}

.adopt-footer [role="alert"]:not(:empty) + .caption {
  display: none;
}

.pad {
  position: relative;
  aspect-ratio: 16 / 9;
  border-radius: 16px;
  background: var(--screen);
  box-shadow: inset 0 0 0 1px var(--inactive);
  user-select: none;
}

.pad canvas {
  position: absolute;
  width: 100%;
  height: 100%;
  cursor: crosshair;
}

.pad-hint {
  position: absolute;
  inset: 74% 7% auto;
  padding-top: 8px;
  border-top: 1px solid var(--inactive);
  color: var(--muted);
  font-size: 13px;
  text-align: center;
}

.has-ink .pad-hint {
  font-size: 0;
}

.pad-actions {
  display: flex;
  justify-content: space-between;
}

.ink-styles {
  display: grid;
  gap: 8px;
}

.ink-style {
  color: var(--ink);
  font-size: 34px;
  line-height: 1.1;
}

@media (min-width: 560px) and (min-height: 501px) {
  .sheet {
    --slide-distance: 24px;
    align-items: center;
    padding: 24px;
  }

  .sheet-body {
    border-radius: 24px;
  }
}

/* A phone on its side: the pad takes the full height, with the controls beside it. */
@media (min-width: 560px) and (max-height: 500px) {
  .adopt-sheet {
    padding: 0;
  }

  .adopt-sheet .sheet-body {
    grid-template: auto auto 1fr / 1fr 14rem;
    column-gap: 20px;
    width: 100%;
    height: 100%;
    padding: 0 var(--edge-right) var(--edge-bottom) var(--edge-left);
    border-radius: 0;
  }

  .adopt-editor {
    grid-area: 1 / 1 / -1;
    align-items: center;
    min-height: 0;
    padding-top: 12px;
  }

  .adopt-footer {
    align-self: end;
  }

  .draw-editor {
    width: min(100%, (var(--viewport-height, 100dvh) - 84px) * 16 / 9);
    margin: 0 auto;
  }
}
