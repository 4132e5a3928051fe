/* Of two faces with one name the later is tried first, so the whole font is fetched only for a rarer letter. */
@font-face {
  font-family: Inter-Regular;
  src: url('../assets/fonts/Inter-Regular.ttf');
  font-display: swap;
}

@font-face {
  font-family: Inter-Regular;
  src: url('trimmed-fonts/Inter-Regular.woff2');
  font-display: swap;
  unicode-range: U+20-17F, U+2000-206F, U+2190-22FF;
}

@font-face {
  font-family: Inter-SemiBold;
  src: url('../assets/fonts/Inter-SemiBold.ttf');
  font-display: swap;
}

@font-face {
  font-family: Inter-SemiBold;
  src: url('trimmed-fonts/Inter-SemiBold.woff2');
  font-display: swap;
  unicode-range: U+20-17F, U+2000-206F, U+2190-22FF;
}

@font-face {
  font-family: Inter-Bold;
  src: url('../assets/fonts/Inter-Bold.ttf');
  font-display: swap;
}

@font-face {
  font-family: Inter-Bold;
  src: url('trimmed-fonts/Inter-Bold.woff2');
  font-display: swap;
  unicode-range: U+20-17F, U+2000-206F, U+2190-22FF;
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('trimmed-fonts/icons.woff2');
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

.opening {
  display: grid;
  justify-items: center;
  gap: 16px;
  margin: auto;
  color: #bdbdbd;
  font: 1.0625rem system-ui;

  & strong {
    color: #fff;
    font-size: 1.625rem;
  }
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

/* On a phone the keyboard hides the tab bar. Chrome shrinks the page instead, which would lift the bar over the field. */
@media (max-height: 560px) {
  body:has(input[type='text']:focus, input[type='search']:focus, input:not([type]):focus) [role='navigation'] {
    display: none;
  }
}

/* With large text the button would grow until it hid part of the time. */
::-webkit-calendar-picker-indicator {
  margin: 0;
  font-size: 17px;
}

/* A hidden screen keeps its layout. Without one, a long list finds its rows 0 high and mounts every one of them. */
[style*='display: none']:has([role='main']) {
  display: flex !important;

  /* The rest inherit it. With `*`, each step of an animation would restyle everything inside what moves. */
  &,
  & [style*='visibility'] {
    visibility: hidden !important;
  }
}
