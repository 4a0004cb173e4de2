id: 591
scientific_name: Pulsatilla alpina subsp. apiifolia
author: (Scop.) Nyman
synonyms: [Pulsatilla apiifolia, Anemone sulphurea]
common_names:
  de: Gelbe Alpen-Küchenschelle
  de_ch: Schwefel-Anemone
  en: Yellow Alpine Pasqueflower
levels: [L3]
height_cm: [20, 50]
flowering_months: [5, 7]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Giftig durch Protoanemonin; der Saft kann die Haut entzünden.
  en: Poisonous owing to protoanemonin; the sap can inflame the skin.
key_features:
  - organ: flower
    de: Blüten einzeln, schwefelgelb, vier bis sechs Zentimeter breit
    en: Flowers solitary, sulphur-yellow, four to six centimetres across
  - organ: leaf
    de: Fein zerteilte, gestielte Hochblätter im Quirl
    en: Finely cut, stalked bracts in a whorl
  - organ: habitat
    de: Saure Gebirgsrasen und Zwergstrauchheiden
    en: Acid mountain grassland and dwarf-shrub heath
morphology:
  de: >-
    Kräftige, abstehend behaarte Gebirgsstaude mit einer schalenförmigen, schwefelgelben Blüte
    aus meist sechs außen seidigen Perigonblättern. Darunter sitzen drei laubblattartige, mehrfach
    gefiederte Hochblätter. Die Grundblätter entfalten sich erst nach dem Aufblühen ganz. Zur
    Fruchtzeit streckt sich der Stängel stark und trägt einen Ball lang geschwänzter Nüsschen.
  en: >-
    A robust mountain perennial with spreading hairs and one bowl-shaped, sulphur-yellow flower,
    usually of six tepals that are silky outside. Three leaf-like, repeatedly pinnate bracts sit
    below it. The basal leaves unfold fully only after flowering starts. In fruit the stem lengthens
    greatly, carrying a ball of long-tailed achenes.
facts:
  de: >-
    Merkhilfe: Schwefel, sauer, Silikat. Die Unterart prägt Borstgrasweiden der Zentralalpen und
    ist in Deutschland auf das Allgäu beschränkt. Apiifolia vergleicht das Laub mit dem des Selleries.
  en: >-
    Remember the three S's: sulphur, sour, siliceous. This subspecies is typical of mat-grass
    pastures in the central Alps and confined in Germany to the Allgäu. Apiifolia compares the
    foliage with celery.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [star]
  flower_shade: [pale]
  petal_count: [six]
  flower_size: [over_40_mm]
  inflorescence: [solitary]
  inflorescence_outline: [single]
  flower_symmetry: [radial]
  flower_count: [one]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [absent]
  stamen_count: [many]
  style_count: [many]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [basal, whorled]
  leaf_shape: [triangular]
  leaf_division: [multiply_divided]
  foliage_type: [feathery]
  leaf_margin: [toothed]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [soft]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [spreading]
  stem_branching: [unbranched]
  stem_leafiness: [few_leaves]
  fruit_type: [achene_cluster]
  fruit_shape: [elongated]
  fruit_appendage: [feathery_style]
  habitat: [alpine_grassland, heath]
  altitude: [subalpine, alpine]
  soil_moisture: [fresh]
  soil_reaction: [acidic]
  light: [sun]
