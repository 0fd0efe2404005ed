from tests.support.responses import get_field_errors


def test_omitted_fields_keep_their_values(employee):
    employee.patch("/account", json={"locale": "en", "displayName": "Şule Kowalczyk"})

    account = employee.patch("/account", json={"postcode": "01067"}).json()

    assert (account["locale"], account["displayName"], account["postcode"]) == (
        "en",
        "Şule Kowalczyk",
        "01067",
    )


def test_name_loses_line_breaks_and_control_characters(employee):
    account = employee.patch("/account", json={"displayName": " Jana\r\n Bei\x00spiel "}).json()

    assert account["displayName"] == "Jana Beispiel"


def test_postcode_needs_five_digits(employee):
    assert get_field_errors(employee.patch("/account", json={"postcode": "2025"})) == {"postcode": "invalid"}


def test_role_cannot_be_changed(employee):
    assert employee.patch("/account", json={"role": "admin"}).json()["role"] == "employee"


def test_one_consent_is_not_enough(employee, owner_connection):
    owner_connection.execute("DELETE FROM consents")

    assert (
        employee.post("/account/consents", json={"kinds": ["terms"]}).json()["hasRequiredConsents"] is False
    )


def test_repeated_consents_are_recorded_once(employee, owner_connection):
    employee.post("/account/consents", json={"kinds": ["terms", "disclaimer"]})

    assert owner_connection.execute("SELECT count(*) FROM consents").fetchone() == (2,)
