:root {
  --panel-width: 280px;
}

.controls {
  --muted-color: #a8adb7;
  box-sizing: border-box;
  color: #f3f4f6;
  background: #1c1e23;
  color-scheme: dark;
  accent-color: #93c5fd;
  font-family: inherit;
  font-size: 13px;

  h2 {
    margin: 0;
    font-size: 15px;
  }
  h3,
  .code-form label {
    margin: 14px 0 4px;
    color: var(--muted-color);
    font-size: 12px;
    font-weight: 600;
  }
  small {
    display: block;
    overflow: hidden;
    color: var(--muted-color);
    font-size: 12px;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
  button,
  .entry,
  input:not([type='checkbox']) {
    box-sizing: border-box;
    padding: 6px 10px;
    border: 0;
    border-radius: 6px;
    color: #f3f4f6;
    background: #343842;
    font-family: inherit;
    font-size: 13px;
  }
  button {
    cursor: pointer;
  }
  button:hover {
    background: #454a57;
  }
  button[aria-pressed='true'] {
    color: #111827;
    background: #e2e8f0;
  }
  .row input[type='text'] {
    width: 140px;
  }
  input[type='number'] {
    width: 90px;
  }
  footer {
    margin-top: 16px;
  }

  .row {
    display: flex;
    align-items: center;
    justify-content: space-between;
    min-height: 32px;
  }
  .choices {
    display: flex;
    gap: 2px;
  }
  .entry {
    display: block;
    width: 100%;
    margin-top: 4px;
    text-align: left;
  }
  .code-form {
    display: flex;
    align-items: end;
    gap: 4px;

    label {
      flex: 1;
      margin-bottom: 0;
    }
    input {
      width: 100%;
      margin-top: 6px;
    }
  }
}

/* Above react-native-web's modals, whose z-index is 9999. */
.panel,
.panel-handle {
  position: fixed;
  right: 0;
  z-index: 10000;
}

.panel {
  top: 0;
  bottom: 0;
  width: var(--panel-width);
  padding: 10px 14px;
  overflow-y: auto;
  box-shadow: 0 0 24px #0005;
}

/* The app lays itself out by the window's width, so it gives way only where its widest layout still fits. */
@media (width >= 1280px) {
  body:has(.panel) #app {
    margin-right: var(--panel-width);
  }
}

/* Narrower than the app's page padding, so that it covers no content. */
.panel-handle {
  top: 40%;
  width: 15px;
  padding: 10px 0;
  border: 0;
  border-radius: 6px 0 0 6px;
  background: #5b6370;
  font-size: 10px;
  line-height: 15px;
  writing-mode: vertical-rl;
  cursor: pointer;
}

.camera {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;

  .code-form {
    width: 190px;
  }
}
