<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Amberline preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./panel.css" />
  </head>
  <body>
    <main>
      <iframe id="device" title="Amberline" src="./app.html"></iframe>
    </main>
    <details id="panel">
      <summary>Stand-ins</summary>
      <label>
        Device
        <select id="size">
          <option value="100% 100%">Fill the window</option>
          <option value="1180px 820px">Tablet, landscape</option>
          <option value="820px 1180px">Tablet, portrait</option>
          <option value="390px 844px">Phone</option>
        </select>
      </label>
      <label
        >Sample code
        <select id="samples"></select
      ></label>
      <label>Code <input id="code" /></label>
      <button id="keyboard">Scan with a keyboard scanner</button>
      <button id="camera">Show it to the open camera</button>
      <label><input id="offline" type="checkbox" /> Offline</label>
      <label><input id="denied" type="checkbox" /> Camera access denied</label>
      <label
        ><input id="printer-off" type="checkbox" /> Printer switched off</label
      >
      <label
        ><input id="no-paper" type="checkbox" /> Printer out of paper</label
      >
      <button id="notify">Send a test notification</button>
      <div id="labels"></div>
    </details>
    <script type="module" src="./panel.js"></script>
  </body>
</html>
