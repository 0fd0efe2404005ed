/** One sentence per error code. A key is a request code or a field code, as the server or a form spells it. */
export const errors = {
  // Requests
  daily_limit_reached: 'Für heute ist das Limit erreicht. Bitte versuchen Sie es morgen wieder.',
  damaged_file: 'Diese Datei ist beschädigt. Bitte wählen Sie eine andere.',
  email_in_use: 'Diese E-Mail-Adresse gehört schon zu einem anderen Konto.',
  file_too_large: 'Die Datei ist größer als 20 MB. Bitte wählen Sie eine kleinere.',
  forbidden: 'Dafür fehlt Ihrem Konto die Berechtigung.',
  image_too_large: 'Das Bild ist zu groß. Bitte wählen Sie eine kleinere Auflösung.',
  invalid_code:
    'Der Code ist falsch oder abgelaufen. Prüfen Sie ihn, oder fordern Sie einen neuen an.',
  invalid_input: 'Bitte prüfen Sie Ihre Angaben.',
  invalid_invite: 'Dieser Kanzlei-Code ist ungültig, abgelaufen oder schon benutzt.',
  invalid_state: 'Der Stand hat sich inzwischen geändert. Bitte laden Sie neu.',
  mail_unavailable:
    'Wir konnten die E-Mail nicht senden. Bitte versuchen Sie es gleich noch einmal.',
  network: 'Der Server ist nicht erreichbar. Bitte prüfen Sie Ihre Verbindung.',
  not_found: 'Das gibt es nicht mehr, oder Sie haben keinen Zugriff darauf.',
  pdf_password_protected:
    'Das PDF ist mit einem Passwort geschützt. Bitte speichern Sie es ohne Passwort.',
  storage_unavailable:
    'Die Datei ließ sich nicht speichern. Bitte versuchen Sie es gleich noch einmal.',
  too_many_code_requests:
    'Sie haben zu viele Codes angefordert. Bitte versuchen Sie es in einer Stunde wieder.',
  too_many_requests: 'Das waren zu viele Versuche. Bitte probieren Sie es später noch einmal.',
  unauthorized: 'Ihre Anmeldung ist abgelaufen. Bitte melden Sie sich neu an.',
  unavailable: 'Der Dienst ist gerade gestört. Bitte versuchen Sie es gleich noch einmal.',
  unknown: 'Etwas ist schiefgegangen. Bitte versuchen Sie es noch einmal.',
  unsupported_file_type: 'Dieser Dateityp geht nicht. Bitte wählen Sie ein PDF, JPEG oder PNG.',

  // Fields
  after_receipt: 'Das Datum darf nicht nach dem Zugang der Kündigung liegen.',
  before_receipt: 'Das Datum darf nicht vor dem Zugang der Kündigung liegen.',
  code_incomplete: 'Bitte geben Sie alle sechs Ziffern ein.',
  date_ambiguous:
    'Bitte mit Punkten schreiben: Tag.Monat.Jahr. Sonst sind Tag und Monat nicht eindeutig.',
  date_does_not_exist: 'Diesen Tag gibt es in diesem Monat nicht.',
  date_in_future: 'Das Datum darf nicht in der Zukunft liegen.',
  date_incomplete: 'Bitte geben Sie Tag, Monat und Jahr an, zum Beispiel 01.03.2017.',
  date_month_invalid: 'Der Monat muss zwischen 1 und 12 liegen. Der Tag steht zuerst.',
  date_too_late: 'Das Datum liegt zu spät.',
  date_too_old: 'Das Datum liegt zu weit zurück.',
  date_year_invalid: 'Bitte prüfen Sie das Jahr und geben Sie es mit vier Ziffern an.',
  invalid: 'Bitte prüfen Sie diese Angabe.',
  invalid_email: 'Bitte geben Sie eine vollständige E-Mail-Adresse ein.',
  invalid_postcode: 'Eine Postleitzahl hat fünf Ziffern.',
  out_of_range: 'Dieser Wert ist zu groß oder zu klein.',
  required: 'Diese Angabe fehlt noch.',
  too_long: 'Der Text ist zu lang.',
  unsupported_character:
    'Ein Zeichen lässt sich nicht drucken. Bitte verwenden Sie lateinische Buchstaben, wie in Ihrem Pass.',
};
