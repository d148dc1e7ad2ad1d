{{ format_start_date() }}{% if let Some(time_range) = event.format_time_range(*page.language) %}<br>{{ time_range }}{% endif %}
