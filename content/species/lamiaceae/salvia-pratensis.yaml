id: 652
scientific_name: Salvia pratensis
author: L.
synonyms: []
common_names:
  de: Wiesen-Salbei
  de_ch: Wiesen-Salbei
  en: Meadow Clary
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [30, 60]
flowering_months: [5, 8]
red_list:
  ch: LC
  de: V
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Wird wegen ihrer Terpene als schwach giftig eingestuft.
  en: Classed as mildly poisonous on account of its terpenes.
key_features:
  - organ: flower
    de: Blüten blauviolett, Oberlippe hoch sichelförmig gebogen
    en: Flowers violet-blue, upper lip arched like a sickle
  - organ: leaf
    de: Blätter meist grundständig, runzelig, unregelmäßig gekerbt
    en: Leaves mostly basal, wrinkled, irregularly crenate
morphology:
  de: >-
    Eine tiefe Pfahlwurzel trägt die Rosette aus lang gestielten, eiförmigen Blättern mit herzförmigem
    Grund. Der oben drüsig-klebrige Stängel hat nur ein bis drei Blattpaare. Die etwa 2 cm langen
    Blüten stehen meist zu sechst in Scheinquirlen; aus der seitlich zusammengedrückten Oberlippe
    ragt der gespaltene Griffel.
  en: >-
    A deep taproot supports the rosette of long-stalked, ovate leaves with heart-shaped bases.
    The stem, sticky with glands above, has only one to three leaf pairs. The flowers, about 2
    cm long, usually stand six to a whorl; the forked style projects from the laterally flattened
    upper lip.
facts:
  de: >-
    Sie kennzeichnet trockene, wenig gedüngte Heuwiesen. Schiebt man einen Grashalm in die Blüte,
    klappen die zwei Staubblätter wie ein Schlagbaum herab: So wird Hummeln der Pollen auf den
    Rücken getupft.
  en: >-
    It marks dry, lightly manured hay meadows. Push a grass stalk into the flower and the two
    stamens swing down like a lever: this is how pollen is dabbed on to a bumblebee's back.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [aromatic]
  milky_sap: [none]
  armature: [none]
  flower_color: [blue, purple]
  flower_shape: [two_lipped]
  flower_shade: [dark]
  petal_count: [five]
  flower_size: [20_to_40_mm]
  inflorescence: [whorls, spike]
  inflorescence_outline: [candle, along_stem]
  inflorescence_size: [over_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [over_20]
  flower_orientation: [sideways]
  petal_fusion: [fused]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused]
  stamen_count: [one_to_three]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  upper_lip: [hooded]
  leaf_arrangement: [opposite, basal]
  leaf_shape: [ovate]
  leaf_division: [simple]
  foliage_type: [nettle_like]
  leaf_margin: [crenate]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed, rounded]
  leaf_base: [heart]
  leaf_attachment: [stalked, sessile]
  leaf_venation: [pinnate]
  leaf_hairs: [sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [wrinkled]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [square]
  stem_hairs: [glandular, spreading]
  stem_branching: [unbranched, above]
  stem_leafiness: [few_leaves]
  fruit_type: [four_nutlets]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [dry_grassland, meadow]
  altitude: [colline, montane]
  soil_moisture: [dry]
  soil_reaction: [calcareous]
  light: [sun]
