{% extends "pages/base.html" %}

{% block title %}{{ title }}{% endblock %}

{% block body -%}
<body class="{% if first_page.is_some() %}document-layout{% else %}card-layout{% endif %}">
<header class="top-bar" id="top-bar"><span class="brand">Curbsign</span></header>
<noscript><p class="banner tone-warning">Turn on JavaScript, or open this link in another browser, to review and sign.</p></noscript>
<main id="main">
  {%- if let Some(page) = first_page %}
  <div class="viewer"><div class="viewport"><div class="pages"><div class="page">
    <img class="page-image" id="first-page-image" src="{{ page.image_url }}" width="{{ page.width.round() }}" height="{{ page.height.round() }}" alt="" fetchpriority="high">
  </div></div></div></div>
  <div class="panel panel-skeleton" aria-hidden="true"><span></span><span></span><span></span><span></span></div>
  {%- endif %}
</main>
<template id="disclosure">{% include "pages/disclosure.html" %}</template>
<script type="application/json" id="session">{{ self.serialize_session()?|safe }}</script>
<script type="module" src="{{ assets::get_manifest().sign_script_url }}" fetchpriority="low"></script>
</body>
{%- endblock %}
