from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import Uuid, bindparam, func, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Session

SELECT_FIRM_COUNT = select(
    func.count_region_firms(bindparam("region"), bindparam("excluded_firm_ids", type_=ARRAY(Uuid)))
)


def count_region_firms(session: Session, region: str, excluded_firm_ids: Iterable[UUID]) -> int:
    """Count the firms in `region` that have a verified lawyer."""
    parameters = {"region": region, "excluded_firm_ids": list(excluded_firm_ids)}
    firm_count: int = session.execute(SELECT_FIRM_COUNT, parameters).scalar_one()
    return firm_count
