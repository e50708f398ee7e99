from datetime import date

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, or_
from sqlalchemy.orm import Mapped


class DateRangeMixin:
    """An inclusive range of dates, which has no end while `end_date` is null."""

    start_date: Mapped[date]
    end_date: Mapped[date | None]

    def includes_date(self, service_date: date) -> bool:
        return self.start_date <= service_date <= (self.end_date or date.max)

    @classmethod
    def covers_date(cls, service_date: date | SQLColumnExpression[date]) -> ColumnElement[bool]:
        """The SQL form of `includes_date`."""
        return and_(cls.start_date <= service_date, cls.ends_on_or_after(service_date))

    @classmethod
    def ends_on_or_after(
        cls, service_date: date | SQLColumnExpression[date]
    ) -> ColumnElement[bool]:
        return or_(cls.end_date.is_(None), cls.end_date >= service_date)
