.frame {
  display: flex;
  align-items: center;
  justify-content: safe center;
  gap: 48px;
  height: 100%;
  color-scheme: light dark;
  background: light-dark(#d9d2c5, #09080d);
}

.phone {
  position: relative;
  flex: none;
  width: 390px;
  height: min(844px, 100% - 40px);
  overflow: hidden;
  border: 10px solid light-dark(#241e1a, #322e40);
  border-radius: 60px;
  box-shadow: 0 24px 60px rgb(0 0 0 / 25%);

  iframe {
    display: block;
    width: 100%;
    height: 100%;
    border: 0;
  }
}

.phone-island,
.phone-home-indicator {
  position: absolute;
  left: 50%;
  translate: -50%;
  border-radius: 20px;
  pointer-events: none;
}

.phone-island {
  top: 11px;
  width: 120px;
  height: 34px;
  background: black;
}

.phone-home-indicator {
  bottom: 8px;
  width: 134px;
  height: 5px;
  background: rgb(128 128 128 / 70%);
}

/* The frame is chosen at load, so it stays when the window narrows afterwards. */
@media (width < 700px) {
  #panel {
    display: none;
  }
}
