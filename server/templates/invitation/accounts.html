{% if !account_groups.is_empty() %}
<section class="section" id="accounts">
  <h2 data-eyebrow="With heart">{{ page.get_text("web.accounts.title") }}</h2>
  <p class="lead">{{ page.get_text("web.accounts.lead") }}</p>
  <div class="stack">
    {% for group in account_groups.iter() %}
    <details class="card disclosure">
      <summary class="icon icon-mail">{{ page.get_text(group.title_key) }}</summary>
      <div class="rows">
        {% for account in group.accounts %}
        <div class="row">
          <p class="row-text"><small>{{ account.bank_name.as_str() }} · {{ account.holder_name.as_str() }}</small> <strong data-copy-source>{{ account.account_number.as_str() }}</strong></p>
          {% include "invitation/copy-button.html" %}
        </div>
        {% endfor %}
      </div>
    </details>
    {% endfor %}
  </div>
  <p class="note">{{ page.get_text("web.accounts.note") }}</p>
</section>
{% endif %}
