import numpy as np
import pytest
from PIL import ImageColor

from florula_content.drawings.canvas_format import PAPER_COLOR
from florula_content.drawings.engine.canvas import paint_page
from florula_content.drawings.engine.model import collect_points, stack_points
from florula_content.drawings.engine.patches import build_disc
from florula_content.drawings.engine.transforms import place
from florula_content.drawings.habits.leaf_bases import build_leaf_bases
from florula_content.drawings.habits.tubers import build_tuber
from florula_content.drawings.layout import TALL_HABIT_LAYOUT, WIDE_HABIT_LAYOUT, lay_out_habit

STEM_PATH = stack_points(0, np.linspace(0, 400, 9))


def build_base_at_mid_height(record):
    return build_leaf_bases(record, STEM_PATH, np.array([0.5]), np.array([100.0]))


def test_decurrent_wing_runs_down_from_its_node(build_record):
    wing = build_base_at_mid_height(build_record(leaf_attachment=["decurrent"]))
    heights = collect_points(wing)[:, 1]
    assert (heights.min(), heights.max()) == pytest.approx((145, 200))


@pytest.mark.parametrize(("shape", "has_cup"), [("lanceolate", True), ("linear", False)])
def test_only_a_broad_fused_pair_forms_a_cup(build_record, shape, has_cup):
    record = build_record(leaf_attachment=["fused_pair"], leaf_shape=[shape])
    assert bool(build_base_at_mid_height(record)) == has_cup


def test_palmate_tubers_reach_deeper_than_undivided_ones(build_record):
    palmate, paired = (
        collect_points(build_tuber(build_record(f"family: {{stem: {{tuber_form: {form}}}}}")))
        for form in ("palmate", "paired")
    )
    assert palmate[:, 1].min() < paired[:, 1].min() - 20


def test_rootless_climber_has_nothing_below_ground(build_record):
    template = "family: {habit: {posture: twining, is_rootless: true, leaf_size: 14}}"
    record = build_record(template, growth_form=["climber"])
    assert collect_points(record.habit.build(record))[:, 1].min() > -10


@pytest.mark.parametrize(
    ("template", "expected"),
    [
        ("family: {habit: {type: cushion, sessile_flower_count: 9}}", WIDE_HABIT_LAYOUT),
        ("{}", TALL_HABIT_LAYOUT),
    ],
)
def test_layout_follows_the_proportions_of_the_plant(build_record, template, expected):
    _, layout = lay_out_habit(build_record(template))
    assert layout == expected


@pytest.mark.parametrize(("color", "is_tinted"), [("#fefdf9", True), ("#f7d230", False)])
def test_backdrop_tints_the_paper_only_beside_white(color, is_tinted):
    image = paint_page(place(build_disc(40, color), (360, 450, 0)), 0, has_backdrop=True)
    assert (image.getpixel((405, 450)) != ImageColor.getrgb(PAPER_COLOR)) == is_tinted


def test_floating_stem_with_one_leaf_bears_its_flowers(build_record):
    record = build_record("family: {habit: {leaf_count: 1}}", growth_form=["floating"])
    assert collect_points(record.habit.build(record))[:, 1].max() > record.inflorescence.length
