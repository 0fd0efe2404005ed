"""A German letter in the layout of DIN 5008, form B, which fits a DL window envelope."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from functools import partial

from babel.dates import format_date
from reportlab.lib.units import mm
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import Flowable, Frame, HRFlowable, KeepInFrame, KeepTogether, Spacer

from dreiwochen.export.pdf import styles
from dreiwochen.export.pdf.document import (
    LEFT_MARGIN,
    PAGE_HEIGHT,
    TEXT_WIDTH,
    FirstPageHeader,
    create_frame,
    render_pdf,
)
from dreiwochen.export.pdf.flowables import create_paragraph

_HEADER_HEIGHT = 98.5 * mm
_ADDRESS_WIDTH = 80 * mm
# (distance from the upper edge, length): two fold marks with the hole mark between them.
_MARKS = ((105 * mm, 4 * mm), (148.5 * mm, 6 * mm), (210 * mm, 4 * mm))
_MARK_LEFT = 5 * mm


@dataclass(frozen=True)
class Address:
    name: str
    street: str
    postcode: str
    city: str

    @property
    def lines(self) -> tuple[str, str, str]:
        return (self.name, self.street, f"{self.postcode} {self.city}")


def format_german_date(day: date) -> str:
    return format_date(day, format="medium", locale="de")


def render_letter(
    story: Sequence[Flowable], *, title: str, sender: Address, recipient: Address, letter_date: date
) -> bytes:
    header = FirstPageHeader(_HEADER_HEIGHT, partial(_draw_header, sender, recipient, letter_date))
    return render_pdf(story, title=title, locale="de", header=header)


def create_signature_block(last_paragraph: str, name: str, enclosures: Sequence[str] = ()) -> Flowable:
    """Return the end of a letter. last_paragraph stays on the page of the signature line."""
    flowables = [
        create_paragraph(last_paragraph),
        Spacer(0, 14 * mm),
        HRFlowable(width=70 * mm, thickness=0.5, color=styles.MUTED_COLOR, hAlign="LEFT", spaceAfter=3),
        create_paragraph(name),
    ]
    if enclosures:
        flowables.append(create_paragraph("Anlage" if len(enclosures) == 1 else "Anlagen", styles.HEADING))
        flowables.append(create_paragraph("\n".join(enclosures)))
    return KeepTogether(flowables)


def _draw_header(sender: Address, recipient: Address, letter_date: date, canvas: Canvas) -> None:
    sender_name, *sender_address = sender.lines
    _draw_in_frame(
        canvas,
        create_frame(LEFT_MARGIN, 20 * mm, TEXT_WIDTH, 24 * mm),
        create_paragraph(sender_name, styles.BOLD_LINE),
        create_paragraph("\n".join(sender_address), styles.LINE),
    )
    _draw_in_frame(
        canvas,
        create_frame(LEFT_MARGIN, 54 * mm, _ADDRESS_WIDTH, 8 * mm),
        create_paragraph(" · ".join(sender.lines), styles.SMALL),
    )
    _draw_in_frame(
        canvas,
        create_frame(LEFT_MARGIN, 62.7 * mm, _ADDRESS_WIDTH, 27.3 * mm),
        create_paragraph("\n".join(recipient.lines), styles.LINE),
    )
    _draw_in_frame(
        canvas,
        create_frame(125 * mm, 80 * mm, 65 * mm, 10 * mm),
        create_paragraph(format_german_date(letter_date), styles.RIGHT_LINE),
    )
    canvas.setLineWidth(0.3)
    for top, length in _MARKS:
        canvas.line(_MARK_LEFT, PAGE_HEIGHT - top, _MARK_LEFT + length, PAGE_HEIGHT - top)


def _draw_in_frame(canvas: Canvas, frame: Frame, *flowables: Flowable) -> None:
    """Draw flowables in frame, scaled down if they would overflow it."""
    content = KeepInFrame(frame.width, frame.height, list(flowables), mode="shrink", fakeWidth=False)
    frame.addFromList([content], canvas)
