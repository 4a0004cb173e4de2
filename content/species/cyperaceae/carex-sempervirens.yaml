id: 163
scientific_name: Carex sempervirens
author: Vill.
synonyms: []
common_names:
  de: Horst-Segge
  de_ch: Immergrüne Segge
  en: Evergreen Sedge
levels: [L3]
height_cm: [20, 50]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: habit
    de: Feste Horste mit graubraunem Faserschopf
    en: Firm tussocks with a grey-brown collar of fibres
  - organ: flower
    de: Weibliche Ähren gestielt, aufrecht, Spelzen hell gerandet
    en: Female spikes stalked, upright, glumes pale-edged
morphology:
  de: >-
    Dichte Horste ohne Ausläufer, am Grund von zerfaserten alten Scheiden umgeben. Die glänzenden
    Blätter sind 2–3 mm breit und kürzer als der fast runde, nur kurzblättrige Stängel. Dieser
    trägt eine männliche und zwei bis drei etwas lockere weibliche Ähren mit dunkelbraunen Spelzen
    und lang geschnäbelten, dreinarbigen Schläuchen.
  en: >-
    Dense tussocks without runners, surrounded at the base by frayed old sheaths. The glossy leaves
    are 2–3 mm wide and shorter than the almost round stem, which has only short leaves. It carries
    one male and two or three rather loose female spikes with dark brown glumes and long-beaked
    utricles with three stigmas.
facts:
  de: >-
    Mit tiefen Wurzeln festigt sie sonnige, früh ausapernde Hänge, auf Kalk gemeinsam mit dem
    Blaugras, doch auch auf Silikat. Sempervirens, immergrün, meint die teilweise überwinternden
    Blätter.
  en: >-
    Its deep roots bind sunny slopes that lose their snow early, on limestone together with Blue
    Moor-grass but also on siliceous rock. Sempervirens, evergreen, refers to the partly overwintering
    leaves.
traits:
  plant_group: [sedge]
  growth_form: [tuft]
  graminoid_habit: [meadow_grass]
  life_span: [perennial]
  runners: [none]
  flower_color: [brown]
  inflorescence_outline: [bunch]
  graminoid_inflorescence_posture: [upright]
  sedge_spikes: [distinct_sexes]
  stigma_count: [three]
  spike_posture: [upright]
  female_spike_shape: [loose, short_cylindrical]
  glume_color: [brown, blackish]
  leaf_arrangement: [basal]
  leaf_shape: [linear]
  leaf_hairs: [hairless]
  leaf_color: [green]
  blade_form: [flat, keeled]
  blade_width: [2_to_5_mm]
  stem_section: [triangular, round]
  fruit_type: [utricle]
  utricle_beak: [long]
  utricle_hairs: [hairless]
  habitat: [alpine_grassland]
  altitude: [subalpine, alpine]
  soil_moisture: [dry, fresh]
  soil_reaction: [calcareous, neutral]
  light: [sun]
