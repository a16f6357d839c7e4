from alembic import context

import roundbook.routes  # noqa: F401  Importing the routers registers every model.
from roundbook.database import Base, create_database_engine
from roundbook.settings import DatabaseSettings

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
engine = create_database_engine(database_url)
with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
