export const analysing = {
  title: 'Wir prüfen Ihr Schreiben',
  duration: 'Das dauert meist keine Minute.',
  uploading: 'Wird hochgeladen',
  uploaded_one: '{{count}} Seite hochgeladen',
  uploaded_other: '{{count}} Seiten hochgeladen',
  read: 'Text lesen',
  queued: 'In der Warteschlange',
  reading: 'Text wird gelesen',
  check: 'Fünf Punkte prüfen',
  deadlineKnown: 'Ihre Klagefrist steht schon fest:',
  offline: 'Die Prüfung läuft weiter. Das Ergebnis erscheint, sobald Sie wieder online sind.',
  delayed: {
    title: 'Die Prüfung dauert länger – wir benachrichtigen Sie',
    message: 'Sie können die App schließen. Zum Ergebnis erhalten Sie eine E-Mail.',
  },
  delayedWithoutEmail: {
    title: 'Die Prüfung dauert länger',
    message: 'Sie haben E-Mails abgeschaltet. Schauen Sie später wieder hier vorbei.',
  },
  unreadable: {
    title: 'Schreiben nicht lesbar',
    message: 'Ein neues Foto hilft meist. Ihre Angaben bleiben erhalten.',
  },
  failed: {
    title: 'Die Prüfung hat nicht geklappt',
    message: 'Versuchen Sie es noch einmal. Ihre Seiten und Angaben bleiben erhalten.',
  },
  unfinished: {
    title: 'Noch nicht geprüft',
    message:
      'Der Upload wurde nicht abgeschlossen. Ihre Angaben sind da. Ergänzen Sie fehlende Seiten und starten Sie die Prüfung.',
  },
  changePages: 'Seiten ergänzen oder ändern',
  samePages: 'Mit denselben Seiten',
  retryLimit: 'Sie können die Prüfung dreimal am Tag wiederholen.',
};
