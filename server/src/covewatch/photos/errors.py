from covewatch.errors import InvalidInputError, NotFoundError, PayloadTooLargeError
from covewatch.photos.limits import MAX_JPEG_MEGAPIXELS, MAX_PHOTO_SIZE_MB


class PhotoNotFoundError(NotFoundError):
    code = "photo_not_found"
    message = "This photo isn’t available."


class InvalidPhotoError(InvalidInputError):
    code = "invalid_photo"
    message = "We couldn’t read that photo. Choose another JPEG or PNG."


class PhotoTooLargeError(PayloadTooLargeError):
    code = "photo_too_large"
    message = f"Choose a photo of {MAX_PHOTO_SIZE_MB} MB or less."


class PhotoResolutionError(InvalidInputError):
    code = "photo_resolution_too_high"
    message = f"Choose a photo of {MAX_JPEG_MEGAPIXELS} megapixels or less."
