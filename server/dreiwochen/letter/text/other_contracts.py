"""The termination of something other than the job: a lease, a subscription, an insurance policy."""

from collections.abc import Sequence

from dreiwochen.letter.text.declarations import is_explicit
from dreiwochen.letter.text.document import Document
from dreiwochen.letter.text.document_kind_patterns import (
    ADDRESSEE,
    CONTINUATION,
    DISMISSAL_HINT,
    EMPLOYMENT_CONTEXT,
    FAREWELL,
)
from dreiwochen.letter.text.endings import find_endings
from dreiwochen.letter.text.mentions import Mention, find_mention, reject_sentences
from dreiwochen.letter.text.patterns import EMPLOYMENT_CONTRACT, compile_phrases
from dreiwochen.letter.text.sentences import Sentence

_OTHER_CONTRACTS = (
    r"\w*(?:miet|pacht)(?:vertrag|verhältnis)|\w*wohnung\b|\w*zimmer\b|garage|stellplatz|eigenbedarf"
    r"|abo(?:nnements?)?\b|mitgliedschaft|betreuungs(?:vertrag|platz)|tenancy|lease\b|membership|subscription"
    r"|(?:mobilfunk|handy|internet|strom|gas|\w*liefer|leasing|kredit|wartungs|fitness|bauspar)vertrag"
    r"|versicherungs(?:vertrag|schein)|ihrer? \w*versicherung\b|(?:giro)?konto\b|darlehen"
    r"|betriebsvereinbarung|\w+wagenüberlassung|überlassung des"
)
OTHER_CONTRACT = compile_phrases(_OTHER_CONTRACTS)
# "Der Vertrag mit der Stadt endet am ..."
THIRD_PARTY_CONTRACT = compile_phrases(r"(?:der|unser) \w*vertrag mit (?:de[mr]|unsere[mr])\b|rahmenvertrag")
OTHER_CONTRACT_TITLE = compile_phrases(
    rf"kündigung (?:de[rs] |(?:ihr|dein|unser)e[rs] )?(?:{_OTHER_CONTRACTS})"
)
OTHER_CONTRACT_SUBJECT = compile_phrases(OTHER_CONTRACT_TITLE, r"^\w+versicherung\b")
# "Wegen des gekündigten Pachtvertrags": after a preposition, the contract is not what is terminated.
PREPOSITION = compile_phrases(
    r"(?:wegen|aufgrund|infolge|nach|durch|mangels|für|i[mn]|aus|gemäß|laut|samt) (?:\w+ ){0,3}$"
)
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


def _terminates_only_titled_contract(document: Document, declarations: Sequence[Mention]) -> bool:
    """An insurer or a landlord may mention the job without ending it."""
    subject, body = document.subject_sentences, document.body_sentences
    is_titled = find_mention(OTHER_CONTRACT_SUBJECT, subject) and not find_mention(
        EMPLOYMENT_CONTEXT, subject
    )
    remaining = [each for each in body if all(each is not other.sentence for other in declarations)]
    is_job_ended = find_mention(DISMISSAL_HINT, remaining) or not all(map(has_other_object, declarations))
    return bool(is_titled and declarations and not is_job_ended)


def is_about_other_contract(document: Document, declarations: Sequence[Mention]) -> bool:
    """Return true if nothing names a job, and another contract is the subject or the only one terminated."""
    if _terminates_only_titled_contract(document, declarations):
        return True
    if find_mention(EMPLOYMENT_CONTEXT, reject_sentences(CONTINUATION, document.message_sentences)):
        return False
    if find_mention(OTHER_CONTRACT_TITLE, document.subject_sentences):
        return True
    if declarations:
        remaining = [each for each in declarations if not has_other_object(each)]
        is_personal = any(is_explicit(each) or ADDRESSEE.search(each.clause) for each in remaining)
        return len(remaining) < len(declarations) and not is_personal
    terminations = [each for each in document.message_sentences if each.contains(DISMISSAL_HINT)]
    # The end of the sender's own lease may be the cause of a dismissal in unknown words.
    if find_mention(FAREWELL, document.message_sentences) and not find_mention(ADDRESSEE, terminations):
        return False
    return find_mention(OTHER_CONTRACT, terminations) is not None and all(
        map(has_other_object, find_endings(terminations))
    )
