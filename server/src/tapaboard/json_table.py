"""Passes any number of rows to a statement that is built and prepared only once."""

from typing import Any

from sqlalchemy import JSON, TableValuedAlias, bindparam, column, func
from sqlalchemy.orm import InstrumentedAttribute


def build_json_table(name: str, *attributes: InstrumentedAttribute[Any]) -> TableValuedAlias:
    """Return a table with the columns of `attributes`, read from the parameter `name`.

    The parameter's value is a list of dictionaries. PostgreSQL plans for 100 rows whatever its
    length, and would read whole tables for a join or an EXISTS. Use scalar or lateral subqueries.
    """
    columns = [column(attribute.key, attribute.type) for attribute in attributes]
    records = func.json_to_recordset(bindparam(name, type_=JSON))
    return records.table_valued(*columns).render_derived(name=name, with_types=True)
