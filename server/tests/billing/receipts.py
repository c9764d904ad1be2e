from datetime import timedelta
from uuid import uuid4

from dev.stand_ins import FakeReceipt
from myna.clock import get_current_time


def build_receipt(is_trial=False, duration_days=30):
    return FakeReceipt(
        store="fake",
        transaction_id=str(uuid4()),
        plan="yearly",
        is_trial=is_trial,
        expires_at=get_current_time() + timedelta(days=duration_days),
    ).model_dump_json()
