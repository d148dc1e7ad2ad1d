{% extends "layout.html" %}

{% block title %}{% call render_heading() %}{% endcall %}{% endblock %}

{% macro render_heading() %}
{%- match status.as_u16() -%}
  {%- when 404 -%} {{ page.get_text("web.error.not_found_title") }}
  {%- when 429 -%} {{ page.get_text("web.error.rate_limited_title") }}
  {%- else -%}
    {%- if status.is_server_error() -%} {{ page.get_text("web.error.unavailable_title") }}
    {%- else -%} {{ page.get_text("web.error.rejected_title") }}
    {%- endif -%}
{%- endmatch -%}
{% endmacro %}

{% block content %}
<div class="message">
  <span class="message-icon icon {% if status.as_u16() == 404 %}icon-mail-open{% else %}icon-time{% endif %}"></span>
  <h1>{% call render_heading() %}{% endcall %}</h1>
  {% if status.as_u16() == 404 %}
  <p>{{ page.get_text("web.error.not_found_body") }}</p>
  {% else if status.as_u16() == 429 || status.is_server_error() %}
    {% if status.is_server_error() %}
    <p>{{ page.get_text("web.error.unavailable_body") }}</p>
    {% else %}
    <p>{{ page.format_text("web.error.rate_limited_body", retry_after_minutes) }}</p>
    {% endif %}
    {% if is_form_submission %}
    {# A reload repeats the POST, whereas a link would discard the input. #}
    <p>{{ page.get_text("web.error.resubmit") }}</p>
    <button class="button" type="button" data-reload hidden>{{ page.get_text("web.error.retry") }}</button>
    {% else %}
    <a class="button" href="">{{ page.get_text("web.error.retry") }}</a>
    {% endif %}
  {% else %}
  <p>{{ page.get_text("web.error.rejected_body") }}</p>
  {% endif %}
</div>
{% endblock %}
