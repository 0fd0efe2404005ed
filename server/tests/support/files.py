from io import BytesIO

from PIL import Image
from reportlab.pdfgen.canvas import Canvas


def create_image(image_format="JPEG", size=(60, 80), **save_options):
    output = BytesIO()
    Image.new("RGB", size, "white").save(output, image_format, **save_options)
    return output.getvalue()


def create_pdf(page_count=1, **canvas_options):
    output = BytesIO()
    canvas = Canvas(output, **canvas_options)
    for page_index in range(page_count):
        canvas.drawString(100, 700, f"Seite {page_index + 1}")
        canvas.showPage()
    canvas.save()
    return output.getvalue()
