export const deadline = {
  dayUnit_one: 'Tag',
  dayUnit_other: 'Tage',
  dayCount_one: '{{count}} Tag',
  dayCount_other: '{{count}} Tage',
  daysLeft_one: 'Noch {{count}} Tag',
  daysLeft_other: 'Noch {{count}} Tage',
  lastDay: 'Letzter Tag',
  passed: 'Frist abgelaufen',
  endsOn: 'Klagefrist endet am <strong>{{date}}</strong>',
  endsToday: 'Klagefrist endet heute um 24 Uhr deutscher\u00A0Zeit: <strong>{{date}}</strong>',
  endedOn: 'Klagefrist endete am <strong>{{date}}</strong>',
  lateAdmission: 'Eine Kanzlei kann noch prüfen, ob die Klage nachträglich zugelassen wird.',
  ifDismissal: 'Falls dies eine Kündigung ist:',
  claimFiled: 'Klage eingereicht',
  claimFiledOn: 'Bei Gericht seit <strong>{{date}}</strong>',
  claimFiledLate:
    'Das war nach dem Ende der Klagefrist am {{date}}. Eine Kanzlei kann prüfen, ob die Klage nachträglich zugelassen wird.',
};
