@font-face {
  font-family: Figtree-Regular;
  src: url('../../src/assets/fonts/Figtree-Regular.ttf');
}

@font-face {
  font-family: Figtree-Medium;
  src: url('../../src/assets/fonts/Figtree-Medium.ttf');
}

@font-face {
  font-family: Figtree-SemiBold;
  src: url('../../src/assets/fonts/Figtree-SemiBold.ttf');
}

@font-face {
  font-family: Figtree-Bold;
  src: url('../../src/assets/fonts/Figtree-Bold.ttf');
}

/* Figtree has no Japanese glyphs, and the browser's own fallback is always of regular weight. */
@font-face {
  font-family: Figtree-SemiBold;
  src: local('HiraginoSans-W6'), local('Yu Gothic Bold'), local('Noto Sans CJK JP Bold');
  unicode-range: U+3000-9FFF, U+FF00-FFEF;
}

@font-face {
  font-family: Figtree-Bold;
  src: local('HiraginoSans-W6'), local('Yu Gothic Bold'), local('Noto Sans CJK JP Bold');
  unicode-range: U+3000-9FFF, U+FF00-FFEF;
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

:root {
  --background: light-dark(#fff, #161418);
  --elevated: light-dark(#fff, #242128);
  --surface: light-dark(#f5f4f6, #35313b);
  --border: light-dark(#eceaee, #35313b);
  --text: light-dark(#1f1b24, #f6f3f8);
  --text-muted: light-dark(#6b6770, #a8a3ae);
  --accent: light-dark(#d02846, #ff8095);
  --accent-tint: light-dark(#fff0f3, #3a1d26);
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  color: var(--text);
  font:
    14px/20px Figtree-Regular,
    sans-serif;
  -webkit-font-smoothing: antialiased;
}

/* The document that renders the app behaves like a phone's screen. */
.device {
  overflow: hidden;
  line-height: normal;
}

.device #root {
  display: flex;
  overflow: clip;
}

.device * {
  scrollbar-width: none;
}

.device :is(input, textarea) {
  outline: none;
}

/* A multiline input grows with its text, as on a phone. */
.device textarea {
  field-sizing: content;
}

/* A desktop browser resolves env(safe-area-inset-*) to 0. These are the insets of screenSizes.js. */
.framed > [style*='safe-area-inset'] {
  padding: 47px 0 34px !important;

  @media (max-width: 320px) {
    padding: 20px 0 0 !important;
  }
}
