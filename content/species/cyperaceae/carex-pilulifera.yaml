id: 160
scientific_name: Carex pilulifera
author: L.
synonyms: []
common_names:
  de: Pillen-Segge
  de_ch: Pillen-Segge
  en: Pill Sedge
levels: [SILVER]
height_cm: [10, 40]
flowering_months: [4, 6]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Kugelige weibliche Ähren dicht unter dünner männlicher
    en: Globular female spikes just below a thin male one
  - organ: stem
    de: Stängel zur Fruchtzeit bogig niederliegend
    en: Stems arching to the ground in fruit
morphology:
  de: >-
    Dichte, flach ausgebreitete Horste ohne Ausläufer mit etwa 2 mm breiten, rauen Blättern. An
    der Spitze der dünnen Stängel sitzen eine schmale männliche und zwei bis drei kugelige weibliche
    Ähren. Das unterste Hüllblatt ist laubig und scheidenlos. Die rundlichen, graugrünen Schläuche
    sind kurz flaumig behaart.
  en: >-
    Dense, flatly spreading tufts without runners, with rough leaves about 2 mm wide. At the tip
    of the thin stems sit one narrow male spike and two or three globular female ones. The lowest
    bract is leafy and has no sheath. The roundish, grey-green utricles are shortly downy.
facts:
  de: >-
    Der Säurezeiger lebt in Heiden, Borstgrasrasen und lichten Wäldern. Seine Samen ruhen jahrzehntelang
    im Boden und keimen nach Kahlschlag oder Brand. Pilulifera bedeutet Kügelchen tragend.
  en: >-
    This acid indicator lives in heaths, Mat-grass swards and open woods. Its seeds lie in the
    soil for decades and germinate after felling or fire. Pilulifera means bearing little balls.
traits:
  plant_group: [sedge]
  growth_form: [tuft]
  graminoid_habit: [low_tuft]
  life_span: [perennial]
  runners: [none]
  flower_color: [brown, green]
  inflorescence_outline: [bunch]
  graminoid_inflorescence_posture: [upright]
  sedge_spikes: [distinct_sexes]
  stigma_count: [three]
  spike_posture: [upright]
  female_spike_shape: [globose]
  glume_color: [brown]
  leaf_arrangement: [basal]
  leaf_shape: [linear]
  leaf_hairs: [hairless]
  leaf_color: [green]
  blade_form: [flat]
  blade_width: [under_2_mm, 2_to_5_mm]
  stem_section: [triangular]
  fruit_type: [utricle]
  utricle_beak: [short]
  utricle_hairs: [hairy]
  habitat: [heath, forest, forest_edge]
  altitude: [colline, montane, subalpine]
  soil_moisture: [dry, fresh]
  soil_reaction: [acidic]
  light: [sun, half_shade]
