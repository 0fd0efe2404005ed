"""Imports every model, so that Base.metadata describes the whole schema."""

from dreiwochen.accounts import models as account_models
from dreiwochen.admin import models as admin_models
from dreiwochen.analysis import models as analysis_models
from dreiwochen.cases import models as case_models
from dreiwochen.chat import models as chat_models
from dreiwochen.core.database import Base
from dreiwochen.deletion import models as deletion_models
from dreiwochen.documents import models as document_models
from dreiwochen.firms import models as firm_models
from dreiwochen.handover import models as handover_models
from dreiwochen.notifications import models as notification_models
from dreiwochen.reports import models as report_models

__all__ = [
    "Base",
    "account_models",
    "admin_models",
    "analysis_models",
    "case_models",
    "chat_models",
    "deletion_models",
    "document_models",
    "firm_models",
    "handover_models",
    "notification_models",
    "report_models",
]
