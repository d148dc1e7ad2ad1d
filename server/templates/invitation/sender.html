<header>
  <details class="disclosure sender{% if event.host_phone_e164.is_none() %} sender-unverified{% endif %}">
    {% if let Some(phone_number) = event.host_phone_e164 %}
    <summary class="icon icon-shield-checkmark">{{ page.format_text("web.sender.verified", phone_number.get_last_four_digits()) }}</summary>
    <p>{{ page.format_text("web.sender.verified_details", event.host_display_name) }}</p>
    {% else %}
    <summary class="icon icon-alert-circle">{{ page.get_text("web.sender.unverified") }}</summary>
    <p>{{ page.format_text("web.sender.unverified_details", event.host_display_name) }}</p>
    {% endif %}
  </details>
</header>
