"""Conversion of surface batches to one indexed quad mesh."""

from dataclasses import dataclass
from functools import lru_cache

import numpy as np

from florula_content.drawings.engine.model import Array, IndexArray, Outline, Surface

# Edge kinds. A smooth edge is inked only where it forms a silhouette.
SMOOTH_EDGE, BOUNDARY_EDGE, RIB_EDGE = 0, 1, 2


@dataclass(frozen=True)
class Mesh:
    vertices: Array
    colors: Array
    back_colors: Array
    quads: IndexArray  # four vertex indices, counter-clockwise from the front
    edges: IndexArray  # two vertex indices, two adjacent quad indices and the edge kind
    quad_instances: IndexArray
    # The remaining fields have one entry per instance.
    anchor_depths: Array  # NaN where quads are sorted separately
    ranks: Array
    ink: Array
    gloss: Array
    is_closed: Array
    is_merged: Array
    is_grouped: Array


def build_mesh(surfaces: list[Surface], first_ranks: list[int]) -> Mesh:
    """Concatenate `surfaces`. `first_ranks` gives the paint order of their first instances."""
    vertices, colors, back_colors, quads, edges, depths, ranks = [], [], [], [], [], [], []
    vertex_count = quad_count = 0
    for surface, first_rank in zip(surfaces, first_ranks, strict=True):
        count, row_count, column_count, _ = shape = surface.points.shape
        grid_quads, grid_edges = _build_topology(
            row_count, column_count, surface.outline, surface.rib_step
        )
        instances = np.arange(count)
        offsets = np.zeros((count, 1, 5), dtype=np.intp)
        offsets[:, 0, :2] = (vertex_count + instances * row_count * column_count)[:, None]
        offsets[:, 0, 2:4] = (quad_count + instances * len(grid_quads))[:, None]
        quads.append((grid_quads + offsets[:, :, :1]).reshape(-1, 4))
        edges.append((grid_edges + offsets).reshape(-1, 5))
        vertices.append(surface.points.reshape(-1, 3))
        colors.append(np.broadcast_to(surface.colors, shape).reshape(-1, 3))
        back = surface.back_colors
        back_colors.append(
            colors[-1] if back is None else np.broadcast_to(back, shape).reshape(-1, 3)
        )
        depths.append(np.full(count, np.nan) if surface.anchors is None else surface.anchors[:, 2])
        ranks.append(first_rank + instances)
        vertex_count += len(vertices[-1])
        quad_count += len(quads[-1])
    counts = [len(surface.points) for surface in surfaces]
    quads_per_instance = [len(part) // count for part, count in zip(quads, counts, strict=True)]
    styles = [
        (part.ink, part.gloss, part.is_closed, part.is_merged, part.is_grouped) for part in surfaces
    ]
    ink, gloss, is_closed, is_merged, is_grouped = np.repeat(
        np.array(styles, dtype=float), counts, axis=0
    ).T
    return Mesh(
        vertices=np.concatenate(vertices),
        colors=np.concatenate(colors),
        back_colors=np.concatenate(back_colors),
        quads=np.concatenate(quads),
        edges=np.concatenate(edges),
        quad_instances=np.repeat(np.arange(sum(counts)), np.repeat(quads_per_instance, counts)),
        anchor_depths=np.concatenate(depths),
        ranks=np.concatenate(ranks).astype(float),
        ink=ink,
        gloss=gloss,
        is_closed=is_closed,
        is_merged=is_merged,
        is_grouped=is_grouped,
    )


@lru_cache(maxsize=2048)
def _build_topology(
    row_count: int, column_count: int, outline: Outline, rib_step: int
) -> tuple[IndexArray, IndexArray]:
    vertex = np.arange(row_count * column_count).reshape(row_count, column_count)
    quads = np.stack([vertex[:-1, :-1], vertex[:-1, 1:], vertex[1:, 1:], vertex[1:, :-1]], axis=-1)
    face = np.arange(quads.size // 4).reshape(row_count - 1, column_count - 1)
    face_rows = np.concatenate([face[:1], face, face[-1:]])
    # Rim outlines belong to surfaces of revolution, whose first and last columns are adjacent.
    left, right = (face[:, -1:], face[:, :1]) if outline == "rim" else (face[:, :1], face[:, -1:])
    face_columns = np.concatenate([left, face, right], axis=1)
    across_kinds = np.full((row_count, column_count - 1), SMOOTH_EDGE)
    along_kinds = np.full((row_count - 1, column_count), SMOOTH_EDGE)
    if rib_step:
        along_kinds[:, ::rib_step] = RIB_EDGE
    if outline == "all":
        across_kinds[0] = along_kinds[:, 0] = BOUNDARY_EDGE
    if outline in ("all", "rim"):
        across_kinds[-1] = BOUNDARY_EDGE
    if outline in ("all", "margin"):
        along_kinds[:, -1] = BOUNDARY_EDGE
    across = [vertex[:, :-1], vertex[:, 1:], face_rows[:-1], face_rows[1:], across_kinds]
    along = [vertex[:-1], vertex[1:], face_columns[:, :-1], face_columns[:, 1:], along_kinds]
    edges = [np.stack(columns, axis=-1).reshape(-1, 5) for columns in (across, along)]
    return quads.reshape(-1, 4), np.concatenate(edges)
