{% extends "layout.html" %}

{% block title %}{{ event.title }}{% endblock %}

{% block head %}
{# A preview shows on lock screens and in group chats, so it holds no address. #}
<meta property="og:type" content="website">
<meta property="og:site_name" content="{{ page.get_text("web.brand") }}">
<meta property="og:title" content="{{ event.title }}">
<meta property="og:description" content="{% if is_cancelled() %}{{ page.get_text("web.cancelled") }}{% else %}{{ event.format_start(*page.language) }}{% endif %}">
<meta property="og:image" content="{{ get_preview_image_url() }}">
<meta name="twitter:card" content="summary_large_image">
{% endblock %}

{% block page_class %}invitation{% endblock %}

{% block header %}{% include "invitation/sender.html" %}{% endblock %}

{% block content %}
{% let account_groups = list_account_groups() %}
<div class="hero" data-view-url="{{ visitor.build_path("/view") }}">
  {% if is_cancelled() %}
  <p class="banner banner-danger icon icon-alert-circle">{{ page.get_text("web.cancelled") }}</p>
  {% endif %}
  <div class="cover{% if is_cancelled() %} cover-cancelled{% endif %}"><img src="{{ get_cover_url() }}" alt="" fetchpriority="high"></div>
  {% if let Some(funeral) = event.occasion.funeral %}
    {% include "invitation/hero-funeral.html" %}
  {% else if is_wedding() %}
    {% include "invitation/hero-wedding.html" %}
  {% else %}
    {% include "invitation/hero.html" %}
  {% endif %}
  {% if let Some(meeting_url) = get_meeting_url() %}
  <div>
    <a class="button button-outline icon icon-videocam" href="{{ meeting_url }}" target="_blank" rel="noreferrer">{{ page.get_text("web.meeting.join") }}</a>
    <p class="note meeting-host">{{ page.format_text("web.meeting.host", meeting_url.host_str().unwrap_or_default()) }}</p>
  </div>
  {% endif %}
</div>
<div class="sections">
  {% include "invitation/greeting.html" %}
  {% if is_wedding() %}{% include "invitation/month.html" %}{% endif %}
  {% include "invitation/gallery.html" %}
  {% include "invitation/directions.html" %}
  {% if event.occasion.funeral.is_some() %}
    {% include "invitation/accounts.html" %}
    {% include "invitation/guestbook.html" %}
    {% include "invitation/rsvp.html" %}
  {% else %}
    {% include "invitation/rsvp.html" %}
    {% include "invitation/accounts.html" %}
    {% include "invitation/guestbook.html" %}
  {% endif %}
</div>
{% endblock %}

{% block footer_links %}
{% if is_invitation %}<a href="{{ visitor.build_path("/opt-out") }}">{{ page.get_text("web.footer.opt_out") }}</a>{% endif %}
<a href="{{ visitor.build_path("/report") }}">{{ page.get_text("web.footer.report") }}</a>
{% endblock %}
