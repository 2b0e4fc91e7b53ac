<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Afterword</title>
    <link rel="stylesheet" href="styles.css" />
  </head>
  <body>
    <header><img src="icons/128.png" alt="" />Afterword</header>
    <main aria-live="polite"></main>
    <script src="popup.js"></script>
  </body>
</html>
