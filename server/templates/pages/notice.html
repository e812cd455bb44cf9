{% extends "pages/base.html" %}

{% block title %}{{ content.heading }}{% endblock %}

{% block content -%}
<div class="card hero">
  <span class="hero-badge tone-{{ content.tone }}"><span class="icon icon-{{ content.icon }}"></span></span>
  <h1>{{ content.heading }}</h1>
  <p class="muted">{{ content.explanation }}</p>
  {%- if let Some(details) = details %}
  <p class="document-name"><span class="icon icon-file-text"></span><bdi>{{ details.title }}</bdi></p>
  {%- endif %}
</div>
{%- if let Some(NoticeDetails { sender, .. }) = details %}
<h2 class="section-label">Sent by</h2>
<div class="card stack">
  <div class="person">
    <span class="avatar" aria-hidden="true">{{ sender.get_initials() }}</span>
    <div>
      <p class="person-name">{{ sender.name }}</p>
      {%- if let Some(brokerage) = sender.brokerage %}
      <p class="caption">{{ brokerage }}</p>
      {%- endif %}
    </div>
  </div>
  {%- if let Some(phone) = sender.phone %}
  <a class="contact-link" href="{{ sender.get_phone_url() }}"><span class="icon icon-phone"></span>{{ phone }}</a>
  {%- endif %}
  <a class="contact-link" href="{{ sender.get_email_url() }}"><span class="icon icon-mail"></span>{{ sender.email }}</a>
</div>
{%- endif %}
{%- endblock %}
