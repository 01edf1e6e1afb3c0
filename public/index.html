<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#F1F2F3" />
    <link rel="icon" sizes="192x192" href="/icon-192.png" />
    <title>%WEB_TITLE%</title>
    <script>
      // A chosen theme colours the first frame. src/ui/host/index.web.ts saves it.
      {
        const style = JSON.parse(localStorage.getItem('window-style'))
        Object.assign(document.documentElement.style, style)
        if (style?.background) document.querySelector('meta[name="theme-color"]').content = style.background
      }

      // Calls the host while the bundle is still loading. src/platform/desktop/early-connection.ts takes it from here.
      {
        // Kept per origin and not in a cookie, which every other port on this machine would be sent.
        const keepKeyOf = (url) => {
          const key = /#key=(\w+)$/.exec(url)?.[1]
          if (key) localStorage.setItem('window-key', key)
          return key
        }
        if (keepKeyOf(location.href)) history.replaceState(null, '', location.pathname + location.search)
        addEventListener('hashchange', ({ newURL }) => keepKeyOf(newURL) && location.reload())

        const tab = JSON.parse(sessionStorage.getItem('tab'))
        if (tab?.pathname === location.pathname)
          history.replaceState(null, '', tab.tabPath + location.pathname + location.search)

        const root = `/host/${localStorage.getItem('window-key')}`
        const socket = sessionStorage.getItem('standing-by')
          ? null
          : new WebSocket(`ws://${location.host}${root}/window`)
        sessionStorage.removeItem('standing-by')
        window.earlyConnection = { root, socket, heard: [] }
        if (socket) socket.onmessage = ({ data }) => window.earlyConnection.heard.push(data)
      }
    </script>
    <style id="expo-reset">
      /* The ground is known before any script runs, so a dark window never flashes white. */
      html {
        background: light-dark(#f1f2f3, #131416);
        scrollbar-color: var(--track) transparent;
        -webkit-font-smoothing: antialiased;
        -webkit-tap-highlight-color: transparent;
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: thin;
      }
      :focus-visible {
        outline: 2px solid var(--focus);
        outline-offset: -2px;
      }
      /* Not from events: a row that moves from under a resting mouse is never told that the mouse left. */
      @media (hover: hover) {
        [data-feedback='wash']:hover:not(:active, [aria-disabled='true']) {
          background-image: linear-gradient(#8080801c, #8080801c);
        }
        [data-feedback='dim']:hover:not(:active, [aria-disabled='true']) {
          opacity: 0.9;
        }
      }
      /* A field draws its own ring, around its buttons too. */
      input:focus-visible {
        outline: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
