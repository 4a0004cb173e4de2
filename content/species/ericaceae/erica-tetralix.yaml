id: 269
scientific_name: Erica tetralix
author: L.
synonyms: []
common_names:
  de: Glocken-Heide
  de_ch: Glocken-Heide
  en: Cross-leaved Heath
levels: [SILVER]
height_cm: [15, 50]
flowering_months: [6, 9]
red_list:
  ch: null
  de: V
origin:
  ch: N
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Rosa Krugblüten, kopfig an der Zweigspitze nickend
    en: Pink, urn-shaped flowers nodding in a head at the shoot tip
  - organ: leaf
    de: Graugrüne Nadeln zu viert, steif drüsig bewimpert
    en: Grey-green needles in fours, fringed with stiff glandular hairs
morphology:
  de: >-
    Der locker verzweigte, immergrüne Zwergstrauch wirkt durch flaumige Zweige und Blätter grau.
    Die 3–5 mm langen, umgerollten Nadeln bilden von oben gesehen Kreuze. Fünf bis fünfzehn eiförmige,
    6–8 mm lange Blüten stehen doldig beisammen. Ihre acht Staubblätter bleiben in der Krone verborgen,
    die nach dem Welken rostbraun wird.
  en: >-
    Downy twigs and leaves make this loosely branched evergreen dwarf shrub look grey. Seen from
    above, the rolled needles, 3–5 mm long, form crosses. Five to fifteen egg-shaped flowers of
    6–8 mm stand together in an umbel. Their eight stamens stay hidden within the corolla, which
    turns rusty brown on withering.
facts:
  de: >-
    Die atlantische Art kennzeichnet Feuchtheiden und Moore Nordwestdeutschlands; in der Schweiz
    ist sie nur eingeschleppt. Wo es für die Besenheide zu nass wird, übernimmt sie. Entwässerung
    und Stickstoffeintrag lassen an ihrer Stelle Pfeifengras wuchern.
  en: >-
    This Atlantic species typifies the wet heaths and bogs of north-west Germany; in Switzerland
    it is only introduced. It takes over where the ground becomes too wet for Heather. Drainage
    and nitrogen deposition let Purple Moor-grass overrun it.
traits:
  plant_group: [woody]
  growth_form: [dwarf_shrub]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [pink]
  flower_shape: [urn]
  flower_shade: [pale]
  petal_count: [four]
  flower_size: [5_to_10_mm]
  inflorescence: [umbel, head]
  inflorescence_outline: [bunch]
  inflorescence_size: [under_3_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20]
  flower_orientation: [nodding]
  petal_fusion: [fused]
  flower_markings: [plain]
  spur: [none]
  calyx: [free]
  stamen_count: [seven_to_twelve]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  flowering_stage: [after_leaves]
  leaf_arrangement: [whorled]
  leaf_shape: [needle]
  leaf_division: [simple]
  foliage_type: [tiny]
  leaf_margin: [entire, rolled]
  leaf_length: [under_2_cm]
  leaf_tip: [pointed, rounded]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [midrib_only]
  leaf_hairs: [ciliate, glandular]
  leaf_color: [gray, green]
  leaf_underside: [white_hairy]
  leaf_texture: [leathery]
  stipules: [none]
  leaf_persistence: [evergreen]
  stem_hairs: [spreading]
  fruit_type: [capsule]
  fruit_shape: [round]
  fruit_appendage: [none]
  habitat: [bog, heath]
  altitude: [colline]
  soil_moisture: [wet, damp]
  soil_reaction: [acidic]
  light: [sun]
