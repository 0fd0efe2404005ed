{% extends "signed_in.html" %}
{% set section = "firms" %}
{% block title %}{{ t("invite.code") }}{% endblock %}
{% block width %}narrow{% endblock %}

{% block content %}
<h1>{{ self.title() }}</h1>
<p class="lead">{{ t("invite.shown_once") }}</p>
<div class="banner">
  <p>{{ firm.name }}</p>
  <code class="invite-code">{{ code }}</code>
  <p>{{ t("invite.expires", date=format_date(expires_at)) }}</p>
</div>
{% if has_mail_failed %}
{{ controls.notice(t("invite.mail_failed", email=email), "danger") }}
{% elif email %}
{{ controls.notice(t("invite.mailed", email=email), "pass") }}
{% endif %}
{{ controls.link_button("/firms/" ~ firm.id, t("invite.done"), "primary") }}
{% endblock %}
