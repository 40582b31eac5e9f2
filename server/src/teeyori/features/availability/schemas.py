from datetime import date

from teeyori.core.schemas import RequestModel, ResponseModel
from teeyori.models.availability import Slot


class AvailabilityRequest(RequestModel):
    slot: Slot


class AvailableDay(ResponseModel):
    day: date
    slot: Slot


class AvailableDayList(ResponseModel):
    items: list[AvailableDay]
