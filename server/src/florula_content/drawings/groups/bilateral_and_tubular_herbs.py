"""Herbs with bilateral or tubular flowers, bulbs, climbers and aquatics."""

from florula_content.drawings.figures.flower_figures import (
    build_flower_cluster_figure,
    build_flower_oblique_figure,
    build_sessile_flower_figure,
    build_underground_organ_figure,
)
from florula_content.drawings.flowers.assembled import AssembledFlower
from florula_content.drawings.flowers.orchid import OrchidFlower
from florula_content.drawings.flowers.pea import PeaFlower
from florula_content.drawings.flowers.speedwell import SpeedwellFlower
from florula_content.drawings.flowers.two_lipped import TwoLippedFlower
from florula_content.drawings.flowers.violet import VioletFlower
from florula_content.drawings.fruits.assembled_fruit import AssembledFruit
from florula_content.drawings.fruits.coiled_pod import CoiledPod
from florula_content.drawings.fruits.open_valves import OpenValves
from florula_content.drawings.groups.organ_group import OrganGroup
from florula_content.drawings.habits.clump import ClumpHabit
from florula_content.drawings.habits.floating import FloatingHabit
from florula_content.drawings.habits.forked import ForkedHabit
from florula_content.drawings.habits.leafy_shoots import LeafyShootsHabit
from florula_content.drawings.inflorescences.bracteate_raceme import BracteateRaceme
from florula_content.drawings.inflorescences.dense_head import DenseHead
from florula_content.drawings.leaves.sundew import SundewLeaf

GROUP = OrganGroup(
    organ_types=(
        *(ClumpHabit, LeafyShootsHabit, FloatingHabit, ForkedHabit),
        SundewLeaf,
        *(BracteateRaceme, DenseHead),
        *(PeaFlower, TwoLippedFlower, OrchidFlower, VioletFlower, SpeedwellFlower, AssembledFlower),
        *(AssembledFruit, OpenValves, CoiledPod),
    ),
    figures={
        "flower_oblique": build_flower_oblique_figure,
        "sessile_flower": build_sessile_flower_figure,
        "flower_cluster": build_flower_cluster_figure,
        "underground_organ": build_underground_organ_figure,
    },
)
