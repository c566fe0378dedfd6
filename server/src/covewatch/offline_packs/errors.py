from covewatch.errors import ConflictError


class OfflinePackChangedError(ConflictError):
    code = "offline_pack_changed"
    message = "This lake’s depth chart just changed. Start the download again."
