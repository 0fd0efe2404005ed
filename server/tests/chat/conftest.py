import pytest


@pytest.fixture
def case_id(scenario, employee, lawyer):
    return scenario.create_accepted_case(employee, lawyer)
