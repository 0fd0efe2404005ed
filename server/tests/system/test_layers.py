"""Imports run downward only, and never into dev/."""

import ast

from dev.context import SERVER_DIRECTORY

# From the lowest layer up. Packages of one layer may import each other.
LAYERS = [
    {"core"},
    {"rules"},
    {"letter"},
    {"accounts", "firms", "cases", "documents"},
    {"analysis", "chat", "handover", "reports"},
    {"case_view", "legal", "export", "deletion", "notifications"},
    {"routers", "admin", "commands"},
    {"main", "worker", "models", "__main__", "__init__"},
]
LAYER_INDEXES = {package: index for index, packages in enumerate(LAYERS) for package in packages}
PACKAGE_DIRECTORY = SERVER_DIRECTORY / "dreiwochen"


def list_imports():
    """Yield the importing top-level package and the imported module's name parts."""
    for path in PACKAGE_DIRECTORY.rglob("*.py"):
        package = path.relative_to(PACKAGE_DIRECTORY).parts[0].removesuffix(".py")
        for node in ast.walk(ast.parse(path.read_text(encoding="utf-8"))):
            if isinstance(node, ast.Import | ast.ImportFrom):
                prefix = [node.module] if isinstance(node, ast.ImportFrom) else []
                yield from ((package, ".".join([*prefix, alias.name]).split(".")) for alias in node.names)


def test_no_package_imports_a_higher_layer():
    upward_imports = {
        (package, parts[1])
        for package, parts in list_imports()
        if parts[0] == "dreiwochen" and LAYER_INDEXES[parts[1]] > LAYER_INDEXES[package]
    }

    assert upward_imports == set()


def test_product_imports_no_development_code():
    assert {
        package for package, parts in list_imports() if parts[0] in ("dev", "tests", "benchmarks")
    } == set()


def test_rules_and_letter_use_no_database():
    database_users = {package for package, parts in list_imports() if parts[0] in ("sqlalchemy", "psycopg")}

    assert not database_users & {"rules", "letter"}
