@font-face {
  font-family: InterTight-Regular;
  src: url('../assets/fonts/InterTight-Regular.ttf');
}
@font-face {
  font-family: InterTight-Medium;
  src: url('../assets/fonts/InterTight-Medium.ttf');
}
@font-face {
  font-family: InterTight-Bold;
  src: url('../assets/fonts/InterTight-Bold.ttf');
}
@font-face {
  font-family: InterTight-ExtraBold;
  src: url('../assets/fonts/InterTight-ExtraBold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html {
  height: 100%;
  color-scheme: dark;
  background: #000;
}

/* The transform keeps dialogs, which are fixed, inside the frame. */
body {
  height: 100%;
  margin: 0;
  overflow: clip;
  transform: translateZ(0);
  background: #000;
  user-select: none;
  text-rendering: geometricPrecision;
}

main {
  display: flex;
  height: 100%;
  overflow: clip;
}

/* A phone keeps a covered screen laid out. Without that, a list measures its rows as empty and mounts them all. */
main [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
  caret-color: #ff6a00;
}

/* A wide window with a mouse gets a phone's frame. A tablet gets the whole screen. */
@media (min-width: 600px) and (pointer: fine) {
  html {
    display: grid;
    place-items: center;
    overflow: hidden;
    background: #262626;
  }
  body {
    width: 390px;
    height: min(844px, 100vh);
    border-radius: 28px;
  }
}

.date-picker {
  padding: 20px;
  border: 0;
  border-radius: 12px;
  background: #1a1a1a;
  font: 16px InterTight-Medium;
}
.date-picker::backdrop {
  background: rgb(0 0 0 / 70%);
}
.date-picker form,
.date-picker label {
  display: grid;
  gap: 10px;
  min-width: 220px;
}
.date-picker input,
.date-picker button {
  min-height: 48px;
  padding: 0 14px;
  border: 0;
  border-radius: 10px;
  background: #333;
  font: inherit;
}
.date-picker [type='submit'] {
  background: #ff6a00;
  color: #000;
}
