from functools import partial

import pytest


async def upload_file(user, path, content, **params):
    return await user.post(path, files={"file": ("spring%20order.csv", content)}, params=params)


@pytest.fixture
def import_cards(superadmin):
    return partial(upload_file, superadmin, "/cards/import")


@pytest.fixture
def import_students(superadmin):
    return partial(upload_file, superadmin, "/students/import")
