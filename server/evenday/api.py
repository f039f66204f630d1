from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, Depends, FastAPI
from pydantic.alias_generators import to_camel

from evenday.auth.dependencies import get_current_session
from evenday.core.database import dispose_engines
from evenday.core.discovery import import_feature_modules
from evenday.core.errors import ErrorResponse, register_error_handlers


@asynccontextmanager
async def manage_lifespan(_app: FastAPI) -> AsyncIterator[None]:
    yield
    await dispose_engines()


def build_api() -> FastAPI:
    """Mount the routers of every feature package. Reads no settings.

    A package's `router.py` exports `router`, whose routes require a session, `public_router`,
    or both.
    """
    app = FastAPI(
        title="Evenday",
        version="1.0.0",
        lifespan=manage_lifespan,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
        generate_unique_id_function=lambda route: to_camel(route.name),
        # The interactive documentation pages load scripts from a third-party host.
        docs=None,
    )
    private_router = APIRouter(dependencies=[Depends(get_current_session)])
    for module in import_feature_modules("router"):
        if hasattr(module, "public_router"):
            app.include_router(module.public_router)
        if hasattr(module, "router"):
            private_router.include_router(module.router)
    app.include_router(private_router)
    register_error_handlers(app)
    return app
