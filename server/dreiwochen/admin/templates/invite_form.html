{% extends "signed_in.html" %}
{% set section = "firms" %}
{% block title %}{{ t("invite.issue") }}{% endblock %}
{% block width %}narrow{% endblock %}

{% block content %}
<h1>{{ self.title() }}</h1>
<p class="lead">{{ t("invite.lead", name=firm.name) }}</p>
{% call controls.form("/firms/" ~ firm.id ~ "/invites", "card stack") %}
  {{ controls.field("email", t("invite.email"), t("invite.email_hint"), type="email", autocomplete="off") }}
  <div class="field">
    <label for="locale">{{ t("invite.language") }}</label>
    <select id="locale" name="locale">
      <option value="de">Deutsch</option>
      <option value="en" {{ "selected" if values.get("locale") == "en" }}>English</option>
    </select>
  </div>
  <button class="button primary">{{ t("invite.issue") }}</button>
  {{ controls.link_button("/firms/" ~ firm.id, t("cancel"), "plain") }}
{% endcall %}
{% endblock %}
