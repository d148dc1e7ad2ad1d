{% extends "subpage.html" %}
{% import "fields.html" as fields %}

{% block title %}{{ page.get_text("web.footer.report") }}{% endblock %}

{% block content %}
<div class="section">
  <h1>{{ page.get_text("web.footer.report") }}</h1>
  <p class="lead">{{ page.get_text("web.report.lead") }}</p>
  <form class="card form" method="post" action="{{ visitor.build_path("/report#error") }}" novalidate>
    {{ fields::render_choices(form, "reason", ["fraud", "spam", "abuse", "other"], "options") }}
    {{ fields::render_textarea(form, "details") }}
    <button class="button" type="submit">{{ page.get_text("web.report.submit") }}</button>
    <p class="note">{{ page.get_text("web.report.note") }}</p>
  </form>
</div>
{% endblock %}
