body {
  display: flex;
  height: 100vh;
  margin: 0;
  font:
    14px system-ui,
    sans-serif;
  background: #33363b;
}

main {
  display: grid;
  flex: 1;
  place-items: safe center;
  min-height: 0;
  overflow: auto;
}

iframe {
  width: 100%;
  height: 100%;
  border: 0;
  background: white;
}

details {
  max-width: 230px;
  padding: 8px 12px;
  overflow: auto;
  color: #e8e8e8;
  background: #1f2124;
}

summary {
  font-weight: 600;
  cursor: pointer;
}

label,
button,
img {
  display: block;
  margin-top: 10px;
}

select,
button,
img,
#code {
  box-sizing: border-box;
  width: 100%;
  padding: 6px;
}

@media (max-width: 1000px) {
  body {
    flex-direction: column;
  }
  details {
    max-width: none;
    max-height: 40vh;
  }
}
