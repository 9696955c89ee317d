<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, shrink-to-fit=no" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/app/manifest.json" />
    <link rel="apple-touch-icon" href="/app/icons/apple-touch.png" />
    <style>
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
      .unstarted {
        position: fixed;
        inset: calc(50% + 64px) 24px auto;
        color: #374151;
        font-family: system-ui, sans-serif;
        text-align: center;
      }
      .unstarted a {
        padding: 12px 4px;
        color: #20604c;
        font-weight: 600;
        text-decoration: underline;
      }
      #root > .unstarted {
        animation: unseen 15s;
      }
      @keyframes unseen {
        from,
        to {
          visibility: hidden;
        }
      }
    </style>
  </head>
  <body>
    <noscript><p class="unstarted">Turn on JavaScript to use Chaabi.</p></noscript>
    <!-- The app replaces this as it starts, so it shows only if the script never arrives. -->
    <div id="root">
      <p class="unstarted" style="margin-top: 40px">
        This is taking too long. <a href="">Retry</a>
      </p>
    </div>
  </body>
</html>
