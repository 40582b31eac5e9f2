.tag {
  display: inline-block;
  flex: none;
  padding: 3px 10px;
  border-radius: 999px;
  font-size: 0.8125rem;
  font-weight: 600;
  white-space: nowrap;
}

.tag.neutral {
  background: var(--surface);
  color: var(--text-muted);
}

.tag.success {
  background: var(--success-tint);
  color: var(--success);
}

.tag.warning,
.notice {
  background: var(--warning-tint);
  color: var(--warning);
}

.tag.danger,
.state.error > .icon {
  background: var(--danger-tint);
  color: var(--danger);
}

.notice {
  display: flex;
  gap: 12px;
  align-items: center;
  padding: 12px 16px;
  border-radius: 16px;
  font-size: 0.9375rem;
  font-weight: 600;
}

.state {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 8px;
  align-items: center;
  justify-content: center;
  padding: 32px;
  text-align: center;
}

.state > .icon {
  width: 96px;
  height: 96px;
  margin-bottom: 12px;
  padding: 26px;
  border-radius: 50%;
  background: var(--accent-tint);
  color: var(--accent);
}

.state h2 {
  font-size: 1.25rem;
}

.state .button {
  margin-top: 12px;
}

.skeleton {
  display: grid;
  gap: 8px;
  overflow: hidden;
}

.skeleton > div {
  border-radius: 20px;
  background: var(--surface);
}

.skeleton.rows {
  grid-auto-rows: 68px;
}

.skeleton.review {
  grid-template-rows: 60px 80px 360px;
  gap: 20px;
  padding: 28px 32px;
}

.skeleton.review > :first-child {
  width: 40%;
}

.skeleton.image {
  height: 100%;
}

.skeleton.image > div {
  background: var(--border);
}

#toasts {
  position: fixed;
  inset: auto 16px 112px;
  display: flex;
  max-width: 32rem;
  pointer-events: none;
}

.toast {
  display: flex;
  gap: 10px;
  align-items: center;
  padding: 12px 20px 12px 16px;
  border-radius: 16px;
  box-shadow: var(--shadow);
  color: var(--on-fill);
  font-weight: 600;
}

.toast.success {
  background: var(--inverse);
}

.toast.error {
  background: var(--danger-fill);
}

dialog {
  width: 480px;
  margin: auto;
  padding: 32px;
  border: 1px solid var(--border);
  border-radius: 32px;
  background: var(--elevated);
  box-shadow: var(--shadow);
  color: inherit;
}

dialog::backdrop {
  background: var(--scrim);
}

dialog h2 {
  margin-bottom: 12px;
  font-size: 1.375rem;
}

.dialog-actions {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
  margin-top: 28px;
}

@media (prefers-reduced-motion: no-preference) {
  .skeleton {
    animation: fade 0.9s ease-in-out infinite alternate;
  }

  .toast,
  dialog {
    animation: fade 0.15s ease-out;
  }
}

@keyframes fade {
  from {
    opacity: 0.4;
  }
}
