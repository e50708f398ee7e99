@import '../base.css';
@import './controls.css';

* {
  box-sizing: border-box;
}

body {
  background: var(--page);
  color: var(--text);
  color-scheme: dark;
  font: 14px/1.4 NotoSans-Regular;
}

.preview {
  --bezel-width: 8px;
  --phone-height: min(844px + 2 * var(--bezel-width), 100dvh - 32px);

  display: flex;
  align-items: center;
  justify-content: center;
  gap: clamp(16px, 4vw, 48px);
  height: 100%;
  padding: 0 16px;
}

.phone {
  position: relative;
  flex: none;
  width: calc(390px + 2 * var(--bezel-width));
  height: var(--phone-height);
  overflow: hidden;
  border: var(--bezel-width) solid #454e49;
  border-radius: 52px;
  background: #000;
  box-shadow:
    0 0 0 1px #6b766f,
    0 24px 60px rgb(0 0 0 / 45%);

  iframe {
    display: block;
    width: 100%;
    height: 100%;
    border: 0;
    /* A frame whose color scheme differs from its page's is white while it loads. */
    color-scheme: light;
  }
}

.panel {
  flex: 0 1 500px;
  min-width: 0;
  height: var(--phone-height);
  overflow-y: auto;
  border-radius: 24px;
  background: var(--panel);
  scrollbar-color: var(--control-active) transparent;
  scrollbar-width: thin;

  > * {
    padding: 16px 20px;
  }

  section {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: 10px;
    border-top: 1px solid var(--control);
  }
}

.panel-handle {
  display: none;
}

@media (width < 800px) {
  .preview {
    padding: 0;
  }

  .phone {
    width: 100%;
    height: 100%;
    border: 0;
    border-radius: 0;
  }

  /* The handle stays inside the top safe-area inset of app.css. */
  .panel-handle {
    display: block;
    position: fixed;
    top: 0;
    width: 128px;
    height: 20px;
    border-radius: 0 0 14px 14px;
    font-size: 12px;

    @media (height >= 640px) {
      top: 7px;
      height: 32px;
      border-radius: 16px;
    }

    &[aria-expanded='false'] + .panel {
      display: none;
    }
  }

  /* Like the iOS reader sheet, the panel leaves the result card visible. */
  .panel {
    position: fixed;
    inset: auto 0 0;
    height: 45%;
    border-radius: 20px 20px 0 0;
    box-shadow: 0 0 0 1px var(--control-active);

    > * {
      padding: 12px 16px;
    }
  }
}
