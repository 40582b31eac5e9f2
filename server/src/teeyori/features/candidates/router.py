from typing import Annotated

from fastapi import APIRouter, Query

from teeyori.core.dependencies import AppContext
from teeyori.core.threads import get_database_executor, run_in_executor
from teeyori.features.candidates.schemas import CandidateList, CandidateQuery
from teeyori.features.candidates.service import rank_candidates
from teeyori.features.media.dependencies import CurrentViewer
from teeyori.features.profiles.loaders import load_public_profiles

router = APIRouter(tags=["candidates"])


@router.get("/candidates")
async def list_candidates(
    query: Annotated[CandidateQuery, Query()], viewer: CurrentViewer, context: AppContext
) -> CandidateList:
    """Return the top `limit` candidates in rank order.

    There is no cursor, because it would expose activity times. Likes and skips exclude
    candidates, so repeating the request returns the next ones.
    """

    def load_candidates() -> CandidateList:
        with context.database.begin_read() as session:
            candidate_ids = rank_candidates(session, viewer.id, query, viewer.now)
            profiles = load_public_profiles(session, viewer, candidate_ids)
        return CandidateList(items=list(profiles.values()))

    # Bounds the simultaneous searches, which would otherwise delay messages and other reads.
    executor = get_database_executor("ranking", context.database.engine.dialect.name)
    return await run_in_executor(executor, load_candidates)
