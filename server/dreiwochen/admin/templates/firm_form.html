{% extends "signed_in.html" %}
{% set section = "firms" %}
{% set is_new = values.get("mode") != "edit" %}
{% block title %}{{ t("firms.new" if is_new else "firm.edit") }}{% endblock %}
{% block width %}narrow{% endblock %}

{% block content %}
<h1>{{ self.title() }}</h1>
{% call controls.form("/firms/" ~ firm_id, "card stack") %}
  <input type="hidden" name="mode" value="{{ 'new' if is_new else 'edit' }}">
  {{ controls.field("name", t("firm.name"), autocomplete="off") }}
  {{ controls.field("regions", t("firm.regions"), t("firm.regions_hint"), autocomplete="off") }}
  <button class="button primary">{{ t("firm.save") }}</button>
  {{ controls.link_button("/firms" if is_new else "/firms/" ~ firm_id, t("cancel"), "plain") }}
{% endcall %}
{% endblock %}
