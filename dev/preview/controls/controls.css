.setting {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 40px;
}

.setting [role='switch'] {
  width: 40px;
  height: 24px;
  margin: 0;
  border-radius: 12px;
  appearance: none;
  background: #8f8a96;
  cursor: pointer;
  transition: background 150ms;

  &::before {
    content: '';
    display: block;
    width: 20px;
    height: 20px;
    margin: 2px;
    border-radius: 50%;
    background: #fff;
    transition: translate 150ms;
  }

  &:checked {
    background: #d02846;
  }

  &:checked::before {
    translate: 16px;
  }
}

.segments {
  display: flex;
  padding: 3px;
  border-radius: 11px;
  background: var(--surface);

  label {
    position: relative;
    width: 68px;
    padding: 3px 0;
    border-radius: 8px;
    color: var(--text-muted);
    font:
      13px/20px Figtree-SemiBold,
      sans-serif;
    text-align: center;
  }

  label:has(:checked) {
    background: var(--background);
    color: var(--text);
    box-shadow: 0 1px 3px rgb(0 0 0 / 14%);
  }

  label:has(:focus-visible) {
    outline: 2px solid var(--accent);
  }

  input {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    margin: 0;
    opacity: 0;
    cursor: pointer;
  }
}
