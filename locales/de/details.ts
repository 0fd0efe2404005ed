// iOS does not hyphenate, so words wider than a line of large text have a soft hyphen (U+00AD).
export const details = {
  title: 'Angaben',
  submit: 'Schreiben prüfen',
  checkField: 'Bitte prüfen Sie: {{label}}',
  labels: {
    receivedDate: 'Erhalten am',
    employerName: 'Arbeitgeber',
    employmentStart: 'Beschäftigt seit',
    employerSize: 'Beschäftigte im Betrieb',
    worksCouncil: 'Gibt es einen Betriebsrat?',
    signerIsPrincipal: 'Von Inhaber oder Geschäftsführung unterschrieben?',
    monthlyGross: 'Monatsbrutto',
    age: 'Alter',
    specialProtections: 'Besonderer Schutz',
    hasSpecialProtectionConsent: 'Einwilligung',
    hasLegalInsurance: 'Rechtsschutz\u00ADversicherung',
  },
  received: {
    title: 'Wann haben Sie das Schreiben erhalten?',
    explanation:
      'Es zählt der Tag, an dem es übergeben wurde oder im Briefkasten lag, auch wenn Sie im Urlaub oder krank waren.',
    dayChoice: 'Tag des Erhalts',
    otherDay: 'Anderer Tag',
    hint: 'Im Zweifel nehmen Sie den früheren Tag.',
  },
  workplace: {
    title: 'Ihr Arbeitsplatz',
    employerNameHint: 'Sonst lesen wir den Namen aus dem Schreiben.',
    startHint:
      'Eine Ausbildung direkt davor und die Zeit vor einem Betriebsübergang zählen mit. Ohne Datum bleibt die Kündigungsfrist ungeprüft.',
    sizeHint:
      'Bis 20 Wochenstunden zählt jemand als 0,5, bis 30 als 0,75. Auszubildende zählen nicht.',
    signerHint: 'Steht „i. A.“, „i. V.“ oder „ppa.“ beim Namen, war es jemand anderes.',
    salaryHint: 'Daraus berechnen wir eine mögliche Abfindung.',
    ageUnit: 'Jahre',
  },
  sizes: { up_to_10: 'bis 10', '11_to_20': '11–20', over_20: 'über 20' },
  protection: {
    title: 'Trifft etwas davon auf Sie zu?',
    explanation:
      'Dann sind Sie besonders vor Kündigung geschützt. Dieser Schritt ist freiwillig: Sie können alles leer lassen.',
    consent:
      'Ich willige ausdrücklich ein, dass Dreiwochen diese Angaben, auch zu meiner Gesundheit, für die Prüfung verarbeitet (Art. 9 DSGVO). Eine Kanzlei sieht sie erst, wenn ich den Fall übergebe und sie ihn annimmt. Ich kann das jederzeit widerrufen, indem ich die Auswahl entferne.',
    insuranceHint: 'Sie übernimmt oft die Anwaltskosten.',
  },
  protections: {
    pregnancy: {
      label: 'Schwangerschaft',
      description: 'Auch 4 Monate nach der Geburt oder einer Fehlgeburt nach der 12. Woche',
    },
    parental_leave: { label: 'Elternzeit', description: 'Laufend oder kurz vor Beginn beantragt' },
    care_leave: { label: 'Pflegezeit', description: 'Laufend oder kurz vor Beginn angekündigt' },
    severe_disability: {
      label: 'Schwer\u00ADbehinderung',
      description: 'Grad ab 50 oder gleichgestellt',
    },
    works_council_member: {
      label: 'Im Betriebsrat',
      description: 'Auch 1 Jahr nach dem Amt oder 6 Monate nach einer Kandidatur',
    },
    apprentice: { label: 'In Ausbildung', description: 'Mit einem Vertrag zur Berufsausbildung' },
  },
};
