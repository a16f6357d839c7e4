"""Dev entry point: `python -m dev`."""

import signal
import sys
from argparse import ArgumentParser
from contextlib import ExitStack

import psycopg
import uvicorn

from dev.app import create_dev_app
from dev.databases import DEV_DATABASE_URL, create_temporary_database, prepare_database


def run_dev_server() -> None:
    parser = ArgumentParser(prog="python -m dev")
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, default=8000)
    parser.add_argument("--temporary-database", action="store_true", help="drop it on exit")
    arguments = parser.parse_args()
    # Uvicorn re-raises SIGTERM after shutdown. Exiting normally lets the stack unwind.
    signal.signal(signal.SIGTERM, lambda *_: sys.exit())

    with ExitStack() as stack:
        database_url = DEV_DATABASE_URL
        try:
            if arguments.temporary_database:
                database_url = stack.enter_context(create_temporary_database())
                print(f"DATABASE_URL={database_url}", flush=True)
            else:
                prepare_database(database_url)
        except (psycopg.OperationalError, psycopg.errors.InsufficientPrivilege) as error:
            reason = str(error).splitlines()[0]
            sys.exit(f"PostgreSQL is required, with a role that may create databases: {reason}")
        app = create_dev_app(database_url)
        uvicorn.run(app, host=arguments.host, port=arguments.port, log_level="warning")


run_dev_server()
