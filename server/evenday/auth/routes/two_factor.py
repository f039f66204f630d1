from fastapi import APIRouter, Depends

from evenday.auth import two_factor
from evenday.auth.dependencies import CurrentUser
from evenday.auth.rate_limits import CODE_PER_ADDRESS
from evenday.auth.recovery_codes import count_recovery_codes
from evenday.auth.routes.sessions import build_signed_in_response
from evenday.auth.schemas import (
    BothFactorsRequest,
    RecoveryCodeList,
    SignedInResponse,
    TwoFactorSetup,
    TwoFactorStatus,
    VerifyTwoFactorRequest,
)
from evenday.core.database import DatabaseSession
from evenday.core.rate_limits import ClientAddress, enforce_rate_limit

public_router = APIRouter(prefix="/auth/2fa")
router = APIRouter(prefix="/auth/2fa")


async def limit_code_entry(address: ClientAddress) -> None:
    await enforce_rate_limit(CODE_PER_ADDRESS, address)


@public_router.post("/verify", dependencies=[Depends(limit_code_entry)])
async def verify_two_factor(
    request: VerifyTwoFactorRequest, database: DatabaseSession
) -> SignedInResponse:
    """A wrong code gets `invalid_credentials`; a used or expired challenge, `session_expired`."""
    user, session = await two_factor.complete_sign_in(database, request)
    return build_signed_in_response(user, session)


@router.get("")
async def get_two_factor_status(user: CurrentUser, database: DatabaseSession) -> TwoFactorStatus:
    return TwoFactorStatus(
        is_enabled=user.two_factor_enabled,
        recovery_code_count=await count_recovery_codes(database, user.id),
    )


@router.post("/setup")
async def start_two_factor_setup(user: CurrentUser, database: DatabaseSession) -> TwoFactorSetup:
    return await two_factor.start_setup(database, user)


@router.post("/enable", dependencies=[Depends(limit_code_entry)])
async def enable_two_factor(
    request: BothFactorsRequest, user: CurrentUser, database: DatabaseSession
) -> RecoveryCodeList:
    codes = await two_factor.enable_two_factor(database, user, request)
    return RecoveryCodeList(recovery_codes=codes)


@router.post("/recovery-codes", dependencies=[Depends(limit_code_entry)])
async def regenerate_recovery_codes(
    request: BothFactorsRequest, user: CurrentUser, database: DatabaseSession
) -> RecoveryCodeList:
    codes = await two_factor.regenerate_recovery_codes(database, user, request)
    return RecoveryCodeList(recovery_codes=codes)


@router.post("/disable", status_code=204, dependencies=[Depends(limit_code_entry)])
async def disable_two_factor(
    request: BothFactorsRequest, user: CurrentUser, database: DatabaseSession
) -> None:
    await two_factor.disable_two_factor(database, user, request)
