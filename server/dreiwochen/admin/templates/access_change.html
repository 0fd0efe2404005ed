{% extends "signed_in.html" %}
{% block title %}{{ t(change ~ ".title", name=name) }}{% endblock %}
{% block width %}narrow{% endblock %}

{% block content %}
{% set path = "/" ~ section ~ "/" ~ subject_id %}
<h1>{{ self.title() }}</h1>
{% call controls.form(path ~ "/access/" ~ change, "card stack") %}
  {% if change == "revoke" %}
  <p>{{ t("revoke." ~ section) }}</p>
  {{ controls.notice(t("revoke.cases", count=case_count), "danger" if case_count else "pass") }}
  <button class="button danger">{{ t("revoke.action") }}</button>
  {% else %}
  <p>{{ t("restore.lead") }}</p>
  <button class="button primary">{{ t("restore.action") }}</button>
  {% endif %}
  {{ controls.link_button(path, t("cancel"), "plain") }}
{% endcall %}
{% endblock %}
