"""Create the schema."""

from datetime import datetime
from typing import Any
from uuid import UUID

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None

ENUM_VALUE = sa.String(32)
TIMESTAMP = sa.DateTime(timezone=True)


def upgrade() -> None:
    # Both are trusted extensions, which the owner of the database may create.
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gist")
    op.execute("CREATE EXTENSION IF NOT EXISTS unaccent")
    create_settings_table()
    create_staff_tables()
    create_bus_tables()
    create_student_tables()
    create_card_tables()
    create_scan_tables()
    create_import_table()


def build_primary_key() -> sa.Column[UUID]:
    return sa.Column("id", sa.Uuid, primary_key=True)


def build_foreign_key(
    name: str, table: str, *, nullable: bool = False, index: bool = False
) -> sa.Column[UUID]:
    return sa.Column(name, sa.Uuid, sa.ForeignKey(f"{table}.id"), nullable=nullable, index=index)


def build_insertion_time(name: str) -> sa.Column[datetime]:
    return sa.Column(name, TIMESTAMP, server_default=sa.func.clock_timestamp(), nullable=False)


def create_partial_unique_index(name: str, table: str, columns: list[str], condition: str) -> None:
    op.create_index(name, table, columns, unique=True, postgresql_where=sa.text(condition))


def create_settings_table() -> None:
    table = op.create_table(
        "school_settings",
        sa.Column("id", sa.Integer, primary_key=True, autoincrement=False),
        sa.Column("cooldown_seconds", sa.Integer, server_default="3", nullable=False),
        sa.CheckConstraint("id = 1", name="single_row"),
        sa.CheckConstraint("cooldown_seconds BETWEEN 1 AND 10", name="cooldown_range"),
    )
    op.bulk_insert(table, [{"id": 1}])


def create_staff_tables() -> None:
    op.create_table(
        "staff",
        build_primary_key(),
        sa.Column("email", sa.Text, nullable=False, unique=True),
        sa.Column("display_name", sa.Text, nullable=False),
        sa.Column("role", ENUM_VALUE, nullable=False),
        sa.Column("password_hash", sa.Text, nullable=False),
        sa.Column("active", sa.Boolean, nullable=False),
        build_insertion_time("created_at"),
    )
    op.create_table(
        "staff_sessions",
        build_primary_key(),
        build_foreign_key("staff_id", "staff", index=True),
        sa.Column("client_id", sa.Text),
        build_insertion_time("created_at"),
        sa.Column("expires_at", TIMESTAMP, nullable=False),
        sa.Column("revoked_at", TIMESTAMP),
    )


def create_bus_tables() -> None:
    op.create_table(
        "buses",
        build_primary_key(),
        sa.Column("number", sa.Text, nullable=False, unique=True),
        sa.Column("route_name", sa.Text, nullable=False),
        sa.Column("active", sa.Boolean, nullable=False),
    )
    op.create_table(
        "assignments",
        build_primary_key(),
        build_foreign_key("bus_id", "buses", index=True),
        build_foreign_key("staff_id", "staff", index=True),
        sa.Column("start_date", sa.Date, nullable=False),
        sa.Column("end_date", sa.Date),
        build_insertion_time("created_at"),
        sa.Column("ended_at", TIMESTAMP),
        sa.CheckConstraint("end_date >= start_date OR ended_at IS NOT NULL", name="date_order"),
    )


