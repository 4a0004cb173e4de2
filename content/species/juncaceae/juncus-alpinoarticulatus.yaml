id: 382
scientific_name: Juncus alpinoarticulatus
author: Chaix
synonyms: [Juncus alpinus]
common_names:
  de: Alpen-Binse
  de_ch: Alpen-Binse
  en: Alpine Rush
levels: [L2, L3]
height_cm: [10, 50]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: V
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Schwarzbraune Köpfchen an aufrechten Ästen
    en: Blackish-brown heads on upright branches
  - organ: flower
    de: Perigonblätter stumpf, gleich lang
    en: Tepals blunt, equal in length
  - organ: leaf
    de: Blätter rund, quer gefächert
    en: Leaves round, with cross-walls
morphology:
  de: >-
    Schlanke Binse mit kurz kriechendem Rhizom und aufrechten, runden Stängeln, die zwei bis drei
    röhrige, gekammerte Blätter tragen. Die Äste der endständigen Spirre stehen steil nach oben.
    Die dunklen Perigonblätter sind abgerundet, die äußeren kurz stachelspitzig; auch die glänzende,
    fast schwarze Kapsel ist stumpf mit aufgesetztem Spitzchen.
  en: >-
    A slender rush with a shortly creeping rhizome and upright, round stems bearing two or three
    tubular, chambered leaves. The branches of the terminal inflorescence point steeply upwards.
    The dark tepals are rounded, the outer with a tiny point; the glossy, almost black capsule
    is also blunt with a small tip.
facts:
  de: >-
    Die Art besiedelt offene Stellen in Kalkflachmooren und an kiesigen Ufern, mit den Alpenflüssen
    bis ins Tiefland. Ihr langer Name bedeutet schlicht die Glieder-Binse der Alpen.
  en: >-
    It colonises open patches in calcareous fens and on gravelly shores, following Alpine rivers
    down to the lowlands. Its long scientific name simply means the Jointed Rush of the Alps.
traits:
  plant_group: [rush]
  growth_form: [upright]
  graminoid_habit: [rush_like]
  life_span: [perennial]
  runners: [below_ground]
  flower_color: [brown]
  inflorescence_outline: [spray]
  graminoid_inflorescence_posture: [upright]
  glume_color: [blackish]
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
  soil_moisture: [wet]
  soil_reaction: [calcareous, neutral]
  light: [sun]
