export const caseScreen = {
  untitled: 'Ihr Fall',
  tabs: {
    label: 'Bereiche des Falls',
    result: 'Ergebnis',
    chat: 'Chat',
    documents: 'Dokumente',
  },
  menuTitle: 'Fall {{reference}}',
  reviewDetails: 'Angaben prüfen',
  missingTitle: 'Diesen Fall gibt es nicht mehr',
  missingMessage: 'Er wurde gelöscht oder gehört zu einem anderen Konto.',
  toOverview: 'Zur Übersicht',
  delete: 'Fall löschen',
  deleteTitle: 'Fall löschen?',
  deleteLoss:
    'Das Schreiben, Ihre Angaben, das Ergebnis und alle Nachrichten und Dokumente werden gelöscht. Das lässt sich nicht rückgängig machen.',
  deleteFromPool: 'Keine Kanzlei kann den Fall danach noch sehen oder annehmen.',
  deleteWithFirm:
    '{{firmName}} sieht dann nur noch, dass Sie den Fall gelöscht haben. Die Kanzlei behält ihre eigene Akte. Ein Mandat endet dadurch nicht.',
  deleteDeadline: 'Die Klagefrist läuft weiter, aber wir erinnern Sie nicht mehr.',
  deleteConfirm: 'Endgültig löschen',
  deleted: 'Fall gelöscht',
};
