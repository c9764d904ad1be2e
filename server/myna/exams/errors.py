from http import HTTPStatus

from myna.errors import ApiError


class StageNotOpenError(ApiError):
    status_code = HTTPStatus.CONFLICT
    code = "exam_stage_not_open"


class AttemptNotScoredError(ApiError):
    status_code = HTTPStatus.CONFLICT
    code = "exam_not_scored"
