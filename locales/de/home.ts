export const home = {
  scan: 'Schreiben scannen',
  pickFile: 'Foto oder PDF wählen',
  emptyTitle: 'Noch keine Kündigung erfasst',
  emptyMessage:
    'Fotografieren Sie das Schreiben. Sie sehen gleich, bis wann Sie klagen können und wo es angreifbar ist.',
  noOpenTitle: 'Kein offener Fall',
  noOpenMessage:
    'Kommt eine weitere Kündigung, scannen Sie sie sofort. Jede hat ihre eigene Frist.',
  privacy: 'Nur Sie sehen Ihren Fall',
  status: {
    draft: 'Entwurf',
    analysing: 'Wird geprüft',
    analysed: 'Geprüft',
    analysis_failed: 'Nicht geprüft',
    handed_over: 'Übergeben',
    accepted: 'Angenommen',
    closed: 'Abgeschlossen',
  },
  action: {
    draft: 'Fall öffnen',
    analysing: 'Fortschritt ansehen',
    analysed: 'Ergebnis ansehen',
    analysis_failed: 'Neu scannen',
    handed_over: 'Fall öffnen',
    accepted: 'Fall öffnen',
    closed: 'Kein Mandat: So geht es weiter',
  },
  openChat: 'Zum Chat',
  unreadCount_one: '{{count}} neue Nachricht',
  unreadCount_other: '{{count}} neue Nachrichten',
  finishedCases: 'Frühere Fälle',
  continuedElsewhere: 'Als neuer Fall fortgeführt',
};
