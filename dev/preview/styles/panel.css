#panel {
  width: 400px;
  height: min(864px, 100% - 20px);
  overflow-y: auto;
  color: light-dark(#241e1a, #f2ece3);
  font:
    14px/1.4 Figtree,
    sans-serif;

  h1 {
    margin: 8px 4px 12px;
    font:
      500 26px Newsreader,
      serif;
  }

  section {
    display: flex;
    flex-wrap: wrap;
    gap: 8px;
    margin-bottom: 10px;
    padding: 14px;
    border-radius: 16px;
    background: light-dark(#f8f3ea, #1f1c29);
  }

  h2 {
    width: 100%;
    margin: 0;
    color: light-dark(#6c6258, #a9a2b4);
    font-size: 12px;
    font-weight: 600;
    letter-spacing: 1.1px;
    text-transform: uppercase;
  }

  button,
  select,
  input:not([type='checkbox']) {
    max-width: 100%;
    min-height: 32px;
    padding: 0 10px;
    border: 0;
    border-radius: 10px;
    color: inherit;
    background: light-dark(#e9dfcf, #322e40);
    font: inherit;
  }

  button {
    cursor: pointer;

    &:disabled {
      opacity: 0.5;
      cursor: default;
    }
  }

  input[type='checkbox'] {
    width: 18px;
    height: 18px;
    accent-color: #b23f1b;
  }

  :focus-visible {
    outline: 2px solid #cf4a22;
  }

  [role='alert'] {
    width: 100%;
    color: light-dark(#b3261e, #ff9c94);
  }
}

.panel-row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  width: 100%;

  output {
    font-weight: 600;
    font-variant-numeric: tabular-nums;
    text-align: right;
  }
}
