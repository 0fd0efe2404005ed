{% extends "signed_in.html" %}
{% set section = "overview" %}
{% block title %}{{ t("section.overview") }}{% endblock %}

{% block content %}
{% macro figure(count, key) %}
<span class="numeral">{{ count }}</span> <span>{{ t(key, count=count) }}</span>
{% endmacro %}
{% set urgent_count = regions | sum("urgent_count") %}
<div><h1>{{ self.title() }}</h1><p class="lead">{{ t("overview.lead") }}</p></div>

<div class="figures">
  <p class="banner">{{ figure(regions | sum("waiting_count"), "overview.waiting_total") }}</p>
  <p class="{{ 'banner urgent' if urgent_count else 'card' }}">{{ figure(urgent_count, "overview.urgent_total") }}</p>
  <a class="card" href="{{ root }}/lawyers?status=pending">
    {{ figure(pending_lawyer_count, "overview.pending_lawyers") }}{{ controls.icon("next") }}
  </a>
  <a class="card" href="{{ root }}/reports">
    {{ figure(open_report_count, "overview.open_reports") }}{{ controls.icon("next") }}
  </a>
</div>

<h2>{{ t("overview.regions") }}</h2>
{% if regions %}
{% set labels = [
  t("overview.waiting"), t("overview.urgent"), t("overview.passed"), t("overview.next_deadline"), t("section.firms"),
] %}
<table class="card regions">
  <thead>
    <tr>
      <th scope="col">{{ t("overview.region") }}</th>
      {% for label in labels %}<th scope="col">{{ label }}</th>{% endfor %}
    </tr>
  </thead>
  <tbody>
    {% for summary in regions %}
    <tr class="{{ 'idle' if not summary.waiting_count }}">
      <th scope="row" data-label="{{ t('overview.region') }}">{{ summary.region }}</th>
      <td data-label="{{ labels[0] }}">{{ summary.waiting_count }}</td>
      <td data-label="{{ labels[1] }}">{{ summary.urgent_count }}</td>
      <td data-label="{{ labels[2] }}">{{ summary.passed_count }}</td>
      <td data-label="{{ labels[3] }}">
        {% if summary.days_left is none %}
        –
        {% elif summary.urgent_count %}
        {{ controls.badge(t("overview.days_left", count=summary.days_left), "danger") }}
        {% else %}
        {{ t("overview.days_left", count=summary.days_left) }}
        {% endif %}
      </td>
      <td data-label="{{ labels[4] }}">
        {{ summary.firm_count or controls.badge(t("overview.no_firm"), "issue") }}
      </td>
    </tr>
    {% endfor %}
  </tbody>
</table>
<p class="muted">{{ t("overview.footnote") }}</p>
{% else %}
<div class="card empty stack">
  <p>{{ t("overview.empty") }}</p>
  {{ controls.link_button("/firms/new", t("firms.new"), "primary") }}
</div>
{% endif %}
{% endblock %}
