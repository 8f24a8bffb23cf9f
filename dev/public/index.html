<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Wardbook preview</title>
    <style>
      html {
        height: 100%;
        color-scheme: light dark;
        background: light-dark(#dbd8d0, #26292e);
      }
      /* The transform makes the body the containing block of fixed-position modals. */
      body {
        height: 100%;
        margin: 0;
        transform: translateZ(0);
      }
      #root {
        display: flex;
        height: 100%;
        overflow: hidden;
      }
      #root input,
      #root textarea,
      [role="dialog"] input {
        outline: none;
      }
      /* Gives react-native-web's switch the shape of a phone's: its track, then its thumb. */
      div:has(> input[role="switch"]) {
        width: 50px !important;
        height: 30px !important;
      }
      div:has(> input[role="switch"]) > div:nth-child(1) {
        height: 100%;
        border-radius: 15px !important;
      }
      div:has(> input[role="switch"]) > div:nth-child(2) {
        width: 24px !important;
        height: 24px !important;
        margin: 3px !important;
        background: white !important;
        box-shadow: 0 1px 2px #0004 !important;
      }
      div:has(> input[role="switch"]:checked) > div:nth-child(2) {
        margin-inline: -27px 0 !important;
      }
      #controls {
        display: none;
      }
      @media (min-width: 760px) {
        body {
          width: 390px;
          max-height: 844px;
          margin-left: calc(50% - 340px);
        }
        #controls {
          position: absolute;
          top: 24px;
          left: 430px;
          display: grid;
          gap: 12px;
          width: 250px;
          font:
            14px system-ui,
            sans-serif;
        }
        #controls h2 {
          margin: 0;
          font-size: 16px;
        }
        #controls button {
          padding: 8px;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <aside id="controls"></aside>
  </body>
</html>
