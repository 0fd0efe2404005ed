{% extends "base.html" %}
{% block title %}{{ t("code.title") }}{% endblock %}
{% block width %}narrow{% endblock %}

{% block content %}
<h1>{{ self.title() }}</h1>
<p class="lead">{{ t("code.lead", email=values.get("email", "")) }}</p>
{% call controls.form("/sign-in/code", "card stack") %}
  <input type="hidden" name="email" value="{{ values.get('email', '') }}">
  {{ controls.field("code", t("code.label"), inputmode="numeric", autocomplete="one-time-code", autofocus="") }}
  <button class="button primary">{{ t("sign_in.title") }}</button>
  {{ controls.link_button("/sign-in", t("code.restart"), "plain") }}
{% endcall %}
{% endblock %}