def create_student_tables() -> None:
    op.create_table(
        "students",
        build_primary_key(),
        sa.Column("roster_ref", sa.Text, nullable=False, unique=True),
        sa.Column("full_name", sa.Text, nullable=False),
        build_foreign_key("bus_id", "buses", index=True),
        sa.Column("active", sa.Boolean, nullable=False),
    )
    op.create_table(
        "bus_memberships",
        build_primary_key(),
        build_foreign_key("student_id", "students", index=True),
        build_foreign_key("bus_id", "buses", index=True),
        sa.Column("start_date", sa.Date, nullable=False),
        sa.Column("end_date", sa.Date),
        sa.CheckConstraint("end_date >= start_date", name="date_order"),
        postgresql.ExcludeConstraint(
            (sa.text("(student_id::text)"), "="),
            (sa.text("daterange(start_date, end_date, '[]')"), "&&"),
            name="ex_bus_memberships_overlap",
        ),
    )
    op.create_table(
        "inactive_periods",
        build_primary_key(),
        build_foreign_key("student_id", "students", index=True),
        build_insertion_time("started_at"),
        sa.Column("ended_at", TIMESTAMP),
    )
    create_partial_unique_index(
        "uq_inactive_periods_open_student", "inactive_periods", ["student_id"], "ended_at IS NULL"
    )


def create_card_tables() -> None:
    op.create_table(
        "cards",
        build_primary_key(),
        sa.Column("uid", sa.Text, nullable=False, unique=True),
        sa.Column("label", sa.Text),
        build_foreign_key("registered_by", "staff"),
        build_insertion_time("created_at"),
        sa.Column("retired_at", TIMESTAMP),
    )
    op.create_table(
        "card_links",
        build_primary_key(),
        build_foreign_key("card_id", "cards", index=True),
        build_foreign_key("student_id", "students"),
        build_insertion_time("linked_at"),
        sa.Column("unlinked_at", TIMESTAMP),
    )
    is_open = "unlinked_at IS NULL"
    create_partial_unique_index("uq_card_links_open_card", "card_links", ["card_id"], is_open)
    create_partial_unique_index("uq_card_links_open_student", "card_links", ["student_id"], is_open)


def create_queue_item_table(table: str, *columns: sa.Column[Any]) -> None:
    op.create_table(
        table,
        build_primary_key(),
        build_foreign_key("bus_id", "buses"),
        sa.Column("service_date", sa.Date, nullable=False),
        sa.Column("trip", ENUM_VALUE, nullable=False),
        build_foreign_key("staff_id", "staff"),
        build_foreign_key("uploaded_by", "staff"),
        build_insertion_time("received_at"),
        *columns,
    )
    op.create_index(None, table, ["bus_id", "service_date", "trip"])


def create_scan_tables() -> None:
    create_queue_item_table(
        "scans",
        sa.Column("client_id", sa.Text, nullable=False),
        sa.Column("card_uid", sa.Text),
        build_foreign_key("student_id", "students", nullable=True),
        sa.Column("action", ENUM_VALUE, nullable=False),
        sa.Column("source", ENUM_VALUE, nullable=False),
        sa.Column("scanned_at", TIMESTAMP, nullable=False),
        sa.Column("occurred_at", TIMESTAMP, nullable=False),
        sa.Column("status", ENUM_VALUE, nullable=False),
        sa.Column("reason_code", ENUM_VALUE),
        sa.Column("voided_at", TIMESTAMP),
        build_foreign_key("voided_by", "staff", nullable=True),
    )
    op.create_index(None, "scans", ["student_id", "service_date"])
    create_partial_unique_index(
        "uq_scans_accepted_board",
        "scans",
        ["student_id", "service_date", "trip"],
        "action = 'board' AND status = 'accepted' AND voided_at IS NULL",
    )
    create_queue_item_table(
        "trip_completions", sa.Column("completed_at", TIMESTAMP, nullable=False)
    )


def create_import_table() -> None:
    op.create_table(
        "import_jobs",
        build_primary_key(),
        sa.Column("kind", ENUM_VALUE, nullable=False),
        sa.Column("file_name", sa.Text, nullable=False),
        sa.Column("rows_total", sa.Integer, nullable=False),
        sa.Column("created_count", sa.Integer, nullable=False),
        sa.Column("skipped_count", sa.Integer, nullable=False),
        sa.Column("errors", postgresql.JSONB, nullable=False),
        build_foreign_key("imported_by", "staff"),
        build_insertion_time("imported_at"),
    )
