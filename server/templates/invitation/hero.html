<div class="summary">
  <p class="tags">
    {% if event.category != Category::Other %}<span class="tag">{{ event.category.get_label(*page.language) }}</span>{% endif %}
    {% if let Some(countdown) = format_countdown() %}<span class="tag tag-solid">{{ countdown }}</span>{% endif %}
  </p>
  <h1>{{ event.title }}</h1>
  <p class="muted">{{ page.format_text("web.sender.host", event.host_display_name) }}</p>
</div>
<div class="card rows">
  {% include "invitation/schedule-row.html" %}
  {% if let Some(place) = event.place %}
  <a class="row icon icon-chevron-forward" href="#directions">
    <span class="tile icon icon-location"></span>
    <span class="row-text"><strong>{{ place }}</strong> <small>{{ page.get_text("web.directions.title") }}</small></span>
  </a>
  {% endif %}
</div>
{% if !is_cancelled() %}<a class="button" href="#rsvp">{{ page.get_text("web.rsvp.open") }}</a>{% endif %}
