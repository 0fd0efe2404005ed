{% extends "list.html" %}
{% set section = "reports" %}
{% set statuses = ["open", "resolved"] %}

{% block lead %}<p class="lead">{{ t("reports.lead") }}</p>{% endblock %}

{% block rows %}
{% set reply_label, firm_label = t("reports.reply"), t("firm.open") %}
{% for report in list_page.rows %}
<article class="card stack">
  <div>
    <h2 class="titled">{{ t("reports.title", reference=report.reference) }} {{ controls.status_badge(report.status) }}</h2>
    <p class="muted">
      {{ t("reports.from." ~ report.reporter_role) }} ({{ report.reporter_email }}) · {{ report.firm_name }} ·
      {{ format_date(report.created_at) }}, {{ format_time(report.created_at) }}
    </p>
  </div>
  <blockquote>{{ report.text }}</blockquote>
  <div class="actions">
    {% set change = "resolve" if report.status == "open" else "reopen" %}
    {{ controls.post_button("/reports/" ~ report.id ~ "/" ~ change, t("reports." ~ change)) }}
    <a class="button plain" href="mailto:{{ report.reporter_email | urlencode | replace('%40', '@') }}">
      {{- reply_label -}}
    </a>
    {{ controls.link_button("/firms/" ~ report.firm_id, firm_label, "plain") }}
  </div>
</article>
{% endfor %}
{% endblock %}
