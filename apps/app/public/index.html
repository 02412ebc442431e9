<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="description" content="Free flashcards, quizzes and AI decks that work offline." />
    <meta name="color-scheme" content="light dark" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <title>Flashcard Quiz</title>
    <style>
      html {
        --ground: #f7f0e3;
        --accent: #8e1f5b;
        background: var(--ground);
      }
      @media (prefers-color-scheme: dark) {
        html {
          --ground: #1b1518;
          --accent: #f2a1cb;
        }
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        margin: 0;
      }
      #root {
        display: flex;
        flex: 1;
      }
      :focus-visible {
        outline: 3px solid var(--accent) !important;
        outline-offset: 2px;
      }
      input:focus-visible:not([type='checkbox']),
      textarea:focus-visible {
        outline: none !important;
      }
    </style>
  </head>
  <body>
    <noscript>Flashcard Quiz needs JavaScript. Turn it on in the browser's settings.</noscript>
    <div id="root"></div>
  </body>
</html>
