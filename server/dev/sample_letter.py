"""Draws the fictional letter of the sample cases."""

from datetime import date
from io import BytesIO

from babel.dates import format_date
from reportlab.lib.pagesizes import A4
from reportlab.pdfgen.canvas import Canvas

LEFT_MARGIN = 70


def draw_sample_letter(employer_name: str, notice_date: date, effective_date: date) -> bytes:
    """Return a signed one-page dismissal as a PDF."""
    output = BytesIO()
    canvas = Canvas(output, pagesize=A4)
    canvas.setFont("Helvetica-Bold", 18)
    canvas.drawString(LEFT_MARGIN, 770, employer_name)
    canvas.setFont("Helvetica-Bold", 12)
    canvas.drawString(LEFT_MARGIN, 580, "Kündigung Ihres Arbeitsverhältnisses")
    canvas.setFont("Helvetica", 9)
    canvas.drawString(LEFT_MARGIN, 752, "Hafenstraße 1, 20457 Hamburg")
    canvas.setFont("Helvetica", 12)
    canvas.drawRightString(525, 620, f"Hamburg, {format_date(notice_date, 'long', 'de')}")
    _draw_lines(canvas, 700, ["Frau Jana Beispiel", "Lindenweg 12", "20257 Hamburg"])
    _draw_lines(
        canvas,
        545,
        [
            "Sehr geehrte Frau Beispiel,",
            "",
            "wir kündigen das mit Ihnen bestehende Arbeitsverhältnis aus betrieblichen Gründen",
            f"ordentlich zum {format_date(effective_date, 'long', 'de')}. Der Betriebsrat wurde angehört.",
            "",
            "Bitte melden Sie sich rechtzeitig bei der Agentur für Arbeit arbeitsuchend.",
            "",
            "Mit freundlichen Grüßen",
        ],
    )
    _draw_signature(canvas, 375)
    _draw_lines(canvas, 350, ["i. V. T. Muster, Teamleitung"])
    canvas.save()
    return output.getvalue()


def _draw_lines(canvas: Canvas, top: float, lines: list[str]) -> None:
    for index, line in enumerate(lines):
        canvas.drawString(LEFT_MARGIN, top - 17 * index, line)


def _draw_signature(canvas: Canvas, baseline: float) -> None:
    canvas.setStrokeColorRGB(0.1, 0.2, 0.6)
    canvas.setLineWidth(1.3)
    path = canvas.beginPath()
    x = float(LEFT_MARGIN)
    path.moveTo(x, baseline)
    for height, width in [(48, 22), (20, 14), (26, 16), (52, 18), (14, 20), (8, 45)]:
        path.curveTo(x + width * 1.2, baseline + height, x, baseline + height * 0.6, x + width, baseline)
        x += width
    canvas.drawPath(path)
