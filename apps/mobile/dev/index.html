<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link rel="icon" href="data:," />
    <title>Fudemichi</title>
  </head>
  <body>
    <script type="module" src="./main.ts"></script>
  </body>
</html>
