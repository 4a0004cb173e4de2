id: 151
scientific_name: Carex hirta
author: L.
synonyms: []
common_names:
  de: Behaarte Segge
  de_ch: Behaarte Segge
  en: Hairy Sedge
levels: [L2, L3, BRONZE, SILVER]
height_cm: [15, 70]
flowering_months: [4, 6]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter und Scheiden abstehend behaart
    en: Leaves and sheaths with spreading hairs
  - organ: fruit
    de: Schläuche groß, behaart, mit zweizähnigem Schnabel
    en: Utricles large, hairy, with a two-toothed beak
morphology:
  de: >-
    Weit kriechende Segge mit hoch hinauf beblätterten, stumpf dreikantigen Stängeln und weichhaarigen
    Blättern. Auf zwei bis drei schmale männliche Ähren folgen weit voneinander entfernt zwei
    bis vier aufrechte weibliche mit langen Hüllblättern. Die Spelzen sind bleich und grannenspitzig,
    die gelbgrünen Schläuche 5–7 mm lang.
  en: >-
    A far-creeping sedge with bluntly triangular stems, leafy high up, and softly hairy leaves.
    Below two or three narrow male spikes come two to four widely spaced, upright female ones
    with long bracts. The glumes are pale and awn-tipped, the yellowish-green utricles 5–7 mm
    long.
facts:
  de: >-
    Als eine von wenigen Seggen gedeiht sie an gestörten, nährstoffreichen Orten wie Wegrändern
    und Trittstellen auf Weiden. Sie zeigt Bodenverdichtung an. Im Wasser stehende Triebe können
    fast kahl sein.
  en: >-
    One of the few sedges to thrive in disturbed, nutrient-rich places such as waysides and trampled
    pasture, it indicates compacted soil. Shoots standing in water can be almost hairless.
traits:
  plant_group: [sedge]
  growth_form: [upright]
  graminoid_habit: [meadow_grass]
  life_span: [perennial]
  runners: [below_ground]
  flower_color: [green]
  inflorescence_outline: [along_stem]
  graminoid_inflorescence_posture: [upright]
  sedge_spikes: [distinct_sexes]
  stigma_count: [three]
  spike_posture: [upright]
  female_spike_shape: [short_cylindrical, long_cylindrical]
  glume_color: [pale]
  leaf_arrangement: [alternate]
  leaf_shape: [linear]
  leaf_hairs: [soft]
  leaf_color: [green]
  blade_form: [flat, keeled]
  blade_width: [2_to_5_mm]
  stem_section: [triangular]
  fruit_type: [utricle]
  utricle_beak: [long]
  utricle_hairs: [hairy]
  habitat: [meadow, ruderal, wetland]
  altitude: [colline, montane]
  soil_moisture: [fresh, damp]
  soil_reaction: [neutral]
  light: [sun]
