export const pool = {
  title: 'Offene Fälle',
  regions_one: 'Region {{regions}}',
  regions_other: 'Regionen {{regions}}',
  order: { running: 'kürzeste Frist zuerst', expired: 'neueste zuerst' },
  lists: { label: 'Stand der Klagefrist', running: 'Frist läuft', expired: 'Abgelaufen' },
  lateAdmission:
    'Hier ist die Klagefrist abgelaufen. Die nachträgliche Zulassung nach §\u00a05 KSchG kann noch möglich sein.',
  dateAndRegion: '{{date}} · Region\u00a0{{region}}',
  checks: {
    notice_period: 'Kündigungsfrist',
    authority: 'Vollmacht',
    social_selection: 'Sozialauswahl',
    works_council: 'Betriebsrat',
    written_form: 'Schriftform',
  },
  noFindings: 'Kein Formfehler gefunden',
  unreadable: 'Schreiben nicht lesbar',
  otherDocument: 'Nicht als Kündigung erkannt',
  estimates: {
    high: 'Aussicht hoch',
    medium: 'Aussicht mittel',
    low: 'Aussicht gering',
    none: 'Ohne Einschätzung',
  },
  noSeverance: 'Abfindung offen',
  readAfterAccepting: 'Einsicht nach Annahme',
  accept: 'Annehmen',
  acceptCase: 'Annehmen: Frist {{date}}, Region {{region}}',
  unavailable: 'Nicht mehr offen',
  listChanged:
    'Die Liste hat sich gerade geändert. Bitte prüfen Sie den Fall und tippen Sie erneut.',
  unconfirmed:
    'Keine Antwort vom Server. Falls die Annahme angekommen ist, steht der Fall unter „Mandate“.',
  offline: {
    title: 'Der Pool braucht eine Verbindung',
    message: 'Ihre offenen Mandate und zuletzt geöffneten Akten können Sie auch offline lesen.',
  },
  emptyTitles: { running: 'Gerade wartet kein Fall', expired: 'Keine abgelaufenen Fälle' },
  emptyMessage: 'Neue Fälle aus Ihren Regionen erscheinen hier von selbst.',
};
