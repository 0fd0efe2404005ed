export const settings = {
  title: 'Einstellungen',
  mail: {
    title: 'E-Mail-Hinweise',
    employee: 'Etwa neue Nachrichten',
    lawyer: 'Neue Fälle und Nachrichten',
    off: 'Warnungen zur Klagefrist kommen weiterhin',
  },
  lock: {
    title: 'App-Sperre',
    prompt: 'Dreiwochen entsperren',
    changePrompt: 'Bestätigen Sie, dass Sie es sind',
    unavailable: 'Richten Sie zuerst auf Ihrem Telefon einen Code oder eine Displaysperre ein.',
    lockedTitle: 'Dreiwochen ist gesperrt',
    lockedMessage: 'Entsperren Sie die App so, wie Sie Ihr Telefon entsperren.',
    unlock: 'Entsperren',
  },
  legal: {
    title: 'Datenschutz und Impressum',
    terms: 'Was die App leistet und was nicht',
    privacy: 'Was wir speichern, wer es sieht',
    imprint: 'Anbieter und Kontakt',
    updatedOn: 'Stand: {{date}}',
  },
  signOut: {
    action: 'Abmelden',
    title: 'Entwurf geht verloren',
    message:
      'Ein Schreiben ist noch nicht hochgeladen. Beim Abmelden werden seine Seiten und Angaben von diesem Telefon gelöscht. Ihre Frist läuft weiter.',
    confirm: 'Trotzdem abmelden',
  },
  profile: {
    title: 'Profil',
    unnamed: 'Ihr Profil',
    name: 'Name',
    postcode: 'Postleitzahl',
    employeeHint:
      'Beides füllen wir bei einer Übergabe und in Vorlagen für Sie aus. Schon übergebene Fälle ändern sich nicht.',
    lawyerHint: 'So sieht Ihre Mandantschaft Sie im Chat.',
    firm: 'Kanzlei',
    saved: 'Profil gespeichert',
  },
  email: {
    title: 'E-Mail-Adresse',
    heading: 'Neue Adresse festlegen',
    message:
      'Zurzeit melden Sie sich mit <strong>{{email}}</strong> an. Wir senden einen Code an die neue Adresse.',
    label: 'Neue E-Mail-Adresse',
    otherSessions: 'Danach sind Sie auf anderen Geräten abgemeldet.',
    confirm: 'Adresse ändern',
    changed: 'E-Mail-Adresse geändert',
  },
  export: {
    title: 'Daten exportieren',
    subtitle: 'Alles als ZIP-Datei',
    heading: 'Ihre Daten zum Mitnehmen',
    message: 'Sie erhalten eine ZIP-Datei: zum Lesen als PDF und Text, für Programme als JSON.',
    profile: 'Profil und Einwilligungen',
    profileDetail: 'Auch Ihre Meldungen',
    cases_one: '{{count}} Fall',
    cases_other: '{{count}} Fälle',
    casesDetail: 'Angaben, Ergebnis und Chat',
    files_one: '{{count}} Datei',
    files_other: '{{count}} Dateien',
    filesDetail: 'Seiten und Dokumente, {{size}}',
    firmCases:
      'Die Fälle gehören der Kanzlei und sind nicht enthalten. Sie exportieren sie im jeweiligen Fall.',
    warning:
      'Die Datei hat kein Passwort. Speichern Sie sie nicht auf einem Gerät Ihres Arbeitgebers.',
    start: 'Exportieren und teilen',
    progress: 'Export wird geladen',
    received: '{{size}} geladen',
  },
  deletion: {
    title: 'Konto löschen',
    heading: 'Das lässt sich nicht rückgängig machen',
    employeeLosses:
      'Wir löschen sofort alle Fälle, Schreiben, Dokumente und Chats, Ihr Profil und die Erinnerungen auf diesem Telefon.',
    lawyerLosses:
      'Wir löschen sofort Ihr Profil und Ihren Zugang zur Kanzlei. Die Fälle bleiben bei der Kanzlei, Ihre Nachrichten und Dokumente ohne Ihren Namen im Chat.',
    deadlineTitle: 'Ihre Klagefrist läuft weiter',
    deadlineMessage: 'Sie endet am {{date}}. Wir können Sie dann nicht mehr erinnern.',
    firmTitle: 'Eine Kanzlei bearbeitet Ihren Fall',
    firmMessage:
      'Sie verliert den Zugriff und behält nur ihre eigene Akte. Ein Mandat endet dadurch nicht.',
    exportFirst: 'Vorher Daten exportieren',
    word: 'LÖSCHEN',
    label: 'Geben Sie zur Bestätigung {{word}} ein',
    confirm: 'Konto endgültig löschen',
    deleted: 'Ihr Konto wurde gelöscht',
  },
  caseExport: {
    title: 'Für Ihre eigene Akte',
    summary: 'Akte als PDF',
    archive: 'Akte als ZIP',
    archiveDetail: 'Mit allen Dokumenten und dem Chat',
    fileName: 'Fall {{reference}}',
  },
};
