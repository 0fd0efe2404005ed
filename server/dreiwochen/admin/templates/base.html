{% import "controls.html" as controls with context %}
<!doctype html>
<html lang="{{ locale }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex">
  <title>{% block title %}{% endblock %} · Dreiwochen</title>
  <link rel="icon" href="{{ root }}/static/logo.svg">
  <link rel="stylesheet" href="{{ root }}/static/theme.css">
  <link rel="stylesheet" href="{{ root }}/static/layout.css">
  <link rel="stylesheet" href="{{ root }}/static/controls.css">
</head>
<body>
  <header class="site-header">
    <a class="logo" href="{{ root }}/">
      <img src="{{ root }}/static/logo.svg" alt="" width="42" height="18">
      Dreiwochen <span>{{ t("console") }}</span>
    </a>
    {% block navigation %}{% endblock %}
  </header>
  <main class="{% block width %}{% endblock %}">
    {% if notice_key %}{{ controls.notice(t(notice_key), notice_tone) }}{% endif %}
    {% block content %}{% endblock %}
  </main>
  {% block footer %}{% endblock %}
</body>
</html>
