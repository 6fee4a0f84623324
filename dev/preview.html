<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Nextbell preview</title>
    <link rel="icon" href="/icon.svg" />
    <link rel="stylesheet" href="/preview/styles.css" />
  </head>
  <body>
    <script type="module" src="/preview/main.tsx"></script>
  </body>
</html>
