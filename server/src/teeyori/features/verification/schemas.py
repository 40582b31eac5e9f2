from datetime import datetime

from teeyori.core.schemas import RequestModel, ResponseModel
from teeyori.features.media.schemas import UploadKey
from teeyori.models.profiles import VerificationState
from teeyori.models.verification import RejectionReason


class VerificationSubmission(RequestModel):
    doc_key: UploadKey
    selfie_key: UploadKey


class VerificationStatus(ResponseModel):
    state: VerificationState
    reason: RejectionReason | None = None
    submitted_at: datetime | None = None
