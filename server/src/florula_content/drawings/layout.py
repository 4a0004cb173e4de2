"""Arrangement of figures on the page."""

from florula_content.drawings.engine.canvas import Panel, fit_model, measure_model
from florula_content.drawings.engine.model import Model
from florula_content.drawings.organs import DrawingRecord
from florula_content.drawings.registry import FIGURES

HABIT_PANEL = Panel(22, 24, 484, 852)
INSET_PANELS = (Panel(528, 50, 170, 330), Panel(528, 430, 170, 360))
INSET_SIZE = 190
MAIN_FIGURE_SIZE = 520
SECONDARY_FIGURE_SIZE = 230

# Alternatives by figure count. Each lists the main panel first.
DETAIL_LAYOUTS = {
    1: ((Panel(40, 40, 640, 820),),),
    2: (
        (Panel(36, 36, 420, 828), Panel(480, 400, 206, 450)),
        (Panel(44, 36, 632, 570), Panel(230, 630, 440, 240)),
    ),
    3: (
        (Panel(32, 36, 430, 828), Panel(484, 60, 206, 370), Panel(484, 480, 206, 370)),
        (Panel(44, 28, 632, 566), Panel(36, 606, 290, 272), Panel(394, 606, 290, 272)),
    ),
}


def lay_out_habit(record: DrawingRecord) -> Model:
    """Return the whole plant with its magnified insets, in page coordinates."""
    page = fit_model(record.habit.build(record), HABIT_PANEL)
    for name, panel in zip(record.views.insets or record.habit.insets, INSET_PANELS, strict=False):
        page += fit_model(FIGURES[name](record, INSET_SIZE), panel)
    return page


def lay_out_details(record: DrawingRecord, figure_names: tuple[str, ...]) -> Model:
    """Return the named figures in the layout that shows the first one largest."""
    models = [
        FIGURES[name](record, SECONDARY_FIGURE_SIZE if index else MAIN_FIGURE_SIZE)
        for index, name in enumerate(figure_names)
    ]
    width, height = measure_model(models[0])
    panels = max(
        DETAIL_LAYOUTS[len(models)],
        key=lambda layout: min(layout[0].width / width, layout[0].height / height),
    )
    return [
        batch
        for model, panel in zip(models, panels, strict=True)
        for batch in fit_model(model, panel)
    ]
