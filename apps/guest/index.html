<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <meta name="robots" content="noindex, nofollow, noimageindex" />
    <meta name="referrer" content="no-referrer" />
    <link rel="icon" href="/src/icon.svg" />
    <title>Photo gallery</title>
  </head>
  <body>
    <div id="root"></div>
    <noscript>This gallery needs JavaScript.</noscript>
    <script type="module" src="/src/main.tsx"></script>
  </body>
</html>
