id: 625
scientific_name: Rosa canina aggr.
author: null
synonyms: []
common_names:
  de: Hunds-Rose
  de_ch: Hunds-Rose
  en: Dog-rose
levels: [L2, L3, BRONZE, SILVER]
height_cm: [100, 300]
flowering_months: [5, 7]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: stem
    de: Bogige Zweige mit kräftigen, hakigen Stacheln
    en: Arching stems with stout, hooked prickles
  - organ: flower
    de: Blüten blassrosa, Kelchblätter gefiedert und später zurückgeschlagen
    en: Flowers pale pink, sepals lobed and later bent back
morphology:
  de: >-
    Die überhängenden Zweige tragen gleichartige, sichelförmige Stacheln mit breitem Grund. Die
    Blätter bestehen aus fünf bis sieben meist kahlen, scharf gesägten Fiedern ohne Duftdrüsen.
    Vier bis fünf Zentimeter breite, blassrosa bis weiße Blüten stehen zu wenigen beisammen. Die
    gefiederten Kelchblätter fallen ab, bevor die eiförmige, glatte Hagebutte reif ist.
  en: >-
    The arching stems carry uniform, sickle-shaped prickles with a broad base. The leaves consist
    of five to seven mostly hairless, sharply serrate leaflets without scent glands. Pale pink
    to white flowers, four to five centimetres wide, stand a few together. The lobed sepals drop
    before the smooth, ovoid hip is ripe.
facts:
  de: >-
    Rosen haben keine Dornen, sondern Stacheln, die sich seitlich von der Rinde abdrücken lassen.
    Ein altes Rätsel beschreibt die fünf Kelchblätter als Brüder: zwei bärtig, zwei bartlos, einer
    mit halbem Bart.
  en: >-
    Roses have no thorns but prickles, which can be pushed sideways off the bark. An old riddle
    describes the five sepals as brothers: two bearded, two beardless and one with half a beard.
traits:
  plant_group: [woody]
  growth_form: [shrub]
  scent: [none]
  milky_sap: [none]
  armature: [prickles]
  flower_color: [pink, white]
  flower_shape: [star]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [over_40_mm]
  inflorescence: [solitary, corymb]
  inflorescence_outline: [single]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [one, 2_to_5]
  flower_orientation: [upright, sideways]
  petal_fusion: [free]
  petal_tip: [notched]
  flower_markings: [plain]
  spur: [none]
  calyx: [reflexed]
  stamen_count: [many]
  style_count: [many]
  flower_sex: [bisexual]
  flowering_stage: [after_leaves]
  leaf_arrangement: [alternate]
  leaf_shape: [ovate, elliptic]
  leaf_division: [pinnate]
  foliage_type: [ladder_like]
  leaf_margin: [serrate]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [rounded]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  stipules: [leaf_like]
  leaflet_count: [5_to_9]
  leaf_end: [leaflet]
  leaf_persistence: [deciduous]
  stem_hairs: [hairless]
  bark: [smooth]
  bud_color: [red]
  fruit_type: [hip]
  fruit_shape: [egg]
  fruit_appendage: [none]
  fruit_color: [red]
  habitat: [forest_edge]
  altitude: [colline, montane]
  soil_moisture: [dry, fresh]
  soil_reaction: [neutral, calcareous]
  light: [sun, half_shade]
