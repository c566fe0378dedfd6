from tests.bathymetry.conftest import chart, import_chart, lake, run_cli

__all__ = ["chart", "import_chart", "lake", "run_cli"]
