{% extends "subpage.html" %}

{% block title %}{{ page.get_text("web.guestbook.title") }} · {{ event.title }}{% endblock %}

{% block content %}
<div class="section">
  <h1>{{ page.get_text("web.guestbook.title") }}</h1>
  {% include "invitation/entries.html" %}
  {% if let Some(cursor) = next_cursor %}
  <a class="button button-outline" href="?cursor={{ cursor }}">{{ page.get_text("web.guestbook.older") }}</a>
  {% endif %}
  <a class="button" href="{{ visitor.build_path("#guestbook-form") }}">{{ page.get_text("web.guestbook.submit") }}</a>
</div>
{% endblock %}
