<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark" />
    <title>Clinic office · Patient Protocol</title>
    <link rel="icon" href="../web/icon.svg" />
    <link rel="stylesheet" href="./office.css" />
    <script type="module" src="./main.tsx"></script>
  </head>
  <body>
    <noscript>The clinic's page needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
