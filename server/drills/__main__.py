"""`python -m drills NAME`: checks that `covewatch serve` survives a fault. Exits with 1 if it does not."""

import argparse
import asyncio
import sys

from covewatch.errors import CovewatchError
from drills import crashes, limits
from drills.checklist import Checklist

DRILL_TIMEOUT_SECONDS = 400
DRILLS_BY_NAME = {"crashes": crashes.run_drill, "limits": limits.run_drill}


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m drills")
    parser.add_argument("name", choices=DRILLS_BY_NAME)
    run_drill = DRILLS_BY_NAME[parser.parse_args().name]
    checklist = Checklist()
    try:
        asyncio.run(asyncio.wait_for(run_drill(checklist), DRILL_TIMEOUT_SECONDS))
    except CovewatchError as error:
        sys.exit(f"Error: {error}")
    sys.exit(1 if checklist.has_failure else 0)


if __name__ == "__main__":
    main()
