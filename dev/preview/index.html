<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Inkset</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./styles/fonts.css" />
    <link rel="stylesheet" href="./styles/device.css" />
    <link rel="stylesheet" href="./styles/frame.css" />
    <link rel="stylesheet" href="./styles/panel.css" />
  </head>
  <body>
    <div id="root"></div>
    <template id="frame">
      <div class="frame">
        <div class="phone">
          <iframe title="Inkset" src="/" allow="autoplay"></iframe>
          <div class="phone-island"></div>
          <div class="phone-home-indicator"></div>
        </div>
        <aside id="panel" aria-label="Dev panel"></aside>
      </div>
    </template>
    <script type="module" src="./index.ts"></script>
  </body>
</html>
