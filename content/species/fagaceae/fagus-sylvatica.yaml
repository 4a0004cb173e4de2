id: 287
scientific_name: Fagus sylvatica
author: L.
synonyms: []
common_names:
  de: Gewöhnliche Buche
  de_ch: Rot-Buche
  en: Beech
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [2000, 4000]
flowering_months: [4, 5]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Rohe Bucheckern sind schwach giftig und verursachen in größerer Menge Erbrechen.
  en: Raw beechnuts are mildly poisonous and cause vomiting in quantity.
key_features:
  - organ: stem
    de: Glatte, silbergraue Rinde, lange spindelförmige Knospen
    en: Smooth, silver-grey bark, long spindle-shaped buds
  - organ: leaf
    de: Blätter fast ganzrandig, wellig, jung seidig gewimpert
    en: Leaves almost entire, wavy, silky-fringed when young
morphology:
  de: >-
    Der säulenförmige Stamm bleibt zeitlebens glatt und grau. Die braunen, spitzen Knospen spreizen
    vom Zweig ab. Die zweizeiligen, eiförmigen Blätter glänzen und haben einen leicht welligen,
    anfangs bewimperten Rand. Männliche Blüten hängen in kugeligen Büscheln. Je zwei dreikantige
    Nüsse stecken in einem weichstacheligen, vierklappig aufspringenden Fruchtbecher.
  en: >-
    The columnar trunk stays smooth and grey all its life. The brown, pointed buds spread away
    from the twig. The two-ranked, ovate leaves are glossy, with a slightly wavy margin that is
    fringed at first. Male flowers hang in globular tassels. Two three-sided nuts sit in each
    softly spiny husk, which opens by four valves.
facts:
  de: >-
    Ohne den Menschen würde sie den größten Teil Mitteleuropas bedecken, denn sie wirft und erträgt
    mehr Schatten als fast alle Konkurrenten. Alle paar Jahre fruchtet sie massenhaft. Rot ist
    nicht das Laub, sondern das Holz getönt.
  en: >-
    Without people it would cover most of central Europe, since it casts and bears more shade
    than almost any rival. Every few years it fruits in huge quantity. The German name, red beech,
    refers to the tint of the wood.
traits:
  plant_group: [woody]
  growth_form: [tree]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [green, yellow]
  flower_shape: [inconspicuous]
  flower_size: [under_5_mm]
  inflorescence: [catkin, head]
  inflorescence_outline: [tassel]
  inflorescence_size: [under_3_cm]
  flower_count: [6_to_20]
  stamen_count: [seven_to_twelve]
  flower_sex: [monoecious]
  flowering_stage: [with_leaves]
  leaf_arrangement: [alternate]
  leaf_shape: [ovate, elliptic]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [entire, wavy]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering, rounded]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [ciliate]
  leaf_color: [dark_glossy]
  leaf_underside: [green]
  leaf_texture: [soft]
  stipules: [small]
  leaf_persistence: [deciduous]
  stem_hairs: [hairless]
  bark: [smooth]
  bud_color: [brown]
  fruit_type: [nut]
  fruit_shape: [three_sided]
  fruit_appendage: [husk, spines]
  habitat: [forest]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [neutral, calcareous, acidic]
  light: [shade, half_shade]
