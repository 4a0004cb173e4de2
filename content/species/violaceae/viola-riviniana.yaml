id: 811
scientific_name: Viola riviniana
author: Rchb.
synonyms: []
common_names:
  de: Hain-Veilchen
  de_ch: Rivinus' Veilchen
  en: Common Dog-violet
levels: [BRONZE, SILVER]
height_cm: [5, 25]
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
    de: Sporn dick, weißlich, an der Spitze gefurcht
    en: Spur stout, whitish, furrowed at the tip
  - organ: flower
    de: Breite, hell blauviolette Kronblätter überdecken sich
    en: Broad, light blue-violet petals overlap
morphology:
  de: >-
    Die Pflanze besitzt eine Grundrosette und aufsteigende Stängel mit breit herzförmigen Blättern
    und kurz gefransten Nebenblättern. Die duftlosen Blüten werden gut zwei Zentimeter groß und
    zeigen im weißen Schlund ein reich verzweigtes Adermuster. Ihr plumper Sporn ist heller als
    die Krone. Die spitzen Kelchblätter tragen zwei bis drei Millimeter lange Anhängsel.
  en: >-
    The plant has a basal rosette and ascending stems with broadly heart-shaped leaves and shortly
    fringed stipules. The scentless flowers reach a good two centimetres and show a richly branched
    vein pattern in the white throat. Their plump spur is paler than the corolla. The pointed
    sepals bear appendages two to three millimetres long.
facts:
  de: >-
    Es steht lichter und saurer als das Wald-Veilchen, blüht etwas später und bastardiert häufig
    mit ihm. Die trocknenden Kapselklappen quetschen die Samen meterweit fort. Der Name ehrt den
    Leipziger Botaniker Rivinus.
  en: >-
    It grows in lighter, more acid places than Early Dog-violet, flowers a little later and often
    hybridises with it. The drying capsule valves squeeze the seeds out for metres. The name honours
    the Leipzig botanist Rivinus.
traits:
  plant_group: [herb]
  growth_form: [ascending]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [purple, blue]
  flower_shape: [irregular]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [10_to_20_mm, 20_to_40_mm]
  inflorescence: [solitary]
  inflorescence_outline: [single]
  flower_symmetry: [bilateral]
  flower_count: [2_to_5, one]
  flower_orientation: [sideways, nodding]
  petal_fusion: [free]
  flower_markings: [veined, contrasting_center]
  spur: [short]
  calyx: [free]
  stamen_count: [five]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate, basal]
  leaf_shape: [heart]
  leaf_division: [simple]
  foliage_type: [rounded]
  leaf_margin: [crenate]
  leaf_length: [2_to_5_cm]
  leaf_tip: [pointed]
  leaf_base: [heart]
  leaf_attachment: [stalked]
  leaf_venation: [palmate]
  leaf_hairs: [sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [small]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [forest, forest_edge]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [acidic, neutral]
  light: [half_shade, shade]
