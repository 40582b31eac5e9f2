.system-image {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
  pointer-events: none;
  user-select: none;
}

.system-picker {
  box-sizing: border-box;
  width: 100%;
  height: 56px;
  margin-top: 4px;
  padding: 0 16px;
  border: 0;
  border-radius: 16px;
  background: var(--surface);
  color: var(--text);
  font:
    20px Figtree-Medium,
    sans-serif;
}

.system-lock-screen {
  position: fixed;
  inset: 0;
  display: grid;
  place-content: center;
  width: 100%;
  border: 0;
  background: linear-gradient(light-dark(#ffd9e0, #3a1d26), light-dark(#dfc8f0, #22102e));
  color: inherit;
  font: inherit;
  cursor: pointer;

  time {
    font:
      88px Figtree-SemiBold,
      sans-serif;
  }
}

.system-notification {
  position: fixed;
  inset: 52px 8px auto;
  display: flex;
  border-radius: 22px;
  background: var(--surface);
  box-shadow: 0 8px 32px rgb(0 0 0 / 25%);

  button {
    padding: 12px 14px;
    border: 0;
    background: none;
    color: inherit;
    font: inherit;
    text-align: left;
    cursor: pointer;
  }

  button:first-child {
    display: grid;
    flex: 1;
    grid-template-columns: 38px 1fr;
    column-gap: 10px;
  }

  img {
    grid-row: span 2;
    align-self: center;
  }

  strong {
    font-family: Figtree-SemiBold, sans-serif;
    font-weight: normal;
  }
}

.system-sheet {
  box-sizing: border-box;
  width: 100%;
  max-width: none;
  margin: auto 0 0;
  padding: 12px 20px 48px;
  border: 0;
  border-radius: 16px 16px 0 0;
  background: var(--elevated);
  color: inherit;

  &::backdrop {
    background: rgb(0 0 0 / 40%);
  }

  h2,
  button {
    font:
      17px Figtree-SemiBold,
      sans-serif;
  }

  button {
    position: absolute;
    top: 14px;
    right: 8px;
    padding: 12px;
    border: 0;
    background: none;
    color: var(--accent);
    cursor: pointer;
  }

  p {
    margin: 0;
    padding: 16px;
    border-radius: 12px;
    background: var(--surface);
    line-height: 1.5;
    white-space: pre-wrap;
    overflow-wrap: anywhere;
  }
}
