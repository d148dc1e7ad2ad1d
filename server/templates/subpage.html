{% extends "layout.html" %}

{% block header %}
<header class="back-bar">
  <a class="icon icon-chevron-back" href="{{ visitor.build_path("") }}"><span>{{ event.title }}</span></a>
</header>
{% endblock %}
