<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Roof Leak</title>
    <link rel="manifest" href="/app/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/app/icon.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #f4f6f9;
        color-scheme: only light;
      }
      #root {
        display: flex;
      }
      :focus-visible {
        outline: 3px solid #0062cc;
        outline-offset: 1px;
      }
    </style>
  </head>
  <body>
    <noscript>Roof Leak needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
