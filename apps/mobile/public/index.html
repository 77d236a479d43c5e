<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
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
        background: #ffffff;
        overflow: hidden;
        overscroll-behavior: none;
      }
      #root {
        display: flex;
      }
      input,
      textarea {
        outline: none;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0b0f17;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Nightlife needs JavaScript. 请启用 JavaScript。</noscript>
    <div id="root"></div>
  </body>
</html>
