id: 158
scientific_name: Carex parviflora
author: Host
synonyms: []
common_names:
  de: Kleinblütige Segge
  de_ch: Kleine Trauer-Segge
  en: null
levels: [L3]
height_cm: [5, 20]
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
    de: Drei bis vier schwarze Ähren sitzend, kopfig gedrängt
    en: Three or four black spikes, stalkless, in a tight head
  - organ: habitat
    de: Niedrige Horste in Kalk-Schneetälchen
    en: Low tufts in calcareous snowbeds
morphology:
  de: >-
    Kleine Horstsegge mit steifem, glattem Stängel und 2–4 mm breiten Blättern. Die eiförmigen,
    unter 1 cm langen Ähren sitzen aufrecht dicht beisammen; die endständige ist nur am Grund
    männlich. Die Spelzen sind schwarz, ebenso die oft grün gerandeten, kurz geschnäbelten Schläuche
    mit drei Narben.
  en: >-
    A small tufted sedge with a stiff, smooth stem and leaves 2–4 mm wide. The ovoid spikes, under
    1 cm long, sit upright and close together; the terminal one is male only at its base. The
    glumes are black, as are the short-beaked, often green-edged utricles with three stigmas.
facts:
  de: >-
    Sie wirkt wie eine gestauchte Trauer-Segge und kommt auf schmelzwassergetränktem Feinschutt
    mit wenigen schneefreien Monaten aus. In alten Floren steht sie verwirrenderweise unter dem
    Namen Carex nigra.
  en: >-
    Looking like a compressed Black Alpine-sedge, it makes do with a few snow-free months on fine
    scree soaked by meltwater. Confusingly, old floras list it under the name Carex nigra.
traits:
  plant_group: [sedge]
  growth_form: [tuft]
  graminoid_habit: [low_tuft]
  life_span: [perennial]
  runners: [none]
  flower_color: [brown]
  inflorescence_outline: [bunch]
  graminoid_inflorescence_posture: [upright]
  sedge_spikes: [distinct_sexes]
  stigma_count: [three]
  spike_posture: [upright]
  female_spike_shape: [globose, short_cylindrical]
  glume_color: [blackish]
  leaf_arrangement: [basal]
  leaf_shape: [linear]
  leaf_hairs: [hairless]
  leaf_color: [green]
  blade_form: [flat, keeled]
  blade_width: [2_to_5_mm]
  stem_section: [triangular]
  fruit_type: [utricle]
  utricle_beak: [short]
  utricle_hairs: [hairless]
  habitat: [snowbed, alpine_grassland]
  altitude: [alpine]
  soil_moisture: [fresh, damp]
  soil_reaction: [calcareous]
  light: [sun]
