"""Speed up the student search and the roster counts."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    # A generated column needs an immutable function, and unaccent is only declared stable.
    op.execute("""
        CREATE FUNCTION fold_text(value text) RETURNS text IMMUTABLE PARALLEL SAFE
        RETURN lower(unaccent('unaccent', value))
    """)
    search_text = sa.Computed("fold_text(full_name || chr(9) || roster_ref)", persisted=True)
    op.add_column("students", sa.Column("search_text", sa.Text, search_text, nullable=False))

    op.drop_index("ix_bus_memberships_bus_id")
    op.create_index(
        "ix_bus_memberships_bus_id",
        "bus_memberships",
        ["bus_id"],
        postgresql_include=["student_id", "start_date", "end_date"],
    )
