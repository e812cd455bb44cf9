.panel-skeleton span {
  height: var(--button-height);
  border-radius: 16px;
  background: var(--screen);
  animation: pulse calc(1s * var(--motion, 1)) infinite alternate;
}

.panel-skeleton > :nth-child(1) {
  width: 70%;
  height: 44px;
}

.panel-skeleton > :nth-child(2) {
  width: 85%;
}

.panel-skeleton > :last-child {
  margin-bottom: var(--target);
  background: var(--accent-tint);
}

.welcome-title {
  display: -webkit-box;
  margin: 2px 0 4px;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 3;
}

.welcome-summary {
  font-size: 0.9375rem;
}

.welcome-summary span {
  display: inline-block;
}

.consent {
  display: flex;
  flex-wrap: wrap;
  border-radius: 12px;
  background: var(--screen);
}

.consent .option {
  flex: 99 1 11rem;
  padding: var(--gap) 0 var(--gap) 14px;
  line-height: 1.35;
}

.consent .button {
  flex: 1 1 5.25rem;
  padding: 4px 8px;
  font-size: 0.8125rem;
  text-decoration: underline;
  text-underline-offset: 2px;
}

.welcome-links {
  display: flex;
  flex-wrap: wrap;
  margin: calc(4px - var(--gap)) 0 -8px;
}

.welcome-links .button {
  flex: 1 1 auto;
  padding-inline: 0;
}

@media (orientation: portrait) {
  .is-compact :is(.welcome-introduction, .welcome-links) {
    display: none;
  }
}

.guide-header {
  display: grid;
  grid-template-columns: 1fr auto;
  align-items: baseline;
  gap: 2px 12px;
}

.guide-header h2 {
  font-size: 1.125rem;
}

.guide-status {
  grid-column: 1 / -1;
}

.counter {
  font-variant-numeric: tabular-nums;
}

.progress-bar {
  height: 5px;
  overflow: hidden;
  border-radius: 3px;
  background: var(--muted-tint);
}

.progress-bar::before {
  content: "";
  display: block;
  width: calc(var(--progress) * 100%);
  height: 100%;
  border-radius: inherit;
  background: var(--accent);
  transition: width calc(300ms * var(--motion, 1));
}

.is-summary .progress-bar::before {
  background: var(--success);
}

.tile {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  min-height: var(--button-height);
  padding: 0 2px 0 14px;
  border-radius: 12px;
  background: var(--screen);
}

.tile .caption {
  flex: 1 1 7rem;
}

.ink-preview {
  flex: 1 1 80px;
  height: calc(var(--button-height) - 12px);
}

.summary-inks,
.choice-options,
.guide-actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.summary-inks .tile {
  flex: 1 1 100%;
}

.choice-options .option {
  flex: 1 1 auto;
}

.guide-actions .icon-button {
  width: var(--button-height);
}

/* Finish never moves under the main button, so one tap too many cannot finish. */
.guide-actions .button {
  flex: 99 1 auto;
  padding-inline: 4px;
}

.guide-actions .button:last-child {
  flex: 1 1 max(25%, 4.5rem);
}

.is-summary .guide-actions .button:last-child {
  flex-basis: max(42%, 4.5rem);
}

@media (max-height: 640px) {
  .welcome-title {
    margin-top: 0;
    font-size: 1.125rem;
    -webkit-line-clamp: 2;
  }

  .welcome-summary,
  .consent .option {
    font-size: 0.8125rem;
  }
}
