id: 629
scientific_name: Rubus idaeus
author: L.
synonyms: []
common_names:
  de: Himbeere
  de_ch: Himbeere
  en: Raspberry
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [60, 200]
flowering_months: [5, 7]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter gefiedert mit drei bis sieben unterseits weißfilzigen Blättchen
    en: Leaves pinnate, three to seven leaflets white-felted beneath
  - organ: fruit
    de: Rote, samtige Frucht löst sich vom Zapfen
    en: Red, velvety fruit slips off its core
morphology:
  de: >-
    Die aufrechten, runden, leicht bereiften Ruten sind mit feinen, dunkelroten Stacheln besetzt.
    Ihre Blätter haben drei bis sieben runzelige, unterseits weiße Fiedern. Die nickenden Blüten
    sind unauffällig, denn die schmalen weißen Kronblätter bleiben kürzer als der Kelch. Reif
    lässt sich die rote Sammelsteinfrucht wie ein Fingerhut vom Blütenboden abziehen.
  en: >-
    The upright, round, slightly bloomed canes are set with fine, dark red prickles. Their leaves
    have three to seven wrinkled leaflets, white beneath. The nodding flowers are inconspicuous,
    because the narrow white petals are shorter than the sepals. When ripe, the red aggregate
    fruit slips off the receptacle like a thimble.
facts:
  de: >-
    Jede Rute wächst im ersten Jahr, fruchtet im zweiten und stirbt dann ab. Nach Windwurf oder
    Holzschlag keimen lange ruhende Samen, und Wurzelsprosse schließen die Lücke. Der Beiname
    verweist auf das Ida-Gebirge.
  en: >-
    Each cane grows in its first year, fruits in the second and then dies. After windthrow or
    felling, long-dormant seeds germinate and root suckers close the gap. The epithet refers to
    Mount Ida.
traits:
  plant_group: [woody]
  growth_form: [shrub]
  scent: [none]
  milky_sap: [none]
  armature: [prickles]
  flower_color: [white]
  flower_shape: [star]
  petal_count: [five]
  flower_size: [5_to_10_mm, 10_to_20_mm]
  inflorescence: [panicle, raceme]
  inflorescence_outline: [bunch]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [2_to_5, 6_to_20]
  flower_orientation: [nodding]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [reflexed]
  stamen_count: [many]
  style_count: [many]
  ovary_position: [superior]
  flower_sex: [bisexual]
  flowering_stage: [after_leaves]
  leaf_arrangement: [alternate]
  leaf_shape: [ovate]
  leaf_division: [pinnate, trifoliate]
  foliage_type: [ladder_like, clover_like]
  leaf_margin: [double_serrate, serrate]
  leaf_length: [5_to_15_cm, over_15_cm]
  leaf_tip: [long_pointed]
  leaf_base: [rounded]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [sparse]
  leaf_color: [green]
  leaf_underside: [white_hairy]
  leaf_texture: [soft]
  stipules: [small]
  leaflet_count: [5_to_9, 2_to_4]
  leaf_end: [leaflet]
  leaf_persistence: [deciduous]
  stem_hairs: [hairless, bristly]
  bark: [smooth]
  bud_color: [brown]
  fruit_type: [aggregate]
  fruit_shape: [round]
  fruit_appendage: [none]
  fruit_color: [red]
  habitat: [forest_edge, forest, tall_herbs]
  altitude: [colline, montane, subalpine]
  soil_moisture: [fresh]
  soil_reaction: [neutral, acidic]
  light: [half_shade, sun]
