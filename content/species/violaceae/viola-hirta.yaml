id: 808
scientific_name: Viola hirta
author: L.
synonyms: []
common_names:
  de: Behaartes Veilchen
  de_ch: Rauhaariges Veilchen
  en: Hairy Violet
levels: [L2, L3, SILVER]
height_cm: [5, 15]
flowering_months: [3, 5]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter länglich herzförmig, Stiel abstehend behaart
    en: Leaves elongated heart-shaped, stalk with spreading hairs
  - organ: habit
    de: Ohne Ausläufer, duftlose Blüten direkt aus der Rosette
    en: No runners, scentless flowers straight from the rosette
morphology:
  de: >-
    Alle Blätter und Blütenstiele entspringen dem kurzen Rhizom, Ausläufer fehlen. Die Spreiten
    sind deutlich länger als breit und wie ihre Stiele dicht behaart. Die hell blauvioletten Blüten
    haben stumpfe Kelchblätter und einen rötlich violetten, an der Spitze aufgebogenen Sporn.
    Die Vorblätter sitzen unterhalb der Mitte des Blütenstiels.
  en: >-
    All leaves and flower stalks spring from the short rhizome, and there are no runners. The
    blades are distinctly longer than wide and, like their stalks, densely hairy. The light blue-violet
    flowers have blunt sepals and a reddish-violet spur turned up at the tip. The bracteoles sit
    below the middle of the flower stalk.
facts:
  de: >-
    Das Veilchen sonniger Säume und Kalkmagerrasen treibt nach der Blüte viel größere Sommerblätter.
    Seine kugeligen Kapseln öffnen sich am Boden, wo Ameisen die Samen wegen ihres Ölkörpers abholen.
  en: >-
    This violet of sunny fringes and limestone grassland makes much larger summer leaves after
    flowering. Its globular capsules open on the ground, where ants collect the seeds for their
    oily appendage.
traits:
  plant_group: [herb]
  growth_form: [rosette]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [purple, blue]
  flower_shape: [irregular]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [solitary]
  inflorescence_outline: [single]
  flower_symmetry: [bilateral]
  flower_count: [one]
  flower_orientation: [sideways, nodding]
  petal_fusion: [free]
  flower_markings: [veined]
  spur: [short]
  calyx: [free]
  stamen_count: [five]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [basal]
  leaf_shape: [heart, ovate]
  leaf_division: [simple]
  foliage_type: [rounded]
  leaf_margin: [crenate]
  leaf_length: [2_to_5_cm, 5_to_15_cm]
  leaf_tip: [pointed, rounded]
  leaf_base: [heart]
  leaf_attachment: [stalked]
  leaf_venation: [palmate]
  leaf_hairs: [soft]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [small]
  stem_section: [round]
  stem_hairs: [spreading]
  stem_branching: [unbranched]
  stem_leafiness: [leafless]
  fruit_type: [capsule]
  fruit_shape: [round]
  fruit_appendage: [none]
  habitat: [forest_edge, dry_grassland]
  altitude: [colline, montane]
  soil_moisture: [dry]
  soil_reaction: [calcareous]
  light: [half_shade, sun]
