id: 322
scientific_name: Gentiana verna
author: L.
synonyms: []
common_names:
  de: Frühlings-Enzian
  de_ch: Frühlings-Enzian
  en: Spring Gentian
levels: [L3]
height_cm: [3, 12]
flowering_months: [3, 8]
red_list:
  ch: LC
  de: '3'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Blüten einzeln, tiefblau, mit enger Röhre und flachem Stern
    en: Flowers solitary, deep blue, with a narrow tube and flat star
  - organ: leaf
    de: Rosettenblätter spitz, deutlich größer als die Stängelblätter
    en: Rosette leaves pointed, clearly larger than the stem leaves
morphology:
  de: >-
    Die kleinen Rosetten aus elliptisch-lanzettlichen, 1–3 cm langen Blättern stehen in lockeren
    Rasen. Jeder kurze Stängel trägt ein bis drei Blattpaare und eine etwa 2 cm breite Blüte.
    Zwischen den fünf Kronzipfeln sitzt je ein zweispitziges Anhängsel, in der Mitte die weiße
    Narbenscheibe. Die Kelchkanten sind schmal geflügelt.
  en: >-
    Small rosettes of elliptic-lanceolate leaves, 1–3 cm long, grow in loose mats. Each short
    stem carries one to three leaf pairs and a flower about 2 cm wide. A two-pointed appendage
    sits between each of the five lobes, with the white stigma disc in the centre. The calyx angles
    are narrowly winged.
facts:
  de: >-
    Der Schusternagel wächst von Magerweiden und Flachmooren bis in die Gipfelrasen und blüht
    im Herbst manchmal erneut. Den Nektar in der engen Röhre erreichen vor allem Falter wie das
    Taubenschwänzchen.
  en: >-
    It ranges from unimproved pastures and fens up to summit turf and sometimes flowers again
    in autumn. The nectar in its narrow tube is reached mainly by butterflies and the hummingbird
    hawkmoth.
traits:
  plant_group: [herb]
  growth_form: [rosette]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [below_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [blue]
  flower_shape: [salver]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [20_to_40_mm, 10_to_20_mm]
  inflorescence: [solitary]
  inflorescence_outline: [single]
  flower_symmetry: [radial]
  flower_count: [one]
  flower_orientation: [upright]
  petal_fusion: [fused]
  petal_tip: [rounded]
  flower_markings: [contrasting_center]
  spur: [none]
  calyx: [fused]
  stamen_count: [five]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [basal, opposite]
  leaf_shape: [elliptic, lanceolate]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [entire]
  leaf_length: [under_2_cm, 2_to_5_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [parallel]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [leathery]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [ridged]
  stem_hairs: [hairless]
  stem_branching: [unbranched]
  stem_leafiness: [few_leaves]
  fruit_type: [capsule]
  fruit_shape: [elongated]
  fruit_appendage: [none]
  habitat: [alpine_grassland, dry_grassland, wetland]
  altitude: [montane, subalpine, alpine]
  soil_moisture: [fresh]
  soil_reaction: [calcareous]
  light: [sun]
