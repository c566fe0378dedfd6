import ast
from collections import defaultdict
from graphlib import CycleError, TopologicalSorter
from pathlib import Path

import covewatch

PACKAGE_DIRECTORY = Path(covewatch.__file__).parent
# The only imports against the direction of the others, as (importing module, imported package).
ALLOWED_REVERSE_IMPORTS = {
    # A new report triggers alerts, and stores the lake level.
    ("hazards/router.py", "alerts"),
    ("hazards/service.py", "levels"),
    # A lake's response has the URL and size of its depth tiles.
    ("lakes/service.py", "bathymetry"),
}
# It imports the adapter of each feature that receives it.
PROVIDERS_MODULE = "providers.py"


def list_imported_packages(path):
    module_names = [node.module for node in ast.walk(ast.parse(path.read_text())) if isinstance(node, ast.ImportFrom)]
    return {name.split(".")[1] for name in module_names if name.startswith("covewatch.")}


def build_package_graph():
    imports_by_package = defaultdict(set)
    for path in PACKAGE_DIRECTORY.rglob("*.py"):
        module = path.relative_to(PACKAGE_DIRECTORY).as_posix()
        package = module.split("/")[0].removesuffix(".py")
        for imported_package in list_imported_packages(path) - {package}:
            if module != PROVIDERS_MODULE and (module, imported_package) not in ALLOWED_REVERSE_IMPORTS:
                imports_by_package[package].add(imported_package)
    return imports_by_package


def find_cycle(graph):
    try:
        TopologicalSorter(graph).prepare()
    except CycleError as error:
        return error.args[1]
    return None


def test_imports_between_packages_have_no_cycle():
    assert find_cycle(build_package_graph()) is None
