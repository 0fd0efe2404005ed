{% extends "base.html" %}
{% block title %}{{ t("sign_in.title") }}{% endblock %}
{% block width %}narrow{% endblock %}

{% block content %}
<h1>{{ self.title() }}</h1>
<p class="lead">{{ t("sign_in.lead") }}</p>
{% call controls.form("/sign-in", "card stack") %}
  {{ controls.field("email", t("email"), type="email", autocomplete="email", autofocus="") }}
  <button class="button primary">{{ t("sign_in.send_code") }}</button>
{% endcall %}
{% endblock %}
