<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <!-- A route in the Referer header would reveal that this browser was shown a request. -->
    <meta name="referrer" content="strict-origin" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      #root {
        display: flex;
      }
      /* The theme's page colours, shown until the bundle has loaded. */
      body {
        overflow: hidden;
        background: light-dark(#fafafa, #0a0a0a);
      }
    </style>
  </head>
  <body>
    <noscript>Nearhand needs JavaScript. In an emergency, call your emergency number now.</noscript>
    <div id="root"></div>
  </body>
</html>
