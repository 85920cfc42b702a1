.desk {
  flex: 1;
  min-width: 0;
  overflow: hidden auto;
  background: #202124;
  font:
    14px/1.4 Roboto,
    sans-serif;
}
.phone {
  position: relative;
  display: flex;
  flex-direction: column;
  height: 100%;
  overflow: clip;
}
.banner {
  position: absolute;
  inset: 8px 8px auto;
  z-index: 100;
  padding: 12px 16px;
  border: 0;
  border-radius: 18px;
  background: #303134;
  box-shadow: 0 6px 24px #0006;
  color: #fff;
  font: inherit;
  text-align: left;
  cursor: pointer;
}
.desk b {
  display: block;
  color: #fff;
}
.panel {
  display: grid;
  gap: 24px;
  align-content: start;
  padding: 20px;
  color: #bdc1c6;
  overflow-wrap: anywhere;
}
.panel h2 {
  margin: 0 0 8px;
  color: #ff7a33;
  font-size: 11px;
  letter-spacing: 0.12em;
  text-transform: uppercase;
}
.panel p,
.panel summary {
  display: block;
  margin: 8px 0 0;
  white-space: pre-line;
}
.panel summary,
.panel button,
.map {
  cursor: pointer;
}
.logins {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
.logins button {
  padding: 8px 12px;
  border: 0;
  border-radius: 16px;
  background: #3c4043;
  color: #fff;
  font: inherit;
  white-space: nowrap;
}
.logins [aria-pressed='true'] {
  background: #ff7a33;
  color: #111;
}
.when {
  flex: 1;
  box-sizing: border-box;
  height: 48px;
  padding: 0 12px;
  border: 1px solid;
  border-radius: 14px;
  font:
    500 17px Roboto,
    sans-serif;
}
.map {
  width: 100%;
  height: 100%;
  font:
    700 11px Roboto,
    sans-serif;
  paint-order: stroke;
  stroke-width: 3;
  text-anchor: middle;
}

/* In a narrow window the panel lies below the app, and its logins come to the top while nobody is signed in. */
@media (width < 760px) {
  .wanted {
    position: fixed;
    inset: 0 0 auto;
    padding: 8px 12px;
    background: #202124;
  }
  .wanted .logins {
    flex-wrap: nowrap;
    overflow-x: auto;
  }
  .wanted p {
    display: none;
  }
}

@media (width >= 760px) {
  .desk {
    display: flex;
    gap: 24px;
    align-items: center;
    justify-content: center;
  }
  .phone,
  .panel {
    box-sizing: border-box;
    height: min(844px, 100% - 24px);
  }
  .phone {
    width: 390px;
    border-radius: 28px;
    outline: 4px solid #3c4043;
  }
  .panel {
    width: 320px;
    overflow-y: auto;
  }
}
