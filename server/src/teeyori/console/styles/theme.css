@font-face {
  font-family: Figtree;
  font-weight: 400;
  src: url('../fonts/Figtree-Regular.ttf');
}

@font-face {
  font-family: Figtree;
  font-weight: 600;
  src: url('../fonts/Figtree-SemiBold.ttf');
}

@font-face {
  font-family: Figtree;
  font-weight: 700;
  src: url('../fonts/Figtree-Bold.ttf');
}

:root {
  color-scheme: light dark;
  --background: light-dark(#ffffff, #161418);
  --surface: light-dark(#f5f4f6, #242128);
  --elevated: light-dark(#ffffff, #242128);
  --border: light-dark(#eceaee, #35313b);
  --control-border: light-dark(#d9d6dd, #4a4552);
  --field-border: #8f8a96;
  --text: light-dark(#1f1b24, #f6f3f8);
  --text-muted: light-dark(#6b6770, #a8a3ae);
  --accent: light-dark(#d02846, #ff8095);
  --accent-tint: light-dark(#fff0f3, #3a1d26);
  --accent-fill: #d02846;
  --gradient: linear-gradient(90deg, #d02846, #8a2387);
  --success: light-dark(#12734b, #6fd6a0);
  --success-tint: light-dark(#e7f5ec, #16301f);
  --warning: light-dark(#8a5a00, #f2c265);
  --warning-tint: light-dark(#fff4dc, #382c10);
  --danger: light-dark(#b3261e, #ff8a80);
  --danger-tint: light-dark(#fdecea, #3d1b19);
  --danger-fill: #b3261e;
  --inverse: light-dark(#1f1b24, #3d3845);
  --on-fill: #ffffff;
  --scrim: rgb(20 14 24 / 60%);
  --shadow: 0 12px 40px rgb(20 14 24 / 14%);
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.45 Figtree,
    'Hiragino Sans',
    'Noto Sans JP',
    'Noto Sans CJK JP',
    Meiryo,
    sans-serif;
  overflow-wrap: anywhere;
}

h1,
h2 {
  font-size: 1.625rem;
  line-height: 1.3;
}

h3,
legend,
figcaption {
  font-size: 0.9375rem;
  font-weight: 600;
}

strong {
  font-weight: 600;
}

ul,
ol {
  list-style: none;
}

a {
  color: inherit;
  text-decoration: none;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.icon {
  flex: none;
  width: 1.5rem;
  height: 1.5rem;
  fill: currentcolor;
}

.muted,
.caption {
  color: var(--text-muted);
}

.caption {
  font-size: 0.8125rem;
}

.member-text {
  overflow: hidden;
  white-space: pre-wrap;
}

/* Holds replaceable content, which takes part in the layout of the slot's parent. */
.slot {
  display: contents;
}

.stack {
  display: grid;
  gap: 16px;
  align-content: start;
}
