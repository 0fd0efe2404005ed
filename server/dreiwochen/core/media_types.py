from typing import Literal, cast, get_args

import filetype

from dreiwochen.core.errors import UnsupportedFileError

MediaType = Literal["image/jpeg", "image/png", "application/pdf"]


def detect_media_type(content: bytes) -> MediaType:
    """Identify a file by its content; its name and declared type are not trusted."""
    media_type = filetype.guess_mime(content)
    if media_type not in get_args(MediaType):
        raise UnsupportedFileError(f"media type must be JPEG, PNG or PDF, got {media_type or 'unknown'}")
    return cast(MediaType, media_type)
