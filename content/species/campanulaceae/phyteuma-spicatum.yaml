id: 528
scientific_name: Phyteuma spicatum
author: L.
synonyms: []
common_names:
  de: Ährige Teufelskralle
  de_ch: Ährige Rapunzel
  en: Spiked Rampion
levels: [L1, L2, L3, SILVER]
height_cm: [30, 80]
flowering_months: [5, 7]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Gelblich weiße, walzliche Ähre mit gekrümmten Knospen
    en: Creamy white cylindrical spike with curved buds
  - organ: leaf
    de: Grundblätter herzförmig, doppelt gekerbt, oft dunkel gefleckt
    en: Basal leaves heart-shaped, doubly crenate, often dark-blotched
morphology:
  de: >-
    Die kahle Staude entspringt einer rübenförmigen Wurzel. Ihre lang gestielten Grundblätter
    sind herzförmig, kaum länger als breit, und tragen oft einen schwärzlichen Fleck; nach oben
    werden die Blätter schmal und sitzend. Die erst kegelige, dann bis über 10 cm lange Ähre besteht
    aus grünlich weißen, selten bläulichen Blüten mit meist zwei Narben.
  en: >-
    This hairless perennial springs from a turnip-like root. Its long-stalked basal leaves are
    heart-shaped, little longer than wide, and often carry a blackish blotch; higher up the leaves
    become narrow and sessile. The spike, conical at first and later 10 cm or more long, consists
    of greenish-white, rarely bluish flowers, usually with two stigmas.
facts:
  de: >-
    Sie zeigt lockere, nährstoffreiche Mullböden in Laubwäldern an und tritt im Gebirge auch auf
    Wiesen hinaus. Rapunzel kommt vom lateinischen rapunculus, Rübchen. Die Ähre blüht von unten
    nach oben auf.
  en: >-
    It indicates loose, fertile mull soil in broadleaved woods and ventures into meadows in the
    mountains. Rampion, like Rapunzel, comes from Latin rapunculus, little turnip. The spike opens
    from the bottom upwards.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [white]
  armature: [none]
  flower_color: [white, yellow]
  flower_shape: [tube]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [spike]
  inflorescence_outline: [candle]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [over_20]
  flower_orientation: [sideways]
  petal_fusion: [fused]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused]
  stamen_count: [five]
  style_count: [one]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate, basal]
  leaf_shape: [heart, ovate]
  leaf_division: [simple]
  foliage_type: [nettle_like]
  leaf_margin: [crenate, double_serrate]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [heart]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green, spotted]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [unbranched]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [round]
  fruit_appendage: [none]
  habitat: [forest, meadow]
  altitude: [colline, montane, subalpine]
  soil_moisture: [fresh]
  soil_reaction: [neutral]
  light: [shade, half_shade]
