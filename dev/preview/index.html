<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
  <title>Focus Timer Trails</title>
  <link rel="icon" href="data:," />
  <style>
    html,
    body,
    #root {
      height: 100%;
      margin: 0;
    }
    html {
      background: #070c0d;
      color: #f4f7f6;
    }
    body,
    #root {
      overflow: hidden;
    }
    #root,
    #panel {
      display: flex;
    }
    * {
      scrollbar-width: none;
    }
    input {
      outline: none;
    }

    /* In a wide window, the document is the phone and the dev panel stands beside it. */
    html.framed {
      width: 393px;
      height: min(852px, 100vh - 32px);
      margin: 16px 0 0 calc(50vw - 410px);
      background: #3a4345;
    }
    /* The transform makes the body the containing block of fixed elements, such as sheets. */
    .framed body {
      overflow: visible;
      transform: translateZ(0);
    }
    .framed #root {
      border-radius: 12px;
    }
    .framed #panel {
      position: absolute;
      top: 0;
      left: 417px;
      z-index: 10000;
      width: 403px;
      height: 100%;
      overflow: hidden;
      border-radius: 12px;
    }

    @font-face {
      font-family: MaterialDesignIcons;
      src: url(/fonts/MaterialDesignIcons.ttf);
    }
    @font-face {
      font-family: Fraunces-SemiBold;
      src: url(/fonts/Fraunces-SemiBold.ttf);
    }
    @font-face {
      font-family: Inter-Regular;
      src: url(/fonts/Inter-Regular.ttf);
    }
    @font-face {
      font-family: Inter-Medium;
      src: url(/fonts/Inter-Medium.ttf);
    }
    @font-face {
      font-family: Inter-SemiBold;
      src: url(/fonts/Inter-SemiBold.ttf);
    }
  </style>
  <div id="root">The first bundle takes about half a minute…</div>
  <div id="panel"></div>
  <script>
    if (innerWidth > 500) {
      document.documentElement.classList.add("framed");
      // Without visualViewport, react-native-web takes the window's size from these two values.
      const { offsetWidth, offsetHeight } = document.documentElement;
      Object.defineProperty(window, "visualViewport", { value: null });
      Object.defineProperty(document.documentElement, "clientWidth", { value: offsetWidth });
      Object.defineProperty(document.documentElement, "clientHeight", { value: offsetHeight });
    }
  </script>
  <script
    id="bundle"
    defer
    src="/dev/preview/index.bundle?platform=web&dev=true&hot=false"></script>
  <script>
    // Reloads the page when a source file changes, unless a test is driving it.
    if (!navigator.webdriver) {
      addEventListener("load", () => {
        const socket = new WebSocket(`ws://${location.host}/hot`);
        const entryPoints = [document.getElementById("bundle").src];
        socket.onopen = () =>
          socket.send(JSON.stringify({ type: "register-entrypoints", entryPoints }));
        socket.onmessage = event => {
          const { type, body } = JSON.parse(event.data);
          if (type === "update" && !body.isInitialUpdate && body.modified.length > 0)
            location.reload();
        };
      });
    }
  </script>
</html>
