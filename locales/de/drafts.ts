export const drafts = {
  untitled: 'Neues Schreiben',
  noDeadline:
    'Ihre drei Wochen laufen schon. Geben Sie an, wann das Schreiben kam, dann sehen Sie Ihre Frist.',
  edit: 'Bearbeiten',
  editing: {
    status: 'Entwurf',
    action: 'Fortsetzen',
    title: 'Noch nicht geprüft',
    message: 'Ihre Seiten und Angaben sind auf diesem Telefon gespeichert.',
  },
  uploading: { status: 'Wird hochgeladen', action: 'Fortschritt ansehen' },
  waiting: {
    status: 'Wartet auf Upload',
    action: 'Fortschritt ansehen',
    title: 'Ihr Entwurf ist gespeichert',
    message: 'Wir laden Ihr Schreiben hoch und prüfen es, sobald die App wieder Verbindung hat.',
  },
  refused: {
    status: 'Nicht gesendet',
    action: 'Entwurf öffnen',
    title: 'Das Senden hat nicht geklappt',
    message: 'Ihre Seiten und Angaben sind noch da.',
  },
  rescan: {
    unsent: 'Sie haben Seiten geändert, aber noch nicht zur Prüfung gesendet.',
    waiting: 'Wir prüfen Ihr Schreiben erneut, sobald die App wieder Verbindung hat.',
    beforeHandover:
      'Ihre geänderten Seiten sind noch nicht geprüft. Wenn Sie jetzt übergeben, sieht die Kanzlei das bisherige Schreiben, und neue Seiten legen wir zu Ihren Dokumenten.',
    unattached:
      'Ihre geänderten Seiten wurden vor der Übergabe nicht gesendet. Neue Seiten können Sie zu den Dokumenten legen.',
    attaching:
      'Wir legen Ihre neuen Seiten zu den Dokumenten. Dafür braucht die App eine Verbindung.',
    closed: 'Der Fall ist abgeschlossen. Ihre geänderten Seiten liegen nur auf diesem Telefon.',
    open: 'Seiten öffnen',
    attach: 'Zu den Dokumenten legen',
  },
  attachmentName: 'Kündigung Seite {{pageNumber}}',
  confirmDiscard: 'Verwerfen',
  discard: {
    label: 'Entwurf verwerfen',
    title: 'Entwurf verwerfen?',
    message: 'Seiten und Angaben werden endgültig gelöscht. Ihre Klagefrist läuft trotzdem weiter.',
  },
  discardRescan: {
    label: 'Änderungen verwerfen',
    title: 'Änderungen verwerfen?',
    message: 'Seiten, die noch nicht hochgeladen sind, werden gelöscht. Ihr Fall bleibt bestehen.',
  },
};
