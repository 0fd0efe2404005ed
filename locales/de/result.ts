export const result = {
  deadlineKeepsRunning:
    'Nur eine Klage bei Gericht wahrt die Frist. Übergabe, Annahme, Verhandeln oder Warten auf die Versicherung halten sie nicht an.',
  lateAdmission: 'Was noch möglich ist',
  finishedDeadline: 'Klagefrist: {{date}}',
  finishedMessage:
    'Ist für Sie noch etwas offen, fragen Sie sofort die Kanzlei: Nur eine Klage bei Gericht wahrt die Frist.',
  continuedElsewhere: 'Dieser Fall wird als neuer Fall fortgeführt. Dort sehen Sie die Klagefrist.',
  openSuccessor: 'Neuen Fall öffnen',
  chances: 'Erfolgsaussicht',
  severance: 'Mögliche Abfindung (brutto)',
  addSalary: 'Gehalt angeben',
  attackPointCount_one: '{{count}} Angriffspunkt',
  attackPointCount_other: '{{count}} Angriffspunkte',
  attackPoints: 'Hier können Sie ansetzen',
  noAttackPointsTitle: 'Kein Formfehler gefunden',
  noAttackPointsMessage:
    'Die Kündigung kann trotzdem unwirksam sein. Das kann eine Kanzlei prüfen.',
  checks: 'Fünf Prüfpunkte',
  verdict: {
    issue: 'Mangel',
    unclear: 'Unklar',
    pass: 'In Ordnung',
  },
  showPassage: 'Stelle im Schreiben zeigen',
  noPassage: 'Dazu haben wir keine Stelle im Schreiben markiert.',
  readCorrectly: 'Richtig gelesen?',
  readCorrectlyHint: 'Erkannte Angaben prüfen',
  kindHint: 'Was das für Sie heißt',
  notes: 'Gut zu wissen',
  notesHint: 'Kosten und weitere Hinweise',
  secondDismissal: 'Noch eine Kündigung?',
  secondDismissalHint: 'Jede hat ihre eigene Frist',
  secondDismissalText:
    'Auch gegen eine zweite Kündigung müssen Sie binnen drei Wochen klagen. Legen Sie dafür einen eigenen Fall an.',
  scanSecondDismissal: 'Weitere Kündigung scannen',
  omittedPages_one:
    'Eine Seite Ihres PDFs haben wir nicht gelesen, denn wir prüfen höchstens sechs. Was dort steht, fehlt im Ergebnis.',
  omittedPages_other:
    '{{count}} Seiten Ihres PDFs haben wir nicht gelesen, denn wir prüfen höchstens sechs. Was dort steht, fehlt im Ergebnis.',
  noAnalysisTitle: 'Ohne automatische Prüfung',
  noAnalysisMessage:
    'Zu diesem Schreiben gibt es keine Einschätzung. Die Klagefrist gilt trotzdem.',
  shortDisclaimer: 'Unverbindliche Ersteinschätzung, keine Rechtsberatung',
  dateQuestionTitle: 'Stimmt der Tag des Erhalts?',
  correctDate: 'Datum korrigieren',
  confirmDate: 'Es stimmt',
  correctKind: 'Art des Schreibens korrigieren',
  confirmFixedTerm: 'Befristung und Ende bestätigen',
  rescan: 'Neu scannen',
};
