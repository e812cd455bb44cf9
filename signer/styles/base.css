:root {
  --system-font: system-ui, -apple-system, "Segoe UI", Roboto, sans-serif;
  --target: 48px;
  --button-height: 56px;
  --gap: 12px;
  --edge-left: max(16px, env(safe-area-inset-left));
  --edge-right: max(16px, env(safe-area-inset-right));
  --edge-bottom: max(16px, env(safe-area-inset-bottom));
  --shadow: 0 1px 3px rgb(0 0 0 / 8%);
  color-scheme: only light;
  text-size-adjust: 100%;
}

@media (max-height: 640px) {
  :root {
    --button-height: 48px;
    --gap: 8px;
    --edge-bottom: max(12px, env(safe-area-inset-bottom));
  }
}

*,
::before,
::after {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
}

body {
  background: var(--screen);
  color: var(--text);
  font: 1rem / 1.4 var(--system-font);
  overflow-wrap: break-word;
  touch-action: manipulation;
  /* iOS Safari applies :active only below a touch listener. */
  -webkit-tap-highlight-color: rgb(0 0 0 / 8%);
}

.has-web-font {
  font-family: Inter, var(--system-font);
}

h1,
h2 {
  font-size: 1.375rem;
  line-height: 1.25;
  letter-spacing: -0.02em;
}

strong {
  color: var(--text);
  font-weight: 600;
}

a,
button,
input,
textarea {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  text-decoration: none;
}

button,
label {
  cursor: pointer;
}

:focus-visible {
  outline: 2px solid var(--text);
  outline-offset: 2px;
}

[tabindex="-1"]:focus {
  outline: 0;
}

[role="alert"]:empty,
.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

.stack {
  display: grid;
  gap: var(--gap);
}

.muted {
  color: var(--muted);
}

.caption,
.footnote {
  color: var(--muted);
  font-size: 0.8125rem;
}

@keyframes pulse {
  to {
    opacity: 0.5;
  }
}

@media (prefers-reduced-motion: reduce) {
  :root {
    --motion: 0;
  }
}
