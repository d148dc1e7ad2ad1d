{% import "fields.html" as fields %}
<section class="section" id="guestbook">
  <h2 data-eyebrow="Best wishes">{{ page.get_text("web.guestbook.title") }}</h2>
  {% include "invitation/entries.html" %}
  {% if has_more_entries %}
  <a class="button button-outline" href="{{ visitor.build_path("/guestbook") }}">{{ page.get_text("web.guestbook.all") }}</a>
  {% endif %}
  <form class="card form" id="guestbook-form" method="post" action="{{ visitor.build_path("/guestbook#error") }}" novalidate>
    {{ fields::render_textarea(guestbook_form, "message") }}
    {{ fields::render_signature(guestbook_form, "guestbook", "web.guestbook.submit") }}
    <p class="note">{{ page.get_text("web.guestbook.note") }}</p>
  </form>
</section>
