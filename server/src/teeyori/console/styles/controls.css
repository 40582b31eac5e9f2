button,
input {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}

button,
summary {
  cursor: pointer;
}

.button {
  display: inline-flex;
  flex: none;
  gap: 10px;
  align-items: center;
  justify-content: center;
  min-height: 48px;
  padding: 0 24px;
  border-radius: 999px;
  font-weight: 700;
  white-space: nowrap;
  transition:
    opacity 0.15s,
    filter 0.15s,
    scale 0.1s;
}

.button:hover {
  filter: brightness(0.95);
}

.button:active {
  scale: 0.97;
}

.button[aria-disabled='true'] {
  cursor: default;
  opacity: 0.45;
}

.button[aria-busy='true']::after {
  content: '';
  box-sizing: border-box;
  width: 1.375rem;
  height: 1.375rem;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
  animation: spin 0.8s linear infinite;
}

.button[aria-busy='true'] kbd {
  display: none;
}

.button.outline {
  border: 1px solid var(--control-border);
  background: var(--background);
}

.button.primary {
  background: var(--gradient);
  color: var(--on-fill);
}

.button.tinted {
  background: var(--accent-tint);
  color: var(--accent);
}

.button.danger {
  background: var(--danger-fill);
  color: var(--on-fill);
}

.button:is(.text, .icon-only) {
  min-height: 44px;
  padding: 0 12px;
  border-radius: 12px;
  color: var(--text-muted);
  font-weight: 400;
}

.button.icon-only {
  gap: 4px;
  min-width: 44px;
  padding: 0 8px;
}

.button:is(.text, .icon-only):hover {
  color: var(--text);
}

.button.icon-only[aria-pressed='true'] {
  color: var(--accent);
}

kbd {
  flex: none;
  min-width: 1.375rem;
  border: 1px solid color-mix(in srgb, currentcolor 45%, transparent);
  border-radius: 6px;
  font:
    600 0.75rem/1.25rem Figtree,
    sans-serif;
  text-align: center;
}

.chip-group {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  border: 0;
}

.chip-group legend {
  margin-bottom: 10px;
}

.chip {
  position: relative;
  display: flex;
  gap: 8px;
  align-items: center;
  min-height: 44px;
  padding: 0 16px 0 12px;
  border: 1px solid var(--control-border);
  border-radius: 999px;
  font-size: 0.9375rem;
  font-weight: 600;
}

.chip input {
  position: absolute;
  inset: 0;
  border-radius: inherit;
  appearance: none;
  cursor: pointer;
}

.chip:hover {
  background: var(--surface);
}

.chip:has(:checked) {
  border-color: var(--accent);
  background: var(--accent-tint);
  color: var(--accent);
}

.chip :not(:checked) + kbd {
  color: var(--text-muted);
}

.field label {
  display: block;
  margin-bottom: 6px;
  font-size: 0.875rem;
  font-weight: 600;
}

:is(.field, .search-form) input {
  width: 100%;
  height: 56px;
  padding: 0 16px;
  border: 1px solid var(--field-border);
  border-radius: 16px;
  outline-offset: -1px;
}

.field input[aria-invalid='true'] {
  border-color: var(--danger);
  outline-color: var(--danger);
}

.error-text:not(:empty) {
  margin-top: 8px;
  color: var(--danger);
  font-size: 0.875rem;
}

.search-form {
  position: relative;
  margin: 8px 0 16px;
}

.search-form input {
  height: 48px;
  padding-right: 46px;
}

.search-form input::placeholder {
  color: var(--text-muted);
}

.search-form .button {
  position: absolute;
  top: 2px;
  right: 2px;
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}
