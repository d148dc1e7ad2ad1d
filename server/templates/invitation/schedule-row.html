<a class="row icon icon-chevron-forward" href="{{ visitor.build_path("/calendar.ics") }}">
  <span class="tile icon icon-calendar"></span>
  <span class="row-text"><strong>{% include "invitation/schedule.html" %}</strong> <small>{{ page.get_text(get_calendar_text_key()) }}</small></span>
</a>
