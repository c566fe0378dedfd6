from covewatch.errors import NotFoundError


class DepthChartNotFoundError(NotFoundError):
    code = "depth_chart_not_found"
    message = "There’s no depth chart for this lake yet."
