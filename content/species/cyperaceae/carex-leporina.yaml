id: 152
scientific_name: Carex leporina
author: L.
synonyms: [Carex ovalis]
common_names:
  de: Hasenpfoten-Segge
  de_ch: Hasenpfoten-Segge
  en: Oval Sedge
levels: [SILVER]
height_cm: [20, 60]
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
    de: Etwa sechs eiförmige, hellbraune Ähren dicht beisammen
    en: About six ovoid, light brown spikes close together
  - organ: fruit
    de: Schläuche flach, geflügelt, aufrecht anliegend
    en: Utricles flat, winged, upright and appressed
morphology:
  de: >-
    Dichte Horste mit steifen, hohlen Stängeln, welche die 2–4 mm breiten Blätter überragen. Die
    vier bis sieben gleichartigen, etwa 1 cm langen Ähren sind am Grund männlich und bilden einen
    kompakten, matt glänzenden Blütenstand. Die zweinarbigen, geschnäbelten Schläuche haben einen
    breiten Flügelsaum und spreizen nicht.
  en: >-
    Dense tufts with stiff, hollow stems that overtop the leaves, which are 2–4 mm wide. The four
    to seven similar spikes, about 1 cm long, are male at the base and form a compact, faintly
    shining head. The beaked utricles have two stigmas and a broad wing and do not spread.
facts:
  de: >-
    Die kalkmeidende Art wächst auf betretenen, wechselfeuchten Magerweiden und Waldwegen. Ihre
    weich gerundeten Ähren liegen nebeneinander wie die Zehen einer Hasenpfote; lepus ist der
    Hase.
  en: >-
    This lime-avoiding species grows on trodden, seasonally damp poor pastures and forest tracks.
    Its softly rounded spikes lie side by side like the toes of a hare's foot; lepus is the hare.
traits:
  plant_group: [sedge]
  growth_form: [tuft]
  graminoid_habit: [meadow_grass]
  life_span: [perennial]
  runners: [none]
  flower_color: [brown]
  inflorescence_outline: [bunch]
  graminoid_inflorescence_posture: [upright]
  sedge_spikes: [uniform]
  stigma_count: [two]
  glume_color: [brown]
  leaf_arrangement: [alternate, basal]
  leaf_shape: [linear]
  leaf_hairs: [hairless]
  leaf_color: [green]
  blade_form: [flat]
  blade_width: [2_to_5_mm]
  stem_section: [triangular]
  fruit_type: [utricle]
  utricle_beak: [long]
  utricle_hairs: [hairless]
  habitat: [meadow, heath, forest_edge]
  altitude: [colline, montane, subalpine]
  soil_moisture: [fresh, damp]
  soil_reaction: [acidic]
  light: [sun]
