export const steps = {
  title: 'Nächste Schritte',
  forCase: 'Für den Fall {{name}}',
  done: 'Erledigt',
  dueBy: 'Spätestens am {{date}}',
  dueToday: 'Heute, spätestens am {{date}}',
  dueImmediately: 'Sofort, spätestens am {{date}}',
  passed: 'Überfällig: jetzt nachholen',
  reason: 'Warum das zählt',
  markDone: 'Als erledigt markieren',
  markOpen: 'Doch noch nicht erledigt',
  openDocument: 'Schreiben erstellen',
  showMore: '{{count}} weitere Schritte zeigen',
  claim: {
    handOver: 'Fall übergeben',
    orFileYourself: 'Oder selbst Klage einreichen',
    choiceTitle: 'Wer soll die Klage einreichen?',
    handOverHint: 'Das hält die Frist nicht an',
    keepDeadline: 'Klagefrist wahren',
    keepDeadlineHint: 'Sie können ohne Anwalt klagen',
    fileLate: 'Trotzdem sofort handeln',
    fileLateHint: 'Das Gericht kann eine späte Klage zulassen',
    withoutCheck: 'Geht auch ohne Prüfung',
    askFirm: 'Klage mit der Kanzlei klären',
    askFirmHint: 'Fragen Sie, wann sie eingereicht wird',
    filed: 'Eingegangen am {{date}}',
  },
  calendar: {
    title: 'Frist in den Kalender',
    subtitle: 'Damit nichts untergeht',
    eventTitle: 'Letzter Tag der Frist',
    eventNotes:
      'Es zählt der Eingang bis Mitternacht deutscher Zeit, nicht das Absenden. Alles Weitere steht in der App.',
    denied: 'Der Kalender ist gesperrt. Erlauben Sie ihn in den Einstellungen Ihres Telefons.',
    outdated: {
      title: 'Ihre Frist hat sich geändert',
      message:
        'In Ihrem Kalender steht vielleicht noch der {{oldDates}}. Die Frist endet jetzt am {{date}}. Tragen Sie die neue Frist ein und löschen Sie den alten Eintrag.',
      dateSeparator: ' oder der ',
      add: 'Neue Frist eintragen',
      dismiss: 'Kalender stimmt',
    },
  },
  universal: {
    job_seeker_registration: {
      title: 'Arbeitsuchend melden',
      dateText: 'Am besten heute',
      action:
        'Melden Sie sich bei der Agentur für Arbeit arbeitsuchend: online, am Telefon oder vor Ort. Das gilt auch, wenn Sie klagen.',
      reason:
        'Oft bleiben dafür nur drei Tage. Wer sich zu spät meldet, kann eine Woche Arbeitslosengeld verlieren.',
      legalReference: '§ 38 Abs. 1, § 159 Abs. 6 SGB III',
    },
    sign_nothing: {
      title: 'Nichts unterschreiben',
      dateText: 'Ab sofort',
      action:
        'Bestätigen Sie höchstens, dass Sie das Schreiben erhalten haben. Unterschreiben Sie keinen Aufhebungsvertrag und keinen Verzicht, bevor Sie beraten wurden.',
      reason:
        'Eine Unterschrift können Sie nicht widerrufen. Sie kann Sie die Klage und Arbeitslosengeld kosten.',
      legalReference: '§ 159 SGB III, BAG 6 AZR 75/18',
    },
  },
};
