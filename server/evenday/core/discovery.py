import importlib
import importlib.util
import pkgutil
from types import ModuleType

import evenday


def import_feature_modules(module_name: str) -> list[ModuleType]:
    """Import `evenday.<package>.<module_name>` from every package that has such a module."""
    names = [
        f"evenday.{package.name}.{module_name}"
        for package in pkgutil.iter_modules(evenday.__path__)
        if package.ispkg
    ]
    return [importlib.import_module(name) for name in names if importlib.util.find_spec(name)]
