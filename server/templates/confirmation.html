{% extends "layout.html" %}

{% block title %}{{ page.get_text(&format!("web.confirmation.{}.title", self.outcome)) }}{% endblock %}

{% block content %}
<div class="message">
  <span class="message-icon icon icon-checkmark-circle"></span>
  <h1>{{ page.get_text(&format!("web.confirmation.{}.title", self.outcome)) }}</h1>
  <p>{{ page.get_text(&format!("web.confirmation.{}.body", self.outcome)) }}</p>
  <a class="button" href="{{ visitor.build_path("") }}">{{ page.get_text("web.confirmation.back") }}</a>
</div>
{% endblock %}
