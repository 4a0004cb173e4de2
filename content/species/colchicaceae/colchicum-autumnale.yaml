id: 201
scientific_name: Colchicum autumnale
author: L.
synonyms: []
common_names:
  de: Herbst-Zeitlose
  de_ch: Herbst-Zeitlose
  en: Meadow Saffron
levels: [L1, L2, L3, SILVER]
height_cm: [5, 30]
flowering_months: [8, 10]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: >-
    Tödlich giftig durch Colchicin in allen Teilen, die Wirkung setzt erst nach Stunden ein. Die
    Blätter werden im Frühling mit Bärlauch verwechselt, die Blüten mit denen des Krokus.
  en: >-
    Deadly poisonous owing to colchicine in all parts, with symptoms delayed for hours. In spring
    the leaves get mistaken for Ramsons; the flowers are mistaken for a crocus.
key_features:
  - organ: flower
    de: Rosa Trichterblüte mit sechs Staubblättern, im Herbst blattlos
    en: Pink funnel flower with six stamens, leafless in autumn
  - organ: leaf
    de: Blätter im Frühling, ungestielt, die Kapsel umschließend
    en: Leaves in spring, stalkless, enclosing the capsule
morphology:
  de: >-
    Im Herbst schiebt die Knolle lilarosa Blüten mit langer, weißlicher Röhre, sechs Staubblättern
    und drei Griffeln empor; der Fruchtknoten bleibt im Boden. Erst im Frühling folgen meist drei
    bis vier steif aufrechte, dickliche, beiderseits glänzende, breit lanzettliche Blätter. Sie
    entspringen gemeinsam und umgeben die große, dreifächerige Kapsel.
  en: >-
    In autumn the corm pushes up lilac-pink flowers with a long whitish tube, six stamens and
    three styles, the ovary staying below ground. Not until spring do three or four stiffly upright,
    thickish, broadly lanceolate leaves follow, glossy on both sides. They arise together and
    surround the large, three-celled capsule.
facts:
  de: >-
    Mit ihrem verkehrten Jahreslauf weicht die Zeitlose der Sommermahd aus. Ihr Gift bleibt auch
    im Heu wirksam. Der Name verweist auf Kolchis, die Heimat der sagenhaften Giftmischerin Medea.
  en: >-
    Its reversed calendar lets it dodge the summer mowing, and its poison stays active even in
    hay. The name refers to Colchis, home of the legendary poisoner Medea. The leafless flowers
    are nicknamed Naked Ladies.
traits:
  plant_group: [herb]
  growth_form: [rosette]
  life_span: [perennial]
  underground_organ: [tuber]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [pink, purple]
  flower_shape: [funnel]
  flower_shade: [pale]
  petal_count: [six]
  flower_size: [over_40_mm]
  inflorescence: [solitary]
  inflorescence_outline: [single]
  flower_symmetry: [radial]
  flower_count: [one, 2_to_5]
  flower_orientation: [upright]
  petal_fusion: [fused]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [absent]
  stamen_count: [six]
  style_count: [three]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [basal]
  leaf_shape: [lanceolate, elliptic]
  leaf_division: [simple]
  foliage_type: [lily_like]
  leaf_margin: [entire]
  leaf_length: [over_15_cm]
  leaf_tip: [rounded, pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile, sheathing]
  leaf_venation: [parallel]
  leaf_hairs: [hairless]
  leaf_color: [dark_glossy, green]
  leaf_underside: [green]
  leaf_texture: [fleshy]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [unbranched]
  stem_leafiness: [leafless]
  fruit_type: [capsule]
  fruit_shape: [egg, three_sided]
  fruit_appendage: [none]
  habitat: [meadow, wetland, forest]
  altitude: [colline, montane, subalpine]
  soil_moisture: [fresh, damp]
  soil_reaction: [neutral, calcareous]
  light: [sun, half_shade]
