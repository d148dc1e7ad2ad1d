{% extends "layout.html" %}
{% block title %}{{ page.get_text("web.footer.privacy") }} · {{ page.get_text("web.brand") }}{% endblock %}
{% block content %}
<article class="prose">
{% match page.language %}
{% when Language::Ko %}{% include "privacy/ko.html" %}
{% when Language::En %}{% include "privacy/en.html" %}
{% endmatch %}
</article>
{% endblock %}
