<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Manage subscription · Test Store</title>
    <link rel="icon" href="data:," />
    <style>
      :root {
        color-scheme: light dark;
        --card: light-dark(#ffffff, #242128);
        --border: light-dark(#eceaee, #35313b);
        --muted: light-dark(#6b6770, #a8a3ae);
        background: light-dark(#f5f4f6, #161418);
        color: light-dark(#1f1b24, #f6f3f8);
        font:
          16px/1.4 system-ui,
          sans-serif;
      }
      body {
        max-width: 420px;
        margin: 0 auto;
        padding: 32px 20px;
      }
      h1 {
        margin: 4px 0 20px;
        font-size: 1.625rem;
      }
      h2 {
        margin: 32px 0 12px;
        font-size: 1.125rem;
      }
      p,
      dt,
      small {
        margin: 0;
        color: var(--muted);
      }
      dl {
        margin: 0 0 16px;
        padding: 4px 20px;
        border-radius: 20px;
        background: var(--card);
      }
      dl div {
        display: flex;
        justify-content: space-between;
        gap: 16px;
        padding: 14px 0;
      }
      dl div + div {
        border-top: 1px solid var(--border);
      }
      dd {
        margin: 0;
        font-weight: 600;
      }
      button {
        width: 100%;
        min-height: 56px;
        margin-bottom: 8px;
        padding: 12px 20px;
        border: 1px solid var(--border);
        border-radius: 16px;
        background: var(--card);
        color: inherit;
        font: inherit;
        font-weight: 600;
        text-align: left;
        cursor: pointer;
      }
      button:hover,
      button:active {
        background: var(--border);
      }
      small {
        display: block;
        font-weight: 400;
      }
      .payment_succeeded {
        color: light-dark(#12734b, #6fd6a0);
      }
      .canceled {
        color: light-dark(#8a5a00, #f2c265);
      }
      .renewal_failed,
      .destructive {
        color: light-dark(#b3261e, #ff8a80);
      }
    </style>
  </head>
  <body>
    <main>
      <p>Test Store · nothing is charged</p>
      <h1>Teeyori Premium</h1>
      <dl>
        <div>
          <dt>Status</dt>
          <dd class="$event_type">$status</dd>
        </div>
        <div>
          <dt>Plan</dt>
          <dd>$month_count-month plan, $price</dd>
        </div>
        <div>
          <dt>Period end</dt>
          <dd>$period_end</dd>
        </div>
      </dl>
      <form method="post">
        <button name="type" value="canceled" class="destructive">
          Cancel subscription <small>Premium lasts until the paid time is over.</small>
        </button>
        <h2>Skip to the renewal date</h2>
        <button name="type" value="payment_succeeded">
          Pay renewal <small>A new paid period starts today.</small>
        </button>
        <button name="type" value="renewal_failed">
          Fail renewal <small>Sending stops until a payment succeeds.</small>
        </button>
        <button name="type" value="period_ended">
          End period <small>The subscription expires.</small>
        </button>
      </form>
    </main>
  </body>
</html>
