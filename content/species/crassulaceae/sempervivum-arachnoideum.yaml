id: 681
scientific_name: Sempervivum arachnoideum
author: L.
synonyms: []
common_names:
  de: Spinnweben-Hauswurz
  de_ch: Spinnweb-Hauswurz
  en: Cobweb House-leek
levels: [L2, L3]
height_cm: [5, 15]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: R
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Rosettenblattspitzen durch weiße Fäden verbunden
    en: Rosette leaf tips linked by white threads
  - organ: flower
    de: Blüten leuchtend karminrosa, acht bis zehn Kronblätter
    en: Flowers bright carmine pink, eight to ten petals
morphology:
  de: >-
    Die kugeligen, nur ein bis zwei Zentimeter breiten Rosetten drängen sich zu festen Polstern.
    Zwischen den oft rotbraunen Spitzen der fleischigen Blätter spannt sich ein weißes Haargespinst.
    Der dicht beblätterte, drüsige Stängel trägt karminrosa Sternblüten mit meist acht bis zehn
    breit lanzettlichen Kronblättern und dunklerem Mittelstreif.
  en: >-
    Globular rosettes only one to two centimetres wide crowd into firm cushions. A web of white
    hairs stretches between the often red-brown tips of the fleshy leaves. The densely leafy,
    glandular stem bears carmine-pink starry flowers, usually with eight to ten broadly lanceolate
    petals that have a darker midline.
facts:
  de: >-
    Das Gespinst besteht aus umgewandelten Drüsenhaaren, die beim Wachsen der Blätter auseinandergezogen
    werden. An besonders sonnigen Silikatfelsen ist es am dichtesten und mildert vermutlich die
    Einstrahlung.
  en: >-
    The web consists of modified glandular hairs that are drawn apart as the leaves grow. It is
    densest on the sunniest siliceous rocks, where it probably tempers the radiation.
traits:
  plant_group: [herb]
  growth_form: [rosette, cushion]
  life_span: [perennial]
  underground_organ: [fibrous]
  runners: [above_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [pink, red]
  flower_shape: [star]
  flower_shade: [bright]
  petal_count: [many]
  flower_size: [10_to_20_mm]
  inflorescence: [cyme]
  inflorescence_outline: [plate]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [pointed]
  flower_markings: [veined]
  spur: [none]
  calyx: [free]
  stamen_count: [many]
  style_count: [many]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [basal, alternate]
  leaf_shape: [obovate, lanceolate]
  leaf_division: [simple]
  foliage_type: [succulent]
  leaf_margin: [entire]
  leaf_length: [under_2_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [midrib_only]
  leaf_hairs: [felted, glandular]
  leaf_color: [green, gray]
  leaf_underside: [green]
  leaf_texture: [fleshy]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [glandular]
  stem_branching: [unbranched]
  stem_leafiness: [leafy]
  fruit_type: [follicle]
  fruit_shape: [elongated]
  fruit_appendage: [beak]
  habitat: [rock, dry_grassland]
  altitude: [montane, subalpine, alpine]
  soil_moisture: [dry]
  soil_reaction: [acidic]
  light: [sun]
