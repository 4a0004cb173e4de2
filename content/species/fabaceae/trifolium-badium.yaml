id: 754
scientific_name: Trifolium badium
author: Schreb.
synonyms: []
common_names:
  de: Braun-Klee
  de_ch: Braun-Klee
  en: Brown Clover
levels: [L3]
height_cm: [10, 25]
flowering_months: [7, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Goldgelbe Köpfe, von unten kastanienbraun werdend
    en: Golden heads turning chestnut from below
  - organ: leaf
    de: Oberste Blätter fast gegenständig
    en: Uppermost leaves almost opposite
morphology:
  de: >-
    Aus der Pfahlwurzel steigen mehrere wenig verzweigte Stängel auf, deren oberste Blätter sich
    fast gegenüberstehen. Die drei kahlen, fein gezähnten Blättchen sind alle nahezu sitzend.
    Die halbkugeligen bis eiförmigen Köpfe blühen goldgelb auf. Verblühte Kronen schlagen sich
    herab und werden glänzend kastanienbraun, sodass der Kopf zweifarbig erscheint.
  en: >-
    Several little-branched stems ascend from the taproot, their uppermost leaves almost facing
    each other. The three hairless, finely toothed leaflets are all nearly sessile. The hemispherical
    to ovoid heads open golden yellow. Spent corollas turn down and become glossy chestnut, so
    that the head appears two-coloured.
facts:
  de: >-
    Die Art wächst auf frischen, kalkhaltigen Alpweiden und feuchtem Moränenschutt. Das lateinische
    badius heißt kastanienbraun. Die trockene Fahne bleibt an der Frucht und dient ihr als Segel.
  en: >-
    It grows in moist, limy alpine pastures and on damp moraine debris. The Latin badius means
    chestnut brown. The dry standard stays on the fruit and serves it as a sail.
traits:
  plant_group: [herb]
  growth_form: [ascending]
  life_span: [perennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow, brown]
  flower_shape: [pea]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [5_to_10_mm]
  inflorescence: [head]
  inflorescence_outline: [ball]
  inflorescence_size: [under_3_cm]
  flower_symmetry: [bilateral]
  flower_count: [over_20]
  flower_orientation: [sideways, nodding]
  petal_fusion: [free]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused]
  stamen_count: [seven_to_twelve]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [elliptic, obovate]
  leaf_division: [trifoliate]
  foliage_type: [clover_like]
  leaf_margin: [toothed]
  leaf_length: [under_2_cm, 2_to_5_cm]
  leaf_tip: [rounded, notched]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [small]
  stem_section: [round]
  stem_hairs: [appressed]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [pod]
  fruit_shape: [egg]
  fruit_appendage: [husk]
  habitat: [alpine_grassland, meadow]
  altitude: [subalpine, alpine]
  soil_moisture: [fresh, damp]
  soil_reaction: [calcareous]
  light: [sun]
