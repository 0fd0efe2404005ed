from io import BytesIO
from uuid import uuid4

import pytest
from PIL import ExifTags, Image

from tests.support.files import create_image, create_pdf
from tests.support.responses import get_error, get_field_errors

MEBIBYTE = 2**20


@pytest.fixture
def case_path(scenario, employee):
    """A draft with one page."""
    return f"/cases/{scenario.create_draft_case(employee)}"


def upload_and_open(employee, case_path, content):
    (page,) = employee.upload(f"{case_path}/pages", content).json()
    return Image.open(BytesIO(employee.get(f"{case_path}/pages/{page['id']}").content))


def create_exif(tag, value):
    exif = Image.Exif()
    exif[tag] = value
    return exif


@pytest.mark.parametrize(
    "content", [create_image("JPEG"), create_image("PNG"), create_pdf()], ids=["JPEG", "PNG", "PDF"]
)
def test_type_comes_from_the_content_not_the_name(employee, case_path, content):
    assert employee.upload(f"{case_path}/pages", content, "brief.txt").status_code == 201


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        pytest.param(create_image("GIF"), "unsupported_file_type", id="GIF"),
        pytest.param(b"\0\0\0\x18ftypheic\0\0\0\0mif1heic", "unsupported_file_type", id="HEIC"),
        pytest.param(b"", "unsupported_file_type", id="empty"),
        pytest.param(create_image(size=(900, 900))[:2000], "damaged_file", id="truncated JPEG"),
        pytest.param(create_pdf()[:300], "damaged_file", id="truncated PDF"),
        pytest.param(create_pdf(encrypt="secret"), "pdf_password_protected", id="password"),
    ],
)
def test_unusable_file_gets_415_with_its_cause(employee, case_path, content, expected_code):
    assert get_error(employee.upload(f"{case_path}/pages", content)) == (415, expected_code)


def test_file_of_exactly_20_mb_is_accepted(employee, case_path):
    assert (
        employee.upload(f"{case_path}/pages", create_image().ljust(20 * MEBIBYTE, b"\0")).status_code == 201
    )


@pytest.mark.parametrize("size_bytes", [20 * MEBIBYTE + 1, 25 * MEBIBYTE])
def test_file_over_20_mb_gets_413(employee, case_path, size_bytes):
    assert employee.upload(f"{case_path}/pages", create_image().ljust(size_bytes, b"\0")).status_code == 413


def test_refused_upload_keeps_the_earlier_pages(employee, case_path):
    employee.upload(f"{case_path}/pages", b"no image")

    assert len(employee.get(case_path).json()["pages"]) == 1


def test_upload_without_a_file_names_the_field(employee, case_path):
    assert get_field_errors(employee.post(f"{case_path}/pages", data={"id": "1"})) == {"file": "required"}


def test_repeated_upload_adds_no_page(employee, case_path):
    upload_id = uuid4()
    for _ in range(2):
        employee.upload(f"{case_path}/pages", create_pdf(2), upload_id=upload_id).raise_for_status()

    assert len(employee.get(case_path).json()["pages"]) == 3


def test_long_pdf_fills_the_letter_and_reports_the_rest(employee, case_path):
    employee.upload(f"{case_path}/pages", create_pdf(9))

    case = employee.get(case_path).json()

    assert (len(case["pages"]), case["omittedPageCount"]) == (6, 4)


def test_seventh_page_is_refused(employee, case_path):
    employee.upload(f"{case_path}/pages", create_pdf(5))

    assert get_error(employee.upload(f"{case_path}/pages", create_image())) == (409, "page_limit_reached")


def test_photo_loses_its_metadata(employee, case_path):
    photo = create_image(
        exif=create_exif(ExifTags.IFD.GPSInfo, {ExifTags.GPS.GPSLatitudeRef: "N"}), comment="Ort"
    )

    stored_image = upload_and_open(employee, case_path, photo)

    assert not {"exif", "comment"} & stored_image.info.keys()


def test_photo_is_turned_upright_by_its_exif_tag(employee, case_path):
    photo = create_image(size=(80, 60), exif=create_exif(ExifTags.Base.Orientation, 6))

    assert upload_and_open(employee, case_path, photo).size == (60, 80)


def test_storage_limit_refuses_the_upload(context, employee, case_path):
    context.settings.storage_bytes_per_employee = 1000

    assert get_error(employee.upload(f"{case_path}/pages", create_image())) == (429, "storage_limit_reached")


def test_photo_with_a_malformed_exif_tag_is_still_turned_upright(employee, case_path):
    exif = create_exif(ExifTags.Base.Orientation, 6)
    exif[ExifTags.Base.Make] = "Phone"
    # Renumbers Make as XResolution, so a tag that must be a fraction holds text.
    malformed_exif = exif.tobytes().replace(b"\x01\x0f\x00\x02", b"\x01\x1a\x00\x02")

    stored_image = upload_and_open(employee, case_path, create_image(size=(80, 60), exif=malformed_exif))

    assert stored_image.size == (60, 80)
