import numpy as np
from PIL import Image, ImageDraw, ImageFont, ImageOps

from dreiwochen.letter.imaging.tesseract import MIN_LINE_COUNT_FOR_TWO_PROCESSES, recognize_lines


def draw_line(text):
    image = Image.new("L", (400, 60))
    ImageDraw.Draw(image).text((10, 10), text, 255, ImageFont.load_default(32))
    return np.asarray(ImageOps.invert(ImageOps.expand(image.crop(image.getbbox()), 10)))


def test_lines_that_two_processes_read_keep_their_order():
    years = [str(2020 + index) for index in range(MIN_LINE_COUNT_FOR_TWO_PROCESSES + 1)]

    lines = recognize_lines([draw_line(f"Januar {year}") for year in years])

    assert [words[-1].text for words in lines] == years
