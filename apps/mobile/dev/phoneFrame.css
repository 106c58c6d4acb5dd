body {
  margin: 0;
  background: #e9ebe6;
  color: #1b1f1e;
  font:
    14px system-ui,
    sans-serif;
}
main {
  display: grid;
  place-items: center;
  height: 100vh;
}
iframe {
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 10px solid #1b1f1e;
  border-radius: 32px;
  background: #fff;
}
nav {
  position: fixed;
  top: 16px;
  left: 20px;
}
summary {
  padding: 6px 0;
  cursor: pointer;
  color: #5c6461;
}
a {
  display: block;
  padding: 4px 14px;
  color: #14714b;
}
