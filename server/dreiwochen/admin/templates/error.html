{% extends "base.html" %}
{% block title %}{{ t("failure." ~ reason ~ ".title") }}{% endblock %}
{% block width %}narrow{% endblock %}

{% block content %}
<h1>{{ self.title() }}</h1>
<p class="lead">{{ t("failure." ~ reason ~ ".lead") }}</p>
{{ controls.link_button("/", t("failure.continue"), "primary") }}
{% endblock %}
