<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <style id="expo-reset">
      html {
        color-scheme: light dark;
        background: light-dark(#e8e6e1, #1c1a17);
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
      }
      #root {
        display: flex;
        flex: 1;
      }
      button:enabled:active {
        opacity: 0.65;
      }
    </style>
    <script>
      // The chosen theme, before any record is read, so that the page never flashes the other one.
      document.documentElement.style.colorScheme = localStorage.getItem("colorScheme") ?? "";
    </script>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
