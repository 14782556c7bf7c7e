/* A phone overlays its scroll indicators. */
* {
  scrollbar-width: none;
}

/* A phone breaks a word that is wider than its row. */
#root * {
  overflow-wrap: anywhere;
}

/* Until the app applies its theme, this is the splash screen of app.config.ts. */
#root {
  background: var(--splash-image, none) center / 160px no-repeat var(--root-background, #12222f);
}

/* On a wide window, the app keeps the size of a phone. */
@media (min-width: 520px) {
  body {
    display: flex;
    align-items: center;
    justify-content: center;
    background: #6b7886;
  }

  body #root {
    flex: none;
    width: 390px;
    height: min(844px, 100% - 32px);
    overflow: clip;
    border-radius: 28px;
    box-shadow: 0 12px 48px rgb(0 0 0 / 35%);
  }
}

/* As on a phone, a vertical drag that starts on a chart scrolls the screen. */
[role="img"] div {
  touch-action: pan-y !important;
}

/* On a phone, a text input has no focus ring and no intrinsic minimum width. */
input,
textarea {
  min-width: 0;
  outline: none;
}

/* On a phone, a long press does not select a button's label. */
[role="button"] {
  user-select: none;
}

/* react-native-web draws a thin switch. These rules give it the shape of a phone's. */
div:has(> input[role="switch"]) {
  width: 48px !important;
  height: 28px !important;
}

div:has(> input[role="switch"]) > :nth-child(1) {
  height: 100%;
  border-radius: 14px !important;
  background: light-dark(#6f8493, #7f909e) !important;
}

div:has(> input[role="switch"]) > :nth-child(2) {
  width: 22px !important;
  height: 22px !important;
  margin: 3px !important;
  left: 0 !important;
  background: #fff !important;
}

div:has(> input[role="switch"]:checked) > :nth-child(1) {
  background: light-dark(#0a5cb8, #7db9ff) !important;
}

div:has(> input[role="switch"]:checked) > :nth-child(2) {
  left: 20px !important;
}
