<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#1f7575" />
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icons/full.png" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #f2fcfc;
        font-synthesis-weight: none;
      }
      #root {
        display: flex;
      }
      :focus-visible {
        outline: 2px solid light-dark(#1f7575, #3ecccc);
        box-shadow: 0 0 0 4px light-dark(#ffffff, #0d1c1c);
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0d1c1c;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Quiz Learning needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
