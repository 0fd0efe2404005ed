export const lawyer = {
  tabs: {
    pool: 'Pool',
    mandates: 'Mandate',
    mandatesWithNews: 'Mandate, {{count}} neu',
    settings: 'Einstellungen',
    file: 'Akte',
  },
  labels: {
    client: 'Mandantschaft',
    opponent: 'Gegenseite',
    reference: 'Fallnummer',
    deadline: 'Klagefrist',
    acceptedOn: 'Angenommen am',
    deletedOn: 'Gelöscht am',
  },
  unknownEmployer: 'Arbeitgeber nicht angegeben',
  toMandates: 'Zu den Mandaten',
  conflict: {
    title: 'Besteht ein Interessenkonflikt?',
    message:
      'Prüfen Sie beide Parteien gegen Ihre Mandate (§\u00a043a Abs.\u00a04 BRAO). Erst danach öffnet sich die Akte.',
    unknownEmployer:
      'Den Arbeitgeber sehen Sie erst im Schreiben. Zeigt sich dort ein Konflikt, schließen Sie den Fall mit „Kein Mandat“.',
    clear: 'Kein Konflikt, Akte öffnen',
    report: 'Es besteht ein Konflikt',
    confirmTitle: 'Ohne Mandat schließen?',
    confirmMessage:
      'Die Akte bleibt Ihrer Kanzlei verschlossen. {{clientName}} erfährt nur, dass kein Mandat zustande kam, und kann den Fall sofort neu übergeben.',
    confirm: 'Ohne Mandat schließen',
  },
  declined: {
    title: 'Ohne Mandat geschlossen',
    message:
      'Ihre Kanzlei hat die Akte nicht eingesehen. Der Fall kann an eine andere Kanzlei übergeben werden.',
  },
  deleted: {
    title: 'Mandant hat den Fall gelöscht',
    message:
      'Akte, Chat und Dokumente sind hier gelöscht. Ein erteiltes Mandat endet dadurch nicht. Maßgeblich ist Ihre eigene Handakte.',
  },
  file: {
    postcode: 'PLZ {{postcode}}',
    postcodeWithoutPhone: 'PLZ {{postcode}} · ohne Telefonnummer',
    call: 'Anrufen',
    cannotCall: 'Dieses Gerät kann keinen Anruf starten.',
    note: 'Notiz zur Übergabe',
    letter: 'Das Schreiben',
    facts: 'Erkannte Angaben',
    factsHint: 'Mit den Stellen im Schreiben',
    omittedPages_one: 'Eine Seite des PDFs fehlt hier. Fordern Sie es bei Bedarf vollständig an.',
    omittedPages_other:
      '{{count}} Seiten des PDFs fehlen hier. Fordern Sie es bei Bedarf vollständig an.',
    corrections: 'Von der Mandantschaft korrigiert',
    correctedBeforeAcceptance: 'Vor Ihrer Annahme, seither unverändert.',
    correctedOn: 'Angaben geändert am {{date}}, {{time}} Uhr',
    quotedAnswer: '„{{label}}“',
    correctedAnswers: 'Seit Ihrer Annahme geänderte Antworten: {{answers}}.',
    correctedFacts: 'Korrekturen zum Inhalt des Schreibens stehen weiter unten.',
    correctedMessage:
      'Frist und Prüfung sind neu berechnet. Bitte gleichen Sie Ihren Fristenkalender ab.',
    noAnalysis:
      'Das Schreiben war maschinell nicht lesbar. Die Frist beruht auf dem Tag des Erhalts.',
    attackPoints: 'Angriffspunkte',
    estimate: 'Was die Mandantschaft sieht',
    disclaimer: 'Automatische Ersteinschätzung. Bitte prüfen Sie Zugang und Frist selbst.',
    closedOn: 'Geschlossen am {{date}}. Ende der Klagefrist: {{deadline}}.',
  },
  closing: {
    title: 'Fall schließen',
    outcome: 'Ausgang',
    consequence:
      'Die Mandantschaft erfährt den Ausgang. Der Chat bleibt lesbar, nimmt aber keine Nachrichten mehr an. Das lässt sich nicht rückgängig machen.',
    deadlineRunning:
      'Die Klagefrist läuft noch, und keine Klage ist vermerkt. Nur nach „Kein Mandat“ kann der Fall neu übergeben werden.',
    confirm: 'Endgültig schließen',
    done: 'Fall geschlossen',
  },
  outcomes: {
    settled: { label: 'Vergleich', description: 'Einigung mit dem Arbeitgeber' },
    court: { label: 'Gericht', description: 'Bei Gericht geführt oder entschieden' },
    withdrawn: { label: 'Zurückgezogen', description: 'Wird nicht weiter verfolgt' },
    no_mandate: { label: 'Kein Mandat', description: 'Der Fall kann neu übergeben werden' },
  },
  verification: {
    title: 'Prüfung läuft',
    message:
      'Wir prüfen Kanzlei, Zulassung und Fachanwalts\u00ADtitel, bevor Sie Fälle sehen. Diese Seite wechselt danach von selbst zum Pool.',
    nameMissing:
      'Wir prüfen Kanzlei, Zulassung und Fachanwalts\u00ADtitel, bevor Sie Fälle sehen. Dafür brauchen wir noch Ihren Namen.',
    name: 'Ihr Name',
    nameHint: 'Wie im Anwaltsverzeichnis. Auch Ihre Mandantschaft sieht ihn.',
    saveName: 'Namen speichern',
    nameSaved: 'Name gespeichert',
    firm: 'Kanzlei',
    barAdmission: 'Anwaltszulassung',
    specialistTitle: 'Fachanwaltstitel',
    specialistField: 'Arbeitsrecht',
    verified: 'Bestätigt',
    pending: 'Offen',
    signOut: 'Abmelden',
    contact: 'Kontakt im Impressum',
    revokedTitle: 'Zugang entzogen',
    revokedMessage:
      'Sie haben keinen Zugriff mehr auf die Fälle von {{firmName}}. Akten, Chats und Downloads sind von diesem Gerät gelöscht. Ist das ein Irrtum, wenden Sie sich an uns.',
  },
};
