<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Mailbox · Curbsign</title>
    <link rel="icon" href="/dev/mark.svg" />
    <link rel="stylesheet" href="/dev/mailbox.css" />
    <script type="module" src="/dev/mailbox.js"></script>
  </head>
  <body>
    <nav aria-label="Messages">
      <header>
        <img src="/dev/mark.svg" alt="" width="44" height="44" />
        <div>
          <h1>Mailbox</h1>
          <p class="secondary">Everything the dev server would have sent</p>
        </div>
      </header>
      <fieldset id="tabs" aria-label="Show">
        <label><input type="radio" name="tab" id="emails-tab" checked />Emails</label>
        <label><input type="radio" name="tab" />Pushes</label>
      </fieldset>
      <input id="search" type="search" aria-label="Search" placeholder="Search by person or document" />
      <p id="offline" role="alert" hidden>Can’t reach the dev server. Retrying…</p>
      <ol id="messages"></ol>
      <p id="empty" class="secondary" hidden>Nothing here yet. New messages appear as they are sent.</p>
    </nav>

    <main>
      <p id="placeholder" class="secondary">Choose an email to read it.</p>
      <article id="email" hidden>
        <header>
          <a id="back" href="#">← All emails</a>
          <h2 id="subject"></h2>
          <p id="addresses" class="secondary"></p>
          <a id="attachment"></a>
        </header>
        <iframe id="content" title="Email content" sandbox="allow-popups allow-popups-to-escape-sandbox"></iframe>
      </article>
    </main>

    <template id="message-row">
      <li>
        <a class="row">
          <span class="recipient secondary"></span>
          <time class="secondary"></time>
          <strong></strong>
          <span class="detail secondary"></span>
        </a>
      </li>
    </template>
  </body>
</html>
