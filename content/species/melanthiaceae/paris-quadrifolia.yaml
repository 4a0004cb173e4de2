id: 508
scientific_name: Paris quadrifolia
author: L.
synonyms: []
common_names:
  de: Vierblättrige Einbeere
  de_ch: Vierblättrige Einbeere
  en: Herb-Paris
levels: [L1, L2, L3, SILVER]
height_cm: [15, 40]
flowering_months: [4, 6]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: >-
    Die ganze Pflanze ist durch Saponine giftig; die Beere kann mit einer Heidelbeere verwechselt
    werden.
  en: >-
    The whole plant is poisonous owing to saponins; the berry can be mistaken for a bilberry.
key_features:
  - organ: leaf
    de: Ein Quirl aus meist vier netznervigen Blättern
    en: One whorl of usually four net-veined leaves
  - organ: fruit
    de: Eine einzelne blauschwarze Beere über der Blattmitte
    en: A single blue-black berry above the centre of the leaves
morphology:
  de: >-
    Der kahle Stängel entspringt einem kriechenden Rhizom und trägt oben vier, seltener fünf oder
    sechs breit elliptische, zugespitzte Blätter. Darüber steht eine grüne Blüte mit vier lanzettlichen
    äußeren und vier fädlichen inneren Perigonblättern. Acht grannenartig verlängerte Staubblätter
    umgeben den dunkelvioletten Fruchtknoten, der zur kirschgroßen Beere wird.
  en: >-
    The hairless stem rises from a creeping rhizome and bears four broadly elliptic, pointed leaves
    at the top, less often five or six. Above them stands one green flower with four lanceolate
    outer and four thread-like inner tepals. Eight long-pointed stamens surround the dark purple
    ovary, which becomes a cherry-sized berry.
facts:
  de: >-
    Vierzählige Blüten und Netznerven machen die Art zur doppelten Ausnahme unter den Einkeimblättrigen.
    Sie zeigt feuchte, alte Laubwälder an. Der Name wird meist von par, gleich, abgeleitet, nicht
    von der Stadt.
  en: >-
    Four-parted flowers and net veins make it a double exception among monocots. It indicates
    damp, ancient broadleaved woodland. The name is usually derived from par, equal, and has nothing
    to do with the city.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [below_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [green]
  flower_shape: [star]
  petal_count: [four]
  flower_size: [20_to_40_mm, over_40_mm]
  inflorescence: [solitary]
  inflorescence_outline: [single]
  flower_symmetry: [radial]
  flower_count: [one]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [pointed]
  flower_markings: [plain]
  spur: [none]
  calyx: [free]
  stamen_count: [seven_to_twelve]
  style_count: [four_or_five]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [whorled]
  leaf_shape: [elliptic, obovate]
  leaf_division: [simple]
  foliage_type: [oval, lily_like]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [palmate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [unbranched]
  stem_leafiness: [few_leaves]
  fruit_type: [berry]
  fruit_shape: [round]
  fruit_appendage: [none]
  fruit_color: [black, blue]
  habitat: [forest]
  altitude: [colline, montane, subalpine]
  soil_moisture: [fresh, damp]
  soil_reaction: [neutral, calcareous]
  light: [shade]
