"""Further statements of a dismissal that change a check or add a note."""

from collections.abc import Sequence

from dreiwochen.letter.text.findings import Flags
from dreiwochen.letter.text.mentions import (
    find_affirmed_mention,
    find_mention,
    find_mention_outside,
    reject_sentences,
)
from dreiwochen.letter.text.patterns import compile_phrases
from dreiwochen.letter.text.sentences import Sentence

NEXT_POSSIBLE_DATE = compile_phrases(
    r"(?:nächst|frühest|erst)(?:en|ens)? ?(?:\w+ )?(?:möglich"
    r"|zulässig)\w*(?: \w*(?:termin|zeitpunkt|datum))?",
    r"zum nächsten \w*(?:termin|zeitpunkt)",
    r"(?:next|earliest) (?:\w+ )?(?:possible|permissible|permitted)(?: date)?",
)
# "Bitte melden Sie sich zum frühestmöglichen Zeitpunkt arbeitsuchend"
ERRAND = compile_phrases(
    r"melden|zurück|rückgabe|abzugeben|^\w+ \w*(?:zeugnis|urlaub|papiere)|register|return"
)
_AUTHORITY = (
    r"(?:integrations|inklusions|gewerbeaufsichts|landes)amt"
    r"|aufsichtsbehörde|bezirksregierung|regierungspräsidium"
    r"|zuständigen? \w*behörde|amt für arbeitsschutz|integration office"
)
_PERMISSION = r"zugestimmt|zustimmung|für zulässig erklärt|zulässigkeitserklärung|genehmig|consent|approv"
OFFICIAL_CONSENT = compile_phrases(
    rf"(?:{_AUTHORITY})\w* … (?:{_PERMISSION})",
    rf"(?:{_PERMISSION})\w* … (?:{_AUTHORITY})",
    rf"103 betrvg … (?:{_PERMISSION})",
    rf"(?:{_PERMISSION})\w* … 103 betrvg",
)
CONSENT_PENDING = compile_phrases(
    r"steht (?:\w+ )?aus|nachgereicht|werden wir|wird (?:\w+ ){0,3}eingeholt|beantragt\W*$",
    r"noch nicht|einholen|einzuholen|^(?:sollte|falls|wenn|sofern)",
)
SEVERANCE = compile_phrases(r"abfindung|severance")
NOT_SUING = compile_phrases(
    r"1 ?a (?:abs \d )?(?:kschg|kündigungsschutz)",
    r"verstreichen|klageverzicht|verzicht\w* … \w*klage",
    r"\w*klage … (?:verzicht|nicht)|keine \w*klage|nicht klag",
    r"not (?:file|bring|sue)|waive",
)
BUSINESS_TRANSFER = compile_phrases(
    r"betriebs(?:teil)?(?:übergang|übernahme|veräußerung)|613 ?a\b",
    r"inhaberwechsel|neue[rn]? (?:inhaber|betreiber|eigentümer)",
    r"(?:betrieb|geschäft|praxis|firma|unternehmen)\b … (?:verkauft|veräußert|übergeht|übergegangen)",
    r"transfer of (?:the )?(?:business|undertaking)",
)
MASS_DISMISSAL = compile_phrases(
    r"massenentlassung\w*|entlassungsanzeige|17 (?:abs \d )?kschg",
    r"mass (?:dismissal|layoff)|collective redundanc",
)
FIXED_TERM = compile_phrases(r"befristet(?:e[nsmr]?)?\b|befristung|fixed term")
OFFER = compile_phrases(r"angebot|bieten")


def find_circumstance_flags(sentences: Sequence[Sentence]) -> Flags:
    mentions = {
        "mentions_next_possible_date": find_mention_outside(NEXT_POSSIBLE_DATE, sentences, ERRAND),
        "official_consent_mentioned": find_affirmed_mention(
            OFFICIAL_CONSENT, reject_sentences(CONSENT_PENDING, sentences)
        ),
        "offers_severance_for_not_suing": find_mention(SEVERANCE, sentences)
        and find_mention(NOT_SUING, sentences),
        "mentions_business_transfer": find_mention(BUSINESS_TRANSFER, sentences),
        "mentions_mass_dismissal": find_mention(MASS_DISMISSAL, sentences),
        "mentions_fixed_term": find_mention(FIXED_TERM, reject_sentences(OFFER, sentences)),
    }
    return {field_name: mention.passages for field_name, mention in mentions.items() if mention}
