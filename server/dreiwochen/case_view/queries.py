from sqlalchemy import bindparam, case, func, select

from dreiwochen.analysis.models import Analysis
from dreiwochen.cases.models import Case
from dreiwochen.chat.read_markers import select_unread_count
from dreiwochen.core.pagination import PagedQuery
from dreiwochen.documents.models import Page
from dreiwochen.firms.models import Firm

FIRM_NAME = select(Firm.name).where(Firm.id == Case.accepted_firm_id).scalar_subquery()
FIRM_COUNT = case(
    (Case.status == "handed_over", func.count_region_firms(Case.region, Case.excluded_firm_ids))
)
SELECT_CASE_ROWS = (
    select(
        Case,
        Analysis,
        FIRM_NAME.label("firm_name"),
        FIRM_COUNT.label("firm_count"),
        select_unread_count(bindparam("reader_role"), Case.id).label("unread_count"),
    )
    .outerjoin(Analysis)
    # A transition changes the row behind the session's back.
    .execution_options(populate_existing=True)
)
SELECT_CASE_ROW = SELECT_CASE_ROWS.where(Case.id == bindparam("case_id"))
CASE_ROWS = PagedQuery(SELECT_CASE_ROWS, (Case.created_at, Case.id), is_descending=True)

SELECT_PAGES = select(Page).where(Page.case_id.in_(bindparam("case_ids"))).order_by(Page.position)
