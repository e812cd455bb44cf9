.top-bar {
  display: flex;
  flex: none;
  align-items: center;
  gap: 8px;
  min-height: calc(var(--button-height) + 8px);
  padding: 4px var(--edge-right) 4px var(--edge-left);
}

.brand {
  display: flex;
  flex: 1;
  align-items: center;
  gap: 10px;
  font-size: 18px;
  font-weight: 700;
  letter-spacing: -0.02em;
}

.brand::before {
  content: "";
  width: 32px;
  height: 32px;
  background: url("../../assets/brand/mark.svg");
}

.shows-title .brand {
  display: none;
}

.top-bar-title {
  flex: 1;
}

.top-bar:not(.shows-title) .top-bar-title {
  position: absolute;
  width: 1px;
  opacity: 0;
}

.top-bar-title > * {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.top-bar-title h1 {
  font-size: 1rem;
  font-weight: 600;
  letter-spacing: -0.01em;
}

.top-bar .icon-button {
  background: var(--card);
  box-shadow: var(--shadow);
}

/* Notices, outcomes and /verify: a column of cards. */
.card-layout {
  max-width: 30rem;
  margin: 0 auto;
}

.card-layout main {
  padding: 4px 16px 32px;
}

.card-layout .top-bar {
  padding-inline: 16px;
}

@media (min-width: 700px) and (min-height: 700px) {
  .card-layout {
    padding-top: 6vh;
  }
}

/* Signing: only the document and the panel scroll. ui/visualViewport.ts sets the variables. */
.document-layout {
  position: fixed;
  inset: var(--viewport-top, 0) 0 auto;
  display: flex;
  flex-direction: column;
  height: var(--viewport-height, 100%);
}

.document-layout main {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
}

.viewer {
  position: relative;
  flex: 1;
}

.panel {
  position: relative;
  z-index: 1;
  display: grid;
  flex: none;
  grid-auto-rows: max-content;
  gap: var(--gap);
  order: 1;
  max-height: 78%;
  padding: calc(var(--gap) + 6px) var(--edge-right) var(--edge-bottom)
    var(--edge-left);
  overflow-y: auto;
  border-radius: 24px 24px 0 0;
  background: var(--card);
  box-shadow: 0 -4px 24px rgb(0 0 0 / 12%);
  overscroll-behavior: contain;
}

/* The viewport extends behind the panel's rounded corners. */
.viewport {
  position: absolute;
  inset: 0 0 -24px;
  padding: 4px 16px 0 var(--edge-left);
}

.offline-banner {
  position: absolute;
  inset: 8px 16px auto;
  display: flex;
  justify-content: center;
  pointer-events: none;
}

.offline-banner .banner {
  box-shadow: var(--shadow);
}

@media (min-width: 560px) and (orientation: landscape) {
  .document-layout main {
    flex-direction: row;
  }

  .viewport {
    bottom: 0;
  }

  .panel {
    align-self: flex-start;
    width: clamp(288px, 40%, 380px);
    max-height: calc(100% - 12px);
    margin: 4px var(--edge-right) 0 12px;
    padding: calc(var(--gap) + 4px) 16px;
    border-radius: 16px;
    box-shadow: var(--shadow);
  }
}

@media (min-width: 1340px) {
  .document-layout {
    max-width: 1340px;
    margin: 0 auto;
  }
}
