<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Nearhand rehearsal</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/styles.css" />
    <script defer src="/main.js"></script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
