import socket

import pytest

from dev.databases import SetupError, create_database


async def test_missing_server_is_reported_without_the_password(monkeypatch):
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        address = f"127.0.0.1:{closed_socket.getsockname()[1]}"
        monkeypatch.setenv("DATABASE_URL", f"postgresql://ana:secret@{address}/ansero_dev")

        with pytest.raises(SetupError) as error:
            await create_database("ansero_dev")

    expected = f"No PostgreSQL server answers at {address}. Start one, or set DATABASE_URL."
    assert str(error.value) == expected
