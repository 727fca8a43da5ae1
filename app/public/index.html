<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="description" content="Meet people through the people you already know." />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#ffffff" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#141110" media="(prefers-color-scheme: dark)" />
    <title>Orbit</title>
    <link rel="icon" href="/favicon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: light-dark(#ffffff, #141110);
      }
      #root {
        display: flex;
      }
      #root:empty {
        background: url("/favicon.svg") center / 72px no-repeat;
      }
      /* A frame that clips its photos wears the ring for them. :focus-within spares other divs the search. */
      :focus-visible:where(:not(input, textarea)),
      div:where(:focus-within):has(> :is([role="group"], [data-clipped]):focus-visible) {
        outline: 2px solid light-dark(#1c1614, #f7f2ef);
        outline-offset: 2px;
      }
      /* A scrolling area reaches the window's edges. */
      div:not([role]):focus-visible {
        outline-offset: -2px;
      }
      @media (prefers-reduced-motion: reduce) {
        svg[data-burnt-icon] {
          animation: none;
          stroke-dashoffset: 0;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Orbit needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
