"""The read-letter command, which needs no database or settings."""

import json
from collections.abc import Sequence
from pathlib import Path
from typing import Annotated

import typer

from dreiwochen.core.errors import ApplicationError
from dreiwochen.core.media_types import detect_media_type
from dreiwochen.core.pdf import count_pdf_pages
from dreiwochen.letter.reading import MAX_PAGE_COUNT, PageSource

BAD_INPUT_EXIT_CODE = 2


def read_letter_command(
    files: Annotated[
        list[Path], typer.Argument(exists=True, dir_okay=False, help="JPEG, PNG or PDF files of one letter.")
    ],
) -> None:
    """Print the facts, text and evidence of one letter as a JSON object."""
    # Imported here so that the other commands start without loading OpenCV.
    from dreiwochen.letter.imaging.tesseract import RecognitionError
    from dreiwochen.letter.reader import read_letter

    try:
        sources = load_page_sources(files)
        if len(sources) > MAX_PAGE_COUNT:
            typer.echo(f"Reading the first {MAX_PAGE_COUNT} of {len(sources)} pages", err=True)
        reading = read_letter(sources[:MAX_PAGE_COUNT]).model_dump(mode="json")
    except (ApplicationError, RecognitionError) as error:
        typer.echo(f"Error: {error}", err=True)
        raise typer.Exit(BAD_INPUT_EXIT_CODE if isinstance(error, ApplicationError) else 1) from error
    facts = reading.pop("facts")
    typer.echo(json.dumps(facts | reading, ensure_ascii=False))


def load_page_sources(files: Sequence[Path]) -> list[PageSource]:
    sources: list[PageSource] = []
    for file in files:
        content = file.read_bytes()
        if detect_media_type(content) == "application/pdf":
            sources += [PageSource(content, index) for index in range(count_pdf_pages(content))]
        else:
            sources.append(PageSource(content))
    return sources
