{% let grid = build_month_grid() %}
{% let weekdays = page.get_text("web.schedule.weekdays") %}
<section class="section section-tinted">
  <h2 data-eyebrow="Wedding day">{{ page.get_text("web.schedule.title") }}</h2>
  <p class="lead">{% include "invitation/schedule.html" %}</p>
  {# The grid only repeats the date above. #}
  <table class="month" aria-hidden="true">
    <caption>{{ event.get_schedule().get_start_date().format(&page.get_text("web.schedule.month_format")) }}</caption>
    <tr>{% for weekday in weekdays.chars() %}<th>{{ weekday }}</th>{% endfor %}</tr>
    {% for week in grid.weeks %}
    <tr>
      {%- for cell in week -%}
      <td>{% if let Some(day) = cell %}{% if *day == grid.marked_day %}<mark>{{ day }}</mark>{% else %}{{ day }}{% endif %}{% endif %}</td>
      {%- endfor -%}
    </tr>
    {% endfor %}
  </table>
  {% if let Some(countdown) = format_countdown() %}<p class="countdown">{{ countdown }}</p>{% endif %}
  <a class="button button-outline icon icon-calendar" href="{{ visitor.build_path("/calendar.ics") }}">{{ page.get_text(get_calendar_text_key()) }}</a>
</section>
