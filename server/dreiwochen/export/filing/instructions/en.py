from dreiwochen.export.filing.instructions.schemas import InstructionCatalog

CATALOG = InstructionCatalog(
    documents={
        "claim": (
            "Claim for the labour court",
            "The claim must reach the court within three weeks. You do not need a lawyer for it and pay no "
            "fee in advance.",
        ),
        "authority_rejection": (
            "Rejection of the dismissal",
            "If someone signed for your employer without enclosing an original power of attorney, rejecting "
            "the dismissal at once can make it invalid (§ 174 BGB).",
        ),
        "pregnancy_notice": (
            "Notice of pregnancy",
            "If your employer did not know about your pregnancy, birth or miscarriage, this notice secures "
            "your protection against dismissal (§ 17 MuSchG).",
        ),
        "disability_notice": (
            "Notice of severe disability",
            "If your employer did not know about your severe disability or equal status, this notice "
            "secures your protection against dismissal (§ 168 SGB IX).",
        ),
    },
    warnings={
        "deadline_passed": (
            "By your dates, the filing deadline has passed",
            "Go to the labour court’s filing office (Rechtsantragstelle) or a law firm at once. If you "
            "could not file in time through no fault of your own, you can request late admission: within "
            "two weeks after the obstacle ended, and by {late_admission_limit} at the latest (§ 5 KSchG). "
            "This template does not contain that request.",
        ),
        "other_document": (
            "Only for a dismissal",
            "Your letter does not look like a dismissal. Use this template only if your employer has "
            "dismissed you.",
        ),
        "fixed_term": (
            "Not for the end of a fixed term",
            "This template only challenges a dismissal. A fixed term needs a different claim, within three "
            "weeks of the agreed end (§ 17 TzBfG). The labour court’s filing office (Rechtsantragstelle) "
            "records it free of charge.",
        ),
        "severance_offer": (
            "Filing forfeits the severance offer",
            "Your letter offers severance if you do not sue. Filing a claim forfeits that offer (§ 1a "
            "KSchG). Take advice before the deadline.",
        ),
        "altered_terms": (
            "Declare your reservation to the employer",
            "To accept the new terms under reservation, your declaration must reach your employer within "
            "the notice period, and three weeks after receipt at the latest (§ 2 KSchG). The claim does not "
            "replace it. Without accepting, you lose the job if the claim fails.",
        ),
        "apprentice": (
            "Apprentices: ask your chamber first",
            "If your chamber or guild has a conciliation committee, it comes before the court (§ 111 (2) "
            "ArbGG). Ask there today. If it stays unclear, file the claim in time anyway.",
        ),
    },
    steps={
        "find_court": (
            "Find the court",
            "File with the labour court (Arbeitsgericht) of your usual workplace or of the employer’s "
            "registered office. Look up its address by postcode in the Justizportal’s court finder.",
        ),
        "check_claim": (
            "Check the details",
            "Copy the employer’s name and legal form exactly from your contract or payslip, with a street "
            "address and no PO box. Everything in the claim must be true. Any further dismissal letter must "
            "be challenged separately, within its own deadline.",
        ),
        "sign_claim": (
            "Print three copies and sign them",
            "Sign all three copies by hand and attach a copy of the dismissal letter to each. Keep the "
            "original dismissal letter.",
        ),
        "deliver_claim": (
            "Only arrival at the court counts",
            "The claim must be at the court by midnight on the last day; posting it is not enough. Hand it "
            "in and have the arrival confirmed, or fax the signed claim. An e-mail does not count.",
        ),
        "use_court_office": (
            "No printer? Use the Rechtsantragstelle",
            "The labour court’s filing office (Rechtsantragstelle) records your claim free of charge during "
            "opening hours, but gives no advice. Bring your ID, the dismissal letter, your contract and "
            "your last payslip.",
        ),
        "attend_hearing": (
            "Attend the conciliation hearing",
            "The court invites you by post to a hearing that is meant to take place within two weeks. Be "
            "sure to attend, or the claim can be dismissed. If you lose, you may have to pay court fees.",
        ),
        "reject_immediately": (
            "Act today",
            "The rejection must reach your employer without delay, and one week after you received the "
            "dismissal at the latest. If that week is over, deliver the letter now anyway.",
        ),
        "check_authority": (
            "Check the envelope",
            "See whether a hand-signed power of attorney was enclosed; a copy is not enough. If a managing "
            "director signed, or the signer’s authority was made known to you, as with a head of HR or a "
            "Prokurist, the rejection usually fails.",
        ),
        "notify_of_pregnancy": (
            "Tell your employer within two weeks",
            "The notice must reach your employer within two weeks after you received the dismissal. If you "
            "missed that through no fault of your own, for example because you did not know you were "
            "pregnant, tell your employer at once.",
        ),
        "notify_of_disability": (
            "Tell your employer within three weeks",
            "The notice must reach your employer within three weeks after you received the dismissal. If "
            "that time is over, deliver it now anyway. The employer needs the integration office’s consent "
            "only after six months of employment.",
        ),
        "enclose_proof": (
            "Enclose proof if you have it",
            "A copy of the certificate or card is enough, and you may black out diagnoses. Do not wait for "
            "it; you can send proof later.",
        ),
        "deliver_letter": (
            "Sign it and deliver it with proof",
            "Sign by hand yourself and keep a copy. What counts is the day the original arrives. Have "
            "receipt confirmed on your copy, or have it delivered by someone who has read it and can "
            "testify to that.",
        ),
        "file_claim_too": (
            "File the claim as well",
            "This letter does not replace the claim and does not stop the three-week deadline.",
        ),
    },
    court_finder_label="Court finder of the Justizportal (in German)",
    notice=(
        "This is a template and not legal advice. It is written in German and filled in only with your "
        "details. Make sure you understand it before you sign."
    ),
)
