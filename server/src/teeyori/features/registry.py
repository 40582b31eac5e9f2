"""Every feature's router, socket handlers and jobs."""

from teeyori.features.accounts import jobs as account_jobs
from teeyori.features.accounts.router import router as accounts_router
from teeyori.features.auth import jobs as auth_jobs
from teeyori.features.auth import sockets as auth_sockets
from teeyori.features.auth.router import router as auth_router
from teeyori.features.availability import jobs as availability_jobs
from teeyori.features.availability.router import router as availability_router
from teeyori.features.billing import jobs as billing_jobs
from teeyori.features.billing.router import router as billing_router
from teeyori.features.candidates.router import router as candidates_router
from teeyori.features.chat import sockets as chat_sockets
from teeyori.features.chat.router import router as chat_router
from teeyori.features.feed.router import router as feed_router
from teeyori.features.health.router import router as health_router
from teeyori.features.likes import jobs as like_jobs
from teeyori.features.likes.router import router as likes_router
from teeyori.features.matches.router import router as matches_router
from teeyori.features.media import jobs as media_jobs
from teeyori.features.media.router import router as media_router
from teeyori.features.moderation.router import router as moderation_router
from teeyori.features.notifications.router import router as notifications_router
from teeyori.features.profiles.router import router as profiles_router
from teeyori.features.rounds import jobs as round_jobs
from teeyori.features.rounds.router import router as rounds_router
from teeyori.features.safety import jobs as safety_jobs
from teeyori.features.safety.router import router as safety_router
from teeyori.features.verification.router import router as verification_router

ROUTERS = [
    accounts_router,
    auth_router,
    availability_router,
    billing_router,
    candidates_router,
    chat_router,
    feed_router,
    health_router,
    likes_router,
    matches_router,
    media_router,
    moderation_router,
    notifications_router,
    profiles_router,
    rounds_router,
    safety_router,
    verification_router,
]

SOCKET_HANDLER_REGISTRARS = [
    auth_sockets.register_socket_handlers,
    chat_sockets.register_socket_handlers,
]

JOBS = [
    *account_jobs.JOBS,
    *auth_jobs.JOBS,
    *availability_jobs.JOBS,
    *billing_jobs.JOBS,
    *like_jobs.JOBS,
    *media_jobs.JOBS,
    *round_jobs.JOBS,
    *safety_jobs.JOBS,
]
