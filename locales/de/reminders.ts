export const reminders = {
  title: 'Erinnerungen',
  schedule: '14, 7, 3 und 1 Tag vorher',
  promptTitle: 'An die Frist erinnern?',
  promptMessage: '14, 7, 3 und 1 Tag vorher. Die Mitteilung nennt keine Namen.',
  enable: 'Erinnern',
  dismiss: 'Nicht jetzt',
  enabled: 'Wir erinnern Sie rechtzeitig.',
  blocked:
    'Ihr Telefon blockiert Mitteilungen von Dreiwochen. So können wir Sie nicht an Ihre Frist erinnern.',
  openSystemSettings: 'Im Telefon erlauben',
  schedulingFailed:
    'Die Erinnerungen ließen sich nicht planen. Bitte tragen Sie die Frist in Ihren Kalender ein.',
  lastDayTitle: 'Ihre Frist endet heute',
  filingTitle_one: 'Ihre Frist endet morgen',
  filingTitle_other: 'Noch {{count}} Tage bis zu Ihrer Frist',
  filingBody: 'Sie endet am {{date}}. Tippen Sie, um zu sehen, was zu tun ist.',
  stepTitle: 'Ein Schritt ist noch offen',
  stepBody: 'Er ist bis {{date}} fällig. Tippen Sie, um zu sehen, was zu tun ist.',
};
