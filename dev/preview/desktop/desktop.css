.desktop {
  display: flex;
  justify-content: center;
  gap: clamp(24px, 5vw, 72px);
  height: 100%;
  padding-left: 24px;
  overflow: clip;
  color: var(--text);
  background:
    radial-gradient(circle at 20% 10%, rgb(233 64 87 / 13%), transparent 45%),
    radial-gradient(circle at 45% 100%, rgb(138 35 135 / 13%), transparent 50%),
    light-dark(#f5f4f6, #0f0d11);
}

.panel {
  display: grid;
  grid-template-columns: 300px;
  align-content: safe center;
  gap: 12px;
  padding: 20px 16px 20px 0;
  overflow-y: auto;
  scrollbar-width: thin;

  @media (min-width: 1140px) {
    grid-template-columns: 330px 300px;
  }

  header {
    display: flex;
    grid-column: 1 / -1;
    flex-wrap: wrap;
    align-items: center;
    gap: 12px;
    margin-bottom: 8px;
  }

  header img {
    width: 48px;
  }

  header div {
    flex: auto;
  }

  h1 {
    margin: 0;
    font:
      24px/28px Figtree-Bold,
      sans-serif;
  }

  p {
    margin: 0;
    color: var(--text-muted);
    overflow-wrap: anywhere;
  }

  [role='alert'] {
    margin-top: 8px;
    color: var(--accent);
  }

  code {
    padding: 2px 6px;
    border-radius: 6px;
    background: var(--surface);
    color: var(--text);
    font-size: 13px;
    white-space: nowrap;
    user-select: all;
  }
}

.panel-column {
  display: grid;
  gap: 12px;
}

.panel-section {
  padding: 16px 18px 12px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--elevated);

  h2 {
    margin: 0 0 6px;
    font:
      15px/20px Figtree-Bold,
      sans-serif;
  }
}

.panel-button {
  padding: 8px 14px;
  border: 1px solid color-mix(in srgb, var(--accent) 20%, transparent);
  border-radius: 20px;
  background: var(--accent-tint);
  color: var(--accent);
  font:
    14px/20px Figtree-SemiBold,
    sans-serif;
  text-decoration: none;
  cursor: pointer;

  &:hover {
    border-color: var(--accent);
  }
}

.panel-commands {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(120px, 1fr));
  gap: 8px;
  margin: 4px 0;

  .panel-button {
    padding-inline: 0;
  }
}

.login {
  display: grid;
  grid-template-columns: 36px 1fr;
  column-gap: 12px;
  box-sizing: content-box;
  width: 100%;
  margin: 0 -8px;
  padding: 8px;
  border: 0;
  border-radius: 14px;
  background: none;
  color: inherit;
  font: inherit;
  text-align: left;
}

button.login:hover {
  background: var(--surface);
  cursor: pointer;
}

.login-initial {
  grid-row: span 2;
  align-self: center;
  border-radius: 50%;
  background: var(--accent-tint);
  color: var(--accent);
  font:
    15px/36px Figtree-Bold,
    sans-serif;
  text-align: center;
}

div.login .login-initial {
  background: var(--surface);
  color: var(--text-muted);
}

.login-email {
  font-family: Figtree-SemiBold, sans-serif;
}

.login-description {
  color: var(--text-muted);
  font-size: 12px;
  line-height: 16px;
}

.login-hint {
  padding: 8px 0 4px;
  line-height: 22px;
}

.mailed-code {
  display: grid;
  grid-template-columns: 1fr auto;
  align-items: center;
  min-height: 60px;

  output {
    font:
      28px/38px Figtree-Bold,
      sans-serif;
    letter-spacing: 4px;
    user-select: all;
  }

  p {
    grid-column: 1 / -1;
  }
}
