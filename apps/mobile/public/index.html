<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="only light" />
    <meta name="theme-color" content="#f8f5ee" />
    <meta
      name="description"
      content="Draw a route on a map and measure its distance, time, calories and height."
    />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html,
      body {
        margin: 0;
        overflow: hidden;
        /* A stroke that runs down the page must not pull it to refresh. */
        overscroll-behavior: none;
        background: #f8f5ee;
        -webkit-tap-highlight-color: transparent;
      }
      #root {
        display: flex;
      }
      #announcement {
        position: fixed;
        top: 0;
        width: 1px;
        height: 1px;
        contain: strict;
        opacity: 0;
      }
    </style>
  </head>
  <body>
    <noscript>Route Distance needs JavaScript.</noscript>
    <div id="root"></div>
    <div id="announcement" aria-live="polite"></div>
  </body>
</html>
