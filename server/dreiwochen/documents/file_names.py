import re
from pathlib import PureWindowsPath
from urllib.parse import unquote

from dreiwochen.core.media_types import MediaType
from dreiwochen.core.schemas import clean_single_line_text

MAX_STEM_LENGTH = 100
DEFAULT_STEM = "Dokument"
# The first extension of each type is the one that gets appended.
EXTENSIONS: dict[MediaType, tuple[str, ...]] = {
    "application/pdf": (".pdf",),
    "image/jpeg": (".jpg", ".jpeg"),
    "image/png": (".png",),
}
# Characters that file systems reserve, and direction overrides that can disguise an extension.
UNSAFE_CHARACTERS = re.compile(r'[<>:"|?*\u202a-\u202e\u2066-\u2069]')


def clean_file_name(uploaded_name: str, media_type: MediaType) -> str:
    """Return a name without a directory whose extension matches the content."""
    # React Native percent-encodes the names of multipart files.
    text = UNSAFE_CHARACTERS.sub("_", clean_single_line_text(unquote(uploaded_name)))
    path = PureWindowsPath(text)
    extensions = EXTENSIONS[media_type]
    if path.suffix.lower() in extensions:
        stem, extension = path.stem, path.suffix
    else:
        stem, extension = path.name, extensions[0]
    return (stem[:MAX_STEM_LENGTH].strip(". ") or DEFAULT_STEM) + extension
