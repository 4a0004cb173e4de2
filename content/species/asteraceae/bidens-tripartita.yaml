id: 98
scientific_name: Bidens tripartita
author: L.
synonyms: []
common_names:
  de: Dreiteiliger Zweizahn
  de_ch: Dreiteiliger Zweizahn
  en: Trifid Bur-marigold
levels: [SILVER]
height_cm: [15, 100]
flowering_months: [7, 10]
red_list:
  ch: NT
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter gegenständig, meist dreiteilig, mit kurzem geflügeltem Stiel
    en: Leaves opposite, usually three-parted, with a short winged stalk
  - organ: flower
    de: Braungelbe Köpfe ohne Zungen, äußere Hüllblätter laubartig
    en: Brownish-yellow rayless heads, outer bracts leafy
  - organ: fruit
    de: Früchte flach, mit zwei bis drei widerhakigen Grannen
    en: Fruits flat, with two or three barbed awns
morphology:
  de: >-
    Der oft braunrote, fast kahle Stängel trägt gegenständige, dunkelgrüne Blätter aus meist drei
    lanzettlichen, grob gesägten Abschnitten, deren mittlerer am größten ist. Die aufrechten,
    1–2,5 cm breiten Köpfe enthalten in der Regel nur bräunlich gelbe Röhrenblüten. Fünf bis acht
    laubige Außenhüllblätter stehen darunter sternförmig ab.
  en: >-
    The often brownish-red, almost hairless stem bears opposite, dark green leaves, usually of
    three lanceolate, coarsely serrate segments, the middle one largest. The upright heads, 1–2.5
    cm wide, as a rule contain only brownish-yellow tubular florets. Five to eight leafy outer
    bracts spread like a star beneath them.
facts:
  de: >-
    Die Pionierpflanze keimt auf nährstoffreichem Schlamm, sobald Teich- und Flussufer im Sommer
    trockenfallen. Bidens heißt Zweizahn: Mit ihren widerhakigen Grannen bohren sich die Früchte
    in Fell, Federn und Socken.
  en: >-
    This pioneer germinates on rich mud as soon as pond and river margins dry out in summer. Bidens
    means two-toothed: with their barbed awns the fruits work into fur, feathers and socks.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [annual]
  underground_organ: [fibrous]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow, brown]
  flower_shape: [composite_head]
  flower_shade: [dark]
  flower_size: [10_to_20_mm]
  inflorescence: [corymb]
  inflorescence_outline: [spray]
  inflorescence_size: [3_to_10_cm]
  flower_count: [2_to_5, 6_to_20]
  flower_orientation: [upright]
  flower_sex: [bisexual]
  head_florets: [tubular_only]
  involucre_rows: [two_rows]
  involucre_tips: [plain]
  involucre_hairs: [hairless]
  receptacle_scales: [present]
  leaf_arrangement: [opposite]
  leaf_shape: [lanceolate]
  leaf_division: [trifoliate, pinnately_lobed]
  foliage_type: [celery_like]
  leaf_margin: [serrate]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [ridged]
  stem_hairs: [hairless]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [achene]
  fruit_shape: [flat]
  fruit_appendage: [hooks]
  pappus: [scales]
  habitat: [water, ruderal]
  altitude: [colline]
  soil_moisture: [wet, damp]
  soil_reaction: [neutral]
  light: [sun]
