"""The sentences of a dismissal that concern its procedure. They use few words, whereas reasons use any."""

from dreiwochen.letter.text.patterns import JOB_SEEKING_ADVICE, compile_phrases

# Advice and reservations even use the terms of a reason: "Bei Verstößen behalten wir uns Schadensersatz vor".
ADVICE = compile_phrases(
    JOB_SEEKING_ADVICE,
    r"stillschweigen|verschwiegenheit(?!.*verletzt)|geschäftsgeheimnisse\w* … (?:bleib|verboten|untersagt)",
    r"^bitte\b|(?:sie|du) bitte\b|^please|^bei (?:\w+ )?(?:verst|zuwider|\w*krank)",
    r"(?:bleib(?:t|en)|ist ihnen|sind ihnen)\b … (?:untersagt|verboten)\W*$|^(?:ein|jeder) verstoß\b",
    r"sozialauswahl … (?:nicht erforderlich|entbehrlich)",
)
# Legal steps and courtesy, anywhere in the letter.
FORMALITY = compile_phrases(
    r"kündigungsschutz|klage\b|probezeit|wartezeit|\w*vollmacht|leitende\w? angestellt|\w*zugehörigkeit",
    r"aufhebungsvertrag|\w*angebot|vertragsänderung|zugestimmt|angehört|anhörung|widerspruchs? des",
    r"sie (?:sind|wurden)\b … (?:eingestellt|eingetreten|beschäftigt|tätig)\W*$",
    r"kleinbetrieb|(?:als|bis zu|unter) (?:zehn|10) (?:arbeitnehmer|mitarbeiter|beschäftigte)",
    r"per boten|sie (?:\w+ ){0,2}nicht angetroffen|aufgeklärt",
    r"belehrt|erhalten sie dieses|vom \d\S* (?:\w+ )?bis",
    r"wünsche|dank|geschätzt|kennengelernt|bereichert|beigetragen|viel … geleistet|einwandfrei",
    r"(?:nie|keinen) anlass",
)
# Leave, property, papers and pay. Before the declaration, the same words may tell of a reason.
WINDING_UP = compile_phrases(
    r"\w*urlaub\w* … (?:gewähr|ab(?:ge)?g[eo]lt|angerechnet|nehmen)|resturlaub|an(?:zu)?rechn",
    r"freigestellt|freistellung|frei\W*$|released|bis dahin|ab sofort|betreten|hausverbot|zugang\b|access",
    r"(?:zurück|heraus|ab|über)(?:zu)?geben|rückgabe|übergabe|abhol|schlüssel|löschen|ab montag",
    r"(?:arbeits)?(?:zeugnis|papiere)|\w*(?:steuer|arbeits|urlaubs)bescheinigung|\w*anschrift",
    r"\w*anspr[uü]ch|abfindung|gehalt\b|\w*versicher(?:ung|t)|altersvers|krankenkasse|zurück(?:zu)?zahlen",
    r"beurlaubt|überstunden|zulage|bonus|prämie|kontakt|salary|required",
    r"bitten (?:wir|sie)|wir bitten|verpflichtet|wettbewerbsverbot|(?:darf|dürfen)\b … (?:ge|be)nutz",
)
