<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Customer simulator · Ansero</title>
    <link rel="icon" href="/assets/brand/app-icon.svg" />
    <link rel="stylesheet" href="/static/page.css" />
    <link rel="stylesheet" href="/static/chat.css" />
    <script type="module" src="/static/main.js"></script>
  </head>
  <body>
    <header class="page-header">
      <img src="/assets/brand/app-icon.svg" alt="" width="36" height="36" />
      <h1>Ansero <span>Customer simulator</span></h1>
    </header>
    <main>
      <section class="card sidebar" aria-label="Customers">
        <label class="section-label" for="connection">Connection</label>
        <select id="connection"></select>
        <h2 class="section-label">Write as</h2>
        <div id="customers" class="scroll"></div>
        <form id="new-customer" class="row">
          <input
            id="customer-name"
            aria-label="New customer’s name"
            placeholder="New customer’s name"
            required
            pattern=".*\S.*"
            autocomplete="off"
          />
          <button class="tinted">Add</button>
        </form>
        <button id="connection-error" class="danger">Raise a connection error</button>
      </section>

      <section class="card chat" aria-label="Chat">
        <header>
          <h2 id="chat-title"></h2>
          <p id="chat-subtitle" class="hint"></p>
        </header>
        <div id="messages" class="scroll" role="log"></div>
        <div id="target" class="row" hidden>
          <p id="target-text"></p>
          <button id="cancel-target">Cancel</button>
        </div>
        <form id="composer" class="row">
          <select id="attachment" aria-label="Attach">
            <option value="" hidden>Attach</option>
            <option value="image">Photo</option>
            <option value="video">Video</option>
            <option value="audio">Audio</option>
            <option value="document">Document</option>
            <option value="sticker">Sticker</option>
            <option value="location">Location</option>
            <option value="contact_card">Contact card</option>
            <option value="ad">Ad reply</option>
            <option value="story_reply">Story reply</option>
            <option value="unsupported">Unsupported</option>
          </select>
          <input id="file" type="file" hidden />
          <input id="text" aria-label="Message" placeholder="Message" required autocomplete="off" />
          <button class="primary">Send</button>
        </form>
      </section>

      <section class="card sidebar" aria-labelledby="captured-title">
        <h2 id="captured-title" class="section-label">Mail and pushes</h2>
        <div id="captured" class="scroll"></div>
      </section>
    </main>
    <p id="toast" role="alert" hidden></p>
  </body>
</html>
