from io import BytesIO

from PIL import ExifTags, Image

ORIENTATION_ROTATE_CLOCKWISE = 6


def encode_image(image, image_format, **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def decode_image(content):
    return Image.open(BytesIO(content))


def build_jpeg(*, size=(640, 480), color="teal"):
    return encode_image(Image.new("RGB", size, color), "JPEG")


def build_camera_jpeg():
    """A 480 x 640 portrait with a white upper half, stored on its side with GPS EXIF, XMP and a comment."""
    image = Image.new("RGB", (640, 480), "black")
    image.paste("white", (0, 0, 320, 480))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ORIENTATION_ROTATE_CLOCKWISE
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N", ExifTags.GPS.GPSLatitude: (45.0, 1.0, 2.0)}
    return encode_image(image, "JPEG", exif=exif, xmp=b"<gps>45.017</gps>", comment="Taken at home")
