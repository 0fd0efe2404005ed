"""The termination of something other than the job: a lease, a subscription, an insurance policy."""

from collections.abc import Sequence

from dreiwochen.letter.text.declarations import is_explicit
from dreiwochen.letter.text.document import Document
from dreiwochen.letter.text.document_kind_patterns import ADDRESSEE, DISMISSAL_HINT, EMPLOYMENT_CONTEXT
from dreiwochen.letter.text.endings import find_endings
from dreiwochen.letter.text.mentions import Mention, find_mention
from dreiwochen.letter.text.patterns import EMPLOYMENT_CONTRACT, compile_phrases
from dreiwochen.letter.text.sentences import Sentence

_OTHER_CONTRACTS = (
    r"\w*(?:miet|pacht)(?:vertrag|verhältnis)|\w*wohnung\b|\w*zimmer\b|garage|stellplatz|eigenbedarf"
    r"|abo(?:nnements?)?\b|mitgliedschaft|betreuungs(?:vertrag|platz)|tenancy|lease\b|membership|subscription"
    r"|(?:mobilfunk|handy|internet|strom|gas|\w*liefer|leasing|kredit|wartungs|fitness|bauspar)vertrag"
    r"|versicherungs(?:vertrag|schein)|ihrer? \w*versicherung\b|(?:giro)?konto\b|darlehen"
)
OTHER_CONTRACT = compile_phrases(_OTHER_CONTRACTS)
# "Der Vertrag mit der Stadt endet am ..."
THIRD_PARTY_CONTRACT = compile_phrases(r"(?:der|unser) \w*vertrag mit (?:de[mr]|unsere[mr])\b")
OTHER_CONTRACT_TITLE = compile_phrases(
    rf"kündigung (?:de[rs] |(?:ihr|dein|unser)e[rs] )?(?:{_OTHER_CONTRACTS})"
)
# "Wegen des gekündigten Pachtvertrags": after a preposition, the contract is not what is terminated.
PREPOSITION = compile_phrases(r"(?:wegen|aufgrund|infolge|nach|durch|mangels|für|i[mn]|aus) (?:\w+ ){0,3}$")
EMPLOYMENT = compile_phrases(EMPLOYMENT_CONTRACT)


def has_other_object(declaration: Mention) -> bool:
    """Return whether `declaration` terminates another contract and not the employment."""
    clause = declaration.clause
    return not declaration.sentence.contains(EMPLOYMENT) and any(
        not PREPOSITION.search(clause[: match.start()]) for match in OTHER_CONTRACT.finditer(clause)
    )


def names_only_other_contract(sentence: Sentence) -> bool:
    is_named = sentence.contains(OTHER_CONTRACT) or sentence.contains(THIRD_PARTY_CONTRACT)
    return is_named and not sentence.contains(EMPLOYMENT)


def is_about_other_contract(document: Document, declarations: Sequence[Mention]) -> bool:
    """Return true if nothing names a job, and another contract is the subject or the only one terminated."""
    if find_mention(EMPLOYMENT_CONTEXT, document.message_sentences):
        return False
    if find_mention(OTHER_CONTRACT_TITLE, document.subject_sentences):
        return True
    if declarations:
        remaining = [each for each in declarations if not has_other_object(each)]
        is_personal = any(is_explicit(each) or ADDRESSEE.search(each.clause) for each in remaining)
        return len(remaining) < len(declarations) and not is_personal
    terminations = [each for each in document.message_sentences if each.contains(DISMISSAL_HINT)]
    return find_mention(OTHER_CONTRACT, terminations) is not None and all(
        map(has_other_object, find_endings(terminations))
    )
