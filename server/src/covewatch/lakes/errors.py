from covewatch.errors import NotFoundError


class LakeNotFoundError(NotFoundError):
    code = "lake_not_found"
    message = "We couldn’t find that lake."
