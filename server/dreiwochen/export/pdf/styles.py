from reportlab.lib.colors import HexColor
from reportlab.lib.enums import TA_CENTER, TA_RIGHT
from reportlab.lib.styles import ParagraphStyle

from dreiwochen.export.pdf.fonts import BOLD_FONT, REGULAR_FONT

MUTED_COLOR = HexColor("#555555")
RULE_COLOR = HexColor("#BBBBBB")
INDENT = 28

LINE = ParagraphStyle("line", fontName=REGULAR_FONT, fontSize=10, leading=14, allowWidows=False)
BOLD_LINE = ParagraphStyle("bold_line", LINE, fontName=BOLD_FONT)
RIGHT_LINE = ParagraphStyle("right_line", LINE, alignment=TA_RIGHT)
LABEL = ParagraphStyle("label", LINE, textColor=MUTED_COLOR)
SMALL = ParagraphStyle("small", LABEL, fontSize=8, leading=10)

BODY = ParagraphStyle("body", LINE, spaceAfter=8)
TITLE = ParagraphStyle("title", BOLD_LINE, fontSize=14, leading=18, spaceAfter=12, keepWithNext=True)
INTRODUCTION = ParagraphStyle("introduction", BODY, spaceBefore=4, keepWithNext=True)
SUBJECT = ParagraphStyle("subject", BOLD_LINE, spaceAfter=2 * LINE.leading)
HEADING = ParagraphStyle("heading", BOLD_LINE, spaceBefore=12, spaceAfter=6, keepWithNext=True)
CENTERED_HEADING = ParagraphStyle("centered_heading", HEADING, alignment=TA_CENTER)
SECTION = ParagraphStyle("section", HEADING, fontSize=12, leading=16, spaceBefore=16)
FINDING = ParagraphStyle("finding", HEADING, spaceBefore=4, spaceAfter=2)
LIST_ITEM = ParagraphStyle("list_item", BODY, leftIndent=INDENT, bulletFontName=REGULAR_FONT)
BOLD_LIST_ITEM = ParagraphStyle("bold_list_item", LIST_ITEM, fontName=BOLD_FONT, bulletFontName=BOLD_FONT)
