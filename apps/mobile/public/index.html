<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#f7f7f8" />
    <meta name="color-scheme" content="light" />
    <title>QR Attendance</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="icon" href="/icons/favicon.png" />
    <link rel="apple-touch-icon" href="/icons/apple-touch.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #f7f7f8;
      }
      #root {
        display: flex;
      }
      #loading {
        margin: auto;
        color: #5a5c63;
        font:
          15px system-ui,
          sans-serif;
        animation: wait 1s step-end;
      }
      @keyframes wait {
        from {
          visibility: hidden;
        }
      }
    </style>
  </head>
  <body>
    <noscript>QR Attendance needs JavaScript. Turn it on for this site and reload.</noscript>
    <div id="root"><p id="loading">Loading QR Attendance…</p></div>
  </body>
</html>
