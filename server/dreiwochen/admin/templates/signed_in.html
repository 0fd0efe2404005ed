{# A page that extends this one sets `section`. #}
{% extends "base.html" %}

{% block navigation %}
<nav class="tabs">
  {% for name in ["overview", "firms", "lawyers", "reports"] %}
  <a href="{{ root }}/{{ name if name != 'overview' }}" {% if name == section %}aria-current="page"{% endif %}>
    {{- t("section." ~ name) -}}
  </a>
  {% endfor %}
</nav>
{% endblock %}

{% block footer %}
<footer class="actions">
  {% if locale == "de" %}
  {{ controls.post_button("/language/en", "English", "plain") }}
  {% else %}
  {{ controls.post_button("/language/de", "Deutsch", "plain") }}
  {% endif %}
  {{ controls.post_button("/sign-out", t("sign_out"), "plain") }}
</footer>
{% endblock %}
