{# Each row of a list repeats an icon and a status badge, so `cache` renders each of them once for a page. #}
{% macro render_icon(name) %}
<svg class="icon" viewBox="0 0 24 24" aria-hidden="true"><path d="{{ {
  'pass': 'M20 6 9 17l-5-5',
  'issue': 'M12 2a10 10 0 1 0 0 20 10 10 0 0 0 0-20zM12 6v6l4 2',
  'danger': 'M12 2a10 10 0 1 0 0 20 10 10 0 0 0 0-20zM12 7v5M12 16h.01',
  'next': 'm9 18 6-6-6-6',
}[name] }}"/></svg>
{% endmacro %}
{% set icon = cache(render_icon) %}

{% macro badge(text, tone) %}
<span class="badge {{ tone }}">{{ icon(tone) }}{{ text }}</span>
{% endmacro %}

{% macro render_status_badge(status) %}
{% set tones = {"verified": "pass", "resolved": "pass", "pending": "issue", "open": "issue", "revoked": "danger"} %}
{{ badge(t("status." ~ status), tones[status]) }}
{% endmacro %}
{% set status_badge = cache(render_status_badge) %}

{% macro notice(text, tone) %}
<p class="notice {{ tone }}" role="status">{{ icon(tone) }}<span>{{ text }}</span></p>
{% endmacro %}

{% macro form(path, class="") %}
<form method="post" action="{{ root }}{{ path }}" class="{{ class }}" novalidate>
  <input type="hidden" name="csrf_token" value="{{ csrf_token }}">
  {{ caller() }}
</form>
{% endmacro %}

{% macro post_button(path, label, kind="secondary") %}
{% call form(path) %}<button class="button {{ kind }}">{{ label }}</button>{% endcall %}
{% endmacro %}

{% macro link_button(path, label, kind="secondary") %}
<a class="button {{ kind }}" href="{{ root }}{{ path }}">{{ label }}</a>
{% endmacro %}

{# Further keyword arguments become attributes of the input. #}
{% macro field(name, label, hint=none) %}
<div class="field">
  <label for="{{ name }}">{{ label }}</label>
  <input id="{{ name }}" name="{{ name }}" value="{{ values.get(name, '') }}" aria-describedby="{{ name }}-help"
    {%- if name in errors %} aria-invalid="true"{% endif %}{{ kwargs | xmlattr }}>
  <div id="{{ name }}-help">
    {% if name in errors %}
    <p class="field-error" role="alert">{{ icon("danger") }}<span>{{ errors[name] }}</span></p>
    {% elif hint %}
    <p class="muted">{{ hint }}</p>
    {% endif %}
  </div>
</div>
{% endmacro %}

{% macro link_row(path, title, detail, status) %}
<li>
  <a class="row" href="{{ root }}{{ path }}">
    <span class="row-text"><strong>{{ title }}</strong><span class="muted">{{ detail }}</span></span>
    {{ status_badge(status) }}{{ icon("next") }}
  </a>
</li>
{% endmacro %}

{% macro verification_row(name, is_verified, path, can_undo=false) %}
<li class="row wraps">
  <strong class="row-text">{{ t("verification." ~ name) }}</strong>
  {% if is_verified %}
  <div class="actions">
    {{ status_badge("verified") }}
    {% if can_undo %}{{ post_button(path ~ "/undo", t("verification.undo"), "plain") }}{% endif %}
  </div>
  {% else %}
  {{ post_button(path, t("verification." ~ name ~ ".action")) }}
  {% endif %}
</li>
{% endmacro %}

{% macro access_link(path, is_revoked) %}
<div class="actions">
  {% if is_revoked %}
  {{ link_button(path ~ "/access/restore", t("restore.action")) }}
  {% else %}
  {{ link_button(path ~ "/access/revoke", t("revoke.action"), "danger") }}
  {% endif %}
</div>
{% endmacro %}
