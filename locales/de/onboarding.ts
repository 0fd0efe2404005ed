export const onboarding = {
  title: 'Gut zu wissen',
  deadline: {
    title: 'Für eine Klage bleiben drei Wochen',
    message:
      'Ihre Klage muss spätestens drei Wochen nach Erhalt der Kündigung beim Arbeitsgericht sein. Sonst gilt die Kündigung in der Regel, auch wenn sie Fehler hat.',
    caption: 'Wir zählen\ndie Tage mit',
  },
  privacy: {
    title: 'Ihr Fall bleibt Ihre Sache',
    message:
      'Nur Sie sehen Ihr Schreiben, bis Sie es einer Kanzlei übergeben. Es liegt verschlüsselt auf Servern in Deutschland. Sie können alles jederzeit löschen.',
    caption: 'Nur für Sie\nsichtbar',
  },
  disclaimer: {
    title: 'Eine erste Einschätzung, keine Rechtsberatung',
    message:
      'Die Prüfung läuft automatisch und ist unverbindlich. Ob eine Kanzlei Ihren Fall sieht, entscheiden Sie.',
    caption: 'Rat gibt es\nvom Fachanwalt',
  },
  acceptTerms: 'Ich akzeptiere die Nutzungsbedingungen.',
  acceptDisclaimer: 'Ich habe verstanden, dass die Prüfung keine Rechtsberatung ist.',
  consentMissing: 'Bitte bestätigen Sie das, um zu beginnen.',
  start: 'Los geht’s',
};
