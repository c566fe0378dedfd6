<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>$title</title>
    <style>
      :root {
        color-scheme: light dark;
        font:
          17px/1.4 system-ui,
          sans-serif;
      }
      body {
        max-width: 26rem;
        margin: 0 auto;
        padding: 3rem 1.25rem;
      }
      form {
        display: grid;
        gap: 0.75rem;
        margin: 2rem 0;
      }
      button {
        min-height: 3rem;
        border: 1px solid gray;
        border-radius: 0.5rem;
        background: none;
        color: inherit;
        font: inherit;
        font-weight: 600;
      }
      button:first-child {
        border-color: #0b66a4;
        background: #0b66a4;
        color: white;
      }
    </style>
  </head>
  <body>
    <main>
      <h1>$title</h1>
      <p>$summary</p>
      <form method="post">$buttons</form>
      <small>This page belongs to the development server. No money changes hands.</small>
    </main>
  </body>
</html>
