<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Myna</title>
    <style>
      body {
        max-width: 40rem;
        margin: 0 auto;
        padding: 16px 20px 48px;
        font:
          16px/1.5 Inter,
          system-ui,
          sans-serif;
        overflow-wrap: break-word;
      }
      h1 {
        margin: 0 0 24px;
        padding: 32px 20px;
        border-radius: 24px;
        background: #5ccbff;
        color: #0b1f2e;
        font-size: 24px;
        line-height: 1.2;
      }
      h2 {
        margin: 24px 0 4px;
        font-size: 18px;
      }
      p {
        margin: 0 0 16px;
      }
    </style>
  </head>
  <body>
    <main>{{ body | safe }}</main>
    {% if support_email %}
    <footer><a href="mailto:{{ support_email }}">{{ support_email }}</a></footer>
    {% endif %}
  </body>
</html>
