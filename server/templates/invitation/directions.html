{% if let Some(destination) = get_destination() %}
{% let map_query = self::build_map_query(destination)|urlencode_strict %}
<section class="section" id="directions">
  <h2 data-eyebrow="Location">{{ page.get_text("web.directions.title") }}</h2>
  <div class="card">
    <div class="rows">
      <div class="row">
        <span class="tile icon icon-location"></span>
        <p class="row-text"><strong data-copy-source>{{ destination }}</strong></p>
        {% include "invitation/copy-button.html" %}
      </div>
    </div>
    <p class="map-links">
      <a class="map-naver" href="https://map.naver.com/p/search/{{ map_query }}" target="_blank" rel="noreferrer">{{ page.get_text("web.directions.naver") }}</a>
      <a class="map-kakao" href="https://map.kakao.com/link/search/{{ map_query }}" target="_blank" rel="noreferrer">{{ page.get_text("web.directions.kakao") }}</a>
      <a class="map-google" href="https://www.google.com/maps/search/?api=1&amp;query={{ map_query }}" target="_blank" rel="noreferrer">{{ page.get_text("web.directions.google") }}</a>
    </p>
  </div>
</section>
{% endif %}
