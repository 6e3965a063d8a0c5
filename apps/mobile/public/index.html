<!doctype html>
<html lang="fr">
  <head>
    <meta charset="utf-8" />
    <!-- interactive-widget: without it, Chrome lays the keyboard over the page's buttons. -->
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #f4f7fb;
      }
      #root {
        display: flex;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #080d18;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Activez JavaScript. Alefaso ny JavaScript. Turn on JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
