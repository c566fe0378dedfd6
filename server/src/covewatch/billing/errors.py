from covewatch.errors import ConflictError, ForbiddenError, ServiceUnavailableError


class BillingNotConfiguredError(ServiceUnavailableError):
    code = "billing_not_configured"
    message = "Subscriptions aren’t available yet."


class ProRequiredError(ForbiddenError):
    code = "pro_required"
    message = "This needs Covewatch Pro."


class AlreadySubscribedError(ConflictError):
    code = "already_subscribed"
    message = "You already have Covewatch Pro."


class NoSubscriptionError(ConflictError):
    code = "no_subscription"
    message = "You don’t have a subscription to manage."


class InvalidSignatureError(ForbiddenError):
    """Only the operator's billing service reads these messages."""

    code = "invalid_signature"
