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
{% set region_label, waiting_label = t("overview.region"), t("overview.waiting") %}
{% set urgent_label, passed_label = t("overview.urgent"), t("overview.passed") %}
{% set deadline_label, firms_label = t("overview.next_deadline"), t("section.firms") %}
<table class="card regions">
  <thead>
    <tr>
      {% for label in [region_label, waiting_label, urgent_label, passed_label, deadline_label, firms_label] %}
      <th scope="col">{{ label }}</th>
      {% endfor %}
    </tr>
  </thead>
  <tbody>
    {% for summary in regions %}
    <tr{% if not summary.waiting_count %} class="idle"{% endif %}>
      <th scope="row" data-label="{{ region_label }}">{{ summary.region }}</th>
      <td data-label="{{ waiting_label }}">{{ summary.waiting_count }}</td>
      <td data-label="{{ urgent_label }}">{{ summary.urgent_count }}</td>
      <td data-label="{{ passed_label }}">{{ summary.passed_count }}</td>
      <td data-label="{{ deadline_label }}">
        {% if summary.days_left is none %}
        –
        {% elif summary.urgent_count %}
        {{ controls.badge(t("overview.days_left", count=summary.days_left), "danger") }}
        {% else %}
        {{ t("overview.days_left", count=summary.days_left) }}
        {% endif %}
      </td>
      <td data-label="{{ firms_label }}">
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
