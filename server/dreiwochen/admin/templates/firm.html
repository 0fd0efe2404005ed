{% extends "signed_in.html" %}
{% set section = "firms" %}
{% block title %}{{ firm.name }}{% endblock %}

{% block content %}
{% set path = "/firms/" ~ firm.id %}
<div class="page-header">
  <div>
    <div class="titled"><h1>{{ firm.name }}</h1>{{ controls.status_badge(firm.status) }}</div>
    <p class="lead">
      {{ t("firm.region_list", count=firm.region_prefixes | length, regions=format_regions(firm.region_prefixes)) }} ·
      {{ t("firm.case_count", count=open_case_count) }}
    </p>
  </div>
  <div class="actions">
    {{ controls.link_button(path ~ "/edit", t("firm.edit")) }}
    {% if firm.status != "revoked" %}
    {{ controls.link_button(path ~ "/invites", t("invite.issue"), "primary") }}
    {% endif %}
  </div>
</div>

<h2>{{ t("verification.title") }}</h2>
<ul class="card rows">{{ controls.verification_row("firm", firm.is_verified, path ~ "/verify") }}</ul>

<h2>{{ t("section.lawyers") }}</h2>
<ul class="card rows">
  {% for lawyer in lawyers %}
  {% set joined = t("lawyer.joined", date=format_date(lawyer.created_at)) %}
  {{ controls.link_row("/lawyers/" ~ lawyer.id, lawyer.display_name or lawyer.email, joined, lawyer.status) }}
  {% else %}
  <li class="row muted">{{ t("firm.no_lawyers") }}</li>
  {% endfor %}
</ul>

<h2>{{ t("invites.title") }}</h2>
<ul class="card rows">
  {% for invite in invites %}
  <li class="row wraps">
    <span class="row-text">
      <strong>{{ t("invite.issued", date=format_date(invite.created_at), time=format_time(invite.created_at)) }}</strong>
      <span class="muted">{{ t("invite.expires", date=format_date(invite.expires_at)) }}</span>
    </span>
    {{ controls.post_button(path ~ "/invites/" ~ invite.id ~ "/cancel", t("invite.cancel")) }}
  </li>
  {% else %}
  <li class="row muted">{{ t("invites.empty") }}</li>
  {% endfor %}
</ul>

{{ controls.access_link(path, firm.status == "revoked") }}
{% endblock %}
