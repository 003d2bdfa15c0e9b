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
  </head>
  <body>
    <noscript>Alcove needs JavaScript: it encrypts on your device.</noscript>
    <div id="root"></div>
    <main id="old" class="obstacle" hidden>
      <h1>This browser is too old for Alcove</h1>
      <p>
        Update it, or open this link in Chrome 110, Samsung Internet 21, Firefox
        115, Safari 16.4 or a later one.
      </p>
    </main>
    <main id="insecure" class="obstacle" hidden>
      <h1>Alcove needs a secure address</h1>
      <p>
        A browser encrypts only for pages that come over https. Ask this
        server's host for its https address.
      </p>
    </main>
    <main id="storage" class="obstacle" hidden>
      <h1>Alcove can't store anything here</h1>
      <p>
        Allow cookies and site data for this site, or leave it out of Lockdown
        Mode, and then reload. Or open this link in another browser.
      </p>
    </main>
    <main id="failed" class="obstacle" hidden>
      <h1>Alcove didn't load</h1>
      <p>Check your connection, and reload. Nothing has been erased.</p>
      <button id="reload" type="button">Reload</button>
    </main>
  </body>
</html>
