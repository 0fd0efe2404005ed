{% extends "signed_in.html" %}
{% set section = "lawyers" %}
{% block title %}{{ lawyer.display_name or lawyer.email }}{% endblock %}

{% block content %}
{% set path = "/lawyers/" ~ lawyer.id %}
<div>
  <div class="titled"><h1>{{ self.title() }}</h1>{{ controls.status_badge(lawyer.status) }}</div>
  <p class="lead">{{ lawyer.email }} · {{ t("lawyer.joined", date=format_date(lawyer.created_at)) }}</p>
</div>

<h2>{{ t("verification.title") }}</h2>
<ul class="card rows">
  {{ controls.link_row("/firms/" ~ firm.id, t("verification.firm"), firm.name, firm.status) }}
  {{ controls.verification_row("bar-admission", lawyer.is_bar_admission_verified, path ~ "/verify/bar-admission") }}
  {{ controls.verification_row("specialist-title", lawyer.is_specialist_title_verified, path ~ "/verify/specialist-title") }}
</ul>
<p class="muted">{{ t("verification.footnote") }}</p>

{{ controls.access_link(path, lawyer.revoked_at is not none) }}
{% endblock %}
