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
  {% for credential, is_verified in [
    ("bar-admission", lawyer.is_bar_admission_verified), ("specialist-title", lawyer.is_specialist_title_verified),
  ] %}
  {{ controls.verification_row(credential, is_verified, path ~ "/verify/" ~ credential, lawyer.status != "verified") }}
  {% endfor %}
</ul>
<p class="muted">{{ t("verification.footnote") }}</p>

{{ controls.access_link(path, lawyer.revoked_at is not none) }}
{% endblock %}
