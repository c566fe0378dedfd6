from covewatch.errors import CovewatchError


class ImportFileError(CovewatchError):
    """Nothing can be imported. The message is one line that names the cause and the option that fixes it."""


class InvalidValueError(CovewatchError):
    """One value of a row is unreadable or ambiguous. The rest of the file is unaffected."""
