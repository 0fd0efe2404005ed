"""Small files that expand past the upload limits, for tests and benchmarks."""

import zlib
from io import BytesIO

from PIL import Image

MEBIBYTE = 2**20


def create_oversized_png() -> bytes:
    """121 megapixels."""
    output = BytesIO()
    Image.new("1", (11_000, 11_000)).save(output, "PNG")
    return output.getvalue()


def create_pdf_with_oversized_image() -> bytes:
    """Its image declares 900 megapixels."""
    image = _create_stream(
        b"/Subtype /Image /Width 30000 /Height 30000 /ColorSpace /DeviceGray /BitsPerComponent 8",
        bytes(MEBIBYTE),
    )
    return _create_pdf(_create_stream(b"", b"595 0 0 842 0 0 cm /Scan Do"), image)


def create_pdf_with_oversized_content() -> bytes:
    """Its page holds five million rectangles."""
    return _create_pdf(_create_stream(b"", b"0 0 9 9 re f\n" * 5_000_000), b"null")


def _create_stream(entries: bytes, content: bytes) -> bytes:
    data = zlib.compress(content, level=1)
    return b"<< %s /Filter /FlateDecode /Length %d >>\nstream\n%s\nendstream" % (entries, len(data), data)


def _create_pdf(page_content: bytes, image: bytes) -> bytes:
    """Omits the cross-reference table, which PDFium rebuilds."""
    objects = [
        b"<< /Type /Catalog /Pages 2 0 R >>",
        b"<< /Type /Pages /Kids [3 0 R] /Count 1 >>",
        b"<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R"
        b" /Resources << /XObject << /Scan 5 0 R >> >> >>",
        page_content,
        image,
    ]
    body = b"".join(b"%d 0 obj\n%s\nendobj\n" % (number, item) for number, item in enumerate(objects, 1))
    return b"%PDF-1.7\n" + body + b"trailer\n<< /Root 1 0 R >>\n%%EOF\n"
