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
    </style>
  </head>
  <body>
    <noscript>QR Attendance needs JavaScript. Turn it on for this site and reload.</noscript>
    <div id="root"></div>
  </body>
</html>
