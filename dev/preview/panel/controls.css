h1,
h2,
h3,
p {
  margin: 0;
}

h1 {
  font: 20px NotoSans-Bold;
}

h2,
strong {
  color: var(--text);
  font: 14px NotoSans-Medium;
}

h3,
p,
small,
summary {
  color: var(--tone, var(--text-secondary));
  font: 12px NotoSans-Regular;
}

code {
  color: var(--text-secondary);
  font: 12px NotoSansMono-Regular;
}

label,
summary {
  cursor: pointer;
}

details[open] summary {
  margin-bottom: 10px;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: -2px;
}

button {
  padding: 0;
  border: 0;
  background: var(--control);
  color: var(--text);
  font: 13px NotoSans-Medium;
  cursor: pointer;

  &:hover {
    background: var(--control-active);
  }

  &:active {
    opacity: 0.7;
  }

  &[aria-pressed='true'] {
    background: var(--accent);
    color: var(--on-accent);
  }
}

input[type='text'] {
  flex: 1;
  min-width: 0;
  height: 36px;
  padding: 0 12px;
  border: 1px solid var(--control-active);
  border-radius: 10px;
  background: none;
  font: 13px NotoSansMono-Regular;

  &::placeholder {
    color: var(--text-secondary);
  }
}

input[role='switch'] {
  appearance: none;
  width: 48px;
  height: 28px;
  margin: 0;
  border-radius: 14px;
  background: radial-gradient(circle, var(--text) 10px, transparent 11px) left /
    28px no-repeat var(--control-active);
  transition: background 150ms;
  cursor: inherit;

  &:checked {
    background-color: var(--warning);
    background-position: right;
  }
}

.success {
  --tone: var(--accent);
}

.info {
  --tone: var(--info);
}

.warning {
  --tone: var(--warning);
}

.danger {
  --tone: var(--danger);
}

.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

.pill {
  flex: none;
  height: 36px;
  padding: 0 14px;
  border-radius: 18px;
}

.segments {
  display: flex;
  border-radius: 18px;
  background: var(--control);
}

.tile {
  min-width: 0;
  padding: 8px 12px;
  border-radius: 10px;
  text-align: left;

  > * {
    display: block;
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }

  small::first-letter {
    text-transform: uppercase;
  }
}

.logins {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(136px, 1fr));
  gap: 8px;
}

.cards {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(172px, 1fr));
  gap: 8px;
  margin: 0;
  padding: 0;
}

.card {
  display: flex;
  overflow: hidden;
  border-radius: 10px;

  .tile {
    flex: 1;
    padding-right: 4px;
    border-radius: 0;
    box-shadow: inset 4px 0 var(--tone);
  }

  .hold {
    width: 44px;
    margin-left: 1px;
    font-size: 12px;
  }
}
