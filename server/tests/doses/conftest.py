import pytest

from tests.doses.builders import HistoryBuilder


@pytest.fixture
def builder():
    return HistoryBuilder()
