"""Grasses, sedges, rushes, spore plants, conifers and broadleaf woody plants."""

from florula_content.drawings.figures.twig_figures import (
    build_flowering_twig_figure,
    build_fruiting_twig_figure,
    build_inflorescence_detail_figure,
    build_sessile_fruit_figure,
    build_winter_twig_figure,
)
from florula_content.drawings.flowers.catkin_flower import CatkinFlower
from florula_content.drawings.fruits.cone import Cone
from florula_content.drawings.fruits.nut import Nut
from florula_content.drawings.fruits.samara import Samara
from florula_content.drawings.fruits.seed_catkin import SeedCatkin
from florula_content.drawings.groups.organ_group import OrganGroup
from florula_content.drawings.habits.dwarf_shrub import DwarfShrubHabit
from florula_content.drawings.habits.twig import TwigHabit
from florula_content.drawings.inflorescences.bracted_cyme import BractedCyme
from florula_content.drawings.inflorescences.catkin import Catkin
from florula_content.drawings.inflorescences.fascicle import Fascicle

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
    ),
    figures={
        "winter_twig": build_winter_twig_figure,
        "flowering_twig": build_flowering_twig_figure,
        "fruiting_twig": build_fruiting_twig_figure,
        "inflorescence_detail": build_inflorescence_detail_figure,
        "sessile_fruit": build_sessile_fruit_figure,
    },
)
