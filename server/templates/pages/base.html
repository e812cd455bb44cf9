<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content">
<meta name="format-detection" content="telephone=no, date=no, address=no">
<title>{% block title %}{% endblock %} · Curbsign</title>
<link rel="icon" href="{{ assets::get_manifest().icon_url }}">
<style>{{ assets::get_manifest().stylesheet|safe }}</style>
</head>
{% block body -%}
<body class="card-layout has-web-font">
<header class="top-bar"><span class="brand">Curbsign</span></header>
<main class="stack">
{% block content %}{% endblock %}
</main>
</body>
{%- endblock %}
</html>
