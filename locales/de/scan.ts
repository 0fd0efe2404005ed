export const scan = {
  page: 'Seite {{pageNumber}}',
  retakePage: 'Seite {{pageNumber}} neu aufnehmen',
  chooseFromGallery: 'Aus der Galerie wählen',
  choosePdf: 'PDF wählen',
  useCamera: 'Mit der Kamera aufnehmen',
  openSettings: 'Einstellungen öffnen',
  secondDismissal: 'Eine zweite Kündigung hat ihre eigene Frist und braucht einen eigenen Fall.',
  sources: { camera: 'Kamera', gallery: 'Galerie', pdf: 'PDF' },
  camera: {
    title: 'Seite {{pageNumber}} von {{maxPageCount}}',
    hint: 'Ganze Seite mit Unterschrift ins Bild',
    capture: 'Foto aufnehmen',
    done: 'Fertig ({{pageCount}})',
    torchOn: 'Licht einschalten',
    torchOff: 'Licht ausschalten',
  },
  denied: {
    title: 'Kein Zugriff auf die Kamera',
    message:
      'Erlauben Sie den Zugriff in den Einstellungen, oder wählen Sie ein Foto, das Sie schon gemacht haben.',
  },
  failed: {
    title: 'Die Kamera startet nicht',
    message:
      'Vielleicht nutzt sie gerade eine andere App. Sie können auch ein Foto oder PDF wählen.',
  },
  empty: {
    title: 'Schreiben hinzufügen',
    message: 'Bis zu sechs Seiten, als Foto oder PDF mit höchstens 20\u00A0MB.',
  },
  pages: {
    title: 'Ihre Seiten',
    explanation_one: 'Ist alles lesbar, auch die Unterschrift?',
    explanation_other:
      'Ist alles gut lesbar und die Unterschrift dabei? Zum Sortieren eine Seite halten und ziehen.',
    add: 'Seite hinzufügen',
    limitReached: 'Sechs Seiten sind das Maximum. Entfernen Sie eine, um eine andere hinzuzufügen.',
    cropPage: 'Seite {{pageNumber}} zuschneiden und drehen',
    openMenu: 'Aktionen für Seite {{pageNumber}}',
    retake: 'Neu aufnehmen',
    moveEarlier: 'Nach vorn',
    moveLater: 'Nach hinten',
    remove: 'Entfernen',
    removeTitle: 'Seite entfernen?',
    removeMessage: 'Sie gehört dann nicht mehr zu diesem Schreiben. Ihre Angaben bleiben erhalten.',
    refused: 'Abgelehnt',
  },
  crop: {
    title: 'Zuschneiden und drehen',
    hint: 'Text und Unterschrift müssen im Rahmen bleiben.',
    rotate: 'Drehen',
    apply: 'Übernehmen',
    corners: {
      top: { left: 'Ecke oben links', right: 'Ecke oben rechts' },
      bottom: { left: 'Ecke unten links', right: 'Ecke unten rechts' },
    },
  },
  problems: {
    blurred: { label: 'Unscharf', advice: 'Das Foto ist unscharf. Halten Sie das Telefon ruhig.' },
    dark: { label: 'Zu dunkel', advice: 'Das Foto ist zu dunkel. Schalten Sie Licht ein.' },
    cut_off: {
      label: 'Abgeschnitten',
      advice: 'Der Text ist abgeschnitten. Nehmen Sie die ganze Seite auf.',
    },
    no_text: { label: 'Kein Text', advice: 'Wir finden keinen Text. Ist es die richtige Seite?' },
  },
};
