body {
  display: flex;
  flex-direction: column-reverse;
}

#root {
  min-height: 0;
}

#dev-panel {
  flex: 0 0 16px;
  background: #23262b;
  color: #f2f3f5;
  color-scheme: dark;
  font:
    13px/1.5 system-ui,
    sans-serif;
}

#dev-panel button,
#dev-panel .sheet {
  position: fixed;
  z-index: 100000;
  left: 50%;
  transform: translateX(-50%);
  background: #23262b;
}

#dev-panel button {
  top: 0;
  padding: 0 12px;
  border: 0;
  color: #ffd479;
  font:
    600 10px/16px system-ui,
    sans-serif;
  cursor: pointer;
}

#dev-panel .sheet {
  top: 16px;
  display: grid;
  gap: 12px;
  box-sizing: border-box;
  width: min(340px, 100vw);
  max-height: 80vh;
  overflow: auto;
  padding: 12px 16px;
  border-radius: 0 0 12px 12px;
  box-shadow: 0 8px 24px #0006;
}

#dev-panel h2 {
  margin: 0;
  color: #ffd479;
  font-size: 12px;
}

#dev-panel p,
#dev-panel pre {
  margin: 4px 0 0;
  font: inherit;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

#dev-panel label {
  display: flex;
  gap: 8px;
  padding: 3px 0;
}
