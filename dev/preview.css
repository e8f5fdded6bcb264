html {
  background: #02040b;
  color-scheme: dark;
}

#root * {
  scrollbar-width: thin;
}

/* A phone keeps `thumbColor` while a switch is on; react-native-web does not. */
div:has(> input[role='switch']) > div:nth-child(2) {
  background-color: #fff !important;
}

/* A desktop window shows the app at phone width, with the controls beside it. */
@media (min-width: 900px) {
  html {
    overflow: hidden;
  }

  /* The transform makes the body the containing block of modals. */
  html body {
    width: 390px;
    max-height: 900px;
    margin: 0 0 0 calc(50% - 400px);
    overflow: visible;
    outline: 1px solid #1e293b;
    transform: translateZ(0);
  }

  .control-panel {
    position: fixed;
    inset: 0 auto 0 420px;
    width: 400px;
    overflow-y: auto;
    color: #cbd5e1;
    font:
      13px/1.5 system-ui,
      sans-serif;
  }

  .control-panel fieldset {
    margin: 0 0 12px;
    border: 1px solid #1e293b;
    border-radius: 10px;
  }

  .control-panel label {
    display: inline-flex;
    align-items: center;
    gap: 6px;
    min-width: 175px;
    margin: 2px 4px 2px 0;
  }
}
