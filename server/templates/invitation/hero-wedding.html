<div class="summary">
  <p class="eyebrow" aria-hidden="true">{{ event.get_schedule().get_start_date().format("%Y · %m · %d") }}</p>
  <h1>{{ event.title }}</h1>
  <p>
    <span>{{ format_start_date() }}</span>
    {% if !event.all_day %}<span>{{ crate::events::format_time(*event.start_at, *event.time_zone, *page.language) }}</span>{% endif %}
  </p>
  {% if let Some(place) = event.place %}<p>{{ place }}</p>{% endif %}
</div>
{% if !is_cancelled() %}<a class="button" href="#rsvp">{{ page.get_text("web.rsvp.open") }}</a>{% endif %}
