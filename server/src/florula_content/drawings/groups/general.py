"""Organ types and figures that apply to any flowering plant."""

from florula_content.drawings.figures.flower_figures import (
    build_flower_figure,
    build_flower_front_figure,
    build_flower_side_figure,
    build_inflorescence_figure,
)
from florula_content.drawings.figures.fruit_figures import (
    build_fruit_figure,
    build_fruiting_branch_figure,
    build_seed_figure,
)
from florula_content.drawings.figures.leaf_figures import (
    build_basal_leaf_figure,
    build_leaf_figure,
    build_leaf_underside_figure,
    build_stem_leaf_figure,
    build_stem_node_figure,
)
from florula_content.drawings.flowers.radial import RadialFlower
from florula_content.drawings.flowers.tubular import TubularFlower
from florula_content.drawings.fruits.achene import Achene
from florula_content.drawings.fruits.achene_cluster import AcheneCluster
from florula_content.drawings.fruits.aggregate import AggregateFruit
from florula_content.drawings.fruits.capsule import Capsule
from florula_content.drawings.fruits.fleshy import FleshyFruit
from florula_content.drawings.fruits.follicles import Follicles
from florula_content.drawings.fruits.nutlets import Nutlets
from florula_content.drawings.fruits.pod import Pod
from florula_content.drawings.fruits.schizocarp import Schizocarp
from florula_content.drawings.fruits.silicle import Silicle
from florula_content.drawings.groups.organ_group import OrganGroup
from florula_content.drawings.habits.ascending import AscendingHabit
from florula_content.drawings.habits.creeping import CreepingHabit
from florula_content.drawings.habits.cushion import CushionHabit
from florula_content.drawings.habits.erect import ErectHabit
from florula_content.drawings.habits.rosette import RosetteHabit
from florula_content.drawings.inflorescences.axillary import AxillaryFlowers
from florula_content.drawings.inflorescences.coiled_cyme import CoiledCyme
from florula_content.drawings.inflorescences.corymb import Corymb
from florula_content.drawings.inflorescences.cyme import Cyme
from florula_content.drawings.inflorescences.head import Head
from florula_content.drawings.inflorescences.panicle import Panicle
from florula_content.drawings.inflorescences.raceme import Raceme
from florula_content.drawings.inflorescences.solitary import SolitaryFlower
from florula_content.drawings.inflorescences.umbel import Umbel
from florula_content.drawings.leaves.digitate import DigitateLeaf
from florula_content.drawings.leaves.multiply_divided import MultiplyDividedLeaf
from florula_content.drawings.leaves.palmately_divided import PalmatelyDividedLeaf
from florula_content.drawings.leaves.palmately_lobed import PalmatelyLobedLeaf
from florula_content.drawings.leaves.pinnate import PinnateLeaf
from florula_content.drawings.leaves.pinnately_lobed import PinnatelyLobedLeaf
from florula_content.drawings.leaves.simple import SimpleLeaf

GROUP = OrganGroup(
    # The last type of each kind matches any plant.
    organ_types=(
        *(AscendingHabit, RosetteHabit, CreepingHabit, CushionHabit, ErectHabit),
        *(PinnatelyLobedLeaf, PalmatelyLobedLeaf, PalmatelyDividedLeaf, DigitateLeaf),
        *(PinnateLeaf, MultiplyDividedLeaf, SimpleLeaf),
        *(SolitaryFlower, Panicle, Corymb, Umbel, Cyme, CoiledCyme, Head),
        *(AxillaryFlowers, Raceme),
        *(TubularFlower, RadialFlower),
        *(FleshyFruit, AggregateFruit, Achene, AcheneCluster, Follicles, Pod, Silicle),
        *(Nutlets, Schizocarp, Capsule),
    ),
    figures={
        "leaf": build_leaf_figure,
        "stem_leaf": build_stem_leaf_figure,
        "basal_leaf": build_basal_leaf_figure,
        "leaf_underside": build_leaf_underside_figure,
        "stem_node": build_stem_node_figure,
        "flower": build_flower_figure,
        "flower_front": build_flower_front_figure,
        "flower_side": build_flower_side_figure,
        "inflorescence": build_inflorescence_figure,
        "fruit": build_fruit_figure,
        "seed": build_seed_figure,
        "fruiting_branch": build_fruiting_branch_figure,
    },
)
