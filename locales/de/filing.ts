export const filing = {
  title: 'Vorlage',
  kinds: {
    claim: 'Klage',
    authority_rejection: 'Zurückweisung',
    pregnancy_notice: 'Mitteilung',
    disability_notice: 'Mitteilung',
  },
  fileYourself: 'Selbst Klage einreichen',
  templateAndInstructions: 'Vorlage und Anleitung',
  instructions: 'So gehen Sie vor',
  employerLetters: 'Schreiben an den Arbeitgeber',
  findCourt: 'Arbeitsgericht suchen',
  fillIn: 'Vorlage ausfüllen',
  createPdf: 'PDF erstellen',
  shortNotice: 'Eine Vorlage, keine Rechtsberatung.',
  heldByFirm:
    'Eine Kanzlei hat Ihren Fall angenommen. Sprechen Sie mit ihr, bevor Sie selbst etwas abgeben. Die Kanzlei trägt den Eingang der Klage ein.',
  notApplicable: 'Diese Vorlage passt nicht zu Ihren Angaben',
  notApplicableMessage:
    'Welche Schreiben für Sie infrage kommen, sehen Sie im Ergebnis. Dort können Sie auch Ihre Angaben ändern.',
  courtOfficeFallback:
    'Es geht auch ohne Vorlage: Die Rechtsantragstelle des Arbeitsgerichts nimmt Ihre Klage kostenlos auf. Bringen Sie Ausweis, Kündigung, Arbeitsvertrag und die letzte Gehaltsabrechnung mit.',
  draft: {
    complete: {
      message:
        'Sie müssen nicht auf die Prüfung Ihres Schreibens warten. Wir speichern Ihre Angaben in Ihrem Konto und tragen sie in die Vorlage ein.',
      action: 'Vorlage öffnen',
    },
    incomplete: {
      message: 'Für die Vorlage fehlen noch ein paar Angaben zu Ihrer Kündigung.',
      action: 'Angaben ergänzen',
    },
  },
  offer: {
    fewDaysLeft: {
      title: 'Die Zeit wird knapp',
      message: 'Ihre Klage muss rechtzeitig bei Gericht sein. Das geht auch ohne Anwalt.',
    },
    lastDay: {
      title: 'Reichen Sie heute ein',
      message:
        'Geben Sie die Klage bei Gericht ab oder faxen Sie sie. Die Post ist jetzt zu langsam.',
    },
    noFirm: {
      title: 'Warten Sie nicht länger',
      message:
        'Bisher hat keine Kanzlei angenommen. Sichern Sie die Frist selbst. Eine Kanzlei kann später übernehmen.',
    },
    passed: {
      title: 'Handeln Sie trotzdem sofort',
      message: 'Das Gericht kann eine späte Klage zulassen, wenn Sie ohne Schuld verhindert waren.',
    },
  },
  record: {
    open: {
      title: 'Klage schon bei Gericht?',
      subtitle: 'Tag des Eingangs eintragen',
    },
    recorded: {
      title: 'Eingang bei Gericht',
      subtitle: 'Datum ändern oder entfernen',
    },
    title: 'Eingang bei Gericht',
    explanation:
      'Es zählt der Tag, an dem die Klage beim Gericht angekommen ist. Das Absenden genügt nicht.',
    label: 'Eingegangen am',
    hint: 'Damit enden der Countdown und die Erinnerungen an die Klagefrist.',
    undo: 'Eintrag entfernen',
  },
  steps: {
    employee: {
      title: 'Ihre Anschrift',
      explanation:
        'Was Sie hier eingeben, bleibt auf Ihrem Telefon gespeichert. Unser Server erstellt daraus das PDF und behält nichts.',
    },
    employer: {
      title: 'Ihr Arbeitgeber',
      explanation:
        'Vergleichen Sie Namen und Rechtsform mit Ihrem Arbeitsvertrag. Ein Postfach genügt nicht.',
    },
    court: {
      title: 'Das Arbeitsgericht',
      explanation: 'Zuständig ist das Gericht an Ihrem Arbeitsort oder am Sitz des Arbeitgebers.',
    },
    job: {
      title: 'Ihre Stelle',
      explanation: 'Diese Angaben stehen in der Klage. Bitte prüfen Sie sie.',
    },
    dismissal: {
      title: 'Die Kündigung',
      explanation: 'Legen Sie das Schreiben daneben und vergleichen Sie.',
    },
    authority: {
      title: 'Die Vollmacht',
      explanation: 'Die Zurückweisung stützt sich darauf, dass das Original fehlte.',
    },
    maternity: {
      title: 'Ihr Mutterschutz',
      explanation: 'Es zählt der Tag, an dem Sie die Kündigung erhalten haben.',
    },
    disability: {
      title: 'Ihr Schutz',
      explanation: 'Eine Diagnose müssen Sie nicht nennen.',
    },
  },
  labels: {
    employeeName: 'Vor- und Nachname',
    employerName: 'Name mit Rechtsform',
    courtName: 'Name des Gerichts',
    employeeStreet: 'Straße und Hausnummer',
    employeePostcode: 'Postleitzahl',
    employeeCity: 'Ort',
    employerStreet: 'Straße und Hausnummer',
    employerPostcode: 'Postleitzahl',
    employerCity: 'Ort',
    courtStreet: 'Straße und Hausnummer',
    courtPostcode: 'Postleitzahl',
    courtCity: 'Ort',
    employerRepresentative: 'Vertreten durch',
    jobTitle: 'Beschäftigt als',
    employmentStart: 'Beschäftigt seit',
    monthlyGross: 'Monatsbrutto',
    employerSize: 'Beschäftigte im Betrieb',
    worksCouncil: 'Gibt es einen Betriebsrat?',
    specialProtections: 'Besonderen Schutz in der Klage nennen',
    dismissalKind: 'Art der Kündigung',
    isAcceptedUnderReservation: 'Haben Sie unter Vorbehalt angenommen?',
    noticeDate: 'Datum der Kündigung',
    effectiveDate: 'Gekündigt zum',
    isSignedOriginalMissing: 'Fehlt ein unterschriebenes Original?',
    authorityRejectionDate: 'Zurückgewiesen am',
    signerName: 'Unterschrieben von',
    isOriginalPowerOfAttorneyMissing: 'Keine Vollmacht im Original',
    maternityStatus: 'Was traf an diesem Tag zu?',
    maternityDate: 'Datum',
    isMaternityProofEnclosed: 'Ich lege einen Nachweis bei',
    disabilityStatus: 'Was trifft zu?',
    isDisabilityProofEnclosed: 'Ich lege einen Nachweis bei',
  },
  hints: {
    noticeDate: 'Nur leer lassen, wenn das Schreiben kein Datum trägt.',
    employerRepresentative:
      'Zum Beispiel „Geschäftsführerin“ und ihr Name; steht meist unten auf dem Briefbogen. Bei einer Einzelperson leer lassen.',
    courtName: 'Arbeitsgericht …',
    jobTitle: 'Wie im Arbeitsvertrag, zum Beispiel „Disponentin“.',
    specialProtections:
      'Ihr Arbeitgeber erhält die Klage. Nur einen Schutz, den Sie nennen, kann das Gericht prüfen.',
    isAcceptedUnderReservation: '„Ja“ nur, wenn Sie das Ihrem Arbeitgeber erklärt haben.',
    effectiveDate: 'Das Ende, das hilfsweise mit Frist gelten soll.',
    isSignedOriginalMissing:
      '„Ja“, wenn Sie nur eine E-Mail, eine Kopie oder ein Schreiben ohne Unterschrift von Hand haben.',
    authorityRejectionDate:
      'Nur wenn Sie die Kündigung wegen fehlender Vollmacht schriftlich zurückgewiesen haben.',
    isOriginalPowerOfAttorneyMissing:
      'Der Kündigung lag keine von Hand unterschriebene Vollmacht bei.',
    proof: 'Sie können ihn auch nachreichen.',
  },
  choices: {
    pregnant: 'Ich war schwanger',
    gave_birth: 'Ich hatte in den 4 Monaten davor entbunden',
    miscarriage: 'Ich hatte in den 4 Monaten davor eine Fehlgeburt nach der 12. Woche',
    severely_disabled: 'Ich bin schwerbehindert (Grad ab 50)',
    equal_status: 'Ich bin gleichgestellt',
  },
  maternityDates: {
    pregnant: 'Errechneter Termin',
    gave_birth: 'Tag der Geburt',
    miscarriage: 'Tag der Fehlgeburt',
  },
  ready: {
    title: 'Ihr PDF ist erstellt',
    message: 'Abgeschickt ist damit noch nichts.',
    shareAgain: 'PDF erneut öffnen',
    court: {
      sign: {
        title: 'Dreimal drucken, unterschreiben',
        text: 'Legen Sie jedem Exemplar eine Kopie der Kündigung bei.',
      },
      deliver: {
        title: 'Bei Gericht abgeben oder faxen',
        text: 'Nur der Eingang zählt. Eine E-Mail reicht nicht.',
      },
      followUp: {
        title: 'Eingang in der App eintragen',
        text: 'Bis dahin läuft Ihr Countdown weiter.',
      },
    },
    employer: {
      sign: {
        title: 'Drucken und unterschreiben',
        text: 'Von Hand. Behalten Sie eine Kopie.',
      },
      deliver: {
        title: 'Nachweisbar abgeben',
        text: 'Es zählt der Tag, an dem das Original beim Arbeitgeber ankommt.',
      },
      followUp: {
        title: 'Trotzdem klagen',
        text: 'Dieses Schreiben hält die Klagefrist nicht an.',
      },
    },
  },
};
