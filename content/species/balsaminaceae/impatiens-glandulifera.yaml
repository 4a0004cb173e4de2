id: 374
scientific_name: Impatiens glandulifera
author: Royle
synonyms: [Impatiens roylei]
common_names:
  de: Drüsiges Springkraut
  de_ch: Drüsiges Springkraut
  en: Himalayan Balsam
levels: [L2, L3, BRONZE, SILVER]
height_cm: [100, 250]
flowering_months: [7, 10]
red_list:
  ch: null
  de: nb
origin:
  ch: N
  de: N
is_toxic: true
warning:
  de: Das frische Kraut ist schwach giftig und kann Übelkeit auslösen.
  en: The fresh plant is mildly poisonous and can cause nausea.
key_features:
  - organ: flower
    de: Blüten purpurrosa, 3–4 cm, helmartig, mit kurzem Sporn
    en: Flowers purplish pink, 3–4 cm, helmet-like, with a short spur
  - organ: leaf
    de: Blätter gegenständig oder zu dritt, am Stiel mit roten Drüsen
    en: Leaves opposite or in threes, with red glands on the stalk
morphology:
  de: >-
    Das übermannshohe, kahle Kraut hat einen dicken, hohlen, glasigen und oft roten Stängel mit
    geschwollenen Knoten. Die lanzettlichen, scharf gesägten Blätter werden bis 20 cm lang. Die
    schwer süßlich duftenden Blüten hängen in lang gestielten, aufrechten Trauben. Reife, keulenförmige
    Kapseln platzen bei Berührung.
  en: >-
    Taller than a person, this hairless herb has a thick, hollow, translucent and often red stem
    with swollen nodes. The lanceolate, sharply serrate leaves reach 20 cm. The flowers, with
    a heavy, sweet scent, dangle in long-stalked, upright racemes. Ripe, club-shaped capsules
    burst at a touch.
facts:
  de: >-
    1839 als Zierpflanze aus dem Himalaja eingeführt, bildet die invasive Einjährige heute Massenbestände
    an Ufern. Sie schleudert ihre Samen bis sieben Meter weit; nach dem ersten Frost bleibt der
    Boden kahl und erosionsanfällig.
  en: >-
    Introduced from the Himalaya as an ornamental in 1839, this invasive annual now forms vast
    stands along rivers. It flings its seeds up to seven metres; after the first frost the ground
    is left bare and prone to erosion.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [annual]
  underground_organ: [fibrous]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [pink, purple]
  flower_shape: [irregular]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [20_to_40_mm]
  inflorescence: [raceme]
  inflorescence_outline: [spray]
  inflorescence_size: [over_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [6_to_20, over_20]
  flower_orientation: [sideways, nodding]
  petal_fusion: [free]
  flower_markings: [spotted]
  spur: [short]
  calyx: [absent]
  stamen_count: [five]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [opposite, whorled]
  leaf_shape: [lanceolate, elliptic]
  leaf_division: [simple]
  foliage_type: [nettle_like]
  leaf_margin: [serrate]
  leaf_length: [5_to_15_cm, over_15_cm]
  leaf_tip: [long_pointed]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round, ridged]
  stem_hairs: [hairless]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [elongated]
  fruit_appendage: [none]
  habitat: [water, forest_edge, forest]
  altitude: [colline, montane]
  soil_moisture: [damp, wet]
  soil_reaction: [neutral]
  light: [half_shade, sun]
