<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Carreau</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./phone.css" />
  </head>
  <body>
    <div id="root"></div>
    <div class="status-bar" aria-hidden="true"><span>9:41</span><span class="battery"></span></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
