"""Grasses, sedges, rushes, spore plants, conifers and broadleaf woody plants."""

from florula_content.drawings.figures.graminoid_figures import (
    build_blade_section_figure,
    build_female_spike_figure,
    build_floret_figure,
    build_flower_detail_figure,
    build_leaf_sheath_figure,
    build_pith_figure,
    build_ripe_inflorescence_figure,
    build_shoot_base_figure,
)
from florula_content.drawings.figures.twig_figures import (
    build_flowering_twig_figure,
    build_fruiting_twig_figure,
    build_inflorescence_detail_figure,
    build_sessile_fruit_figure,
    build_winter_twig_figure,
)
from florula_content.drawings.flowers.catkin_flower import CatkinFlower
from florula_content.drawings.flowers.rush_flower import RushFlower
from florula_content.drawings.flowers.sedge_flower import SedgeFlower
from florula_content.drawings.flowers.spikelet import Spikelet
from florula_content.drawings.fruits.cone import Cone
from florula_content.drawings.fruits.grain import Grain
from florula_content.drawings.fruits.nut import Nut
from florula_content.drawings.fruits.samara import Samara
from florula_content.drawings.fruits.seed_catkin import SeedCatkin
from florula_content.drawings.fruits.utricle import BristledNutlet, Utricle
from florula_content.drawings.groups.organ_group import OrganGroup
from florula_content.drawings.habits.dwarf_shrub import DwarfShrubHabit
from florula_content.drawings.habits.graminoid import GraminoidHabit
from florula_content.drawings.habits.twig import TwigHabit
from florula_content.drawings.inflorescences.anthela import Anthela
from florula_content.drawings.inflorescences.bracted_cyme import BractedCyme
from florula_content.drawings.inflorescences.catkin import Catkin
from florula_content.drawings.inflorescences.cotton_heads import CottonHeads
from florula_content.drawings.inflorescences.fascicle import Fascicle
from florula_content.drawings.inflorescences.grass_panicle import GrassPanicle
from florula_content.drawings.inflorescences.grass_spike import GrassCylinder, GrassSpike
from florula_content.drawings.inflorescences.sedge_spikes import SedgeSpikes
from florula_content.drawings.inflorescences.unisexual_heads import BulrushSpike, BurHeads
from florula_content.drawings.leaves.grass_blade import GrassBlade

GROUP = OrganGroup(
    organ_types=(
        TwigHabit,
        DwarfShrubHabit,
        Fascicle,
        BractedCyme,
        Catkin,
        CatkinFlower,
        Nut,
        Samara,
        Cone,
        SeedCatkin,
        GrassBlade,
        GraminoidHabit,
        Spikelet,
        SedgeFlower,
        RushFlower,
        GrassPanicle,
        GrassSpike,
        GrassCylinder,
        SedgeSpikes,
        CottonHeads,
        Anthela,
        BulrushSpike,
        BurHeads,
        Utricle,
        BristledNutlet,
        Grain,
    ),
    figures={
        "winter_twig": build_winter_twig_figure,
        "flowering_twig": build_flowering_twig_figure,
        "fruiting_twig": build_fruiting_twig_figure,
        "inflorescence_detail": build_inflorescence_detail_figure,
        "sessile_fruit": build_sessile_fruit_figure,
        "flower_detail": build_flower_detail_figure,
        "floret": build_floret_figure,
        "ripe_inflorescence": build_ripe_inflorescence_figure,
        "female_spike": build_female_spike_figure,
        "leaf_sheath": build_leaf_sheath_figure,
        "blade_section": build_blade_section_figure,
        "shoot_base": build_shoot_base_figure,
        "pith": build_pith_figure,
    },
)
