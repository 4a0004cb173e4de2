id: 161
scientific_name: Carex remota
author: L.
synonyms: []
common_names:
  de: Winkel-Segge
  de_ch: Lockerährige Segge
  en: Remote Sedge
levels: [BRONZE, SILVER]
height_cm: [30, 60]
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
    de: Kleine, bleiche Ähren weit voneinander entfernt sitzend
    en: Small, pale, stalkless spikes set far apart
  - organ: leaf
    de: Untere Hüllblätter überragen den Blütenstand weit
    en: Lower bracts far overtopping the inflorescence
morphology:
  de: >-
    Dichte, hellgrüne Horste mit schlaffen, überhängenden Stängeln und höchstens 2 mm breiten
    Blättern. Die fünf bis neun eiförmigen, gleichartigen Ähren sitzen einzeln; die unteren sind
    um mehrere Zentimeter getrennt und stehen in den Achseln laubiger Hüllblätter. Die Spelzen
    sind weißlich, die grünen Schläuche zweinarbig.
  en: >-
    Dense, light green tufts with limp, drooping stems and leaves at most 2 mm wide. The five
    to nine similar, ovoid spikes sit singly; the lower are several centimetres apart and stand
    in the axils of leafy bracts. The glumes are whitish, and the green utricles have two stigmas.
facts:
  de: >-
    Die Kennart des Bach-Eschenwaldes folgt auch nassen Fahrspuren durch den Forst. Beide Namen
    helfen beim Merken: Die Ähren sitzen entfernt, lateinisch remota, in den Blattwinkeln.
  en: >-
    The character species of streamside ash woods also follows wet wheel ruts through the forest.
    Its name is the best reminder, since the lower spikes are remote from one another.
traits:
  plant_group: [sedge]
  growth_form: [tuft]
  graminoid_habit: [soft_arching]
  life_span: [perennial]
  runners: [none]
  flower_color: [green]
  inflorescence_outline: [along_stem]
  graminoid_inflorescence_posture: [nodding]
  sedge_spikes: [uniform]
  stigma_count: [two]
  glume_color: [pale]
  leaf_arrangement: [alternate]
  leaf_shape: [linear]
  leaf_hairs: [hairless]
  leaf_color: [green]
  blade_form: [flat, keeled]
  blade_width: [under_2_mm]
  stem_section: [triangular]
  fruit_type: [utricle]
  utricle_beak: [long]
  utricle_hairs: [hairless]
  habitat: [forest]
  altitude: [colline, montane]
  soil_moisture: [damp, wet]
  soil_reaction: [neutral]
  light: [shade, half_shade]
