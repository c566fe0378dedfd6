import gc
import os

# Both lines must run before the plugins import the app. Idle BLAS threads spin on the cores of the other workers.
os.environ.setdefault("OPENBLAS_NUM_THREADS", "1")
gc.set_threshold(20_000)

pytest_plugins = [
    "tests.fixtures.app",
    "tests.fixtures.clients",
    "tests.fixtures.database",
    "tests.fixtures.environment",
    "tests.fixtures.providers",
    "tests.fixtures.records",
]


def pytest_collection_finish():
    # Otherwise each full garbage collection traverses all imported modules and collected tests.
    gc.freeze()
