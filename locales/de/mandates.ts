export const mandates = {
  lists: { label: 'Stand der Mandate', open: 'Offen', closed: 'Geschlossen', deleted: 'Gelöscht' },
  searchLabel: 'Nach Name, Arbeitgeber oder Fallnummer suchen',
  searchPlaceholder: 'Name, Gegenseite, Nr.',
  clearSearch: 'Suche leeren',
  mine: 'Meine',
  mineLabel: 'Nur meine Mandate',
  unread: 'Ungelesen',
  unreadLabel: 'Nur Mandate mit ungelesenen Nachrichten',
  against: 'gegen {{employerName}}',
  conflictPending: 'Konfliktprüfung offen',
  unreadCount_one: '{{count}} ungelesen',
  unreadCount_other: '{{count}} ungelesen',
  recentDeletions_one: 'Fall {{references}}. Bitte gleichen Sie die Frist mit Ihrer Akte ab.',
  recentDeletions_other: 'Fälle {{references}}. Bitte gleichen Sie die Fristen mit Ihren Akten ab.',
  showDeletions: 'Ansehen',
  resetFilter: 'Filter zurücksetzen',
  toPool: 'Zum Pool',
  empty: {
    open: {
      title: 'Keine offenen Mandate',
      message: 'Fälle, die Ihre Kanzlei im Pool annimmt, stehen hier.',
    },
    closed: {
      title: 'Keine geschlossenen Mandate',
      message: 'Geschlossene Fälle bleiben hier lesbar.',
    },
    deleted: {
      title: 'Kein gelöschter Fall',
      message: 'Löscht jemand einen angenommenen Fall, erfahren Sie es hier.',
    },
    filtered: { title: 'Kein Treffer', message: 'Zu Suche und Filter passt hier kein Mandat.' },
  },
};
