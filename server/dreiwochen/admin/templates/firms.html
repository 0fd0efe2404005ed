{% extends "list.html" %}
{% set section = "firms" %}
{% set statuses = ["", "pending", "verified", "revoked"] %}

{% block action %}{{ controls.link_button("/firms/new", t("firms.new"), "primary") }}{% endblock %}

{% block rows %}
<ul class="card rows">
  {% for firm in list_page.rows %}
  {% set regions = t("firm.region_list", count=firm.region_prefixes | length, regions=format_regions(firm.region_prefixes)) %}
  {% set lawyer_count = t("firm.lawyer_count", count=firm.verified_lawyer_count) %}
  {{ controls.link_row("/firms/" ~ firm.id, firm.name, regions ~ " · " ~ lawyer_count, firm.status) }}
  {% endfor %}
</ul>
{% endblock %}
