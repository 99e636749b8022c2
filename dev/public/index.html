<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Doodlecove</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* A desktop window shows a phone-wide frame. The transform keeps sheets inside it. */
      @media (min-width: 500px) and (pointer: fine) {
        html {
          background: #e8e4df;
        }
        body {
          width: 390px;
          max-height: 872px;
          margin: auto;
          transform: translateZ(0);
          box-shadow: 0 0 40px #0002;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
