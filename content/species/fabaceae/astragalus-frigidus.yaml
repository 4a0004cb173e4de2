id: 81
scientific_name: Astragalus frigidus
author: (L.) A. Gray
synonyms: [Phaca frigida]
common_names:
  de: Gletscher-Tragant
  de_ch: Gletscherlinse
  en: Arctic Milk-vetch
levels: [L3]
height_cm: [20, 40]
flowering_months: [7, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Große bleiche Nebenblätter, vier bis sieben Fiederpaare
    en: Large pale stipules, four to seven leaflet pairs
  - organ: flower
    de: Gelblich weiße, nickende Blüten an aufrechtem Stängel
    en: Yellowish-white nodding flowers on an upright stem
morphology:
  de: >-
    Der aufrechte, fast kahle Stängel bleibt meist unverzweigt. Seine Blätter haben vier bis sieben
    Paare breiter, blaugrüner, unterseits netzadriger Fiedern; auffällig sind die bis zwei Zentimeter
    langen, bleichen Nebenblätter. Gelblich weiße Blüten nicken in gestielten Trauben. Die hängenden,
    kurz dunkelhaarigen Hülsen sind nur schwach aufgeblasen.
  en: >-
    The upright, nearly hairless stem is usually unbranched. Its leaves have four to seven pairs
    of broad, bluish-green leaflets, net-veined beneath, and striking pale stipules up to two
    centimetres long. Yellowish-white flowers nod in stalked racemes. The hanging pods have short
    dark hairs and are only slightly inflated.
facts:
  de: >-
    Trotz ihres Namens wächst die Art kaum am Gletscherrand, sondern in frischen Rostseggenhalden
    auf Kalk. Das lateinische frigidus heißt kalt und passt zu ihrem Areal, das bis Spitzbergen
    reicht.
  en: >-
    Although German names link it to glaciers, it grows in moist Carex ferruginea slopes on limestone.
    The Latin frigidus means cold and suits a range that extends to Svalbard.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white, yellow]
  flower_shape: [pea]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [raceme]
  inflorescence_outline: [bunch]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [6_to_20]
  flower_orientation: [nodding]
  petal_fusion: [free]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused]
  stamen_count: [seven_to_twelve]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [elliptic, ovate]
  leaf_division: [pinnate]
  foliage_type: [ladder_like]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm]
  leaf_tip: [rounded]
  leaf_base: [rounded]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [blue_green]
  leaf_underside: [blue_green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [leaf_like]
  leaflet_count: [10_to_20, 5_to_9]
  leaf_end: [leaflet]
  stem_section: [ridged]
  stem_hairs: [hairless]
  stem_branching: [unbranched]
  stem_leafiness: [leafy]
  fruit_type: [pod]
  fruit_shape: [elongated]
  fruit_appendage: [none]
  habitat: [alpine_grassland]
  altitude: [subalpine, alpine]
  soil_moisture: [fresh]
  soil_reaction: [calcareous]
  light: [sun]
