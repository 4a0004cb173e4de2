"""Grasses, sedges, rushes, spore plants, conifers and broadleaf woody plants."""

from florula_content.drawings.figures.fern_figures import (
    build_crozier_figure,
    build_fertile_pinna_figure,
    build_frond_figure,
    build_pinna_figure,
    build_sori_figure,
    build_stipe_figure,
)
from florula_content.drawings.figures.graminoid_figures import (
    build_female_spike_figure,
    build_floret_figure,
    build_flower_detail_figure,
    build_ripe_inflorescence_figure,
    build_spike_detail_figure,
)
from florula_content.drawings.figures.graminoid_leaf_figures import (
    build_blade_section_figure,
    build_graminoid_leaf_figure,
    build_pith_figure,
    build_shoot_base_figure,
)
from florula_content.drawings.figures.horsetail_figures import (
    build_horsetail_cone_figure,
    build_horsetail_node_figure,
    build_horsetail_section_figure,
)
from florula_content.drawings.figures.leaf_sheath_figures import build_leaf_sheath_figure
from florula_content.drawings.figures.needle_figures import (
    build_berry_shoot_figure,
    build_needle_figure,
    build_needle_shoot_figure,
    build_strobilus_shoot_figure,
)
from florula_content.drawings.figures.twig_figures import (
    build_bark_figure,
    build_flowering_twig_figure,
    build_fruiting_twig_figure,
    build_inflorescence_detail_figure,
    build_leafy_twig_figure,
    build_sessile_fruit_figure,
    build_winter_twig_figure,
)
from florula_content.drawings.flowers.catkin_flower import CatkinFlower
from florula_content.drawings.flowers.petaloid_calyx import PetaloidCalyx
from florula_content.drawings.flowers.rush_flower import RushFlower
from florula_content.drawings.flowers.sedge_flower import SedgeFlower
from florula_content.drawings.flowers.sori import Sori
from florula_content.drawings.flowers.spikelet import Spikelet
from florula_content.drawings.flowers.strobilus import Strobilus
from florula_content.drawings.fruits.aril import CupAril, LobedCapsule
from florula_content.drawings.fruits.cone import Cone
from florula_content.drawings.fruits.grain import Grain
from florula_content.drawings.fruits.hooked_bur import HookedBur
from florula_content.drawings.fruits.nut import Nut
from florula_content.drawings.fruits.plumed_head import PlumedHead
from florula_content.drawings.fruits.rush_capsule import RushCapsule
from florula_content.drawings.fruits.samara import Samara
from florula_content.drawings.fruits.seed_catkin import SeedCatkin
from florula_content.drawings.fruits.sporangium import Sporangium
from florula_content.drawings.fruits.utricle import BristledNutlet, Utricle
from florula_content.drawings.groups.organ_group import OrganGroup
from florula_content.drawings.habits.clubmoss import ClubmossHabit
from florula_content.drawings.habits.conifer import ConiferHabit
from florula_content.drawings.habits.dwarf_shrub import DwarfShrubHabit
from florula_content.drawings.habits.fern import FernHabit
from florula_content.drawings.habits.graminoid import GraminoidHabit
from florula_content.drawings.habits.horsetail import HorsetailHabit
from florula_content.drawings.habits.stoloniferous import StoloniferousHabit
from florula_content.drawings.habits.twig import TwigHabit
from florula_content.drawings.inflorescences.anthela import Anthela
from florula_content.drawings.inflorescences.bracted_cyme import BractedCyme
from florula_content.drawings.inflorescences.burnet_head import BurnetHead
from florula_content.drawings.inflorescences.catkin import Catkin
from florula_content.drawings.inflorescences.cotton_heads import CottonHeads
from florula_content.drawings.inflorescences.fascicle import Fascicle
from florula_content.drawings.inflorescences.grass_panicle import GrassPanicle
from florula_content.drawings.inflorescences.grass_spike import GrassCylinder, GrassSpike
from florula_content.drawings.inflorescences.radiant_corymb import RadiantCorymb
from florula_content.drawings.inflorescences.sedge_spikes import SedgeSpikes
from florula_content.drawings.inflorescences.unisexual_heads import BulrushSpike, BurHeads
from florula_content.drawings.leaves.frond import Frond
from florula_content.drawings.leaves.grass_blade import GrassBlade
from florula_content.drawings.leaves.horsetail_sheath import HorsetailSheath
from florula_content.drawings.leaves.needle import Needle
from florula_content.drawings.leaves.traced import TracedLeaf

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
        RushCapsule,
        Frond,
        HorsetailSheath,
        Needle,
        FernHabit,
        HorsetailHabit,
        ConiferHabit,
        ClubmossHabit,
        Sori,
        Strobilus,
        Sporangium,
        CupAril,
        LobedCapsule,
        RadiantCorymb,
        HookedBur,
        BurnetHead,
        PlumedHead,
        StoloniferousHabit,
        TracedLeaf,
        PetaloidCalyx,
    ),
    figures={
        "winter_twig": build_winter_twig_figure,
        "flowering_twig": build_flowering_twig_figure,
        "fruiting_twig": build_fruiting_twig_figure,
        "inflorescence_detail": build_inflorescence_detail_figure,
        "sessile_fruit": build_sessile_fruit_figure,
        "leafy_twig": build_leafy_twig_figure,
        "bark": build_bark_figure,
        "flower_detail": build_flower_detail_figure,
        "grass_floret": build_floret_figure,
        "ripe_inflorescence": build_ripe_inflorescence_figure,
        "female_spike": build_female_spike_figure,
        "graminoid_leaf": build_graminoid_leaf_figure,
        "leaf_sheath": build_leaf_sheath_figure,
        "blade_section": build_blade_section_figure,
        "shoot_base": build_shoot_base_figure,
        "pith": build_pith_figure,
        "spike_detail": build_spike_detail_figure,
        "frond": build_frond_figure,
        "pinna": build_pinna_figure,
        "sori": build_sori_figure,
        "fertile_pinna": build_fertile_pinna_figure,
        "stipe": build_stipe_figure,
        "crozier": build_crozier_figure,
        "horsetail_cone": build_horsetail_cone_figure,
        "horsetail_node": build_horsetail_node_figure,
        "horsetail_section": build_horsetail_section_figure,
        "needle": build_needle_figure,
        "needle_shoot": build_needle_shoot_figure,
        "strobilus_shoot": build_strobilus_shoot_figure,
        "berry_shoot": build_berry_shoot_figure,
    },
)
