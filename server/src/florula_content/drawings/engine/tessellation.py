"""Conversion of a model in pixel coordinates to depth-sorted, coloured triangles.

Fills and lines both become triangles, so that one rasteriser call paints a whole figure.
"""

from dataclasses import dataclass

import numpy as np

from florula_content.drawings.engine.mesh import BOUNDARY_EDGE, RIB_EDGE, Mesh, build_mesh
from florula_content.drawings.engine.model import Array, Model, Strokes, Surface
from florula_content.drawings.engine.shading import (
    compute_ink_colors,
    fade_with_distance,
    shade_colors,
)
from florula_content.drawings.engine.transforms import cross, normalize

# Agg dilates each triangle by half a pixel, so a sliver triangle is a line one pixel wide.
DILATION_WIDTH = 1.0
SLIVER_HALF_WIDTH = 0.02
MIN_DOUBLE_AREA = 1e-3
MIN_SEGMENT_LENGTH = 0.05
MERGED_OUTLINE_WIDTH = 2.3
RIB_OPACITY = 0.3
# Outlines reach their full opacity on instances of this area in square pixels.
FULL_INK_AREA = 900.0
MIN_INK_OPACITY = 0.66
HEAVY_INK_AREA = 9000.0
HEAVY_INK_WIDTH = 1.3
INK_DEPTH_BIAS = 0.6
INK_RANK_OFFSET = 0.9
# Grouped batches rank by depth, above every rank that comes from list order.
GROUP_RANK = 1e6


@dataclass(frozen=True)
class Triangles:
    corners: Array  # (n, 3, 2)
    colors: Array  # (n, 3, 4)
    depths: Array  # primary sort key
    ranks: Array  # secondary sort key


def tessellate(model: Model) -> tuple[Array, Array]:
    """Return the corners and RGBA colours of all triangles in paint order."""
    first_ranks = np.cumsum([0, *(len(batch.points) for batch in model)]).tolist()
    ranked = list(zip(model, first_ranks, strict=False))
    surfaces = [(batch, rank) for batch, rank in ranked if isinstance(batch, Surface)]
    strokes = [(batch, rank) for batch, rank in ranked if isinstance(batch, Strokes)]
    parts = _tessellate_strokes(strokes) if strokes else []
    if surfaces:
        mesh = build_mesh([batch for batch, _ in surfaces], [rank for _, rank in surfaces])
        parts += _tessellate_mesh(mesh)
    order = np.lexsort(
        (
            np.concatenate([part.ranks for part in parts]),
            np.concatenate([part.depths for part in parts]).round(4),
        )
    )
    return (
        np.concatenate([part.corners for part in parts]).take(order, axis=0),
        np.concatenate([part.colors for part in parts]).take(order, axis=0),
    )


def _tessellate_mesh(mesh: Mesh) -> list[Triangles]:
    a, b, c, d = mesh.vertices.take(mesh.quads.T, axis=0)
    normals = cross(c - a, d - b)
    centre_depths = (a[:, 2] + b[:, 2] + c[:, 2] + d[:, 2]) / 4
    nearest_depths = np.maximum(np.maximum(a[:, 2], b[:, 2]), np.maximum(c[:, 2], d[:, 2]))
    return _fill_quads(mesh, normals, centre_depths) + _ink_edges(mesh, normals, nearest_depths)


def _fill_quads(mesh: Mesh, normals: Array, centre_depths: Array) -> list[Triangles]:
    is_back = normals[:, 2] < 0
    visible = np.flatnonzero(~is_back | (mesh.is_closed[mesh.quad_instances] == 0))
    instances, depths = mesh.quad_instances[visible], centre_depths[visible]
    # Each vertex has a front and a back entry; only the entries in use are shaded.
    vertex_count = len(mesh.vertices)
    entries = mesh.quads[visible] + is_back[visible, None] * vertex_count
    is_used = np.zeros(2 * vertex_count, dtype=bool)
    is_used[entries] = True
    used = np.flatnonzero(is_used)
    vertices = used % vertex_count
    vertex_normals = np.column_stack(
        [np.bincount(mesh.quads.ravel(), axis.repeat(4), vertex_count) for axis in normals.T]
    )
    gloss = np.zeros(vertex_count)
    gloss[mesh.quads] = mesh.gloss[mesh.quad_instances, None]
    shaded = shade_colors(
        np.concatenate([mesh.colors, mesh.back_colors]).take(used, axis=0),
        normalize(vertex_normals.take(vertices, axis=0))
        * np.where(used == vertices, 1, -1)[:, None],
        gloss[vertices],
    )
    colors = np.ones((2 * vertex_count, 4))
    colors[used, :3] = fade_with_distance(shaded, mesh.vertices[vertices, 2])
    anchors = mesh.anchor_depths[instances]
    ranks = mesh.ranks[instances] + 0.4 + np.arctan(depths / 200) / 4
    ranks = np.where(mesh.is_grouped[instances], GROUP_RANK + depths, ranks)
    depths = np.where(np.isnan(anchors), depths, anchors)
    positions = np.tile(mesh.vertices[:, :2], (2, 1))
    parts = []
    for corner_indices in ([0, 1, 2], [0, 2, 3]):
        indices = entries[:, corner_indices]
        corners = positions.take(indices, axis=0)
        u, v = corners[:, 1] - corners[:, 0], corners[:, 2] - corners[:, 0]
        keep = np.abs(u[:, 0] * v[:, 1] - u[:, 1] * v[:, 0]) > MIN_DOUBLE_AREA
        corner_colors = colors.take(indices[keep], axis=0)
        parts.append(Triangles(corners[keep], corner_colors, depths[keep], ranks[keep]))
    return parts


