id: 578
scientific_name: Primula veris
author: L.
synonyms: [Primula officinalis]
common_names:
  de: Wiesen-Primel
  de_ch: Frühlings-Schlüsselblume
  en: Cowslip
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [10, 30]
flowering_months: [4, 6]
red_list:
  ch: LC
  de: V
origin:
  ch: I
  de: I
is_toxic: false
toxicity_rejection: The reference lists contact allergy only, not poisoning.
key_features:
  - organ: flower
    de: Blüten dottergelb, glockig vertieft, mit fünf orangen Schlundflecken
    en: Flowers yolk-yellow, cupped, with five orange spots in the throat
  - organ: flower
    de: Kelch bauchig abstehend, einfarbig blassgrün
    en: Calyx baggy, uniformly pale green
morphology:
  de: >-
    Die eiförmigen, runzeligen Grundblätter sind wellig gekerbt und plötzlich in den geflügelten
    Stiel zusammengezogen. Schaft und Kelche wirken durch kurze Haare samtig. Die duftenden Blüten
    nicken in einseitswendiger Dolde; ihr Saum ist nur etwa 1 cm breit. Die eiförmige Kapsel bleibt
    im weiten Kelch verborgen.
  en: >-
    The ovate, wrinkled basal leaves have wavy, crenate edges and contract abruptly into the winged
    stalk. Short hairs make the stem and calyces look velvety. The fragrant flowers nod in a one-sided
    umbel, their limb only about 1 cm wide. The ovoid capsule stays hidden within the roomy calyx.
facts:
  de: >-
    Sie wächst sonniger und trockener als Primula elatior, vor allem in mageren Kalkwiesen, und
    verschwindet bei Düngung. Primula veris bedeutet die kleine Erste des Frühlings. Die Raupe
    des Schlüsselblumen-Würfelfalters lebt an ihren Blättern.
  en: >-
    It grows in sunnier, drier places than the Oxlip, chiefly unimproved limestone meadows, and
    vanishes with fertiliser. The Latin name means little first one of spring. Caterpillars of
    the Duke of Burgundy butterfly live on its leaves.
traits:
  plant_group: [herb]
  growth_form: [rosette]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [salver]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [umbel]
  inflorescence_outline: [bunch]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20]
  flower_orientation: [nodding, sideways]
  petal_fusion: [fused]
  petal_tip: [notched]
  flower_markings: [spotted]
  spur: [none]
  calyx: [fused, inflated]
  stamen_count: [five]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [basal]
  leaf_shape: [ovate, elliptic]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [crenate, wavy]
  leaf_length: [5_to_15_cm]
  leaf_tip: [rounded]
  leaf_base: [rounded]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [soft]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [wrinkled]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [spreading]
  stem_branching: [unbranched]
  stem_leafiness: [leafless]
  fruit_type: [capsule]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [dry_grassland, meadow, forest_edge]
  altitude: [colline, montane, subalpine]
  soil_moisture: [dry, fresh]
  soil_reaction: [calcareous]
  light: [sun, half_shade]
