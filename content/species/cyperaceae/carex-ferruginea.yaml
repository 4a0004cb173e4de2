id: 147
scientific_name: Carex ferruginea
author: Scop.
synonyms: []
common_names:
  de: Rost-Segge
  de_ch: Rost-Segge
  en: Rusty Sedge
levels: [L3]
height_cm: [30, 60]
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
    de: Schlanke, lockere weibliche Ähren an dünnen Stielen nickend
    en: Slender, loose female spikes nodding on thin stalks
  - organ: leaf
    de: Blätter schmal, schlaff, Grundscheiden rostrot
    en: Leaves narrow, limp, basal sheaths rusty red
morphology:
  de: >-
    Lockerrasige Segge mit Ausläufern und langen, nur 1–2 mm breiten, hangabwärts überhängenden
    Blättern. Der dünne, beblätterte Stängel trägt eine schmale männliche und zwei bis vier entfernte,
    lang gestielte weibliche Ähren. Die Spelzen sind dunkel rostbraun, die geschnäbelten, meist
    kahlen Schläuche haben drei Narben.
  en: >-
    A loosely creeping sedge with long leaves only 1–2 mm wide that droop down the slope. The
    thin, leafy stem bears one narrow male spike and two to four distant, long-stalked female
    ones. The glumes are dark rusty brown, and the beaked, usually hairless utricles have three
    stigmas.
facts:
  de: >-
    Rostseggenhalden überziehen frische, lange schneebedeckte Steilhänge der Kalkalpen. Diese
    blumenreichen Rasen sehen wie gekämmt aus und wurden traditionell als Wildheu gemäht. Ferruginea
    bedeutet rostfarben. Lawinen gleiten leicht über das glatte Laub hinweg.
  en: >-
    It clothes steep, moist slopes of the limestone Alps where snow lies long. These flower-rich
    swards look as if combed and were traditionally scythed for wild hay. Ferruginea means rust-coloured.
    Avalanches slide easily over the smooth foliage.
traits:
  plant_group: [sedge]
  growth_form: [tuft, upright]
  graminoid_habit: [soft_arching]
  life_span: [perennial]
  runners: [below_ground]
  flower_color: [brown]
  inflorescence_outline: [tassel]
  graminoid_inflorescence_posture: [nodding]
  sedge_spikes: [distinct_sexes]
  stigma_count: [three]
  spike_posture: [drooping]
  female_spike_shape: [loose]
  glume_color: [brown, blackish]
  leaf_arrangement: [basal, alternate]
  leaf_shape: [linear]
  leaf_hairs: [hairless]
  leaf_color: [green]
  blade_form: [flat]
  blade_width: [under_2_mm]
  stem_section: [triangular]
  fruit_type: [utricle]
  utricle_beak: [long]
  utricle_hairs: [hairless]
  habitat: [alpine_grassland]
  altitude: [subalpine, alpine]
  soil_moisture: [fresh, damp]
  soil_reaction: [calcareous]
  light: [sun]
