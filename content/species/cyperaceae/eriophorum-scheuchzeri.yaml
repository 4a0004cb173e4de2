id: 276
scientific_name: Eriophorum scheuchzeri
author: Hoppe
synonyms: []
common_names:
  de: Scheuchzers Wollgras
  de_ch: Scheuchzers Wollgras
  en: Scheuchzer's Cottongrass
levels: [L3]
height_cm: [10, 35]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: '3'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: fruit
    de: Ein einziger kugeliger, schneeweißer Wollkopf
    en: A single globular, snow-white cotton head
  - organ: habit
    de: Stängel rund, einzeln aus langen Ausläufern
    en: Stems round, rising singly from long rhizomes
morphology:
  de: >-
    Rasig wachsende Pflanze mit ziemlich dicken, weichen, bis oben stielrunden Stängeln. Die wenigen
    Blätter sind kurz, glatt und binsenartig, die oberste Scheide ist kaum aufgeblasen. Das endständige,
    aufrechte Ährchen ist schon zur Blütezeit kugelig und hat schwärzlich graue Spelzen; später
    bildet es einen dichten Haarball.
  en: >-
    A patch-forming plant with rather thick, soft stems that are round right to the top. The few
    leaves are short, smooth and rush-like, and the top sheath is scarcely inflated. The upright
    terminal spikelet is already globular in flower, with blackish-grey glumes; later it forms
    a dense ball of hairs.
facts:
  de: >-
    Als Verlandungspionier umgibt es alpine Tümpel und Gletscherschwemmebenen mit weißen Säumen.
    Der Name ehrt den Zürcher Gräserforscher Johannes Scheuchzer, den Bruder des Universalgelehrten
    Johann Jakob.
  en: >-
    A pioneer of silting shallows, it rims alpine pools and glacial outwash plains with white.
    The name honours the Zurich student of grasses Johannes Scheuchzer, brother of the polymath
    Johann Jakob.
traits:
  plant_group: [sedge]
  growth_form: [upright]
  graminoid_habit: [rush_like]
  life_span: [perennial]
  runners: [below_ground]
  flower_color: [white, brown]
  inflorescence_outline: [ball]
  graminoid_inflorescence_posture: [upright]
  sedge_spikes: [cotton]
  stigma_count: [three]
  glume_color: [blackish]
  leaf_arrangement: [basal, alternate]
  leaf_shape: [linear, thread]
  leaf_hairs: [hairless]
  leaf_color: [green]
  blade_form: [round, bristle]
  blade_width: [under_2_mm]
  stem_section: [round]
  fruit_type: [achene]
  habitat: [wetland, water]
  altitude: [subalpine, alpine]
  soil_moisture: [wet]
  soil_reaction: [acidic]
  light: [sun]
