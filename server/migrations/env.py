from alembic import context
from sqlalchemy import NullPool, create_engine

from evenday.core.database import Base
from evenday.core.discovery import import_feature_modules
from evenday.core.settings import DatabaseSettings


def is_application_object(name: str | None, object_type: str, _parent_names: object) -> bool:
    """Exclude the tables that Celery's PostgreSQL transport creates for itself."""
    return not (object_type == "table" and name is not None and name.startswith("kombu_"))


import_feature_modules("models")

with create_engine(DatabaseSettings().sqlalchemy_url, poolclass=NullPool).connect() as connection:
    context.configure(
        connection=connection, target_metadata=Base.metadata, include_name=is_application_object
    )
    with context.begin_transaction():
        context.run_migrations()
