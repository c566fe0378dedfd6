from shapely import LineString

from covewatch.bathymetry.contours import list_contours
from tests.bathymetry.factories import build_circle


async def test_lists_one_line_for_each_depth(session, chart):
    assert [contour.depth_ft for contour in await list_contours(session, chart=chart)] == [3, 5, 10, 15, 20, 30]


async def test_line_follows_its_depth(session, chart):
    *_, contour = await list_contours(session, chart=chart)

    assert (build_circle(28) - build_circle(21)).contains(LineString(contour.coordinates))


async def test_lines_fit_the_vertex_budget(session, chart):
    contours = await list_contours(session, chart=chart, vertex_budget=110)

    assert len(contours) == 6
    assert sum(len(contour.coordinates) for contour in contours) <= 110


async def test_deepest_lines_are_omitted_first(session, chart):
    contours = await list_contours(session, chart=chart, vertex_budget=17)

    assert [contour.depth_ft for contour in contours] == [3]
