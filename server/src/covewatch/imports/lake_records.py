"""Turns polygon features into named, valid shorelines."""

from dataclasses import dataclass, replace

import shapely
from scipy.cluster.hierarchy import DisjointSet
from shapely import MultiPolygon

from covewatch.imports.errors import ImportFileError
from covewatch.imports.features import Feature, FeatureSet
from covewatch.imports.fields import format_fields, require_field
from covewatch.imports.report import Diagnostic, ImportReport
from covewatch.lakes.geometry import extract_polygons
from covewatch.lakes.names import normalize_name

NAME_FIELDS = ("name", "gnis_name", "lake_name", "tags.name")
UNNAMED_LAKE_NAME = "Unnamed lake"


@dataclass(frozen=True)
class LakeRecord:
    label: str
    name: str
    shoreline: MultiPolygon


def build_lake_records(
    feature_set: FeatureSet, *, name: str | None, name_field: str | None, report: ImportReport
) -> list[LakeRecord]:
    """With `name`, merge all features into one lake. Otherwise merge only those that touch and share a name."""
    features = _repair_polygons(feature_set.features, report)
    if not features:
        raise ImportFileError(
            f"No polygons to import ({report.skipped[0]}); check FILE and --where, or use import-hazards for points"
        )
    if name is not None:
        return [_merge_features(features, name)]

    name_field = _select_name_field(feature_set, name_field)
    return [
        _merge_features(sections, sections[0].attributes.get(name_field, UNNAMED_LAKE_NAME))
        for sections in _group_sections(features, name_field)
    ]


def _select_name_field(feature_set: FeatureSet, requested_name: str | None) -> str:
    if requested_name is not None:
        return require_field(feature_set.field_names, requested_name, flag="--name-field")
    if name_field := feature_set.find_populated_field(NAME_FIELDS):
        return name_field
    raise ImportFileError(
        f"No lake name found; pass --name, or --name-field with one of: {format_fields(feature_set.field_names)}"
    )


def _repair_polygons(features: list[Feature], report: ImportReport) -> list[Feature]:
    repaired_features = []
    for feature in features:
        polygons = MultiPolygon(extract_polygons(feature.geometry))
        # The default method would turn water that two parts both cover into an island.
        geometry = (
            polygons if polygons.is_valid else shapely.make_valid(polygons, method="structure", keep_collapsed=False)
        )
        if geometry.is_empty:
            report.skipped.append(Diagnostic(feature.label, f"the {feature.geometry.geom_type} encloses no area"))
        else:
            repaired_features.append(replace(feature, geometry=geometry))
    return repaired_features


def _group_sections(features: list[Feature], name_field: str) -> list[list[Feature]]:
    names = [normalize_name(feature.attributes.get(name_field, "")) for feature in features]
    geometries = [feature.geometry for feature in features]
    groups = DisjointSet(range(len(features)))
    for index, other_index in shapely.STRtree(geometries).query(geometries, predicate="intersects").T.tolist():
        if names[index] and names[index] == names[other_index]:
            groups.merge(index, other_index)
    return [[features[index] for index in sorted(group)] for group in groups.subsets()]


def _merge_features(features: list[Feature], name: str) -> LakeRecord:
    # The normal form makes equal shorelines compare equal, whatever their ring order and direction in the file.
    shoreline = shapely.union_all([feature.geometry for feature in features]).normalize()
    return LakeRecord(label=features[0].label, name=name, shoreline=MultiPolygon(extract_polygons(shoreline)))
