<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#1565C0" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#10304F" media="(prefers-color-scheme: dark)" />
    <link rel="manifest" href="/app/app.webmanifest" />
    <link rel="apple-touch-icon" href="/app/icon-192.png" />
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
      /* The navigator takes a covered screen out of the layout, where a list measures every row as 0 and loses its place. */
      #root div[aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <noscript>Seller Storefront needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
