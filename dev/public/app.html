<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Peaberry</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      #splash {
        position: fixed;
        inset: 0;
        display: grid;
        place-items: center;
        background: #a8322d;
      }
      #splash::after {
        content: 'Loading. The first build takes a minute or two.';
        color: #fff;
        font: 14px sans-serif;
      }
      /* Phones draw neither scrollbars nor a focus ring around text fields. */
      * {
        scrollbar-width: none;
      }
      input,
      textarea {
        outline: none;
        min-width: 0;
      }
      /* On phones a multiline field grows with its text. */
      textarea {
        field-sizing: content;
      }
      /* On phones a covered screen keeps its layout. Without one, FlashList renders every row. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      #date-time-dialog {
        display: grid;
        grid-template-columns: 1fr 1fr;
        gap: 16px;
        margin: auto;
        width: 280px;
        padding: 20px;
        border-radius: 20px;
        color-scheme: light dark;
        background: Canvas;
        color: CanvasText;
        box-shadow: 0 0 0 100vmax #0008;
        font: 16px PlusJakartaSans-SemiBold;
      }
      #date-time-dialog label {
        display: grid;
        grid-column: span 2;
        gap: 12px;
      }
      #date-time-dialog :is(input, button) {
        height: 44px;
        padding: 0 12px;
        border: 1px solid #8886;
        border-radius: 14px;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <div id="splash"></div>
    <script src="/dev/index.bundle?platform=web&dev=true"></script>
  </body>
</html>
