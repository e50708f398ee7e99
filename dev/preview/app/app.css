@import '../base.css';

#root {
  display: flex;
  flex-direction: column;
}

/* Phones draw neither scrollbar tracks nor a focus ring inside a text field. */
* {
  scrollbar-width: none;
}

input:focus {
  outline: none;
}

/*
 * A page cannot set env(safe-area-inset-*), so `?safeArea` overrides the inline
 * padding through which react-native-safe-area-context measures it.
 */
.safe-area [style*='safe-area-inset-top'] {
  padding-top: 20px !important;

  @media (height >= 640px) {
    padding-top: 47px !important;
    padding-bottom: 28px !important;
  }
}

/* As on a phone, a drag or a double press selects no text. */
body {
  user-select: none;
}

.date-dialog {
  width: 240px;
  padding: 20px;
  border: 0;
  border-radius: 20px;
  background: var(--control);
  color: var(--text);
  color-scheme: dark;
  font: 16px NotoSans-Medium;

  &::backdrop {
    background: rgb(0 0 0 / 60%);
  }

  form {
    display: grid;
    grid-template-columns: 1fr 1fr;
    gap: 16px 12px;
  }

  label {
    display: grid;
    grid-column: span 2;
    gap: 12px;
  }

  input,
  button {
    height: 48px;
    padding: 0 14px;
    border: 0;
    border-radius: 10px;
    background: var(--control-active);
    color: inherit;
    font: inherit;
  }

  button {
    border-radius: 24px;
    cursor: pointer;
  }

  button[type='submit'] {
    background: var(--accent);
    color: var(--on-accent);
  }
}
