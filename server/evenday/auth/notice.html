<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>$title</title>
    <!-- Light styles are inline, because some mail clients drop this element. -->
    <style>
      @media (prefers-color-scheme: dark) {
        body { background: #0f0f16 !important; }
        .card { background: #1a1a24 !important; }
        h1 { color: #f2f2f6 !important; }
        p { color: #b8b8c6 !important; }
        .brand { color: #9aa6ff !important; }
        .button { background: #9aa6ff !important; color: #101018 !important; }
      }
    </style>
  </head>
  <body style="margin: 0; padding: 48px 16px; background: #f2f2fa; font-family: Pretendard, -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif">
    <div role="main" style="max-width: 440px; margin: 0 auto">
      <div class="brand" style="padding: 0 24px 16px; color: #4a5ad0; font-size: 20px; font-weight: 800">Evenday</div>
      <div class="card" style="padding: 28px 24px; border-radius: 22px; background: #ffffff">
        <h1 style="margin: 0 0 12px; color: #16161d; font-size: 28px; line-height: 34px; font-weight: 800">$title</h1>
        <p style="margin: 0 0 24px; color: #565664; font-size: 17px; line-height: 26px">$message</p>
        <a class="button" href="$button_url" style="display: block; padding: 15px 20px; border-radius: 26px; background: #5566dd; color: #ffffff; font-size: 16px; line-height: 22px; font-weight: 700; text-align: center; text-decoration: none">$button_label</a>
      </div>
      <p style="margin: 0; padding: 16px 24px 0; color: #6a6a78; font-size: 14px; line-height: 20px">$footnote</p>
    </div>
  </body>
</html>
