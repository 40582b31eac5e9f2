.columns {
  display: flex;
  flex-wrap: wrap;
  gap: 28px;
  align-items: start;
}

.columns > .card,
.columns > .slot > * {
  flex: 3 1 24rem;
}

.card {
  display: grid;
  gap: 12px;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 20px;
}

.reporter {
  display: flex;
  gap: 12px;
  align-items: start;
  padding: 16px;
  border-radius: 20px;
  background: var(--surface);
}

.reporter .avatar {
  width: 42px;
}

.reporter .member-text {
  margin-top: 8px;
}

.photo-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(9.5rem, 1fr));
  gap: 8px;
}

.photo-grid img {
  display: block;
  width: 100%;
  aspect-ratio: 1;
  border-radius: 14px;
  background: var(--surface);
  object-fit: contain;
}

/* The reversed direction makes the scroll position start at the last message. */
.conversation {
  display: flex;
  flex-direction: column-reverse;
  max-height: max(14rem, 100dvh - 33rem);
  overflow-y: auto;
}

.conversation ol {
  display: grid;
  gap: 10px;
}

.message {
  display: grid;
  gap: 2px;
  justify-items: end;
}

.message .member-text {
  max-width: 85%;
  padding: 9px 14px;
  border-radius: 18px 18px 6px;
  background: var(--surface);
}

.message.from-target {
  justify-items: start;
}

.message.from-target .member-text {
  border-radius: 18px 18px 18px 6px;
  background: var(--accent-tint);
}

.history {
  display: grid;
  flex: 1 1 14rem;
  gap: 24px;
  font-size: 0.9375rem;
}

.history .photo-grid {
  grid-template-columns: 1fr 1fr;
}

.history > div > h3 {
  margin-bottom: 10px;
  padding-bottom: 8px;
  border-bottom: 1px solid var(--border);
}

.history ul {
  display: grid;
  gap: 14px;
}

.history .decision {
  display: flex;
  flex-wrap: wrap;
  gap: 4px 8px;
  align-items: center;
  margin-bottom: 4px;
}

.history summary {
  display: grid;
  grid-template-columns: 1fr auto;
  align-items: center;
}

.history summary .icon {
  grid-row: span 2;
  color: var(--text-muted);
}

.history [open] summary {
  margin-bottom: 12px;
}

.history [open] summary .icon {
  rotate: 180deg;
}
