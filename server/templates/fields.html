{# Form controls. The texts of a field are under `web.field.{name}`. A form's action ends in
   `#error`, so that the browser scrolls to the first invalid field without a script. #}

{% macro render_label(name) -%}
{{ page.get_text(&format!("web.field.{}.label", name)) }}
{%- endmacro %}

{% macro render_anchor(form, name) -%}
{% if form.has_first_error(name) %} id="error"{% endif %}
{%- endmacro %}

{% macro render_error_attributes(form, name) -%}
{% if form.find_error(name).is_some() %} aria-invalid="true" aria-describedby="{{ name }}-error"{% endif %}
{%- endmacro %}

{% macro render_error(form, name) -%}
{% if let Some(error) = form.find_error(name) %}
<p class="field-error icon icon-alert-circle" id="{{ name }}-error" role="alert">{{ page.format_text(error.text_key, error.limit) }}</p>
{% endif %}
{%- endmacro %}

{% macro render_choices(form, name, options, class = "pills") %}
<fieldset class="field field-{{ name }}" role="radiogroup"{{ render_anchor(form, name) }}{{ render_error_attributes(form, name) }}>
  <legend>{{ render_label(name) }}</legend>
  <div class="{{ class }}">
    {% for option in options %}
    <label><input type="radio" name="{{ name }}" value="{{ option }}"{% if form.has_value(name, option) %} checked{% endif %}><span>{{ page.get_text(&format!("web.field.{}.{}", name, option)) }}</span></label>
    {% endfor %}
  </div>
  {{ render_error(form, name) }}
</fieldset>
{% endmacro %}

{% macro render_input(form, form_id, name, input_type, autocomplete) %}
<div class="field"{{ render_anchor(form, name) }}>
  <label for="{{ form_id }}-{{ name }}">{{ render_label(name) }}</label>
  <input class="input" id="{{ form_id }}-{{ name }}" name="{{ name }}" type="{{ input_type }}" autocomplete="{{ autocomplete }}" value="{{ form.get_value(name) }}" required{{ render_error_attributes(form, name) }}>
  {{ render_error(form, name) }}
</div>
{% endmacro %}

{% macro render_textarea(form, name) %}
<div class="field"{{ render_anchor(form, name) }}>
  <label for="{{ name }}">{{ render_label(name) }}</label>
  <textarea class="input" id="{{ name }}" name="{{ name }}" rows="4"{{ render_error_attributes(form, name) }}>{{ form.get_value(name) }}</textarea>
  {{ render_error(form, name) }}
</div>
{% endmacro %}

{% macro render_stepper(form, name, max_count) %}
<div class="field field-{{ name }}"{{ render_anchor(form, name) }}>
  <div class="stepper">
    <label for="{{ name }}">{{ render_label(name) }}</label>
    <button class="icon-button icon icon-remove" type="button" data-step="-1" aria-label="{{ page.get_text("web.field.decrease") }}" hidden></button>
    <input class="input" id="{{ name }}" name="{{ name }}" type="number" inputmode="numeric" min="0" max="{{ max_count }}" value="{% if form.has_value(name, "") %}0{% else %}{{ form.get_value(name) }}{% endif %}"{{ render_error_attributes(form, name) }}>
    <button class="icon-button icon icon-add" type="button" data-step="1" aria-label="{{ page.get_text("web.field.increase") }}" hidden></button>
  </div>
  {{ render_error(form, name) }}
</div>
{% endmacro %}

{# The end of a form that a guest signs. A browser is asked for its number only once. #}
{% macro render_signature(form, form_id, submit_key) %}
{{ render_input(form, form_id, "name", "text", "name") }}
{% if visitor.role.is_none() || !form.has_value("phoneNumber", "") %}
{{ render_input(form, form_id, "phoneNumber", "tel", "tel") }}
{% endif %}
{% if form.find_error("form").is_some() %}
<div id="error">{{ render_error(form, "form") }}</div>
{% endif %}
{% if form.has_value("confirmedPhoneNumber", "") %}
<button class="button" type="submit">{{ page.get_text(submit_key) }}</button>
{% else %}
<input type="hidden" name="confirmedPhoneNumber" value="{{ form.get_value("confirmedPhoneNumber") }}">
<p class="banner banner-warning">{{ page.get_text("web.field.web_guest_notice") }}</p>
<button class="button" type="submit">{{ page.get_text("web.field.submit_confirmed") }}</button>
{% endif %}
{% endmacro %}
