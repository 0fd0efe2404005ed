export const handover = {
  title: 'An Fachanwalt übergeben',
  again: 'An andere Kanzlei übergeben',
  submit: 'Jetzt übergeben',
  done: 'Fall übergeben',
  deadlineRuns: 'Die Übergabe hält die Klagefrist nicht an.',
  chatEnded: 'Dieser Chat ist beendet. Sie können ihn weiter lesen.',
  pool: {
    title: 'Kanzleien der Region sehen',
    deadlineAndRegion: 'Klagefrist und die ersten zwei PLZ-Ziffern',
    checks: 'Ergebnis der fünf Prüfpunkte, Aussicht',
    noChecks: 'Dass es keine Einschätzung gibt',
    severance: 'Die mögliche Abfindung',
    anonymous: 'Keinen Namen, keinen Arbeitgeber',
  },
  firm: {
    title: 'Die Kanzlei, die annimmt, sieht',
    contact: 'Name, Postleitzahl, Telefon und Notiz',
    pages_one: 'Ihr Schreiben ({{count}} Seite)',
    pages_other: 'Ihr Schreiben ({{count}} Seiten)',
    attachments: 'Alle Anhänge',
    answers: 'Ihre Angaben',
    answersAndAnalysis: 'Ihre Angaben und die ganze Prüfung',
    protections: 'Ihren besonderen Schutz: {{protections}}',
    noEarlierChat: 'Keinen früheren Chat, keine Anhänge',
  },
  fields: {
    name: 'Vor- und Nachname',
    postcode: 'Postleitzahl',
    phone: 'Telefon',
    note: 'Notiz',
    notePlaceholder: 'Was sollte die Kanzlei wissen?',
  },
  firmCount_one: '{{count}} Kanzlei',
  firmCount_other: '{{count}} Kanzleien',
  noFirmTitle: 'Keine Kanzlei in dieser Region verfügbar',
  noFirmBeforeHandover:
    'Sie können trotzdem übergeben, aber vorerst sieht niemand den Fall. Suchen Sie selbst eine Kanzlei oder klagen Sie selbst, damit die Frist nicht verstreicht.',
  costsTitle: 'Die Übergabe ist kostenlos',
  costs:
    'Kosten entstehen erst, wenn Sie die Kanzlei beauftragen. Sie bespricht sie vorher mit Ihnen. Oft zahlt die Rechtsschutz\u00ADversicherung. Sonst tragen Sie Ihre Anwaltskosten in der ersten Instanz selbst, auch wenn Sie gewinnen.',
  consent:
    'Ich willige in diese Weitergabe ein. Das gilt auch für Angaben zu Gesundheit oder Gewerkschaft, die im Schreiben oder in meinen Unterlagen stehen können. Bis zur Annahme kann ich die Übergabe zurückziehen.',
  invitation: {
    title: 'Rat von einer Kanzlei',
    message: 'Übergeben Sie Ihren Fall. Sobald eine Kanzlei annimmt, schreiben Sie ihr hier.',
    specialists: {
      title: 'Menschen, kein Chatbot',
      subtitle: 'Geprüfte Fachanwälte für Arbeitsrecht',
    },
    privacy: { title: 'Zuerst ohne Namen', subtitle: 'Nur wer annimmt, sieht Name und Akte' },
    costs: { title: 'Kostenlose Übergabe', subtitle: 'Anwaltskosten erfahren Sie vorher' },
    afterAnalysis: 'Sie können übergeben, sobald die Prüfung beendet ist.',
  },
  waiting: {
    title: 'Warten auf eine Kanzlei',
    noFirmTitle: 'Keine Kanzlei verfügbar',
    firms_one: 'Eine Kanzlei in Ihrer Region sieht Ihren Fall ohne Namen.',
    firms_other: '{{count}} Kanzleien in Ihrer Region sehen Ihren Fall ohne Namen.',
    noFirm: 'In Ihrer Region nimmt gerade keine Kanzlei teil. Bitte warten Sie nicht darauf.',
    notification: 'Sobald eine Kanzlei annimmt, öffnet sich hier der Chat.',
  },
  withdrawal: {
    action: 'Übergabe zurückziehen',
    title: 'Übergabe zurückziehen?',
    message: 'Keine Kanzlei sieht den Fall danach noch. Sie können ihn jederzeit wieder übergeben.',
    confirm: 'Zurückziehen',
    done: 'Übergabe zurückgezogen',
    tooLate: 'Eine Kanzlei hat Ihren Fall gerade angenommen.',
  },
  accepted: {
    message: 'Diese Kanzlei hat Ihren Fall am {{date}} angenommen.',
    askWhoFiles: 'Klären Sie im Chat die Kosten und wer die Klage einreicht.',
  },
  leaving: {
    action: 'Keine Antwort? Kanzlei verlassen',
    title: 'Kanzlei verlassen?',
    message:
      'Der Chat mit {{firmName}} endet und bleibt lesbar. Danach können Sie den Fall an eine andere Kanzlei übergeben.\n\nHaben Sie die Kanzlei schon beauftragt, endet das Mandat dadurch nicht. Das müssen Sie ihr selbst mitteilen.',
    confirm: 'Kanzlei verlassen',
    done: 'Sie haben die Kanzlei verlassen',
  },
  outcomes: {
    settled: {
      title: 'Mit Einigung beendet',
      message: '{{firmName}} hat den Fall nach einer Einigung mit Ihrem Arbeitgeber geschlossen.',
    },
    court: {
      title: 'Vor Gericht gebracht',
      message:
        '{{firmName}} hat den Fall hier geschlossen, weil er vor Gericht ging. Zum Verfahren fragen Sie bitte direkt die Kanzlei.',
    },
    withdrawn: {
      title: 'Nicht weiter verfolgt',
      message:
        '{{firmName}} hat den Fall geschlossen und geht nicht weiter gegen die Kündigung vor. War das nicht so besprochen, fragen Sie bitte sofort dort nach.',
    },
    no_mandate: {
      title: 'Kein Mandat',
      message:
        '{{firmName}} führt Ihren Fall hier nicht weiter. Das sagt nichts über Ihre Aussichten. Sie können ihn gleich an eine andere Kanzlei übergeben.',
    },
  },
};
