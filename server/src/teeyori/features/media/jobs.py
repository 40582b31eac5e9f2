from teeyori.core.scheduler import Job

JOBS: list[Job] = []
