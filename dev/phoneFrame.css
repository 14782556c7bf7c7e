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

/* A phone draws no focus ring around a text input. */
input,
textarea {
  outline: none;
}
