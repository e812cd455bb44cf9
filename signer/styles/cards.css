.card {
  padding: 16px;
  border-radius: 16px;
  background: var(--card);
  box-shadow: var(--shadow);
}

.section-label {
  margin-top: 8px;
  color: var(--muted);
  font-size: 0.75rem;
  font-weight: 600;
  letter-spacing: 0.04em;
  text-transform: uppercase;
}

.footnote {
  padding: 4px 16px;
  text-align: center;
}

.tone-info {
  background: var(--info-tint);
  color: var(--info);
}

.tone-success {
  background: var(--success-tint);
  color: var(--success);
}

.tone-warning {
  background: var(--warning-tint);
  color: var(--warning);
}

.tone-error {
  background: var(--error-tint);
  color: var(--error);
}

.tone-muted {
  background: var(--muted-tint);
  color: var(--muted);
}

.banner {
  --icon-size: 18px;
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 8px 14px;
  border-radius: 12px;
  font-size: 0.8125rem;
  font-weight: 600;
}

.hero {
  display: grid;
  gap: 8px;
  text-align: center;
}

.hero .muted {
  margin-bottom: 12px;
  text-wrap: balance;
}

.hero-badge {
  --icon-size: 40px;
  display: grid;
  place-content: center;
  width: 84px;
  height: 84px;
  margin: 16px auto 8px;
  border-radius: 50%;
}

.hero-badge.tone-success {
  animation: grow calc(400ms * var(--motion, 1)) cubic-bezier(0.3, 1.5, 0.6, 1);
}

@keyframes grow {
  from {
    transform: scale(0.6);
  }
}

.document-name,
.contact-link {
  display: flex;
  align-items: center;
  font-size: 0.9375rem;
  font-weight: 600;
  text-align: start;
  overflow-wrap: anywhere;
}

.document-name {
  justify-content: center;
  gap: 8px;
  padding: 16px 0 4px;
  border-top: 1px solid var(--border);
}

.contact-link {
  gap: 12px;
  min-height: var(--target);
  padding: 12px 14px;
  border-radius: 12px;
  background: var(--screen);
  color: var(--accent);
}

.person {
  display: flex;
  align-items: center;
  gap: 12px;
}

.person-name {
  font-weight: 600;
}

.avatar {
  display: grid;
  flex: none;
  place-content: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
  background: var(--accent-tint);
  color: var(--accent);
  font-size: 15px;
  font-weight: 700;
}
