@font-face {
  font-family: Poppins-Regular;
  src: url('../../src/assets/fonts/Poppins-Regular.ttf');
}

@font-face {
  font-family: Poppins-Italic;
  src: url('../../src/assets/fonts/Poppins-Italic.ttf');
}

@font-face {
  font-family: Poppins-Medium;
  src: url('../../src/assets/fonts/Poppins-Medium.ttf');
}

@font-face {
  font-family: Poppins-SemiBold;
  src: url('../../src/assets/fonts/Poppins-SemiBold.ttf');
}

@font-face {
  font-family: Poppins-Bold;
  src: url('../../src/assets/fonts/Poppins-Bold.ttf');
}

@font-face {
  font-family: MaterialIcons-Regular;
  src: url('@react-native-vector-icons/material-icons/fonts/MaterialIcons.ttf');
}

html,
body,
#root {
  display: flex;
  flex-direction: column;
  height: 100%;
  margin: 0;
  overflow: hidden;
  user-select: none;
}

* {
  scrollbar-width: none;
}

/* The safe areas of a small phone, of a tall one, and of a tall one on its side. */
:root {
  --safe-area: 20px 0 0;
}

@media (min-height: 800px) {
  :root {
    --safe-area: 47px 0 34px;
  }
}

@media (orientation: landscape) {
  :root {
    --safe-area: 0 47px 21px;
  }
}

/* A desktop browser has no way to set env(safe-area-inset-*), so its users are overridden. */
[style*='safe-area-inset-top'] {
  padding: var(--safe-area) !important;
}
