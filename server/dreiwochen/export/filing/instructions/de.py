from dreiwochen.export.filing.instructions.schemas import InstructionCatalog

CATALOG = InstructionCatalog(
    documents={
        "claim": (
            "Klage beim Arbeitsgericht",
            "Die Klage muss innerhalb von drei Wochen beim Gericht eingehen. Sie brauchen dafür keinen "
            "Anwalt und zahlen keinen Vorschuss.",
        ),
        "authority_rejection": (
            "Zurückweisung der Kündigung",
            "Hat jemand für Ihren Arbeitgeber unterschrieben, ohne eine Vollmacht im Original beizulegen, "
            "kann eine sofortige Zurückweisung die Kündigung unwirksam machen (§ 174 BGB).",
        ),
        "pregnancy_notice": (
            "Mitteilung der Schwangerschaft",
            "Wusste Ihr Arbeitgeber nichts von Ihrer Schwangerschaft, Entbindung oder Fehlgeburt, sichern "
            "Sie mit dieser Mitteilung Ihren Kündigungsschutz (§ 17 MuSchG).",
        ),
        "disability_notice": (
            "Mitteilung der Schwerbehinderung",
            "Wusste Ihr Arbeitgeber nichts von Ihrer Schwerbehinderung oder Gleichstellung, sichern Sie mit "
            "dieser Mitteilung Ihren Kündigungsschutz (§ 168 SGB IX).",
        ),
    },
    warnings={
        "deadline_passed": (
            "Die Klagefrist ist nach Ihren Angaben abgelaufen",
            "Gehen Sie sofort zur Rechtsantragstelle des Arbeitsgerichts oder zu einer Kanzlei. Konnten Sie "
            "ohne Verschulden nicht rechtzeitig klagen, können Sie die nachträgliche Zulassung beantragen: "
            "binnen zwei Wochen, nachdem das Hindernis weggefallen ist, und spätestens am "
            "{late_admission_limit} (§ 5 KSchG). Diese Vorlage enthält den Antrag nicht.",
        ),
        "other_document": (
            "Nur für eine Kündigung",
            "Ihr Schreiben sieht nicht nach einer Kündigung aus. Verwenden Sie diese Vorlage nur, wenn Ihr "
            "Arbeitgeber Ihnen gekündigt hat.",
        ),
        "fixed_term": (
            "Nicht für das Ende einer Befristung",
            "Diese Vorlage richtet sich nur gegen eine Kündigung. Gegen eine Befristung brauchen Sie eine "
            "andere Klage, binnen drei Wochen nach dem vereinbarten Ende (§ 17 TzBfG). Die "
            "Rechtsantragstelle des Arbeitsgerichts nimmt sie kostenlos auf.",
        ),
        "severance_offer": (
            "Die Klage kostet Sie das Abfindungsangebot",
            "Ihr Schreiben bietet eine Abfindung für den Fall an, dass Sie nicht klagen. Mit der Klage "
            "entfällt dieses Angebot (§ 1a KSchG). Lassen Sie sich vor Ablauf der Frist beraten.",
        ),
        "altered_terms": (
            "Den Vorbehalt erklären Sie dem Arbeitgeber",
            "Wollen Sie die neuen Bedingungen unter Vorbehalt annehmen, muss diese Erklärung Ihren "
            "Arbeitgeber innerhalb der Kündigungsfrist erreichen, spätestens drei Wochen nach Zugang (§ 2 "
            "KSchG). Die Klage ersetzt sie nicht. Ohne Annahme verlieren Sie die Stelle, wenn die Klage "
            "scheitert.",
        ),
        "apprentice": (
            "In der Ausbildung: zuerst die Kammer fragen",
            "Hat Ihre Kammer oder Innung einen Schlichtungsausschuss, muss er vor dem Gericht angerufen "
            "werden (§ 111 Abs. 2 ArbGG). Fragen Sie heute dort nach. Bleibt es unklar, reichen Sie die "
            "Klage trotzdem fristgerecht ein.",
        ),
    },
    steps={
        "find_court": (
            "Gericht finden",
            "Zuständig ist das Arbeitsgericht an Ihrem gewöhnlichen Arbeitsort oder am Sitz des "
            "Arbeitgebers. Die Anschrift finden Sie mit der Postleitzahl im Orts- und Gerichtsverzeichnis "
            "des Justizportals.",
        ),
        "check_claim": (
            "Angaben prüfen",
            "Übernehmen Sie Namen und Rechtsform des Arbeitgebers genau aus dem Arbeitsvertrag oder der "
            "Gehaltsabrechnung, dazu seine Straßenanschrift, kein Postfach. Alles in der Klage muss "
            "stimmen. Jedes weitere Kündigungsschreiben müssen Sie eigens und in seiner eigenen Frist "
            "angreifen.",
        ),
        "sign_claim": (
            "Dreimal drucken und unterschreiben",
            "Unterschreiben Sie alle drei Exemplare von Hand und legen Sie jedem eine Kopie der Kündigung "
            "bei. Das Original der Kündigung behalten Sie.",
        ),
        "deliver_claim": (
            "Nur der Eingang bei Gericht zählt",
            "Die Klage muss bis Mitternacht am letzten Tag der Frist beim Gericht sein; das Absenden genügt "
            "nicht. Geben Sie sie dort ab und lassen Sie sich den Eingang bestätigen, oder faxen Sie die "
            "unterschriebene Klage. Eine E-Mail reicht nicht.",
        ),
        "use_court_office": (
            "Ohne Drucker: zur Rechtsantragstelle",
            "Die Rechtsantragstelle des Arbeitsgerichts nimmt Ihre Klage während der Öffnungszeiten "
            "kostenlos auf, berät aber nicht. Bringen Sie Ausweis, Kündigung, Arbeitsvertrag und die letzte "
            "Gehaltsabrechnung mit.",
        ),
        "attend_hearing": (
            "Zum Gütetermin gehen",
            "Das Gericht lädt Sie per Post zu einem Einigungsgespräch, das binnen zwei Wochen stattfinden "
            "soll. Gehen Sie unbedingt hin, sonst kann die Klage abgewiesen werden. Wenn Sie verlieren, "
            "können Gerichtskosten anfallen.",
        ),
        "reject_immediately": (
            "Noch heute handeln",
            "Die Zurückweisung muss Ihren Arbeitgeber unverzüglich erreichen, spätestens eine Woche nach "
            "Zugang der Kündigung. Ist die Woche vorbei, geben Sie das Schreiben trotzdem sofort ab.",
        ),
        "check_authority": (
            "Umschlag prüfen",
            "Sehen Sie nach, ob eine von Hand unterschriebene Vollmacht beilag; eine Kopie genügt nicht. "
            "Hat die Geschäftsführung unterschrieben oder war Ihnen die Vollmacht bekannt gegeben, etwa bei "
            "der Personalleitung oder bei Prokura, hilft die Zurückweisung meist nicht.",
        ),
        "notify_of_pregnancy": (
            "Binnen zwei Wochen mitteilen",
            "Die Mitteilung muss Ihren Arbeitgeber spätestens zwei Wochen nach Zugang der Kündigung "
            "erreichen. Haben Sie die Frist ohne Verschulden versäumt, etwa weil Sie nichts von der "
            "Schwangerschaft wussten, holen Sie die Mitteilung sofort nach.",
        ),
        "notify_of_disability": (
            "Binnen drei Wochen mitteilen",
            "Die Mitteilung muss Ihren Arbeitgeber spätestens drei Wochen nach Zugang der Kündigung "
            "erreichen. Ist die Zeit vorbei, geben Sie sie trotzdem sofort ab. Die Zustimmung des "
            "Integrationsamts braucht der Arbeitgeber erst nach sechs Monaten Beschäftigung.",
        ),
        "enclose_proof": (
            "Nachweis beilegen, wenn Sie einen haben",
            "Eine Kopie der Bescheinigung oder des Ausweises genügt; Diagnosen dürfen Sie schwärzen. Warten "
            "Sie nicht darauf, Sie können den Nachweis nachreichen.",
        ),
        "deliver_letter": (
            "Unterschreiben und nachweisbar abgeben",
            "Unterschreiben Sie selbst von Hand und behalten Sie eine Kopie. Es zählt der Tag, an dem das "
            "Original ankommt. Lassen Sie sich den Empfang auf der Kopie bestätigen, oder lassen Sie es von "
            "einer Person einwerfen, die es gelesen hat und das bezeugen kann.",
        ),
        "file_claim_too": (
            "Trotzdem klagen",
            "Dieses Schreiben ersetzt die Klage nicht und hält die Frist von drei Wochen nicht an.",
        ),
    },
    court_finder_label="Orts- und Gerichtsverzeichnis des Justizportals",
    notice=(
        "Dies ist eine Vorlage und keine Rechtsberatung. Sie wird nur mit Ihren Angaben gefüllt. Lesen Sie "
        "alles, bevor Sie unterschreiben."
    ),
)
