from datetime import timedelta

from teeyori.core.scheduler import Job, run_scheduler
from tests.support.waiting import wait_until


def test_job_runs_at_start_with_the_context(context):
    received_contexts = []

    def record_context(job_context):
        received_contexts.append(job_context)

    with run_scheduler(context, [Job(record_context, interval=timedelta(days=1))]):
        wait_until(lambda: received_contexts, "the first run")

    assert received_contexts == [context]


def test_failed_job_runs_again_after_its_interval(context):
    outcomes = []

    def fail_once(_context):
        if not outcomes:
            outcomes.append("failure")
            raise RuntimeError
        outcomes.append("success")

    with run_scheduler(context, [Job(fail_once, interval=timedelta(milliseconds=10))]):
        wait_until(lambda: len(outcomes) >= 2, "the second run")

    assert outcomes[:2] == ["failure", "success"]
