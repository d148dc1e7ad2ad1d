{% let is_funeral = event.occasion.funeral.is_some() %}
{% let shows_family = !is_funeral && !event.occasion.family_members.is_empty() %}
{% if is_funeral || shows_family || card_message.is_some() || !event.description.is_empty() %}
<section class="section">
  <h2 data-eyebrow="Invitation">{{ page.get_text("web.greeting.title") }}</h2>
  {% if !event.description.is_empty() %}<p class="greeting user-text">{{ event.description }}</p>{% endif %}
  {% if let Some(card_message) = card_message %}
  <figure class="card-message">
    <blockquote class="user-text">{{ card_message }}</blockquote>
    <figcaption>{{ page.format_text("web.greeting.signature", event.host_display_name) }}</figcaption>
  </figure>
  {% endif %}
  {% if shows_family %}
  <div class="family">
    {% for line in list_family_lines() %}<p><span class="muted">{{ line.introduction }}</span> <strong>{{ line.name }}</strong></p>{% endfor %}
  </div>
  {% endif %}
  {% if is_funeral %}
  <div class="card rows">{% include "invitation/schedule-row.html" %}</div>
  {% endif %}
  {% if has_family_contacts() %}
  <details class="card disclosure">
    <summary class="icon icon-call">{{ page.get_text("web.family.contact") }}</summary>
    <div class="rows">
      {% for member in event.occasion.family_members %}
      {% if let Some(phone_number) = member.phone_e164 %}
      <div class="row">
        <p class="row-text"><small>{{ family::format_relation(member, page) }}</small> <strong>{{ member.name.as_str() }}</strong></p>
        <a class="icon-button icon icon-call" href="tel:{{ phone_number.as_str() }}" aria-label="{{ page.format_text("web.family.call", member.name.as_str()) }}"></a>
        <a class="icon-button icon icon-chatbubble" href="sms:{{ phone_number.as_str() }}" aria-label="{{ page.format_text("web.family.text", member.name.as_str()) }}"></a>
      </div>
      {% endif %}
      {% endfor %}
    </div>
  </details>
  {% endif %}
</section>
{% endif %}
