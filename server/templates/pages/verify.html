{% extends "pages/base.html" %}

{% block title %}Check a sealed PDF{% endblock %}

{% block content -%}
<div class="card stack">
  <div id="result" aria-live="polite">
    <div class="hero">
      <span class="hero-badge tone-info"><span class="icon icon-shield-check"></span></span>
      <h1>Check a sealed PDF</h1>
      <p class="muted">Find out whether your copy of a signed document is exactly the one that was sealed here.</p>
    </div>
  </div>
  <noscript><p class="banner tone-warning">Turn on JavaScript to check a PDF.</p></noscript>
  <input type="file" id="file" accept="application/pdf,.pdf" hidden>
  <button type="button" class="button button-primary" id="choose">Choose PDF</button>
</div>
<p class="footnote">Your copy is checked and not kept. The result says nothing about the document or who signed it.</p>
<script type="module" src="{{ assets::get_manifest().verify_script_url }}"></script>
{%- endblock %}
