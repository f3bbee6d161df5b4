<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#1565C0" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#10304F" media="(prefers-color-scheme: dark)" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: light-dark(#f5f5f5, #121212);
      }
      #root {
        display: flex;
      }
      /* Shown until the app is. It also has the browser load the system font while the script is on its way. */
      #root:empty::before {
        content: 'Seller Storefront';
        margin: auto;
        color: light-dark(#616161, #b0b0b0);
        font: 600 20px -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
      }
    </style>
  </head>
  <body>
    <noscript>Seller Storefront needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
