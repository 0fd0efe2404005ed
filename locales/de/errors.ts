/** One sentence per error code. A key is a request code or a field code, as the server or a form spells it. */
export const errors = {
  // Requests
  already_taken: 'Schon vergeben oder zurückgezogen. Der Fall ist nicht mehr offen.',
  attachment_file_missing:
    'Diese Datei ist nicht mehr auf dem Telefon. Bitte hängen Sie sie erneut an.',
  bad_request: 'Die Anfrage ist fehlgeschlagen. Bitte aktualisieren Sie die App.',
  camera_denied:
    'Die Kamera ist gesperrt. Erlauben Sie sie in den Einstellungen Ihres Telefons, oder wählen Sie ein Foto.',
  case_deleted: 'Dieser Fall wurde gelöscht.',
  chat_closed: 'In diesem Chat sind keine neuen Nachrichten möglich.',
  consent_required: 'Bitte akzeptieren Sie zuerst die Nutzungsbedingungen.',
  analysis_running: 'Die vorige Prüfung läuft noch. Ihre Änderungen folgen gleich danach.',
  daily_limit_reached: 'Für heute ist das Limit erreicht. Bitte versuchen Sie es morgen wieder.',
  damaged_file: 'Diese Datei ist beschädigt. Bitte wählen Sie eine andere.',
  email_in_use: 'Diese E-Mail-Adresse gehört schon zu einem anderen Konto.',
  file_too_large: 'Die Datei ist größer als 20 MB. Bitte wählen Sie eine kleinere.',
  firm_has_open_cases:
    'Sie sind das letzte geprüfte Mitglied Ihrer Kanzlei. Bitte schließen Sie zuerst deren offene Fälle.',
  forbidden: 'Dafür fehlt Ihrem Konto die Berechtigung.',
  image_too_large: 'Das Bild ist zu groß. Bitte wählen Sie eine kleinere Auflösung.',
  internal_error: 'Bei uns ist etwas schiefgegangen. Bitte versuchen Sie es noch einmal.',
  invalid_code:
    'Der Code ist falsch oder abgelaufen. Prüfen Sie ihn, oder fordern Sie einen neuen an.',
  invalid_input: 'Bitte prüfen Sie Ihre Angaben.',
  invalid_invite: 'Dieser Kanzlei-Code ist ungültig, abgelaufen oder schon benutzt.',
  invalid_state: 'Der Stand hat sich inzwischen geändert. Bitte laden Sie neu.',
  mail_unavailable:
    'Wir konnten die E-Mail nicht senden. Bitte versuchen Sie es gleich noch einmal.',
  network: 'Der Server ist nicht erreichbar. Bitte prüfen Sie Ihre Verbindung.',
  no_pages: 'Bitte fügen Sie mindestens eine Seite hinzu.',
  not_found: 'Das gibt es nicht mehr, oder Sie haben keinen Zugriff darauf.',
  page_file_missing: 'Diese Seite ist nicht mehr auf dem Telefon. Bitte nehmen Sie sie neu auf.',
  page_limit_reached:
    'Mehr als sechs Seiten passen nicht in einen Fall. Jede Seite eines PDFs zählt mit.',
  pdf_password_protected:
    'Das PDF ist mit einem Passwort geschützt. Bitte speichern Sie es ohne Passwort.',
  pdf_too_complex:
    'Dieses PDF ist zu aufwendig, um es zu öffnen. Bitte fotografieren Sie die Seiten.',
  retry_limit_reached:
    'Sie haben die Prüfung heute schon dreimal wiederholt. Morgen geht es wieder. Ihre Frist läuft weiter.',
  storage_limit_reached:
    'Ihr Speicherplatz ist voll. Bitte löschen Sie einen Fall, den Sie nicht mehr brauchen.',
  storage_unavailable:
    'Die Datei ließ sich nicht speichern. Bitte versuchen Sie es gleich noch einmal.',
  too_many_code_requests:
    'Sie haben zu viele Codes angefordert. Bitte versuchen Sie es in einer Stunde wieder.',
  too_many_messages: 'Das waren viele Nachrichten auf einmal. Bitte warten Sie eine Minute.',
  too_many_requests: 'Das waren zu viele Versuche. Bitte probieren Sie es später noch einmal.',
  unauthorized: 'Ihre Anmeldung ist abgelaufen. Bitte melden Sie sich neu an.',
  unavailable: 'Der Dienst ist gerade gestört. Bitte versuchen Sie es gleich noch einmal.',
  unknown: 'Etwas ist schiefgegangen. Bitte versuchen Sie es noch einmal.',
  unsupported_file_type: 'Dieser Dateityp geht nicht. Bitte wählen Sie ein PDF, JPEG oder PNG.',
  upload_interrupted: 'Das Hochladen wurde unterbrochen. Bitte prüfen Sie Ihre Verbindung.',
  verification_required: 'Ihr Konto muss erst geprüft und freigeschaltet werden.',

  // Fields
  after_receipt: 'Das Datum darf nicht nach dem Erhalt der Kündigung liegen.',
  age_out_of_range: 'Bitte geben Sie ein Alter von 14 bis 100 Jahren ein.',
  amount_ambiguous:
    'Unklar, wo die Cent beginnen. Bitte ohne Tausenderzeichen schreiben, zum Beispiel 4200,50.',
  amount_invalid: 'Bitte geben Sie nur den Betrag in Euro ein, zum Beispiel 4200,50.',
  before_receipt: 'Das Datum darf nicht vor dem Erhalt der Kündigung liegen.',
  choice_required: 'Bitte wählen Sie eine Antwort.',
  code_incomplete: 'Bitte geben Sie alle sechs Ziffern ein.',
  confirmation_mismatch: 'Bitte geben Sie genau das Wort ein, das über dem Feld steht.',
  confirmation_required: 'Dieses Schreiben passt nur, wenn Sie das bestätigen können.',
  date_ambiguous:
    'Bitte mit Punkten schreiben: Tag.Monat.Jahr. Sonst sind Tag und Monat nicht eindeutig.',
  date_does_not_exist: 'Diesen Tag gibt es in diesem Monat nicht.',
  date_in_future: 'Das Datum darf nicht in der Zukunft liegen.',
  date_incomplete: 'Bitte geben Sie Tag, Monat und Jahr an, zum Beispiel 01.03.2017.',
  date_month_invalid: 'Der Monat muss zwischen 1 und 12 liegen. Der Tag steht zuerst.',
  date_too_late: 'Das Datum liegt zu spät.',
  date_too_old: 'Das Datum liegt zu weit zurück.',
  date_year_invalid: 'Bitte prüfen Sie das Jahr und geben Sie es mit vier Ziffern an.',
  email_unchanged: 'Das ist schon Ihre Adresse.',
  employment_start_implausible: 'Das passt nicht zum Tag der Kündigung. Bitte prüfen Sie das Jahr.',
  handover_consent_required: 'Ohne Ihre Einwilligung können wir den Fall nicht übergeben.',
  invalid: 'Bitte prüfen Sie diese Angabe.',
  invalid_email: 'Bitte geben Sie eine vollständige E-Mail-Adresse ein.',
  invalid_phone: 'Bitte geben Sie eine Telefonnummer mit Vorwahl ein, zum Beispiel 040 123456.',
  invalid_postcode: 'Eine Postleitzahl hat fünf Ziffern.',
  out_of_range: 'Dieser Wert ist zu groß oder zu klein.',
  protection_consent_required: 'Bitte willigen Sie ein, oder entfernen Sie Ihre Auswahl.',
  required: 'Diese Angabe fehlt noch.',
  salary_too_high: 'Bitte einen Betrag bis 100.000 € eingeben.',
  too_long: 'Der Text ist zu lang.',
  unsupported_character:
    'Ein Zeichen lässt sich nicht drucken. Bitte verwenden Sie lateinische Buchstaben, wie in Ihrem Pass.',
};
