<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Lumen Dental</title>
    <link rel="icon" href="/website/static/tooth.svg" />
    <link rel="stylesheet" href="/website/static/website.css" />
  </head>
  <body>
    <header>
      <strong><img src="/website/static/tooth.svg" alt="" />Lumen Dental</strong>
      <nav>
        <a href="#treatments">Treatments</a>
        <a href="#visit">Hours</a>
      </nav>
    </header>
    <main>
      <section class="hero">
        <div>
          <p class="eyebrow">Now welcoming new patients</p>
          <h1>Gentle care for every smile.</h1>
          <p>
            Unhurried appointments, clear prices and evening hours, two blocks from Dolores Park.
          </p>
          <a class="button" href="#visit">Plan your visit</a>
        </div>
        <img src="/website/static/tooth.svg" alt="" />
      </section>
      <section id="treatments" aria-label="Treatments">
        <div>
          <h2>Check-up and cleaning</h2>
          <p>An exam, X-rays and a polish in under an hour.</p>
          <strong>From $90</strong>
        </div>
        <div>
          <h2>Clear aligners</h2>
          <p>See your new smile in a 3D scan before you start.</p>
          <strong>From $3,200</strong>
        </div>
        <div>
          <h2>Whitening</h2>
          <p>One visit, with a gel made for sensitive teeth.</p>
          <strong>From $350</strong>
        </div>
      </section>
    </main>
    <footer id="visit">
      <h2>Visit us</h2>
      <p>Monday to Friday 8:00–19:00 · Saturday 9:00–14:00 · +1 415-555-0100</p>
    </footer>
    <script
      src="{{ public_url }}/webchat/widget.js"
      data-connection="{{ connection_id }}"
      async
    ></script>
  </body>
</html>
