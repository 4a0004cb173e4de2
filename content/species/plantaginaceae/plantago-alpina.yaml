id: 539
scientific_name: Plantago alpina
author: L.
synonyms: []
common_names:
  de: Alpen-Wegerich
  de_ch: Alpen-Wegerich
  en: Alpine Plantain
levels: [L3]
height_cm: [5, 15]
flowering_months: [5, 7]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter grasartig lineal, dicklich, undeutlich dreinervig
    en: Leaves grass-like, linear, thickish, faintly three-veined
  - organ: flower
    de: Schlanke, 1,5–3 cm lange Ähre mit gelben Staubbeuteln
    en: Slender spike of 1.5–3 cm with yellow anthers
morphology:
  de: >-
    Eine lange Pfahlwurzel trägt eine oder mehrere Rosetten aus nur 2–4 mm breiten, meist ganzrandigen
    und kahlen Blättern. Die runden, anliegend behaarten Schäfte überragen das Laub und nicken
    vor dem Aufblühen oft. Unter der Lupe ist die Röhre der trockenhäutigen Krone außen flaumig.
  en: >-
    A long taproot carries one or several rosettes of leaves only 2–4 mm wide, usually entire
    and hairless. The round stalks, with appressed hairs, overtop the foliage and often nod before
    flowering. Under a lens the tube of the papery corolla is downy on the outside.
facts:
  de: >-
    Er wächst in kalkarmen Borstgrasweiden und an lange schneebedeckten Stellen. Älpler schätzen
    ihn unter dem Namen Adelgras als eine der besten Futterpflanzen; ohne Ähren wird er leicht
    für ein Gras gehalten.
  en: >-
    It grows in lime-poor mat-grass pastures and where snow lies late. Alpine herdsmen call it
    Adelgras, noble grass, and rank it among the best forage plants; without spikes it is easily
    taken for a grass.
traits:
  plant_group: [herb]
  growth_form: [rosette]
  life_span: [perennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [green, yellow]
  flower_shape: [inconspicuous]
  flower_size: [under_5_mm]
  inflorescence: [spike]
  inflorescence_outline: [candle]
  inflorescence_size: [under_3_cm, 3_to_10_cm]
  flower_count: [over_20]
  stamen_count: [four]
  flower_sex: [bisexual]
  leaf_arrangement: [basal]
  leaf_shape: [linear]
  leaf_division: [simple]
  foliage_type: [grass_like]
  leaf_margin: [entire]
  leaf_length: [2_to_5_cm, 5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [parallel]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [fleshy]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [appressed]
  stem_branching: [unbranched]
  stem_leafiness: [leafless]
  fruit_type: [capsule]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [alpine_grassland, snowbed]
  altitude: [subalpine, alpine]
  soil_moisture: [fresh]
  soil_reaction: [acidic]
  light: [sun]
