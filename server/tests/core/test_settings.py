import pytest

from dreiwochen.core.settings import DatabaseSettings


@pytest.mark.parametrize("scheme", ["postgresql", "postgres", "postgresql+psycopg"])
def test_database_url_gets_the_scheme_that_the_event_listener_needs(scheme):
    settings = DatabaseSettings(database_url=f"{scheme}://user@localhost/name")

    assert settings.database_url == "postgresql://user@localhost/name"
