{% extends "subpage.html" %}
{% import "fields.html" as fields %}

{% block title %}{{ page.get_text("web.footer.opt_out") }}{% endblock %}

{% block content %}
<div class="section">
  <h1>{{ page.get_text("web.footer.opt_out") }}</h1>
  <p class="lead">{{ page.format_text("web.opt_out.lead", event.host_display_name) }}</p>
  {% if is_saved %}
  <p class="banner banner-success icon icon-checkmark-circle" role="status">{{ page.get_text(&format!("web.opt_out.saved.{}", self.form.get_value("scope"))) }}</p>
  {% endif %}
  <form class="card form" method="post" action="{{ visitor.build_path("/opt-out#error") }}" novalidate>
    {{ fields::render_choices(form, "scope", ["host", "all", "none"], "options") }}
    {% if !visitor.is_recipient() %}
    {{ fields::render_input(form, "opt-out", "phoneNumber", "tel", "tel") }}
    {% endif %}
    <button class="button" type="submit">{{ page.get_text("web.opt_out.submit") }}</button>
    <p class="note">{{ page.get_text("web.opt_out.note") }}</p>
  </form>
</div>
{% endblock %}
