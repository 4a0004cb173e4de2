id: 441
scientific_name: Luzula lutea
author: (All.) DC.
synonyms: []
common_names:
  de: Gelbe Hainsimse
  de_ch: Gelbe Hainsimse
  en: Yellow Wood-rush
levels: [L3]
height_cm: [10, 30]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: null
origin:
  ch: I
  de: null
is_toxic: false
key_features:
  - organ: flower
    de: Hellgelbe Blüten in dichten, gestielten Büscheln
    en: Pale yellow flowers in dense, stalked clusters
  - organ: leaf
    de: Blätter kurz, bläulich grün, fast kahl
    en: Leaves short, bluish green, almost hairless
morphology:
  de: >-
    Lockerrasige Gebirgspflanze mit kurzen Ausläufern und aufrechten, runden Stängeln. Die lanzettlichen,
    3–6 mm breiten Blätter sind höchstens an der Scheidenmündung etwas behaart. Die Spirre besteht
    aus mehreren Knäueln mit je etwa sechs bis zehn Blüten und überragt ihr kurzes Hüllblatt.
    Die stumpflichen Perigonblätter glänzen strohgelb bis goldgelb.
  en: >-
    A loosely tufted mountain plant with short runners and upright, round stems. The lanceolate
    leaves, 3–6 mm wide, have at most a few hairs at the sheath mouth. The inflorescence consists
    of several clusters of about six to ten flowers and exceeds its short bract. The bluntish
    tepals shine straw to golden yellow.
facts:
  de: >-
    Als einzige gelb blühende Hainsimse der Alpen wird sie auch von Insekten besucht. Sie wächst
    in sauren Rasen und Zwergstrauchheiden der Zentral- und Südalpen und fehlt in Deutschland.
  en: >-
    The only yellow-flowered wood-rush of the Alps, it is visited by insects as well. It grows
    in acid turf and dwarf-shrub heath in the central and southern Alps and is absent from Germany.
traits:
  plant_group: [rush]
  growth_form: [tuft, upright]
  graminoid_habit: [low_tuft]
  life_span: [perennial]
  runners: [below_ground]
  flower_color: [yellow]
  inflorescence_outline: [bunch]
  graminoid_inflorescence_posture: [upright]
  glume_color: [pale]
  rush_inflorescence: [heads]
  leaf_arrangement: [basal, alternate]
  leaf_shape: [linear]
  leaf_hairs: [hairless]
  leaf_color: [blue_green]
  blade_form: [flat]
  blade_width: [2_to_5_mm]
  stem_section: [round]
  fruit_type: [capsule]
  habitat: [alpine_grassland, heath]
  altitude: [subalpine, alpine]
  soil_moisture: [dry, fresh]
  soil_reaction: [acidic]
  light: [sun]
