{% import "fields.html" as fields %}
<section class="section section-tinted" id="rsvp">
  <h2 data-eyebrow="R.S.V.P.">{{ page.get_text("web.rsvp.title") }}</h2>
  {% if is_cancelled() %}
  <p class="lead">{{ page.get_text("web.invalid.event_cancelled") }}</p>
  {% else %}
  {% if let Some(status) = saved_status %}
  <p class="banner banner-success icon icon-checkmark-circle" role="status">
    {% match status %}
    {% when RsvpStatus::Yes %}{{ page.get_text("web.rsvp.saved_yes") }}
    {% when RsvpStatus::Maybe %}{{ page.get_text("web.rsvp.saved_maybe") }}
    {% when RsvpStatus::No %}{{ page.get_text("web.rsvp.saved_no") }}
    {% endmatch %}
  </p>
  {% endif %}
  <form class="card form" method="post" action="{{ visitor.build_path("/rsvp#error") }}" novalidate>
    {{ fields::render_choices(rsvp_form, "status", ["yes", "maybe", "no"]) }}
    {% if is_wedding() %}
    {{ fields::render_choices(rsvp_form, "side", ["groom", "bride"]) }}
    {{ fields::render_choices(rsvp_form, "hasMeal", ["true", "false"]) }}
    {% endif %}
    {{ fields::render_stepper(rsvp_form, "additionalGuestCount", crate::rsvps::MAX_ADDITIONAL_GUESTS) }}
    {% if saved_status.is_some() %}
    {{ fields::render_signature(rsvp_form, "rsvp", "web.rsvp.update") }}
    {% else %}
    {{ fields::render_signature(rsvp_form, "rsvp", "web.rsvp.submit") }}
    {% endif %}
    <p class="note">
      {{ page.get_text("web.rsvp.note") }}
      {% if saved_status.is_some() && !visitor.is_recipient() %}{{ page.get_text("web.rsvp.web_guest_note") }}{% endif %}
    </p>
  </form>
  {% endif %}
</section>
