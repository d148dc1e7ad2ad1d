{% extends "layout.html" %}
{% block title %}{{ page.get_text("web.footer.privacy") }} · {{ page.get_text("web.brand") }}{% endblock %}
{% block header %}
<header class="brand-bar">
  <p class="brand"><img src="{{ page.get_asset_path("logo.svg") }}" alt="" width="32" height="32">{{ page.get_text("web.brand") }}</p>
  {% match page.language %}
  {% when Language::Ko %}<a href="/privacy?lang=en" lang="en">English</a>
  {% when Language::En %}<a href="/privacy?lang=ko" lang="ko">한국어</a>
  {% endmatch %}
</header>
{% endblock %}
{% block content %}
<article class="prose">
{% match page.language %}
{% when Language::Ko %}{% include "privacy/ko.html" %}
{% when Language::En %}{% include "privacy/en.html" %}
{% endmatch %}
</article>
{% endblock %}
