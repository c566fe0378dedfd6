MAX_PHOTO_SIZE_MB = 15
MAX_PHOTO_SIZE_BYTES = MAX_PHOTO_SIZE_MB * 1024 * 1024
MAX_JPEG_MEGAPIXELS = 60
# The limits below keep one conversion within about 100 MB of memory.
# A PNG cannot be decoded at a reduced resolution, and takes 4 bytes a pixel.
MAX_PNG_MEGAPIXELS = 16
# The decoder holds every coefficient of a JPEG with several scans: up to 8 bytes a pixel, besides the image.
MAX_PROGRESSIVE_JPEG_MEGAPIXELS = 6
# Longer than a phone's panorama. The resampling kernel and the overlap of strips grow with the longer side.
MAX_SIDE_PIXELS = 20_000
