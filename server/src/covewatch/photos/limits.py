MAX_PHOTO_SIZE_MB = 15
MAX_PHOTO_SIZE_BYTES = MAX_PHOTO_SIZE_MB * 1024 * 1024
MAX_JPEG_MEGAPIXELS = 60
# A PNG cannot be decoded at a reduced resolution, and one of 60 megapixels needs over 500 MB of memory.
MAX_PNG_MEGAPIXELS = 16
