.button,
.icon-button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-width: var(--target);
  min-height: var(--target);
  border: 1px solid transparent;
  border-radius: 16px;
  font-weight: 600;
  line-height: 1.2;
  text-align: center;
  user-select: none;
}

.button {
  padding: 4px 12px;
}

.button-primary,
.button-secondary {
  min-height: var(--button-height);
  font-weight: 700;
}

.button-primary {
  background: var(--accent);
  color: var(--card);
}

.button-secondary {
  background: var(--accent-tint);
  color: var(--accent);
}

.button-text {
  color: var(--accent);
  font-size: 0.9375rem;
}

.button-quiet {
  --icon-size: 18px;
  color: var(--muted);
  font-size: 0.9375rem;
}

.icon-button {
  --icon-size: 22px;
  flex: none;
  background: var(--accent-tint);
  color: var(--accent);
}

button[aria-disabled="true"] {
  background: var(--muted-tint);
  color: var(--muted);
  cursor: default;
}

@media (hover: hover) {
  :is(a, button, .option):not([aria-disabled="true"]):hover {
    filter: brightness(0.96);
  }
}

:is(a, button, .option):not([aria-disabled="true"]):active {
  filter: brightness(0.88);
}

.input-label {
  display: grid;
  gap: 6px;
  color: var(--muted);
  font-size: 0.8125rem;
}

/* iOS Safari zooms the page when an input with a font size under 16px takes the focus. */
.text-input {
  width: 100%;
  min-height: var(--button-height);
  padding: 11px 14px;
  border: 1px solid var(--inactive);
  border-radius: 12px;
  color: var(--text);
  font-size: max(16px, 1rem);
  outline-offset: -1px;
  resize: none;
}

.text-input::placeholder {
  color: var(--muted);
  opacity: 1;
}

.option {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: var(--button-height);
  padding: 8px 14px;
  border-radius: 12px;
  background: var(--screen);
  font-size: 0.9375rem;
}

.option input {
  display: grid;
  flex: none;
  place-content: center;
  width: 26px;
  height: 26px;
  border: 2px solid var(--inactive);
  border-radius: 8px;
  background: var(--card);
  appearance: none;
  cursor: inherit;
}

.option [type="radio"] {
  border-radius: 50%;
}

.option [type="radio"]:checked {
  border: 8px solid var(--accent);
}

.option [type="checkbox"]:checked {
  border-color: var(--accent);
  background: var(--accent);
}

.option [type="checkbox"]:checked::before {
  content: "";
  width: 13px;
  height: 7px;
  border: solid var(--card);
  border-width: 0 0 2px 2px;
  transform: translateY(-2px) rotate(-45deg);
}

.pills {
  display: flex;
  border-radius: 999px;
  background: var(--screen);
}

.pill {
  position: relative;
  flex: 1;
}

.pill input {
  position: absolute;
  width: 100%;
  height: 100%;
  border-radius: 999px;
  appearance: none;
  cursor: inherit;
}

.pill span {
  display: grid;
  place-content: center;
  min-height: var(--target);
  border: 4px solid var(--screen);
  border-radius: 999px;
  color: var(--muted);
  font-weight: 600;
}

.pill :checked + span {
  background: var(--text);
  color: var(--card);
}
