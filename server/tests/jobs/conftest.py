import pytest

from covewatch.jobs.definitions import list_jobs
from covewatch.jobs.scheduler import run_job_if_due


@pytest.fixture
def run_job(settings, session_factory, providers):
    """Returns a function that runs one of the app's jobs by its name."""
    jobs_by_name = {job.name: job for job in list_jobs(settings)}
    return lambda name: run_job_if_due(jobs_by_name[name], session_factory, providers)
