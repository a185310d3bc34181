<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, minimum-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" media="(prefers-color-scheme: light)" content="#FBF7EE" />
    <meta name="theme-color" media="(prefers-color-scheme: dark)" content="#171213" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/app/app.webmanifest" />
    <!-- Inline, since a browser asks for an icon again at every change of screen. -->
    <link
      rel="icon"
      href="data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='20 20 50 50'%3E%3Cpath fill='%237A1626' d='M0 0h99v99H0z'/%3E%3Cpath fill='none' stroke='%23FBF7EE' stroke-width='5' d='M30 46l10 10 21-23'/%3E%3C/svg%3E"
    />
    <link rel="apple-touch-icon" href="/app/icon-192.png" />
    <link rel="preload" href="/app/serif-latin.woff2" as="font" type="font/woff2" crossorigin />
    <script async src="/app/old-browser.js"></script>
    <style id="expo-reset">
      @font-face {
        font-family: 'Source Serif 4';
        font-display: swap;
        src: url('/app/serif-latin.woff2');
      }
      @font-face {
        font-family: 'Source Serif 4';
        font-display: swap;
        src: url('/app/serif-latin-ext.woff2');
        unicode-range: U+0100-0130, U+0132-0151, U+0154-024F, U+1E00-1EFF;
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
        color-scheme: light dark;
        background: #fbf7ee;
        touch-action: manipulation;
      }
      #root {
        display: flex;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #171213;
        }
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript. Este aplicativo precisa de JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
