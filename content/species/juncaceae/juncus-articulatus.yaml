id: 383
scientific_name: Juncus articulatus
author: L.
synonyms: [Juncus lampocarpus]
common_names:
  de: Glieder-Binse
  de_ch: Glieder-Binse
  en: Jointed Rush
levels: [BRONZE, SILVER]
height_cm: [10, 60]
flowering_months: [6, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter gebogen, etwas abgeflacht, quer gefächert
    en: Leaves curved, slightly flattened, with cross-walls
  - organ: flower
    de: Spirrenäste spreizend, Perigonblätter spitz und gleich lang
    en: Branches spreading, tepals pointed and equal
morphology:
  de: >-
    Die Stängel steigen meist bogig auf und können an den Knoten wurzeln. Sie tragen mehrere hohle,
    seitlich zusammengedrückte Blätter mit deutlichen Querwänden. Die endständige Spirre hat schräg
    abstehende Äste mit dunkelbraunen Köpfchen. Die lackartig glänzende, schwarzbraune Kapsel
    überragt das Perigon und ist plötzlich kurz zugespitzt.
  en: >-
    The stems usually curve upwards and may root at the nodes. They bear several hollow, laterally
    flattened leaves with distinct cross-walls. The terminal inflorescence has obliquely spreading
    branches with dark brown heads. The blackish-brown capsule shines like lacquer, exceeds the
    tepals and ends abruptly in a short point.
facts:
  de: >-
    Zieht man ein Blatt zwischen den Fingern durch, spürt man die namengebenden Glieder. Die Pionierin
    nasser Böden trägt oft rote Blattquasten statt Blüten, die Gallen eines Blattflohs.
  en: >-
    Draw a leaf between your fingers and you will feel the joints of the name. This pioneer of
    wet ground often bears red tassels in place of flowers, the galls of a jumping plant louse.
traits:
  plant_group: [rush]
  growth_form: [ascending, tuft]
  graminoid_habit: [rush_like]
  life_span: [perennial]
  runners: [below_ground]
  flower_color: [brown]
  inflorescence_outline: [spray]
  graminoid_inflorescence_posture: [upright]
  glume_color: [brown, blackish]
  rush_inflorescence: [heads]
  leaf_arrangement: [alternate]
  leaf_shape: [linear]
  leaf_hairs: [hairless]
  leaf_color: [green]
  blade_form: [cross_walled, round]
  blade_width: [under_2_mm]
  stem_section: [round]
  fruit_type: [capsule]
  habitat: [wetland, water]
  altitude: [colline, montane, subalpine]
  soil_moisture: [wet, damp]
  soil_reaction: [neutral, calcareous]
  light: [sun]
