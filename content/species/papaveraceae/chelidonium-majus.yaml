id: 185
scientific_name: Chelidonium majus
author: L.
synonyms: []
common_names:
  de: Schöllkraut
  de_ch: Schöllkraut
  en: Greater Celandine
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [30, 80]
flowering_months: [4, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Stark giftig; der Milchsaft reizt Haut und Augen, seine Alkaloide schädigen die Leber.
  en: Highly poisonous; the latex irritates skin and eyes, and its alkaloids damage the liver.
key_features:
  - organ: stem
    de: Stängel mit orangegelbem Milchsaft
    en: Stem with orange-yellow latex
  - organ: flower
    de: Vier gelbe Kronblätter und viele Staubblätter
    en: Four yellow petals and many stamens
  - organ: leaf
    de: Blätter gefiedert, rundlich gelappt, unterseits blaugrün
    en: Leaves pinnate with rounded lobes, blue-green beneath
morphology:
  de: >-
    Der brüchige, zerstreut abstehend behaarte Stängel führt wie alle Teile orangegelben Milchsaft.
    Die weichen Blätter sind gefiedert bis fiederteilig, buchtig gekerbt und unterseits blaugrün.
    In wenigblütigen Dolden stehen gelbe Blüten mit vier Kronblättern; die zwei Kelchblätter fallen
    beim Aufblühen ab. Die schotenähnliche Kapsel hat keine Scheidewand.
  en: >-
    The brittle stem has scattered spreading hairs and, like every part, contains orange-yellow
    latex. The soft leaves are pinnate or pinnately cut, with rounded teeth and a blue-green underside.
    Yellow, four-petalled flowers form small umbels, their two sepals dropping as they open. The
    pod-like capsule has no partition.
facts:
  de: >-
    Chelidon ist griechisch die Schwalbe, mit deren Ankunft die Blüte beginnt. Ameisen tragen
    die Samen wegen ihres Ölkörpers bis in Mauerritzen und Astgabeln. Die Art zeigt Stickstoff
    an.
  en: >-
    Chelidon is Greek for the swallow, whose arrival coincides with the first flowers. Ants carry
    the seeds, for their oily appendage, into wall crevices and tree forks. The species indicates
    nitrogen.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [unpleasant]
  milky_sap: [orange]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [cross]
  flower_shade: [bright]
  petal_count: [four]
  flower_size: [10_to_20_mm, 20_to_40_mm]
  inflorescence: [umbel]
  inflorescence_outline: [bunch]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [2_to_5, 6_to_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [absent]
  stamen_count: [many]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate, basal]
  leaf_shape: [ovate]
  leaf_division: [pinnate, pinnately_lobed]
  foliage_type: [celery_like]
  leaf_margin: [crenate]
  leaf_length: [5_to_15_cm, over_15_cm]
  leaf_tip: [rounded]
  leaf_base: [asymmetric]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [sparse]
  leaf_color: [green]
  leaf_underside: [blue_green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  leaflet_count: [5_to_9]
  leaf_end: [leaflet]
  stem_section: [round]
  stem_hairs: [spreading]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [elongated]
  fruit_appendage: [none]
  habitat: [ruderal, forest_edge, rock]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [neutral]
  light: [half_shade]
