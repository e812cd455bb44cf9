<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="border-top:1px solid {{ theme::BORDER }}"><tr>
  <td width="56" valign="top" style="padding-top:20px">
    <table role="presentation" cellpadding="0" cellspacing="0"><tr>
      <td aria-hidden="true" width="44" height="44" align="center" bgcolor="{{ theme::ACCENT_TINT }}" style="border-radius:22px;color:{{ theme::ACCENT }};font-size:15px;font-weight:700">{{ sender.get_initials() }}</td>
    </tr></table>
  </td>
  <td style="padding-top:20px;font-size:14px;line-height:22px;color:{{ theme::MUTED }}">
    <span style="font-size:16px;font-weight:600;color:{{ theme::TEXT }}">Sent by {{ sender.name }}</span><br>
    {%- if let Some(brokerage) = sender.brokerage %}
    {{ brokerage }}<br>
    {%- endif %}
    {%- if let Some(phone) = sender.phone %}
    <a href="{{ sender.get_phone_url() }}" style="color:{{ theme::MUTED }}">{{ phone }}</a><br>
    {%- endif %}
    <a href="{{ sender.get_email_url() }}" style="color:{{ theme::MUTED }}">{{ sender.email }}</a>
  </td>
</tr></table>
