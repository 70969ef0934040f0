/* What iOS draws for the app: safe areas, the sheet presentation and the switch. */

:root {
  --safe-area-top: env(safe-area-inset-top);
  --safe-area-bottom: env(safe-area-inset-bottom);
}

:root.framed {
  --safe-area-top: 54px;
  --safe-area-bottom: 34px;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
  flex-direction: column;
}

#root * {
  scrollbar-width: none;
}

input,
textarea,
[contenteditable] {
  outline: none;
}

/* env() cannot be set for an iframe, so this overrides the element that measures it. */
body > div[style*='safe-area-inset-top'] {
  padding-top: var(--safe-area-top) !important;
  padding-bottom: var(--safe-area-bottom) !important;
}

/* In a browser, native-stack shows a formSheet route full screen and hides the route below it. */
div[aria-hidden='true']:has(+ div:not([aria-hidden='true']) #sheet) {
  display: flex !important;
}

div[aria-hidden='true'] + div:has(#sheet) {
  background-color: rgb(0 0 0 / 35%) !important;
}

div:has(> #sheet) {
  justify-content: flex-end;
  background-color: transparent !important;
}

#sheet {
  align-self: center;
  width: 100%;
  max-width: 640px;
  padding-bottom: var(--safe-area-bottom);
  border-radius: 28px 28px 0 0;
}

#sheet::before {
  content: '';
  position: absolute;
  top: 8px;
  left: calc(50% - 18px);
  width: 36px;
  height: 5px;
  border-radius: 3px;
  background: rgb(128 120 116 / 35%);
}

div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;

  &:has(:disabled) {
    opacity: 0.5;
  }

  & > :nth-child(1) {
    height: 100% !important;
    border-radius: 16px !important;
  }

  & > :nth-child(2) {
    inset: 2px auto auto 2px !important;
    width: 27px !important;
    height: 27px !important;
    margin: 0 !important;
    background-color: white !important;
    box-shadow: 0 1px 3px rgb(0 0 0 / 20%) !important;
  }

  &:has(:checked) > :nth-child(2) {
    left: 22px !important;
  }
}

.notice {
  margin: auto;
  padding: 32px;
  font:
    17px/1.5 Figtree,
    sans-serif;
  text-align: center;
}
