"""Runs ASGI apps beside the caller, in a thread or in a process of their own."""

import json
import os
import socket
import subprocess
import sys
import threading
from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any

import httpx2
import uvicorn
from fastapi import FastAPI

from dev.databases import SERVER_DIRECTORY

START_TIMEOUT_SECONDS = 60


def open_listener(host: str = "127.0.0.1", port: int = 0) -> socket.socket:
    """Connections queue from now on, so a client need not wait for the server to start."""
    listener = socket.create_server((host, port), backlog=2048)
    listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
    return listener


def get_listener_url(listener: socket.socket) -> str:
    return f"http://127.0.0.1:{listener.getsockname()[1]}"


@contextmanager
def serve_in_thread(app: FastAPI, listener: socket.socket) -> Iterator[None]:
    config = uvicorn.Config(app, log_config=None, access_log=False, timeout_graceful_shutdown=1)
    server = uvicorn.Server(config)
    thread = threading.Thread(target=server.run, args=([listener],), daemon=True)
    thread.start()
    try:
        yield
    finally:
        server.should_exit = True
        thread.join()


@contextmanager
def serve_in_process(
    factory: str, setting_values: dict[str, Any], stderr: int | None = None
) -> Iterator[str]:
    """Runs `uvicorn --factory`, as production does, and yields its URL once it answers."""
    environment = os.environ | {
        name.upper(): value if isinstance(value, str) else json.dumps(value)
        for name, value in setting_values.items()
    }
    with open_listener() as listener:
        url = get_listener_url(listener)
        arguments = ["--factory", factory, "--fd", str(listener.fileno()), "--no-access-log"]
        process = subprocess.Popen(
            [sys.executable, "-m", "uvicorn", *arguments, "--timeout-keep-alive", "60"],
            cwd=SERVER_DIRECTORY,
            env=environment,
            pass_fds=[listener.fileno()],
            stderr=stderr,
        )
    try:
        httpx2.get(f"{url}/health", timeout=START_TIMEOUT_SECONDS)
        yield url
    finally:
        process.terminate()
        process.wait()
