"""3D primitives and the rasteriser. Contains no botany."""
