<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <style>
      /* Until the app has loaded and chosen its theme, a dark room gets no white flash. */
      html {
        color-scheme: light dark;
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* The router takes a covered screen out of the layout. A list there would measure its rows as empty, and draw all of them. */
      #root [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      input[type='range'] {
        appearance: none;
        height: 44px;
        margin: 0;
        cursor: pointer;
        background: linear-gradient(
            to right,
            rgb(var(--faint)) var(--from),
            rgb(var(--primary)) 0 var(--to),
            rgb(var(--faint)) 0
          )
          center / 100% 3px no-repeat;
      }
      input[type='range']::-webkit-slider-thumb {
        appearance: none;
        width: 20px;
        height: 20px;
        border-radius: 50%;
        background: rgb(var(--primary));
      }
      input[type='range']::-moz-range-thumb {
        width: 20px;
        height: 20px;
        border: 0;
        border-radius: 50%;
        background: rgb(var(--primary));
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
