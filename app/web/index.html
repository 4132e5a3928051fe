<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="dark" />
    <meta name="theme-color" content="#121212" />
    <title>Patient Protocol</title>
    <link rel="icon" href="./icon.svg" />
    <link rel="stylesheet" href="./page.css" />
    <script type="module" src="./main.ts"></script>
  </head>
  <body>
    <noscript>Patient Protocol needs JavaScript.</noscript>
    <div id="root">
      <!-- Shown while the script downloads, which takes seconds on a slow link. The app replaces it. -->
      <div class="opening" role="status">
        <strong>Patient Protocol</strong>
        <img src="./icon.svg" alt="" width="48" height="48" />
        Opening…
      </div>
    </div>
  </body>
</html>
