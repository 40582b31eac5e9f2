<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>Teeyori</title>
    <link rel="icon" href="logo.svg" />
    <link rel="stylesheet" href="styles/theme.css" />
    <link rel="stylesheet" href="styles/controls.css" />
    <link rel="stylesheet" href="styles/feedback.css" />
    <link rel="stylesheet" href="styles/shell.css" />
    <link rel="stylesheet" href="styles/lists.css" />
    <link rel="stylesheet" href="styles/detail.css" />
    <link rel="stylesheet" href="styles/reports.css" />
    <script type="module" src="scripts/main.js"></script>
  </head>
  <body>
    <div id="root"></div>
    <div id="toasts" role="status"></div>
  </body>
</html>
