<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>Rotapin</title>
  </head>
  <body>
    <noscript>Turn on JavaScript to use Rotapin.</noscript>
    <div id="root"></div>
  </body>
</html>
