from http import HTTPStatus

from fastapi import APIRouter

from covewatch.alerts import device_tokens, service
from covewatch.alerts.errors import PushNotConfiguredError
from covewatch.alerts.schemas import AlertPositionUpdate, AlertSettings, AlertSettingsUpdate, DeviceTokenCreate
from covewatch.alerts.sender import PushToken
from covewatch.api.dependencies import NowDep, ProvidersDep
from covewatch.api.sessions import SessionDep
from covewatch.auth.dependencies import AuthenticationDep

router = APIRouter(prefix="/me", tags=["alerts"])


@router.get("/alert-settings")
async def get_alert_settings(authentication: AuthenticationDep, session: SessionDep) -> AlertSettings:
    """A phone gets alerts once they are enabled, it has registered a token and the user has a position."""
    return await service.get_alert_settings(session, authentication=authentication)


@router.put("/alert-settings")
async def update_alert_settings(
    body: AlertSettingsUpdate, authentication: AuthenticationDep, session: SessionDep, providers: ProvidersDep
) -> AlertSettings:
    """Opting out erases the position. Errors of opting in: 503 `push_not_configured`."""
    if not body.is_enabled:
        await service.disable_alerts(session, user_id=authentication.user.id)
    elif providers.push_sender is None:
        raise PushNotConfiguredError
    else:
        await service.enable_alerts(session, user_id=authentication.user.id)
    return await service.get_alert_settings(session, authentication=authentication)


@router.put("/alert-position")
async def update_alert_position(
    body: AlertPositionUpdate, authentication: AuthenticationDep, session: SessionDep, now: NowDep
) -> AlertSettings:
    """Ignores a position that is not on a lake or is older than the stored one. Errors: 409 `alerts_not_enabled`."""
    await service.update_position(session, user_id=authentication.user.id, position=body, now=now)
    return await service.get_alert_settings(session, authentication=authentication)


@router.post("/device-tokens", status_code=HTTPStatus.NO_CONTENT)
async def register_device_token(
    body: DeviceTokenCreate, authentication: AuthenticationDep, session: SessionDep, providers: ProvidersDep
) -> None:
    """Sets the session's token, which ends with the session. Errors: 503 `push_not_configured`, `push_unavailable`."""
    if providers.push_sender is None:
        raise PushNotConfiguredError
    push_token = PushToken(user_id=authentication.user.id, token=body.token, platform=body.platform)
    await device_tokens.register_device_token(
        session, push_sender=providers.push_sender, session_id=authentication.session_id, push_token=push_token
    )


@router.delete("/device-tokens/current", status_code=HTTPStatus.NO_CONTENT)
async def delete_current_device_token(authentication: AuthenticationDep, session: SessionDep) -> None:
    """Stops alerts on this phone only. Signing out does the same."""
    await device_tokens.delete_device_token(session, session_id=authentication.session_id)
