"""Composites, umbellifers and herbs with radial flowers."""

from functools import partial

from florula_content.drawings.figures.composite_figures import (
    build_head_floret_figure,
    build_involucre_figure,
)
from florula_content.drawings.figures.herb_figures import (
    build_decussate_shoot_figure,
    build_fruiting_umbel_figure,
    build_leaf_whorl_figure,
    build_stem_detail_figure,
    build_tight_rosette_figure,
    build_umbellet_figure,
)
from florula_content.drawings.figures.prickle_figures import build_leaf_tip_figure
from florula_content.drawings.flowers.capitulum import Capitulum
from florula_content.drawings.flowers.clawed import ClawedFlower
from florula_content.drawings.flowers.cyathium import Cyathium
from florula_content.drawings.flowers.small_flower import SmallFlower
from florula_content.drawings.fruits.cypsela import Cypsela
from florula_content.drawings.fruits.enclosed_nutlet import EnclosedNutlet
from florula_content.drawings.fruits.hooked_nut import HookedNut
from florula_content.drawings.fruits.plumed_capsule import PlumedCapsule
from florula_content.drawings.fruits.winged_disc import WingedDisc
from florula_content.drawings.groups.organ_group import OrganGroup
from florula_content.drawings.habits.prostrate import ProstrateHabit
from florula_content.drawings.habits.tight_rosettes import TightRosettesHabit
from florula_content.drawings.inflorescences.bracted_cluster import BractedCluster
from florula_content.drawings.inflorescences.branched_spikes import BranchedSpikes
from florula_content.drawings.inflorescences.compound_umbel import CompoundUmbel
from florula_content.drawings.inflorescences.crucifer_raceme import CruciferRaceme
from florula_content.drawings.inflorescences.spurge_umbel import SpurgeUmbel
from florula_content.drawings.leaves.crisped import CrispedLeaf
from florula_content.drawings.leaves.hastate import HastateLeaf
from florula_content.drawings.leaves.marked import MarkedLeaf
from florula_content.drawings.leaves.obcordate import ObcordateLeaf
from florula_content.drawings.leaves.scale_leaf import ScaleLeaf
from florula_content.drawings.leaves.succulent import SucculentLeaf
from florula_content.drawings.leaves.thistle_leaf import ThistleLeaf

GROUP = OrganGroup(
    organ_types=(
        *(TightRosettesHabit, ProstrateHabit),
        *(ThistleLeaf, SucculentLeaf, ScaleLeaf, MarkedLeaf),
        *(HastateLeaf, CrispedLeaf, ObcordateLeaf),
        *(CompoundUmbel, BranchedSpikes, CruciferRaceme, BractedCluster, SpurgeUmbel),
        *(Capitulum, Cyathium, SmallFlower, ClawedFlower),
        *(Cypsela, WingedDisc, PlumedCapsule, EnclosedNutlet, HookedNut),
    ),
    figures={
        "head_floret": build_head_floret_figure,
        "involucre": build_involucre_figure,
        "umbellet": build_umbellet_figure,
        "fruiting_umbel": build_fruiting_umbel_figure,
        "stem_detail": build_stem_detail_figure,
        "leaf_whorl": build_leaf_whorl_figure,
        "leaf_tip": build_leaf_tip_figure,
        "leaf_tip_antrorse": partial(build_leaf_tip_figure, prickle_direction="antrorse"),
        "leaf_tip_retrorse": partial(build_leaf_tip_figure, prickle_direction="retrorse"),
        "decussate_shoot": build_decussate_shoot_figure,
        "tight_rosette": build_tight_rosette_figure,
    },
)
