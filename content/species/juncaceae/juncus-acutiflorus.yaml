id: 381
scientific_name: Juncus acutiflorus
author: Hoffm.
synonyms: []
common_names:
  de: Spitzblütige Binse
  de_ch: Spitzblütige Binse
  en: Sharp-flowered Rush
levels: [SILVER]
height_cm: [30, 100]
flowering_months: [7, 9]
red_list:
  ch: NT
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter röhrig, mit fühlbaren Querwänden
    en: Leaves tubular, with cross-walls that can be felt
  - organ: flower
    de: Perigonblätter grannenspitzig, die inneren länger
    en: Tepals awn-tipped, the inner ones longer
morphology:
  de: >-
    Hohe, steif aufrechte Binse mit langem Rhizom und wenigen, etwas zusammengedrückten, quer
    gefächerten Stängelblättern. Die endständige, reich verzweigte Spirre trägt sehr viele kleine,
    hell- bis rotbraune Köpfchen. Die Spitzen der ungleich langen Perigonblätter biegen sich nach
    außen; die Kapsel verschmälert sich allmählich in einen langen Schnabel.
  en: >-
    A tall, stiffly erect rush with a long rhizome and a few slightly flattened, cross-walled
    stem leaves. The terminal, much-branched inflorescence bears very many small, light to reddish-brown
    heads. The tips of the unequal tepals curve outwards, and the capsule tapers gradually into
    a long beak.
facts:
  de: >-
    In regenreichen Silikatgebieten bildet sie eigene, dunkelgrüne Binsenwiesen auf sickernassen,
    kalkarmen Böden. Sie blüht später als ihre Verwandten. Acutiflorus nennt das Lupenmerkmal:
    die spitzen Blüten.
  en: >-
    In rainy districts on siliceous rock it forms dark green rush meadows of its own on flushed,
    lime-poor soil. It flowers later than its relatives. Acutiflorus names the hand-lens character,
    the sharp flowers.
traits:
  plant_group: [rush]
  growth_form: [upright]
  graminoid_habit: [rush_like]
  life_span: [perennial]
  runners: [below_ground]
  flower_color: [brown]
  inflorescence_outline: [spray]
  graminoid_inflorescence_posture: [upright]
  glume_color: [brown]
  rush_inflorescence: [heads]
  leaf_arrangement: [alternate]
  leaf_shape: [linear]
  leaf_hairs: [hairless]
  leaf_color: [green]
  blade_form: [cross_walled, round]
  blade_width: [under_2_mm, 2_to_5_mm]
  stem_section: [round]
  fruit_type: [capsule]
  habitat: [wetland]
  altitude: [colline, montane]
  soil_moisture: [wet, damp]
  soil_reaction: [acidic]
  light: [sun]
