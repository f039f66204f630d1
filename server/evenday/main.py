"""Entry point of `uvicorn evenday.main:app`."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from evenday.api import build_api
from evenday.audio.storage import MAX_UPLOAD_BYTES
from evenday.core.body_limit import BodyLimitMiddleware
from evenday.core.cache_control import NoStoreMiddleware
from evenday.core.logging import configure_logging
from evenday.core.settings import get_settings


def create_app() -> FastAPI:
    settings = get_settings()
    configure_logging()
    app = build_api()
    app.add_middleware(BodyLimitMiddleware, max_bytes_by_upload_path={"/audio": MAX_UPLOAD_BYTES})
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    return app


app = create_app()
