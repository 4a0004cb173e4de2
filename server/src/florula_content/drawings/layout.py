"""Arrangement of figures on the page."""

from dataclasses import dataclass

from florula_content.drawings.engine.canvas import Panel, fit_model, measure_model
from florula_content.drawings.engine.model import Model
from florula_content.drawings.organs import DrawingRecord
from florula_content.drawings.registry import FIGURES

Point = tuple[int, int]


@dataclass(frozen=True)
class HabitLayout:
    plant_panel: Panel
    inset_panels: tuple[Panel, Panel]
    rules: tuple[tuple[Point, Point], ...]
    label_position: Point


TALL_HABIT_LAYOUT = HabitLayout(
    plant_panel=Panel(22, 24, 484, 852),
    inset_panels=(Panel(528, 50, 170, 330), Panel(528, 430, 170, 360)),
    rules=(((516, 50), (516, 866)), ((540, 405), (690, 405)), ((540, 812), (690, 812))),
    label_position=(614, 846),
)
WIDE_HABIT_LAYOUT = HabitLayout(
    plant_panel=Panel(22, 24, 676, 620),
    inset_panels=(Panel(36, 676, 212, 204), Panel(286, 676, 212, 204)),
    rules=(((30, 660), (690, 660)), ((267, 684), (267, 866)), ((516, 684), (516, 866))),
    label_position=(614, 775),
)
# Plant height per width, below which the wide layout shows the plant at least 10 % larger.
MAX_WIDE_ASPECT_RATIO = 1.16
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


def lay_out_habit(record: DrawingRecord) -> tuple[Model, HabitLayout]:
    """Return the whole plant with its magnified insets, in page coordinates, and their layout."""
    plant = record.habit.build(record)
    width, height = measure_model(plant)
    layout = WIDE_HABIT_LAYOUT if height / width < MAX_WIDE_ASPECT_RATIO else TALL_HABIT_LAYOUT
    page = fit_model(plant, layout.plant_panel)
    inset_names = record.views.insets or record.habit.insets
    for name, panel in zip(inset_names, layout.inset_panels, strict=False):
        page += fit_model(FIGURES[name](record, INSET_SIZE), panel)
    return page, layout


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
