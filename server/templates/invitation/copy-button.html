<button class="small-button" type="button" aria-live="polite" data-copied-label="{{ page.get_text("web.copy.done") }}" hidden>{{ page.get_text("web.copy.label") }}</button>
