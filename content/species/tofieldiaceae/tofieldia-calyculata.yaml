id: 747
scientific_name: Tofieldia calyculata
author: (L.) Wahlenb.
synonyms: []
common_names:
  de: Kelch-Simsenlilie
  de_ch: Kelch-Simsenlilie
  en: German Asphodel
levels: [L1, L2, L3]
height_cm: [10, 30]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: '3'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Kleine schwertförmige Blätter in flachem Fächer
    en: Small sword-shaped leaves in a flat fan
  - organ: flower
    de: Gelbliche Traube, jede Blüte mit dreilappigem Außenkelch
    en: Yellowish raceme, each flower with a three-lobed cup beneath
morphology:
  de: >-
    Zierliche, kahle Staude mit steifen, zweizeilig reitenden, 2–5 mm breiten Grundblättern. Der
    Stängel trägt nur wenige kleine Blätter und eine ährenartige, 2–8 cm lange Traube. Die kleinen,
    gelblich grünen Blüten haben sechs Perigonblätter und drei Griffel. Ihr kurzer Stiel steht
    in einer Tragblattachsel und trägt ein becherförmiges Vorblatt.
  en: >-
    A slender, hairless perennial with stiff basal leaves 2–5 mm wide, overlapping in two rows.
    The stem bears only a few small leaves and a spike-like raceme 2–8 cm long. The small, yellowish-green
    flowers have six tepals and three styles. Their short stalk arises from a bract and carries
    a cup-shaped bracteole.
facts:
  de: >-
    Der Kalkzeiger wächst in Flachmooren und überrieselten Steinrasen und sieht ohne Blüten wie
    eine winzige Schwertlilie aus. Calyculata, mit kleinem Kelch, bezieht sich auf das Vorblatt.
  en: >-
    This lime indicator grows in fens and flushed stony turf and, out of flower, looks like a
    miniature iris. Calyculata, with a little calyx, refers to the bracteole beneath each flower.
traits:
  plant_group: [herb]
  growth_form: [upright, rosette]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow, green]
  flower_shape: [star]
  flower_shade: [pale]
  petal_count: [six]
  flower_size: [5_to_10_mm, under_5_mm]
  inflorescence: [raceme, spike]
  inflorescence_outline: [candle]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [over_20, 6_to_20]
  flower_orientation: [sideways]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [epicalyx]
  stamen_count: [six]
  style_count: [three]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [basal, alternate]
  leaf_shape: [linear]
  leaf_division: [simple]
  foliage_type: [grass_like]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm]
  leaf_tip: [long_pointed]
  leaf_base: [tapering]
  leaf_attachment: [sheathing]
  leaf_venation: [parallel]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [unbranched]
  stem_leafiness: [few_leaves]
  fruit_type: [capsule]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [wetland, alpine_grassland]
  altitude: [colline, montane, subalpine]
  soil_moisture: [damp, wet]
  soil_reaction: [calcareous]
  light: [sun]
