export const report = {
  action: 'Chat melden',
  explanation:
    'Der Betreiber von Dreiwochen sieht nur diesen Text, nicht den Chat. Dazu erhält er Ihre E-Mail-Adresse, die Kanzlei und die Fallnummer. Die andere Seite sieht Ihre Meldung nicht.',
  text: 'Was ist passiert?',
  submit: 'Meldung senden',
  sent: 'Ihre Meldung ist angekommen.',
};
