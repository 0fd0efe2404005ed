"""The words that a damaged spelling is repaired to, and the real words that must not be taken for one."""

_FUNCTION_WORDS = """
    wir ich sie ihr ihre ihnen ihren ihres dir dich dein mit zum vom bis seit ist wird wurde worden nicht kein
    keine ohne vor per für über falls sollte sollten soll hiermit leider bereits sowie liegt bei als die das
    des dies diesem dieses somit damit gemäß
"""
_DISMISSAL_WORDS = """
    kündigen kündige kündigt kündigte kündigten gekündigt kündigung kündigungen kündigungsfrist
    änderungskündigung eigenkündigung arbeitsverhältnis arbeitsverhältnisses arbeitsvertrag arbeitsvertrages
    anstellungsverhältnis dienstverhältnis beschäftigungsverhältnis ausbildungsverhältnis arbeitsbedingungen
    ordentlich ordentliche ordentlichen außerordentlich außerordentliche außerordentlichen fristlos fristlose
    fristlosen fristgerecht fristgemäß hilfsweise vorsorglich sofortiger wirkung ablauf auslauffrist
    nächstmöglichen nächstzulässigen frühestmöglichen zulässigen möglichen nächsten zeitpunkt termin
    berechnung endet beenden beendet beendigung geänderten arbeitstag probezeit
"""
_OTHER_KIND_WORDS = """
    abmahnung abmahnungen ermahnung wiederholungsfall aufhebungsvertrag auflösungsvertrag abwicklungsvertrag
    einvernehmlich einvernehmen vermeidung befristet befristete befristeten befristetes befristung verlängert
    verlängern bestätigen bestätigung
"""
_CHECK_WORDS = """
    betriebsrat betriebsrats betriebsrates personalrat mitarbeitervertretung angehört anhörung
    gehört gehörte beteiligt zugestimmt zustimmung widersprochen widerspruch ordnungsgemäß vollmacht
    vollmachtsurkunde originalvollmacht bevollmächtigt original kopie beigefügt beiliegend anlage anlagen
    nachgereicht betriebsbedingt betriebsbedingten betrieblichen betrieblicher verhaltensbedingt
    verhaltensbedingten personenbedingt personenbedingten krankheitsbedingt krankheitsbedingten gründen
    arbeitsplatz entfällt schließung stilllegung abfindung integrationsamt inklusionsamt betriebsübergang
    massenentlassung massenentlassungsanzeige unterschrift elektronisch maschinell ausschließlich vorab mail
    gültig
"""
_LAYOUT_WORDS = """
    datum geehrte geehrter freundlichen freundliche freundlichem grüßen grüße gruß hochachtungsvoll
    empfangsbestätigung empfangsbekenntnis erhalten geschäftsführer geschäftsführerin geschäftsführung
    personalleiter personalleiterin personalleitung prokurist prokuristin arbeitgeber arbeitgeberin
    arbeitnehmer arbeitnehmerin gesendet betreff mandantin
"""
_MONTH_WORDS = """
    januar februar märz april mai juni juli august september oktober november dezember ende
    january february october december
"""
_ENGLISH_WORDS = """
    terminate terminated terminates terminating termination employment employer employee effective notice
    effect enclosed immediate council attorney sincerely regards
"""

KEYWORDS = " ".join(
    [
        _FUNCTION_WORDS,
        _DISMISSAL_WORDS,
        _OTHER_KIND_WORDS,
        _CHECK_WORDS,
        _LAYOUT_WORDS,
        _MONTH_WORDS,
        _ENGLISH_WORDS,
    ]
).split()

# Real words within the tolerated distance of a keyword, found with Tesseract's German word list.
_LOOKALIKES = """
    vorn mal mali mall blenden gründet grünen gründer gründern runden bereit bereite gewendet gespendet
    anlegen ablagen ansagen gelehrte gelehrter soliden sollen wollten verhalten herhalten betätigen
    betätigung verlagert verlagern verlangen verlange großen größen russen erwähnung beerdigung betriebsart
    widersprechen bestätigten mandanten freundlich wuerde
"""
LOOKALIKES = _LOOKALIKES.split()
