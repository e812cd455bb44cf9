{%- match block %}
{%- when Block::Paragraph(text) %}
<p style="margin:0">{{ text }}</p>

{%- when Block::Facts(facts) %}
<table role="presentation" width="100%" cellpadding="0" cellspacing="0"><tr><td bgcolor="{{ theme::SCREEN }}" style="padding:10px 16px;border-radius:12px">
  {%- for (label, value) in facts %}
  <p style="margin:0;padding:4px 0;font-size:15px;line-height:20px;font-weight:600"><span style="font-size:13px;font-weight:400;color:{{ theme::MUTED }}">{{ label }}</span><br>{{ value }}</p>
  {%- endfor %}
</td></tr></table>

{%- when Block::Button { label, url } %}
<table role="presentation" width="100%" cellpadding="0" cellspacing="0"><tr><td align="center" bgcolor="{{ theme::ACCENT }}" style="border-radius:16px;mso-padding-alt:16px">
  <a href="{{ url }}" style="display:block;padding:16px;color:{{ theme::CARD }};font-weight:700;text-decoration:none">{{ label }}</a>
</td></tr></table>

{%- when Block::Quote { label, text } %}
<table role="presentation" width="100%" cellpadding="0" cellspacing="0"><tr><td bgcolor="{{ theme::SCREEN }}" style="padding:14px 16px;border-radius:12px">
  <p style="margin:0;font-size:13px;color:{{ theme::MUTED }}">{{ label }}</p>
  <p dir="auto" style="margin:0">{% for line in text.lines() %}{% if !loop.first %}<br>{% endif %}{{ line }}{% endfor %}</p>
</td></tr></table>

{%- when Block::Code(code) %}
<table role="presentation" width="100%" cellpadding="0" cellspacing="0"><tr>
  <td align="center" bgcolor="{{ theme::SCREEN }}" style="padding:20px 0 20px 8px;border-radius:12px;font-size:36px;line-height:44px;font-weight:700;letter-spacing:8px">{{ code }}</td>
</tr></table>

{%- when Block::Seal { hash, verify_url } %}
<p style="margin:0 0 12px">The seal shows any later change. You can <a href="{{ verify_url }}" style="color:{{ theme::ACCENT }};font-weight:600">check a copy</a> at any time.</p>
<p style="margin:0;font-size:13px;line-height:19px;color:{{ theme::MUTED }}">SHA-256 of the sealed PDF<br><span style="font-family:{{ theme::MONOSPACE_FONT }};font-size:12px;word-break:break-all">{{ hash }}</span></p>
{%- endmatch %}
