id: 153
scientific_name: Carex muricata aggr.
author: null
synonyms: []
common_names:
  de: Sparrige Segge
  de_ch: Stachel-Segge
  en: Prickly Sedge
levels: [L2, L3, SILVER]
height_cm: [20, 80]
flowering_months: [5, 7]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: fruit
    de: Reife Schläuche sparrig abstehend, ungeflügelt
    en: Ripe utricles sticking out stiffly, unwinged
  - organ: flower
    de: Kleine gleichartige Ähren, an der Spitze männlich
    en: Small similar spikes, male at the tip
morphology:
  de: >-
    Horstsegge mit schlanken, dreikantigen, oben rauen Stängeln und 2–4 mm breiten Blättern. Die
    vier bis zehn rundlichen, sitzenden Ähren bilden einen dichten oder unten unterbrochenen Blütenstand
    mit kurzen, borstlichen Hüllblättern. Die zweinarbigen, geschnäbelten Schläuche sind erst
    grün, dann glänzend braun und lassen ihn stachelig erscheinen.
  en: >-
    A tufted sedge with slender, triangular stems, rough above, and leaves 2–4 mm wide. Four to
    ten roundish, stalkless spikes form an inflorescence that is dense or interrupted below, with
    short bristle-like bracts. The beaked utricles, with two stigmas, turn from green to glossy
    brown and make it look prickly.
facts:
  de: >-
    Zur Gruppe zählen unter anderem Carex spicata, Carex pairae und Carex divulsa, die an Waldwegen,
    Säumen und auf Schlägen wachsen. Muricata spielt auf die stachelige Purpurschnecke Murex an.
  en: >-
    The group includes Carex spicata, Carex pairae and Carex divulsa, which grow along forest
    tracks, in margins and in clearings. Muricata alludes to the spiny shell of the sea snail
    Murex.
traits:
  plant_group: [sedge]
  growth_form: [tuft]
  graminoid_habit: [meadow_grass]
  life_span: [perennial]
  runners: [none]
  flower_color: [green, brown]
  inflorescence_outline: [candle, bunch]
  graminoid_inflorescence_posture: [upright]
  sedge_spikes: [uniform]
  stigma_count: [two]
  glume_color: [brown, pale]
  leaf_arrangement: [alternate, basal]
  leaf_shape: [linear]
  leaf_hairs: [hairless]
  leaf_color: [green]
  blade_form: [flat, keeled]
  blade_width: [2_to_5_mm]
  stem_section: [triangular]
  fruit_type: [utricle]
  utricle_beak: [long]
  utricle_hairs: [hairless]
  habitat: [forest_edge, meadow, ruderal]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [neutral]
  light: [sun, half_shade]
