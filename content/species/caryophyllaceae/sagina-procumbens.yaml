id: 637
scientific_name: Sagina procumbens
author: L.
synonyms: []
common_names:
  de: Liegendes Mastkraut
  de_ch: Niederliegendes Mastkraut
  en: Procumbent Pearlwort
levels: [SILVER]
height_cm: [2, 15]
flowering_months: [5, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: A
  de: I
is_toxic: false
key_features:
  - organ: habit
    de: Moosartig, mit Mittelrosette und wurzelnden Trieben
    en: Moss-like, with a central rosette and rooting shoots
  - organ: flower
    de: Blüten vierzählig, grün, Kronblätter winzig oder fehlend
    en: Flowers four-parted, green, petals minute or absent
morphology:
  de: >-
    Aus einer nicht blühenden Mittelrosette wachsen niederliegende, wurzelnde Seitentriebe. Die
    kahlen, schmal linealischen Blätter enden in einer kurzen Stachelspitze. Auf haarfeinen Stielen
    stehen einzelne vierzählige Blüten, deren weiße Kronblätter viel kürzer als der Kelch sind
    oder fehlen. Nach dem Blühen krümmen sich die Stiele vorübergehend hakig.
  en: >-
    Prostrate, rooting side shoots grow from a non-flowering central rosette. The hairless, narrowly
    linear leaves end in a short bristle point. Solitary four-parted flowers stand on hair-thin
    stalks, their white petals much shorter than the sepals or missing. After flowering the stalks
    bend over like hooks for a while.
facts:
  de: >-
    In feuchten Pflasterritzen wird es meist für ein Moos gehalten, mit dem es dort auch zusammenlebt.
    Seine staubfeinen Samen reisen an Schuhsohlen und mit dem Regenwasser.
  en: >-
    In damp pavement cracks it is usually taken for one of the mosses among which it lives. Its
    dust-fine seeds travel on the soles of shoes and in rainwater.
traits:
  plant_group: [herb]
  growth_form: [creeping, cushion]
  life_span: [perennial]
  underground_organ: [fibrous]
  runners: [above_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [green, white]
  flower_shape: [inconspicuous]
  flower_size: [under_5_mm]
  inflorescence: [solitary, axillary]
  inflorescence_outline: [single]
  flower_count: [one, 2_to_5]
  stamen_count: [four]
  flower_sex: [bisexual]
  leaf_arrangement: [opposite]
  leaf_shape: [linear, needle]
  leaf_division: [simple]
  foliage_type: [tiny]
  leaf_margin: [entire]
  leaf_length: [under_2_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [fused_pair]
  leaf_venation: [midrib_only]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [ruderal]
  altitude: [colline, montane, subalpine]
  soil_moisture: [damp, fresh]
  soil_reaction: [neutral, acidic]
  light: [sun, half_shade]
