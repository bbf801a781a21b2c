<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#4F46E5" />
    <title>B2B Ordering</title>
    <link rel="icon" type="image/svg+xml" href="/assets/icon.svg" />
  </head>
  <body>
    <div id="root"></div>
    <noscript>B2B Ordering needs JavaScript.</noscript>
    <script type="module" src="/web/main.js"></script>
  </body>
</html>