def _ink_edges(mesh: Mesh, normals: Array, nearest_depths: Array) -> list[Triangles]:
    is_front = normals[:, 2] > 0
    is_visible = is_front | (mesh.is_closed[mesh.quad_instances] == 0)
    _, _, first_quad, second_quad, kind = mesh.edges.T
    is_contour = (is_front[first_quad] != is_front[second_quad]) | (kind == BOUNDARY_EDGE)
    is_rib = (kind == RIB_EDGE) & is_visible[first_quad]
    drawn = np.flatnonzero(is_contour | is_rib)
    start, end, first_quad, second_quad, _ = mesh.edges[drawn].T
    is_contour = is_contour[drawn]
    instances = mesh.quad_instances[first_quad]
    areas = np.bincount(mesh.quad_instances, np.abs(normals[:, 2])) / 2
    weights = np.clip(np.sqrt(areas / FULL_INK_AREA), MIN_INK_OPACITY, 1)[instances]
    opacities = mesh.ink[instances] * np.where(is_contour, weights, RIB_OPACITY * weights)
    colors = fade_with_distance(compute_ink_colors(mesh.colors[start]), mesh.vertices[start, 2])
    anchors = mesh.anchor_depths[instances]
    depths = np.maximum(nearest_depths[first_quad], nearest_depths[second_quad]) + INK_DEPTH_BIAS
    ranks = np.where(
        mesh.is_grouped[instances], GROUP_RANK + depths, mesh.ranks[instances] + INK_RANK_OFFSET
    )
    is_underlay = (mesh.is_merged[instances] > 0) & is_contour
    is_heavy = is_contour & (areas[instances] > HEAVY_INK_AREA)
    widths = np.where(is_heavy, HEAVY_INK_WIDTH, DILATION_WIDTH)
    return _tessellate_segments(
        mesh.vertices[start, :2],
        mesh.vertices[end, :2],
        np.column_stack([colors, opacities]),
        np.where(is_underlay, MERGED_OUTLINE_WIDTH, widths),
        np.where(np.isnan(anchors), depths, anchors),
        np.where(is_underlay, -1, ranks),
    )


def _tessellate_strokes(ranked_strokes: list[tuple[Strokes, int]]) -> list[Triangles]:
    starts, ends, anchors, styles = [], [], [], []
    for strokes, first_rank in ranked_strokes:
        count, sample_count, _ = strokes.points.shape
        starts.append(strokes.points[:, :-1].reshape(-1, 3))
        ends.append(strokes.points[:, 1:].reshape(-1, 3))
        depths = np.full(count, np.nan) if strokes.anchors is None else strokes.anchors[:, 2]
        anchors.append(depths.repeat(sample_count - 1))
        styles.append(
            (*strokes.color, strokes.opacity, strokes.width, first_rank, strokes.is_grouped)
        )
    start, end, anchor = np.concatenate(starts), np.concatenate(ends), np.concatenate(anchors)
    style = np.repeat(np.array(styles), [len(part) for part in starts], axis=0)
    own_depths = np.maximum(start[:, 2], end[:, 2]) + INK_DEPTH_BIAS
    depths = np.where(np.isnan(anchor), own_depths, anchor)
    return _tessellate_segments(
        start[:, :2],
        end[:, :2],
        style[:, :4],
        style[:, 4],
        depths,
        np.where(style[:, 6], GROUP_RANK + own_depths, style[:, 5]),
    )


def _tessellate_segments(
    start: Array, end: Array, colors: Array, widths: Array, depths: Array, ranks: Array
) -> list[Triangles]:
    step = end - start
    lengths = np.hypot(step[:, 0], step[:, 1])
    is_drawn = (lengths > MIN_SEGMENT_LENGTH) & (colors[:, 3] > 0)
    half_widths = np.maximum((widths - DILATION_WIDTH) / 2, SLIVER_HALF_WIDTH)
    side = (
        step[:, ::-1] * (-1, 1) * (half_widths / np.maximum(lengths, MIN_SEGMENT_LENGTH))[:, None]
    )
    is_wide = is_drawn & (widths > DILATION_WIDTH)
    return [
        Triangles(
            np.stack([corner[keep] for corner in corners], axis=1),
            colors[keep, None].repeat(3, axis=1),
            depths[keep],
            ranks[keep],
        )
        for corners, keep in (
            ((start - side, start + side, end + side), is_drawn),
            ((start - side, end + side, end - side), is_wide),
        )
    ]
