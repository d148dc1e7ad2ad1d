<!doctype html>
<html lang="{{ page.language.as_str() }}" data-theme="{{ page.get_theme() }}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex, nofollow">
<meta name="color-scheme" content="light dark">
{# iOS would turn an account number into a call link. #}
<meta name="format-detection" content="telephone=no">
<title>{% block title %}{% endblock %}</title>
<link rel="icon" href="{{ page.get_asset_path("logo.svg") }}">
<link rel="stylesheet" href="{{ page.get_asset_path("styles.css") }}">
<script type="module" src="{{ page.get_asset_path("enhancements.js") }}"></script>
{% block head %}{% endblock %}
</head>
<body>
<div class="page {% block page_class %}{% endblock %}">
{% block header %}{% endblock %}
<main>{% block content %}{% endblock %}</main>
<footer class="footer">
  <p>{{ page.get_text("web.footer.safety") }}</p>
  <p class="footer-links">
    {% block footer_links %}{% endblock %}
    <a href="/privacy">{{ page.get_text("web.footer.privacy") }}</a>
  </p>
  <p class="brand"><img src="{{ page.get_asset_path("logo.svg") }}" alt="" width="26" height="26">{{ page.get_text("web.brand") }}</p>
</footer>
</div>
</body>
</html>
