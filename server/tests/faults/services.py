"""Processes on loopback that a test can kill and start again."""

import os
import shutil
import signal
import subprocess
from contextlib import ExitStack, suppress

import psycopg

from dev.ports import find_free_port
from dev.processes import run_process

# PostgreSQL refuses to run as root.
POSTGRES_SYSTEM_USER = "nobody" if os.geteuid() == 0 else None


class Service:
    def __init__(self, command, log_file, environment=None, user=None):
        self.log_file = log_file
        self._arguments = (command, log_file, environment or {}, user)
        self._stack = ExitStack()
        self._process = None

    @property
    def is_running(self):
        return self._process is not None and self._process.poll() is None

    def start_process(self):
        self._process = self._stack.enter_context(run_process(*self._arguments))

    def kill_process(self):
        """Send SIGKILL, and wait until the process has exited."""
        self._stack.close()


class RedisService(Service):
    """Has no persistence, so a kill loses every key."""

    def __init__(self, directory):
        port = find_free_port()
        self.url = f"redis://127.0.0.1:{port}"
        command = ["redis-server", "--bind", "127.0.0.1", "--port", str(port)]
        super().__init__([*command, "--dir", directory, "--save", ""], directory / "redis.log")


def find_postgres_program(name):
    # Debian keeps the server's programs outside PATH.
    directory = subprocess.check_output(["pg_config", "--bindir"], text=True).strip()
    return f"{directory}/{name}"


class PostgresService(Service):
    def __init__(self, data_directory, log_file):
        port = find_free_port()
        self.url = f"postgresql://myna@127.0.0.1:{port}/postgres"
        if POSTGRES_SYSTEM_USER:
            shutil.chown(data_directory, POSTGRES_SYSTEM_USER)
        options = ["--username=myna", "--auth=trust", "--encoding=UTF8", "--no-locale", "--no-sync"]
        subprocess.run(
            [find_postgres_program("initdb"), *options, data_directory],
            user=POSTGRES_SYSTEM_USER,
            check=True,
        )
        command = [find_postgres_program("postgres"), "-D", data_directory, f"--port={port}"]
        command += ["--listen_addresses=127.0.0.1", "--unix_socket_directories="]
        # A kill would leave POSIX shared memory behind. These files are in the data directory.
        command += ["--dynamic_shared_memory_type=mmap"]
        super().__init__(command, log_file, user=POSTGRES_SYSTEM_USER)

    def kill_process(self):
        """Also kill the child processes, which would otherwise finish their transactions."""
        with psycopg.connect(self.url) as connection:
            rows = connection.execute("SELECT pid FROM pg_stat_activity").fetchall()
        super().kill_process()
        for (process_id,) in rows:
            with suppress(ProcessLookupError):
                os.kill(process_id, signal.SIGKILL)
