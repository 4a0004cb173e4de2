id: 288
scientific_name: Fallopia convolvulus
author: (L.) Á. Löve
synonyms: [Polygonum convolvulus, Bilderdykia convolvulus]
common_names:
  de: Acker-Flügelknöterich
  de_ch: Gemeiner Windenknöterich
  en: Black-bindweed
levels: [BRONZE, SILVER]
height_cm: [15, 100]
flowering_months: [6, 10]
red_list:
  ch: LC
  de: '*'
origin:
  ch: A
  de: I
is_toxic: false
key_features:
  - organ: habit
    de: Windend, mit herz- bis pfeilförmigen Blättern
    en: Twining, with heart- to arrow-shaped leaves
  - organ: flower
    de: Blüten winzig, grünlich, in den Blattachseln
    en: Flowers tiny, greenish, in the leaf axils
  - organ: fruit
    de: Früchte mattschwarz, dreikantig, Hülle nur gekielt
    en: Fruits dull black, three-sided, perianth merely keeled
morphology:
  de: >-
    Der dünne, kantige und etwas raue Stängel windet oder liegt dem Boden auf. Die gestielten,
    zugespitzten Blätter sind herz- bis pfeilförmig und entspringen einer kurzen häutigen Scheide.
    Grünliche, weiß berandete Blüten stehen büschelig in den Achseln und in lockeren Scheinähren.
    Die gekielte Blütenhülle umschließt eine mattschwarze, dreikantige Nuss.
  en: >-
    The thin, angular, slightly rough stem twines or trails on the ground. The stalked, tapering
    leaves are heart- to arrow-shaped and arise from a short papery sheath. Greenish, white-edged
    flowers are clustered in the axils and in loose spikes. The keeled perianth encloses a dull
    black, three-sided nut.
facts:
  de: >-
    Er klettert an Getreidehalmen zum Licht und kann sie niederziehen. Seine Früchte finden sich
    schon in jungsteinzeitlichen Siedlungen. Von echten Winden trennt ihn jederzeit die Nebenblattscheide.
  en: >-
    It climbs cereal stalks to reach the light and can drag them down. Its fruits turn up in Neolithic
    settlements. At any season the stipular sheath separates it from true bindweeds.
traits:
  plant_group: [herb]
  growth_form: [climber, creeping]
  life_span: [annual]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [green, white]
  flower_shape: [inconspicuous]
  flower_size: [under_5_mm]
  inflorescence: [axillary, spike]
  inflorescence_outline: [along_stem]
  inflorescence_size: [3_to_10_cm]
  flower_count: [6_to_20, over_20]
  stamen_count: [seven_to_twelve]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [arrow, heart]
  leaf_division: [simple]
  foliage_type: [arrow_like]
  leaf_margin: [entire]
  leaf_length: [2_to_5_cm, 5_to_15_cm]
  leaf_tip: [long_pointed]
  leaf_base: [heart, eared]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [sheath]
  stem_section: [ridged]
  stem_hairs: [hairless]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [nut]
  fruit_shape: [three_sided]
  fruit_appendage: [none]
  habitat: [arable, ruderal]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [neutral]
  light: [sun]
