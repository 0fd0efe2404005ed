{% extends "list.html" %}
{% set section = "lawyers" %}
{% set statuses = ["", "pending", "verified", "revoked"] %}

{% block rows %}
<ul class="card rows">
  {% for lawyer in list_page.rows %}
  {{ controls.link_row("/lawyers/" ~ lawyer.id, lawyer.display_name or lawyer.email, lawyer.firm_name, lawyer.status) }}
  {% endfor %}
</ul>
{% endblock %}
