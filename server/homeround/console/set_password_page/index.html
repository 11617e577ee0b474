<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>Choose your password · Homeround</title>
    <link rel="icon" href="/set-password/logo.svg" />
    <link rel="stylesheet" href="/console/fonts.css" />
    <link rel="stylesheet" href="/set-password/style.css" />
    <script type="module" src="/set-password/form.js"></script>
  </head>
  <body>
    <header><img src="/set-password/logo.svg" alt="" width="44" height="44" />Homeround</header>
    <main>
      <section id="loading">
        <h1 tabindex="-1">Checking your link…</h1>
        <noscript><p>Turn on JavaScript in your browser, then open the link again.</p></noscript>
      </section>

      <section id="password-entry" hidden>
        <h1 tabindex="-1">Choose your password</h1>
        <p>For your account with <strong id="organisation-name"></strong>.</p>
        <form method="post" novalidate>
          <label for="email">Email</label>
          <input id="email" type="email" autocomplete="username" readonly />
          <label for="password">New password</label>
          <p id="password-hint" class="hint">
            At least <span id="min-length"></span> characters. Three random words work well.
          </p>
          <input
            id="password"
            type="password"
            autocomplete="new-password"
            autocapitalize="none"
            spellcheck="false"
            aria-describedby="password-hint password-error"
          />
          <p id="password-error" class="error" role="alert"></p>
          <label class="checkbox"><input id="reveal" type="checkbox" />Show what I type</label>
          <button class="button" type="submit">Save password</button>
        </form>
      </section>

      <section id="saved" hidden>
        <h1 tabindex="-1" class="success">✓ Password saved</h1>
        <p>Open the Homeround app and sign in with your email and your new password.</p>
        <a id="console-link" class="button" href="/console/" hidden>Open the office console</a>
      </section>

      <section id="invalid" hidden>
        <h1 tabindex="-1">This link no longer works</h1>
        <p>
          It has been used already, or it has expired. Tap “Forgot password?” in the app, or ask
          your office for a new link.
        </p>
      </section>

      <section id="unreachable" hidden>
        <h1 tabindex="-1">We couldn't check your link</h1>
        <p>Check your signal or Wi-Fi, then try again.</p>
        <button id="retry" class="button" type="button">Try again</button>
      </section>
    </main>
  </body>
</html>
