"""Whether a letter chooses a kind of dismissal, or names it only to waive, reserve or deny it."""

from dreiwochen.letter.text.mentions import Mention
from dreiwochen.letter.text.patterns import compile_phrases

WAIVER = compile_phrases(
    r"abgesehen|absehen|sehen?\b … ab[.,]|verzicht|vorbehalten|behalten? (?:wir|ich|uns|mir)",
    r"unberührt|nicht geltend|nehmen?\b … zurück",
    r"rechtfertig|obwohl|anstelle|statt\b|(?:waeren?|sind|bin)\b … berechtigt|haetten?\b|könnten?\b",
    r"bedauer\w+ (?:dies|das|es)\w* (?:\w+ )?außerordentlich",
)
DENIAL_BEFORE = compile_phrases(r"(?:nicht|keine?|not|no) (?:\w+ )?$")
DENIAL = compile_phrases(
    r"(?:nicht|keine?) (?:\w+ ){0,3}(?:möglich|in betracht)|(?:nicht|keine?) … anbieten",
    r"abgelehnt|nicht angenommen",
    r"scheidet (?:\w+ )?aus|ausgeschlossen|besteht (?:\w+ )?nicht",
)


def is_chosen(option: Mention) -> bool:
    is_denied = DENIAL_BEFORE.search(option.text_before) or DENIAL.search(option.clause)
    return not is_denied and not WAIVER.search(option.clause)
