<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Sample player</title>
    <style>
      body {
        margin: 0;
        overflow: hidden;
        background: black;
        color: white;
        font:
          13px system-ui,
          sans-serif;
      }
      #scene,
      #notice {
        position: fixed;
        inset: 0;
        width: 100%;
        height: 100%;
      }
      #scene {
        object-fit: cover;
        animation: pan 9s ease-in-out infinite alternate;
      }
      #notice {
        margin: 0;
        align-content: center;
        text-align: center;
      }
      header,
      footer {
        position: fixed;
        inset-inline: 0;
      }
      header {
        top: 0;
        padding: 12px 16px 28px;
        background: linear-gradient(#000c, transparent);
      }
      h1 {
        margin: 0;
        overflow: hidden;
        font-size: 15px;
        text-overflow: ellipsis;
        white-space: nowrap;
      }
      footer {
        bottom: 0;
        display: flex;
        align-items: center;
        gap: 8px;
        padding: 20px 16px 0 4px;
        background: linear-gradient(transparent, #000c);
        font-variant-numeric: tabular-nums;
      }
      button {
        width: 44px;
        height: 44px;
        padding: 10px;
        border: 0;
        background: none;
        fill: white;
        cursor: pointer;
      }
      input {
        flex: 1;
        min-width: 0;
        accent-color: white;
      }
      .paused #scene {
        animation-play-state: paused;
      }
      .paused #pause-icon,
      body:not(.paused) #play-icon {
        display: none;
      }
      @keyframes pan {
        to {
          transform: scale(1.25) translate(-4%, 2%);
        }
      }
      @media (prefers-reduced-motion) {
        #scene {
          animation: none;
        }
      }
    </style>
  </head>
  <body>
    <p id="notice">This video is unavailable.</p>
    <main hidden>
      <img id="scene" alt="" />
      <header>
        <h1 dir="auto"></h1>
        <div id="author" dir="auto"></div>
      </header>
      <footer>
        <button aria-label="Pause">
          <svg viewBox="0 0 24 24">
            <path id="pause-icon" d="M6 4h4v16H6zM14 4h4v16h-4z" />
            <path id="play-icon" d="M7 4l13 8-13 8z" />
          </svg>
        </button>
        <input type="range" aria-label="Position" />
        <time></time>
      </footer>
    </main>
    <script id="settings" type="application/json">
      "SETTINGS"
    </script>
    <script>
      const REMAINING_SECONDS = 180;
      const findElement = (selector) => document.querySelector(selector);
      const settings = JSON.parse(findElement('#settings').textContent);
      const positionInput = findElement('input');
      let isPaused = false;

      function showPosition() {
        const seconds = positionInput.valueAsNumber;
        const paddedSeconds = String(seconds % 60).padStart(2, '0');
        findElement('time').textContent = `${Math.floor(seconds / 60)}:${paddedSeconds}`;
      }

      function showScene() {
        const svg = innerWidth > innerHeight ? settings.landscapeSvg : settings.portraitSvg;
        findElement('#scene').src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
      }

      function togglePause() {
        isPaused = document.body.classList.toggle('paused');
        findElement('button').ariaLabel = isPaused ? 'Play' : 'Pause';
      }

      function advancePosition() {
        if (!isPaused) positionInput.stepUp();
        showPosition();
      }

      function startPlayback() {
        findElement('#notice').remove();
        findElement('main').hidden = false;
        findElement('h1').textContent = settings.title;
        findElement('#author').textContent = settings.authorName;
        positionInput.max = settings.startSeconds + REMAINING_SECONDS;
        positionInput.value = settings.startSeconds;
        showScene();
        showPosition();
        addEventListener('resize', showScene);
        findElement('button').addEventListener('click', togglePause);
        positionInput.addEventListener('input', showPosition);
        setInterval(advancePosition, 1000);
      }

      function postMessages() {
        for (const message of settings.messages) parent.postMessage(message, '*');
      }

      function handleHandshake({ data }) {
        if (JSON.parse(data).event === 'listening') postMessages();
      }

      if (settings.isPlayable) startPlayback();
      if (settings.requiresHandshake) addEventListener('message', handleHandshake);
      else postMessages();
    </script>
  </body>
</html>
