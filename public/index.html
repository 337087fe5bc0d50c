<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="dark" />
    <title>Burnish</title>
    <!-- These rules apply before the bundle loads. The colours are those of src/ui/theme/colors.ts. -->
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #12100e;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: thin;
        scrollbar-color: #35302a transparent;
      }
      :focus-visible {
        outline: 2px solid #f6f0e8;
        outline-offset: -2px;
      }
      :has(> [role='switch']:focus-visible) {
        outline: 2px solid #f6f0e8;
        outline-offset: 6px;
      }
    </style>
  </head>
  <body>
    <noscript>Burnish needs JavaScript, because it enhances video on this device.</noscript>
    <div id="root"></div>
  </body>
</html>
