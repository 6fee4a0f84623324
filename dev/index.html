<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Nextbell</title>
    <link rel="icon" href="/icon.svg" />
    <link rel="stylesheet" href="/browser/styles.css" />
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="/browser/main.ts"></script>
  </body>
</html>
