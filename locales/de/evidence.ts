export const evidence = {
  pageLabel: 'Seite des Schreibens mit markierter Stelle',
  pages: 'Seiten mit markierten Stellen',
  pageNumber: 'Seite {{number}}',
  noPassageTitle: 'Keine markierte Stelle',
  beforeCorrection: 'Vor der Korrektur gelesen',
  correct: 'Falsch gelesen? Korrigieren',
};
