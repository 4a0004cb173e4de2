"""The organ types that templates name must agree with the traits of the identification key."""

import pytest

from florula_content.drawings.registry import select_organ_type

TRAIT_CODES = {
    "leaf": "leaf_division",
    "inflorescence": "inflorescence",
    "flower": "flower_shape",
    "fruit": "fruit_type",
}
# The template alone determines the shape of these types.
FREE_FORM_TYPES = {"assembled", "bracteate_raceme", "branched_spikes", "traced"}
# The trait values that a type can show, apart from those that select it.
COMPATIBLE_VALUES = {
    "leaf": {
        "crisped": "simple",
        "digitate": "palmately_divided",
        "grass_blade": "simple",
        "hastate": "simple",
        "marked": "simple",
        "multiply_divided": "pinnate pinnately_lobed",
        "obcordate": "trifoliate",
        "palmately_lobed": "palmately_divided",
        "pinnately_lobed": "multiply_divided",
        "succulent": "simple",
        "sundew": "simple",
        "thistle": "simple pinnately_lobed",
    },
    "inflorescence": {
        "bracted_cluster": "head umbel cyme",
        "bracted_cyme": "cyme",
        "bulrush_spike": "spadix",
        "bur_heads": "head",
        "burnet_head": "head",
        "corymb": "panicle",
        "crucifer_raceme": "raceme spike",
        "cyme": "corymb panicle solitary",  # a forked stem with one head per branch
        "dense_head": "head spike umbel panicle",
        "fascicle": "cyme",
        "radiant_corymb": "corymb",
        "raceme": "spike",
        "solitary": "axillary",
        "spurge_umbel": "umbel",
    },
    "flower": {
        "catkin_flower": "inconspicuous",
        "clawed": "salver star",
        "cyathium": "inconspicuous",
        "petaloid_calyx": "inconspicuous",
        "radial": "bell funnel",  # with erect, free petals
        "small": "inconspicuous star cross funnel",
        "speedwell": "star",
        "tubular": "inconspicuous",
        "violet": "irregular",
    },
    "fruit": {
        "bristled_nutlet": "achene",
        "capsule": "silicle",
        "coiled_pod": "pod",
        "cone": "nut",
        "cup_aril": "berry_cone",
        "enclosed_nutlet": "nut achene capsule",
        "hooked_bur": "achene",
        "hooked_nut": "nut",
        "lobed_capsule": "capsule",
        "nut": "capsule",
        "plumed_capsule": "capsule",
        "plumed_head": "achene_cluster",
        "open_valves": "capsule",
        "pod": "capsule",
        "schizocarp": "capsule",
        "seed_catkin": "capsule",
        "winged_disc": "nut split_fruit silicle",
    },
}


def is_compatible(section, organ, traits):
    code = TRAIT_CODES[section]
    values = traits.get_values(code)
    selected_types = {
        select_organ_type(section, traits.replace(**{code: value})) for value in values
    }
    return (
        not values
        or type(organ) in selected_types
        or organ.type in FREE_FORM_TYPES
        or traits.has_any(code, *COMPATIBLE_VALUES[section].get(organ.type, "").split())
    )


@pytest.mark.parametrize("section", ["inflorescence", "flower", "fruit"])
def test_organ_type_agrees_with_the_traits(records, section):
    conflicts = {
        name: getattr(record, section).type
        for (_, name), record in records.items()
        if not is_compatible(section, getattr(record, section), record.traits)
    }
    assert conflicts == {}


def test_stem_leaf_or_basal_leaf_agrees_with_the_traits(records):
    conflicts = {
        name: record.leaf.type
        for (_, name), record in records.items()
        if not any(
            is_compatible("leaf", leaf, record.traits) for leaf in (record.leaf, record.basal_leaf)
        )
    }
    assert conflicts == {}


def test_a_berry_is_not_compatible_with_a_capsule_trait(build_record):
    record = build_record("family: {fruit: {type: fleshy}}", fruit_type=["capsule"])
    assert not is_compatible("fruit", record.fruit, record.traits)
