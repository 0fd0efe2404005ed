"""Small files that expand past the upload limits, for tests and benchmarks."""

import struct
import zlib
from io import BytesIO

from PIL import Image
from PIL.PngImagePlugin import putchunk

MEBIBYTE = 2**20
SLOW_JPEG_SIDE = 4000
DRAW_IMAGE = b"595 0 0 842 0 0 cm /Scan Do"
SLOW_CONTENT = b"0 0 m 595 1 l 594 842 l 1 841 l f\n" * 50_000


def create_oversized_png() -> bytes:
    """121 megapixels."""
    output = BytesIO()
    Image.new("1", (11_000, 11_000)).save(output, "PNG")
    return output.getvalue()


def create_png_with_oversized_bitmap() -> bytes:
    """108 megapixels of RGBA, which take 432 MB when decoded."""
    width, height = 12_000, 9_000
    compressor = zlib.compressobj(level=1)
    # Each row starts with its filter type.
    data = b"".join(compressor.compress(bytes(1 + 4 * width)) for _ in range(height)) + compressor.flush()
    output = BytesIO()
    output.write(b"\x89PNG\r\n\x1a\n")
    putchunk(output, b"IHDR", struct.pack(">2I5B", width, height, 8, 6, 0, 0, 0))
    putchunk(output, b"IDAT", data)
    putchunk(output, b"IEND")
    return output.getvalue()


def create_oversized_progressive_jpeg() -> bytes:
    """Declares 108 megapixels, whose coefficients take 648 MB."""
    output = BytesIO()
    Image.new("RGB", (120, 90)).save(output, "JPEG", progressive=True, subsampling=0)
    return output.getvalue().replace(struct.pack(">2H", 90, 120), struct.pack(">2H", 9_000, 12_000), 1)


def create_slow_jpeg() -> bytes:
    """A progressive JPEG of 16 megapixels that repeats its last scan 20,000 times."""
    output = BytesIO()
    Image.new("L", (SLOW_JPEG_SIDE, SLOW_JPEG_SIDE)).save(output, "JPEG", progressive=True)
    body, end_marker = output.getvalue()[:-2], b"\xff\xd9"
    return body + body[body.rindex(b"\xff\xda") :] * 20_000 + end_marker


def create_pdf_with_oversized_image() -> bytes:
    """Its image declares 900 megapixels."""
    return _create_pdf(_create_stream(b"", DRAW_IMAGE), _create_image(side=30_000))


def create_pdf_with_oversized_content() -> bytes:
    """Its page holds five million rectangles."""
    return _create_pdf(_create_stream(b"", b"0 0 9 9 re f\n" * 5_000_000), b"null")


def create_slow_pdf() -> bytes:
    """Fills its whole page 50,000 times, which takes little memory."""
    return _create_pdf(_create_stream(b"", SLOW_CONTENT), b"null")


def create_slow_pdf_with_scan() -> bytes:
    """Also draws an image of 9 megapixels, which has the size of a scan."""
    return _create_pdf(_create_stream(b"", SLOW_CONTENT + DRAW_IMAGE), _create_image(side=3_000))


def create_pdf_with_slow_scan() -> bytes:
    """Its only content is the image of create_slow_jpeg, which has the size of a scan."""
    image = _create_stream(_describe_image(SLOW_JPEG_SIDE), create_slow_jpeg(), inner_filter=b"/DCTDecode")
    return _create_pdf(_create_stream(b"", DRAW_IMAGE), image)


def _create_image(side: int) -> bytes:
    return _create_stream(_describe_image(side), bytes(MEBIBYTE))


def _describe_image(side: int) -> bytes:
    return b"/Subtype /Image /Width %d /Height %d /ColorSpace /DeviceGray /BitsPerComponent 8" % (side, side)


def _create_stream(entries: bytes, content: bytes, inner_filter: bytes = b"") -> bytes:
    data = zlib.compress(content, level=1)
    dictionary = b"<< %s /Filter [/FlateDecode %s] /Length %d >>" % (entries, inner_filter, len(data))
    return b"%s\nstream\n%s\nendstream" % (dictionary, data)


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
