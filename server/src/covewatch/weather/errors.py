from covewatch.errors import ServiceUnavailableError


class ForecastUnavailableError(ServiceUnavailableError):
    code = "forecast_unavailable"
    message = "Forecast unavailable \N{EN DASH} check official sources"
