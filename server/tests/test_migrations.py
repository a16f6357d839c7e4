from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect

from dev.databases import build_alembic_config, create_temporary_database
from roundbook.database import Base, create_database_engine


def test_migrations_match_the_models(client, database):
    with database() as session:
        context = MigrationContext.configure(session.connection())
        assert compare_metadata(context, Base.metadata) == []


def test_downgrade_removes_every_table():
    with create_temporary_database() as database_url:
        command.downgrade(build_alembic_config(database_url), "base")
        engine = create_database_engine(database_url)
        assert inspect(engine).get_table_names() == ["alembic_version"]
        engine.dispose()
