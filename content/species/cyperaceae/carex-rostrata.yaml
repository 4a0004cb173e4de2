id: 162
scientific_name: Carex rostrata
author: Stokes
synonyms: [Carex inflata, Carex ampullacea]
common_names:
  de: Schnabel-Segge
  de_ch: Schnabel-Segge
  en: Bottle Sedge
levels: [SILVER]
height_cm: [30, 80]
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
    de: Schläuche kugelig aufgeblasen, plötzlich geschnäbelt, waagrecht abstehend
    en: Utricles inflated, abruptly beaked, spreading horizontally
  - organ: leaf
    de: Blätter graugrün und rinnig, Stängel stumpfkantig
    en: Leaves grey-green and channelled, stem bluntly angled
morphology:
  de: >-
    Ausläufer bildende Segge mit fast rundem, glattem Stängel und schmalen, oberseits graugrünen
    Blättern, die ihn überragen. Unter zwei bis vier dünnen männlichen Ähren stehen dicht walzliche,
    aufrechte weibliche. Die gelbgrünen, 4–5 mm langen Schläuche sind jäh in den zweizähnigen
    Schnabel zusammengezogen.
  en: >-
    A rhizomatous sedge with an almost round, smooth stem, overtopped by narrow leaves that are
    grey-green above. Below two to four thin male spikes stand densely cylindrical, upright female
    ones. The yellowish-green utricles, 4–5 mm long, contract suddenly into a two-toothed beak.
facts:
  de: >-
    An nährstoffarmen Moor- und Bergseen wächst sie als graugrüner Gürtel ins offene Wasser vor.
    Die luftgefüllten Schläuche schwimmen und sehen aus wie bauchige Fläschchen mit dünnem Hals.
  en: >-
    Around nutrient-poor bog pools and mountain lakes it advances into open water as a grey-green
    belt. The air-filled utricles float, and look like round little flasks with a thin neck.
traits:
  plant_group: [sedge]
  growth_form: [upright]
  graminoid_habit: [reed_like]
  life_span: [perennial]
  runners: [below_ground]
  flower_color: [green, yellow]
  inflorescence_outline: [candle]
  graminoid_inflorescence_posture: [upright]
  sedge_spikes: [distinct_sexes]
  stigma_count: [three]
  spike_posture: [upright]
  female_spike_shape: [long_cylindrical]
  glume_color: [brown]
  leaf_arrangement: [alternate, basal]
  leaf_shape: [linear]
  leaf_hairs: [hairless]
  leaf_color: [blue_green]
  blade_form: [keeled]
  blade_width: [2_to_5_mm]
  stem_section: [triangular, round]
  fruit_type: [utricle]
  utricle_beak: [long]
  utricle_hairs: [hairless]
  habitat: [water, wetland, bog]
  altitude: [colline, montane, subalpine]
  soil_moisture: [wet]
  soil_reaction: [acidic, neutral]
  light: [sun]
