from covewatch.errors import ConflictError, ServiceUnavailableError


class PushNotConfiguredError(ServiceUnavailableError):
    code = "push_not_configured"
    message = "Hazard alerts aren’t available yet."


class PushUnavailableError(ServiceUnavailableError):
    code = "push_unavailable"
    message = "We couldn’t set up alerts on this phone. Try again in a moment."


class AlertsNotEnabledError(ConflictError):
    code = "alerts_not_enabled"
    message = "Turn on hazard alerts first."
