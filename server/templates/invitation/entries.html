<div class="stack">
  {% for entry in entries %}
  <article class="entry">
    <p class="user-text">{{ entry.message }}</p>
    <p class="entry-author"><strong><bdi>{{ entry.name }}</bdi></strong> <span class="muted">{{ crate::events::format_date(*entry.created_at, *event.time_zone, *page.language) }}</span></p>
    {% if let Some(entry_id) = entry.own_entry_id %}
    <details class="entry-deletion">
      <summary>{{ page.get_text("web.guestbook.delete") }}</summary>
      <form method="post" action="{{ visitor.build_path("/guestbook/") }}{{ entry_id }}/delete">
        {{ page.get_text("web.guestbook.delete_question") }}
        <button class="small-button" type="submit">{{ page.get_text("web.guestbook.delete_confirm") }}</button>
      </form>
    </details>
    {% endif %}
  </article>
  {% else %}
  <p class="lead">{{ page.get_text("web.guestbook.empty") }}</p>
  {% endfor %}
</div>
