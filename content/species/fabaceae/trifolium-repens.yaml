id: 761
scientific_name: Trifolium repens
author: L.
synonyms: []
common_names:
  de: Weiß-Klee
  de_ch: Kriechender Klee
  en: White Clover
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [5, 25]
flowering_months: [5, 10]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
toxicity_rejection: >-
  The reference lists oestrogenic compounds, which matter for livestock fodder and cause no acute
  poisoning in people.
key_features:
  - organ: stem
    de: Stängel kriechend, an den Knoten wurzelnd
    en: Stem creeping, rooting at the nodes
  - organ: flower
    de: Weiße Köpfe auf langen, blattlosen Stielen
    en: White heads on long, leafless stalks
morphology:
  de: >-
    Die kahlen Stängel kriechen am Boden und bewurzeln sich; nur Blatt- und Blütenstiele ragen
    auf. Die verkehrt eiförmigen, fein gezähnten Blättchen tragen oft ein helles Band, die Nebenblätter
    sind häutig. Jede Blüte des kugeligen, weißen Kopfes ist gestielt und klappt nach der Bestäubung
    braun werdend nach unten.
  en: >-
    The hairless stems creep over the ground and take root; only leaf and flower stalks rise.
    The obovate, finely toothed leaflets often bear a pale band, and the stipules are membranous.
    Each flower in the globular white head is stalked and, once pollinated, folds downwards and
    turns brown.
facts:
  de: >-
    Weil seine Knospen dicht am Boden liegen, übersteht er Tritt, Verbiss und Rasenmäher. Manche
    Pflanzen wehren Schnecken mit Blausäure ab. Anders als beim Rot-Klee erreichen Honigbienen
    den Nektar mühelos.
  en: >-
    With its buds close to the ground it survives trampling, grazing and lawnmowers. Some plants
    deter slugs with cyanide. Honeybees reach its nectar with ease, which they cannot do in Red
    Clover.
traits:
  plant_group: [herb]
  growth_form: [creeping]
  life_span: [perennial]
  underground_organ: [taproot]
  runners: [above_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [pea]
  petal_count: [five]
  flower_size: [5_to_10_mm, 10_to_20_mm]
  inflorescence: [head]
  inflorescence_outline: [ball]
  inflorescence_size: [under_3_cm]
  flower_symmetry: [bilateral]
  flower_count: [over_20]
  flower_orientation: [upright, nodding]
  petal_fusion: [free]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused]
  stamen_count: [seven_to_twelve]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [obovate]
  leaf_division: [trifoliate]
  foliage_type: [clover_like]
  leaf_margin: [serrate]
  leaf_length: [under_2_cm, 2_to_5_cm]
  leaf_tip: [rounded, notched]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green, spotted]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [small]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [pod]
  fruit_shape: [elongated]
  fruit_appendage: [husk]
  habitat: [meadow, ruderal]
  altitude: [colline, montane, subalpine]
  soil_moisture: [fresh]
  soil_reaction: [neutral]
  light: [sun]
