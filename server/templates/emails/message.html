{#- Tables and inline styles, because many mail clients drop style sheets. No images, because many block them. -#}
<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light only">
<meta name="format-detection" content="telephone=no, date=no, address=no, email=no">
<meta name="x-apple-disable-message-reformatting">
<title>{{ message.subject }}</title>
<!--[if mso]><style>td, p, a, h1, span { font-family: Arial, sans-serif !important; }</style><![endif]-->
</head>
<body style="margin:0;padding:0;background:{{ theme::SCREEN }};-webkit-text-size-adjust:100%">
<div aria-hidden="true" style="display:none;max-height:0;overflow:hidden;mso-hide:all">{{ message.summary }}</div>
<div role="main">
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" bgcolor="{{ theme::SCREEN }}">
<tr><td align="center" style="padding:24px 12px 32px">
<!--[if mso]><table role="presentation" width="520" cellpadding="0" cellspacing="0"><tr><td><![endif]-->
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width:520px;table-layout:fixed;font-family:{{ theme::FONT }};font-size:16px;line-height:24px;color:{{ theme::TEXT }};text-align:left;word-break:break-word">
  <tr><td style="padding:0 24px 16px;font-size:20px;font-weight:700;letter-spacing:-0.4px">Curb<span style="color:{{ theme::ACCENT }}">sign</span></td></tr>
  <tr><td bgcolor="{{ theme::CARD }}" style="padding:24px;border:1px solid {{ theme::BORDER }};border-radius:16px">
    {%- if let Some(chip) = message.chip %}
    <p style="margin:0 0 12px"><span style="display:inline-block;padding:2px 12px;border-radius:14px;background:{{ chip.tint }};color:{{ chip.color }};font-size:13px;font-weight:600">{{ chip.label }}</span></p>
    {%- endif %}
    <h1 style="margin:0 0 8px;font-size:22px;line-height:28px;font-weight:700;letter-spacing:-0.3px">{{ message.heading }}</h1>
    <p style="margin:0">{{ message.summary }}</p>
    <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="table-layout:fixed">
      {%- for block in message.blocks %}
      <tr><td style="padding-top:20px">{% include "emails/block.html" %}</td></tr>
      {%- endfor %}
      {%- if let Some(sender) = message.sender %}
      <tr><td style="padding-top:24px">{% include "emails/sender.html" %}</td></tr>
      {%- endif %}
    </table>
  </td></tr>
  <tr><td style="padding:16px 24px 0;font-size:13px;line-height:19px;color:{{ theme::MUTED }}">
    <p style="margin:0">{{ message.footer }}</p>
    {%- for block in message.blocks %}
    {%- if let Block::Button { url, .. } = block %}
    <p style="margin:12px 0 0">If the button doesn’t work, open this link:<br><a href="{{ url }}" style="color:{{ theme::MUTED }};word-break:break-all">{{ url }}</a></p>
    {%- endif %}
    {%- endfor %}
  </td></tr>
</table>
<!--[if mso]></td></tr></table><![endif]-->
</td></tr>
</table>
</div>
</body>
</html>
