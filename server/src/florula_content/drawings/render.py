"""Rendering of one view of a drawing record."""

from PIL import Image

from florula_content.drawings.canvas_format import DrawingView
from florula_content.drawings.engine.canvas import paint_page
from florula_content.drawings.layout import lay_out_details, lay_out_habit
from florula_content.drawings.organs import DrawingRecord
from florula_content.drawings.scale_cue import draw_scale_cue


def render_view(record: DrawingRecord, view: DrawingView) -> Image.Image:
    """Render `view` as an RGB image. Equal records give equal pixels."""
    has_backdrop = view in ("habit", "flower") and record.traits.is_typically(
        "flower_color", "white"
    )
    if view == "habit":
        page, layout = lay_out_habit(record)
        image = paint_page(page, record.seed, has_backdrop=has_backdrop)
        draw_scale_cue(image, record.height_cm, layout)
        return image
    figure_names = {
        "leaf": record.views.leaf or record.leaf.figures,
        "flower": record.views.flower or record.flower.figures,
        "fruit": record.views.fruit or record.fruit.figures,
    }
    return paint_page(
        lay_out_details(record, figure_names[view]), record.seed, has_backdrop=has_backdrop
    )
