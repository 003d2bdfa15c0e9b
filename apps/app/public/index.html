<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#000000" />
    <title>Alcove</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="icon" href="/icon-192.png" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <link rel="stylesheet" href="/page.css" />
    <script src="/tint.js"></script>
  </head>
  <body>
    <noscript>Alcove needs JavaScript: it encrypts on your device.</noscript>
    <div id="root"></div>
  </body>
</html>
