@font-face {
  font-family: Inter-Regular;
  src: url('../assets/fonts/Inter-Regular.ttf');
  font-display: swap;
}

@font-face {
  font-family: Inter-SemiBold;
  src: url('../assets/fonts/Inter-SemiBold.ttf');
  font-display: swap;
}

@font-face {
  font-family: Inter-Bold;
  src: url('../assets/fonts/Inter-Bold.ttf');
  font-display: swap;
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
  font-display: block;
}

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #000;
}

#root {
  display: flex;
  height: 100%;
  max-width: 480px;
  margin: 0 auto;
  background: #121212;
}

:focus-visible {
  outline: 2px solid #409cff;
  outline-offset: -2px;
}

/* A field's frame shows the focus. */
input:focus-visible,
textarea:focus-visible {
  outline: none;
}
