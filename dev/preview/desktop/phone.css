.phone-area {
  position: relative;
  flex: none;
}

.phone {
  position: absolute;
  top: 50%;
  left: 50%;
  translate: -50% -50%;
  border-radius: 14px;
  background: var(--background);
  box-shadow:
    0 0 0 10px #0e0c10,
    0 0 0 13px light-dark(#4a4550, #57515f),
    0 28px 70px 8px light-dark(rgb(64 18 60 / 30%), rgb(0 0 0 / 60%));

  iframe {
    display: block;
    width: 100%;
    height: 100%;
    border: 0;
    border-radius: inherit;
  }
}

.phone-status-bar {
  position: absolute;
  inset: 0 12px auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  font:
    13px Figtree-SemiBold,
    sans-serif;
  pointer-events: none;

  svg {
    height: 0.75em;
  }
}

.phone.regular {
  border-radius: 48px;

  .phone-status-bar {
    inset: 2px 28px auto 50px;
    font-size: 16px;
  }

  &::before,
  &::after {
    content: '';
    position: absolute;
    left: 50%;
    translate: -50%;
    pointer-events: none;
  }

  /* The camera cutout. */
  &::before {
    top: -1px;
    width: 144px;
    height: 32px;
    border-radius: 0 0 20px 20px;
    background: #0e0c10;
  }

  /* The home indicator. */
  &::after {
    bottom: 8px;
    width: 134px;
    height: 5px;
    border-radius: 3px;
    background: var(--text);
  }
}
