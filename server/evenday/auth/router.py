from fastapi import APIRouter

from evenday.auth.routes import password_reset, sessions, two_factor

public_router = APIRouter(tags=["auth"])
public_router.include_router(sessions.public_router)
public_router.include_router(password_reset.public_router)
public_router.include_router(two_factor.public_router)

router = APIRouter(tags=["auth"])
router.include_router(sessions.router)
router.include_router(two_factor.router)
