"""Writes small files in the formats that the importers read."""

import json
import zipfile

import numpy as np
import pyogrio
import shapely
from pyproj import Transformer
from shapely.geometry import mapping


def write_text_file(path, text):
    path.write_bytes(text.encode())
    return path


def write_geojson(directory, *features):
    """Each feature is a pair of a geometry (shapely, a GeoJSON dictionary or None) and its properties."""
    collection = {
        "type": "FeatureCollection",
        "features": [
            {"type": "Feature", "geometry": geometry, "properties": properties} for geometry, properties in features
        ],
    }
    return write_text_file(directory / "features.geojson", json.dumps(collection, default=mapping))


def write_dataset(path, geometry, *, name="Trout Lake", crs="EPSG:4326", **write_options):
    """Write one feature in the format of the suffix of `path`, converting `geometry` from WGS 84 to `crs`."""
    transformer = Transformer.from_crs("EPSG:4326", crs, always_xy=True)
    projected = shapely.transform(geometry, transformer.transform, include_z=None, interleaved=False)
    pyogrio.raw.write(
        str(path),
        geometry=shapely.to_wkb([projected]),
        field_data=[np.array([name], dtype=object)],
        fields=["Name"],
        geometry_type=geometry.geom_type + (" Z" if geometry.has_z else ""),
        crs=crs,
        **write_options,
    )
    return path


def write_zip(path, contents_by_member_name):
    with zipfile.ZipFile(path, "w") as archive:
        for member_name, content in contents_by_member_name.items():
            archive.writestr(member_name, content)
    return path


def read_shapefile_members(path, *, prefix=""):
    return {f"{prefix}{member.name}": member.read_bytes() for member in path.parent.glob(f"{path.stem}.*")}


def write_gpx(directory, body):
    document = f'<gpx version="1.1" creator="test" xmlns="http://www.topografix.com/GPX/1/1">{body}</gpx>'
    return write_text_file(directory / "waypoints.gpx", f'<?xml version="1.0"?>{document}')
