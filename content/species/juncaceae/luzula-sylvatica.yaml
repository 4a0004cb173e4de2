id: 444
scientific_name: Luzula sylvatica
author: (Huds.) Gaudin
synonyms: [Luzula maxima]
common_names:
  de: Wald-Hainsimse
  de_ch: Wald-Hainsimse
  en: Great Wood-rush
levels: [L1, L2, L3, SILVER]
height_cm: [30, 90]
flowering_months: [4, 6]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter bis über 1 cm breit, glänzend, bewimpert
    en: Leaves up to 1 cm wide or more, glossy, fringed
  - organ: flower
    de: Große, sparrige Spirre, braune Blüten zu drei bis vier
    en: Large spreading inflorescence, brown flowers in threes or fours
morphology:
  de: >-
    Kräftige, wintergrüne Horste aus rosettig stehenden, derben, dunkelgrünen Blättern, die 6–15
    mm breit und am Rand locker behaart sind. Der hohe Stängel trägt nur kurze Blätter. Die mehrfach
    verzweigte, weit ausladende Spirre ist viel länger als ihr Hüllblatt; die kastanienbraunen
    Blüten sitzen in kleinen Gruppen.
  en: >-
    Robust evergreen tufts with rosettes of tough, dark green leaves, 6–15 mm wide and loosely
    hairy at the edge. The tall stem has only short leaves. The repeatedly branched, wide-spreading
    inflorescence is much longer than its bract; the chestnut flowers sit in small groups.
facts:
  de: >-
    Unsere größte Hainsimse überzieht in luftfeuchten Bergwäldern ganze Hänge auf saurem Humus.
    Von breitblättrigen Seggen unterscheidet man sie auch im Winter an den langen weißen Wimpern.
  en: >-
    Our largest wood-rush covers whole slopes of acid humus in humid mountain forests. Even in
    winter its long white marginal hairs distinguish it from the broad-leaved sedges.
traits:
  plant_group: [rush]
  growth_form: [tuft]
  graminoid_habit: [coarse_tussock]
  life_span: [perennial]
  runners: [none]
  flower_color: [brown]
  inflorescence_outline: [spray]
  graminoid_inflorescence_posture: [upright]
  glume_color: [brown]
  rush_inflorescence: [loose]
  leaf_arrangement: [basal, alternate]
  leaf_shape: [linear]
  leaf_hairs: [ciliate]
  leaf_color: [dark_glossy]
  blade_form: [flat]
  blade_width: [5_to_10_mm, over_10_mm]
  stem_section: [round]
  fruit_type: [capsule]
  habitat: [forest]
  altitude: [colline, montane, subalpine]
  soil_moisture: [fresh]
  soil_reaction: [acidic]
  light: [shade, half_shade]
