<!doctype html>
<html lang="en">
  <head>
    <title>Doorlight</title>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link rel="icon" href="/icon.svg" />
    <link rel="stylesheet" href="./page.css" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
        color-scheme: light dark;
      }
    </style>
    <script type="module" src="./phone/main.tsx"></script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
