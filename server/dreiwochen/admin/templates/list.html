{# A page that extends this one sets `section` and `statuses`, the first of which is the default. #}
{% extends "signed_in.html" %}
{% block title %}{{ t("section." ~ section) }}{% endblock %}

{% block content %}
{% set list_filter = list_page.list_filter %}
{% set parameters = {"search": list_filter.search, "status": list_filter.status} %}
<div class="page-header">
  <div><h1>{{ self.title() }}</h1>{% block lead %}{% endblock %}</div>
  {% block action %}{% endblock %}
</div>

<form class="search" role="search" action="{{ root }}/{{ section }}">
  <div class="field">
    <label for="search">{{ t(section ~ ".search") }}</label>
    <input id="search" name="search" type="search" value="{{ list_filter.search }}">
  </div>
  <div class="field">
    <label for="status">{{ t("list.status") }}</label>
    <select id="status" name="status">
      {% for status in statuses %}
      <option value="{{ status }}" {{ "selected" if status == list_filter.status }}>
        {{- t("status." ~ (status or "all")) -}}
      </option>
      {% endfor %}
    </select>
  </div>
  <button class="button secondary">{{ t("list.search") }}</button>
</form>

{% if list_page.rows %}
<p class="muted">{{ t("list.count", count=list_page.total_count) }}</p>
{% block rows %}{% endblock %}
{% elif list_filter.search or list_filter.cursor or list_filter.status != statuses[0] %}
<p class="card empty">{{ t("list.no_match") }}</p>
{% else %}
<p class="card empty">{{ t(section ~ ".empty") }}</p>
{% endif %}

<div class="actions">
  {% if list_filter.cursor %}
  {{ controls.link_button("/" ~ section ~ "?" ~ parameters | urlencode, t("list.first_page"), "plain") }}
  {% endif %}
  {% if list_page.next_cursor %}
  {% set query = dict(parameters, cursor=list_page.next_cursor) | urlencode %}
  {{ controls.link_button("/" ~ section ~ "?" ~ query, t("list.next_page")) }}
  {% endif %}
</div>
{% endblock %}
