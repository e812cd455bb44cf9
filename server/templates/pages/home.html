{% extends "pages/base.html" %}

{% block title %}E-signatures for real estate{% endblock %}

{% block content -%}
<div class="card hero">
  <span class="hero-badge tone-info"><span class="icon icon-mail"></span></span>
  <h1>Here to sign a document?</h1>
  <p class="muted">Open the email from your agent and tap “Review and sign”. You don’t need an app or an account.</p>
</div>
<a class="button button-secondary" href="/verify"><span class="icon icon-shield-check"></span>Check a sealed PDF</a>
{%- endblock %}
