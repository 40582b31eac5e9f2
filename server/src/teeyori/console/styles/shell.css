.shell {
  display: grid;
  grid-template: minmax(0, 1fr) / 15rem minmax(0, 1fr);
  height: 100dvh;
}

.brand {
  display: flex;
  gap: 10px;
  align-items: center;
  white-space: nowrap;
}

.brand img {
  width: 34px;
  height: 34px;
}

.brand strong {
  font-size: 1.25rem;
  font-weight: 700;
}

.sidebar {
  display: flex;
  flex-direction: column;
  gap: 28px;
  padding: 26px 16px 12px;
  overflow: auto;
  background: var(--surface);
}

.sidebar .brand {
  padding-left: 8px;
}

.sidebar nav,
.sidebar-actions {
  display: flex;
  flex-flow: inherit;
}

.sidebar nav {
  gap: 6px;
}

.sidebar nav a {
  display: flex;
  gap: 12px;
  align-items: center;
  min-height: 50px;
  padding: 0 12px;
  border-radius: 14px;
  font-size: 1.0625rem;
  font-weight: 600;
  white-space: nowrap;
}

.sidebar nav a:hover {
  background: var(--border);
}

.sidebar nav a[aria-current] {
  background: var(--background);
  color: var(--accent);
}

.count-badge:not(:empty) {
  min-width: 1.5rem;
  margin-left: auto;
  padding: 0 7px;
  border-radius: 999px;
  background: var(--accent-fill);
  color: var(--on-fill);
  font-size: 0.8125rem;
  line-height: 1.5rem;
  text-align: center;
}

.sidebar-actions {
  margin-top: auto;
}

.sidebar-actions .button {
  gap: 12px;
  justify-content: start;
}

.sign-in {
  display: flex;
  flex-direction: column;
  gap: 16px;
  align-items: center;
  justify-content: center;
  min-height: 100dvh;
  padding: 20px;
  background: radial-gradient(circle at top, var(--accent-tint), var(--surface) 70%);
}

.sign-in-card {
  display: grid;
  gap: 28px;
  width: min(100%, 28rem);
  padding: clamp(20px, 5vw, 40px);
  border-radius: 32px;
  background: var(--background);
  box-shadow: var(--shadow);
}

.sign-in .button.primary {
  min-height: 56px;
  margin-top: 8px;
  font-size: 1.0625rem;
}

.form-footer {
  display: flex;
  justify-content: space-between;
  margin: 0 -12px -12px;
}

@media (width < 75rem) {
  .shell {
    grid-template: auto minmax(0, 1fr) / minmax(0, 1fr);
  }

  .sidebar {
    flex-flow: row wrap;
    gap: 0 12px;
    align-items: center;
    padding: 8px 12px;
  }

  .sidebar .brand .caption {
    display: none;
  }

  .sidebar nav a {
    gap: 8px;
    font-size: 1rem;
  }

  .sidebar-actions {
    margin: 0 0 0 auto;
  }
}
