import os
import shutil
import subprocess
import tempfile
from contextlib import contextmanager
from pathlib import Path

import psycopg
from psycopg import sql

from benchmarks.support.processes import HOST, find_free_port

# PostgreSQL refuses to run as root.
USER = "nobody" if os.geteuid() == 0 else None


def find_bin_directory():
    if initdb_path := shutil.which("initdb"):
        return Path(initdb_path).parent
    return Path(subprocess.check_output(["pg_config", "--bindir"], text=True).strip())


class PostgresServer:
    """A private cluster, which a test can crash without affecting any other."""

    def __init__(self):
        self.bin_directory = find_bin_directory()
        # pytest's temporary directories are closed to other users.
        self.directory = Path(tempfile.mkdtemp(prefix="milepost-postgres-"))
        self.port = find_free_port()
        self.url = f"postgres://postgres@{HOST}:{self.port}/postgres"

    def run_program(self, name, *arguments):
        command = [self.bin_directory / name, "--pgdata", self.directory, *arguments]
        subprocess.run(command, user=USER, cwd=self.directory, check=True)

    def start(self):
        options = f"-h {HOST} -p {self.port} -c unix_socket_directories="
        self.run_program("pg_ctl", "start", "--silent", "--log=server.log", "--options", options)

    def crash(self):
        """Stop without a checkpoint, so that the next start recovers from the write-ahead log."""
        self.run_program("pg_ctl", "stop", "--silent", "--mode=immediate")

    @contextmanager
    def block_writes(self, model):
        with psycopg.connect(self.url) as connection:
            table = sql.Identifier(model._meta.db_table)
            connection.execute(sql.SQL("LOCK TABLE {} IN EXCLUSIVE MODE").format(table))
            yield

    def has_blocked_write(self, model):
        with psycopg.connect(self.url) as connection:
            query = "SELECT FROM pg_locks WHERE relation = %s::regclass AND NOT granted"
            return connection.execute(query, [model._meta.db_table]).rowcount > 0

    def __enter__(self):
        if USER:
            shutil.chown(self.directory, USER)
        self.run_program(
            "initdb", "--username=postgres", "--auth=trust", "--encoding=UTF8", "--no-sync"
        )
        self.start()
        return self

    def __exit__(self, *exception):
        self.crash()
        shutil.rmtree(self.directory)
