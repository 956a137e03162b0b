<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" media="(prefers-color-scheme: light)" content="#f6f6f6" />
    <meta name="theme-color" media="(prefers-color-scheme: dark)" content="#0e0e10" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        display: flex;
        flex: 1;
        height: 100%;
        min-width: 0;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #f6f6f6;
      }
      button:enabled:active {
        opacity: 0.75;
        transform: scale(0.98);
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0e0e10;
        }
      }
      @media (prefers-reduced-motion: reduce) {
        * {
          animation: none !important;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Single Habit needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
