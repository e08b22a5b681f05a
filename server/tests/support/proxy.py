import asyncio
from contextlib import suppress


class TcpProxy:
    """Stands in front of a server, so that a test can stop it as its clients would see it stop."""

    def __init__(self, target_host: str, target_port: int) -> None:
        self.port = 0
        self._target = (target_host, target_port)
        self._writers: list[asyncio.StreamWriter] = []

    async def start_listening(self) -> None:
        """Keeps the same port after a stop."""
        self._server = await asyncio.start_server(self._relay_connection, "127.0.0.1", self.port)
        self.port = self._server.sockets[0].getsockname()[1]

    def stop_and_disconnect(self) -> None:
        self._server.close()
        while self._writers:
            self._writers.pop().transport.abort()

    async def _relay_connection(
        self, reader: asyncio.StreamReader, writer: asyncio.StreamWriter
    ) -> None:
        target_reader, target_writer = await asyncio.open_connection(*self._target)
        self._writers += [writer, target_writer]
        await asyncio.gather(copy_stream(reader, target_writer), copy_stream(target_reader, writer))


async def copy_stream(reader: asyncio.StreamReader, writer: asyncio.StreamWriter) -> None:
    with suppress(ConnectionError):
        while data := await reader.read(65536):
            writer.write(data)
    writer.close()
