export const report = {
  action: 'Chat melden',
  explanation:
    'Der Betreiber von Dreiwochen sieht nur diesen Text, nicht den Chat und nicht den Fall. Die andere Seite sieht Ihre Meldung nicht.',
  text: 'Was ist passiert?',
  submit: 'Meldung senden',
  sent: 'Ihre Meldung ist angekommen.',
};
