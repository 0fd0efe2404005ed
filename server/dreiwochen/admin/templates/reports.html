{% extends "list.html" %}
{% set section = "reports" %}
{% set statuses = ["open", "resolved"] %}

{% block lead %}<p class="lead">{{ t("reports.lead") }}</p>{% endblock %}

{% block rows %}
{# A page holds reports of one status, so what they share is rendered once. #}
{% set status = list_page.list_filter.status %}
{% set change = "resolve" if status == "open" else "reopen" %}
{% set badge = controls.status_badge(status) %}
{% set change_label, reply_label, firm_label = t("reports." ~ change), t("reports.reply"), t("firm.open") %}
{% for report in list_page.rows %}
<article class="card stack">
  <div>
    <h2 class="titled">{{ t("reports.title", reference=report.reference) }} {{ badge }}</h2>
    <p class="muted">
      {{ t("reports.from." ~ report.reporter_role) }} ({{ report.reporter_email }}) · {{ report.firm_name }} ·
      {{ format_date(report.created_at) }}, {{ format_time(report.created_at) }}
    </p>
  </div>
  <blockquote>{{ report.text }}</blockquote>
  <div class="actions">
    {{ controls.post_button("/reports/" ~ report.id ~ "/" ~ change, change_label) }}
    <a class="button plain" href="mailto:{{ report.reporter_email | urlencode | replace('%40', '@') }}">
      {{- reply_label -}}
    </a>
    {{ controls.link_button("/firms/" ~ report.firm_id, firm_label, "plain") }}
  </div>
</article>
{% endfor %}
{% endblock %}
