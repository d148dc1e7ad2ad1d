{% let photos = list_photos() %}
{% if !photos.is_empty() %}
<section class="section">
  <h2 data-eyebrow="Gallery">{{ page.get_text("web.gallery.title") }}</h2>
  <div class="gallery">
    {% for photo in photos.iter() %}
    <a href="{{ photo.url }}"><img src="{{ photo.thumbnail_url }}" alt="{{ page.format_text("web.gallery.photo", loop.index) }}" loading="lazy"></a>
    {% endfor %}
  </div>
  <dialog class="viewer" aria-label="{{ page.get_text("web.gallery.title") }}">
    <button class="viewer-close icon-button icon icon-close" type="button" data-close aria-label="{{ page.get_text("web.gallery.close") }}"></button>
    <div class="viewer-slides" role="group" aria-label="{{ page.get_text("web.gallery.title") }}" tabindex="0" autofocus>
      {% for photo in photos.iter() %}
      <img src="{{ photo.url }}" alt="{{ page.format_text("web.gallery.photo", loop.index) }}" loading="lazy">
      {% endfor %}
    </div>
    <div class="viewer-controls">
      <button class="icon-button icon icon-chevron-back" type="button" data-offset="-1" aria-label="{{ page.get_text("web.gallery.previous") }}"></button>
      <output></output>
      <button class="icon-button icon icon-chevron-forward" type="button" data-offset="1" aria-label="{{ page.get_text("web.gallery.next") }}"></button>
    </div>
  </dialog>
</section>
{% endif %}
