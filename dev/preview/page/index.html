<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1, viewport-fit=cover">
  <title>Riff Atlas preview</title>
  <link rel="icon" href="data:,">
  <link rel="stylesheet" href="/preview/page/preview.css">
  <script type="module" src="/preview/page/boot.js"></script>
</head>
<body>
  <template id="screen-template">
    <div id="root"><p class="loading">Building the app. The first build takes about a minute.</p></div>
    <div class="status-bar" aria-hidden="true">
      <span>9:41</span>
      <svg viewBox="0 0 52 24" width="44" fill="none" stroke="currentColor" stroke-width="1.6" stroke-linecap="round">
        <path d="M2 9a14 14 0 0 1 19 0M5 13a10 10 0 0 1 13 0M8.5 16.5a5 5 0 0 1 6 0M11.5 20h.01M50 10.5v3M34 10v4M38 10v4M42 10v4" />
        <rect x="30" y="6.5" width="17" height="11" rx="2" />
      </svg>
    </div>
    <div class="home-bar" aria-hidden="true"></div>
  </template>

  <template id="frame-template">
    <main class="workbench">
      <iframe class="phone" title="Riff Atlas" allow="microphone; autoplay; clipboard-write"></iframe>
      <aside class="panel">
        <h1>Simulated phone <span id="device-name"></span></h1>
        <form id="controls" inert>
          <fieldset>
            <legend>Audio</legend>
            <label>Microphone permission
              <select name="microphonePermission">
                <option value="granted">Granted</option><option value="denied">Not asked yet</option><option value="blocked">Denied</option>
              </select>
            </label>
            <label>Microphone source
              <select name="microphoneSource"><option value="browser">This computer</option><option value="melody">Synthesised melody</option></select>
            </label>
            <label>Earphones
              <select name="earphones"><option value="none">None</option><option value="wired">Wired</option><option value="bluetooth">Bluetooth</option></select>
            </label>
            <label>Phone call in progress <input type="checkbox" name="isInterrupted"></label>
          </fieldset>
          <fieldset>
            <legend>System</legend>
            <label>Free space
              <select name="freeByteCount" data-type="number">
                <option value="32000000000">32 GB</option><option value="400000000">400 MB</option><option value="150000000">150 MB</option><option value="0">Full</option>
              </select>
            </label>
            <label>Online <input type="checkbox" name="isOnline"></label>
            <label>Next purchase
              <select name="billingResult"><option value="owned">Succeeds</option><option value="pending">Stays pending</option><option value="cancelled">Is cancelled</option></select>
            </label>
          </fieldset>
          <div class="buttons">
            <button type="button" id="load-demo" class="primary">Load demo project</button>
            <button type="button" id="press-back">Android back</button>
            <button type="button" id="restart">Restart app</button>
            <button type="button" id="erase">Erase phone</button>
          </div>
          <fieldset>
            <legend>Open a link</legend>
            <div class="row"><input id="link" aria-label="Link" value="riffatlas://record" spellcheck="false"><button>Open</button></div>
          </fieldset>
        </form>
        <fieldset>
          <legend>Mailed codes</legend>
          <output id="mail"></output>
        </fieldset>
        <a id="second-phone" target="_blank">Open a second phone</a>
      </aside>
    </main>
  </template>
</body>
</html>
