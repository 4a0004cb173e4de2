id: 254
scientific_name: Elyna myosuroides
author: (Vill.) Fritsch
german_checklist_name: Carex myosuroides
synonyms: [Kobresia myosuroides, Carex myosuroides]
common_names:
  de: Ähren-Schuppenried
  de_ch: Nacktried
  en: Mouse-tail Bog Sedge
levels: [L3]
height_cm: [5, 25]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Eine dünne, endständige Ähre ohne geschlossene Schläuche
    en: One thin terminal spike without closed utricles
  - organ: habit
    de: Dichte, starre Horste mit glänzend braunen Scheiden
    en: Dense, stiff tufts with glossy brown sheaths
morphology:
  de: >-
    Bürstenartig dichte Horste aus aufrechten, rinnigen Borstenblättern, die etwa so lang sind
    wie die runden, blattlosen Stängel. Die schlanke, hellbraune Ähre misst 1–2,5 cm. Sie besteht
    aus 10–20 Ährchen mit je einer männlichen und einer dreinarbigen weiblichen Blüte, deren Vorblatt
    die Frucht nur offen umhüllt.
  en: >-
    Brush-like, dense tufts of upright, channelled bristle leaves about as long as the round,
    leafless stems. The slender, light brown spike measures 1–2.5 cm. It consists of 10–20 spikelets,
    each with one male flower and one female with three stigmas, whose bract wraps the fruit without
    closing.
facts:
  de: >-
    Die Art beherrscht Windkanten, die auch im Winter schneefrei bleiben, und färbt sie rostbraun.
    Anders als fast alle Sauergräser lebt sie mit Pilzen in einer Ektomykorrhiza, wie sonst Waldbäume.
  en: >-
    It rules wind-exposed ridges that stay free of snow even in winter, colouring them rusty brown.
    Unlike almost all its family it forms an ectomycorrhiza with fungi, as forest trees do.
traits:
  plant_group: [sedge]
  growth_form: [tuft]
  graminoid_habit: [wiry_tuft]
  life_span: [perennial]
  runners: [none]
  flower_color: [brown]
  inflorescence_outline: [candle]
  graminoid_inflorescence_posture: [upright]
  sedge_spikes: [single]
  stigma_count: [three]
  glume_color: [brown]
  leaf_arrangement: [basal]
  leaf_shape: [thread]
  leaf_hairs: [hairless]
  leaf_color: [green, yellow_green]
  blade_form: [bristle]
  blade_width: [under_2_mm]
  stem_section: [round]
  fruit_type: [achene]
  habitat: [alpine_grassland]
  altitude: [alpine]
  soil_moisture: [dry]
  soil_reaction: [neutral, calcareous]
  light: [sun]
