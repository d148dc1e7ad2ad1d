{% let undecided = page.get_text("web.funeral.undecided") %}
{% let family_lines = list_family_lines() %}
<div class="summary">
  <h1>{{ event.title }}</h1>
</div>
<dl class="card rows facts">
  {% if let Some(deceased_name) = funeral.deceased_name %}
  <div><dt>{{ page.get_text("web.funeral.deceased") }}</dt><dd>{{ page.format_text("web.funeral.deceased_name", deceased_name.as_str()) }}</dd></div>
  {% endif %}
  {% if !family_lines.is_empty() %}
  <div>
    <dt>{{ page.get_text("web.funeral.family") }}</dt>
    <dd>{% for line in family_lines %}<p><span class="muted">{{ line.introduction }}</span> {{ line.name }}</p>{% endfor %}</dd>
  </div>
  {% endif %}
  <div>
    <dt>{{ page.get_text("web.funeral.room") }}</dt>
    <dd>{{ funeral.room.as_deref().or(event.place.as_deref()).unwrap_or(&undecided) }}</dd>
  </div>
  <div>
    <dt>{{ page.get_text("web.funeral.departure") }}</dt>
    <dd>{% if let Some(departure_at) = funeral.departure_at %}{{ crate::events::format_date_time(*departure_at.0, *event.time_zone, *page.language) }}{% else %}{{ undecided }}{% endif %}</dd>
  </div>
  <div>
    <dt>{{ page.get_text("web.funeral.burial_site") }}</dt>
    <dd>{{ funeral.burial_site.as_deref().unwrap_or(&undecided) }}</dd>
  </div>
</dl>
<div class="actions">
  {% if get_destination().is_some() %}<a class="button actions-primary" href="#directions">{{ page.get_text("web.directions.title") }}</a>{% endif %}
  {% if !account_groups.is_empty() %}<a class="button button-outline" href="#accounts">{{ page.get_text("web.accounts.title") }}</a>{% endif %}
  <a class="button button-outline" href="#guestbook">{{ page.get_text("web.funeral.condolences") }}</a>
</div>
