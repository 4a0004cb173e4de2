id: 302
scientific_name: Galanthus nivalis
author: L.
synonyms: []
common_names:
  de: Gewöhnliches Schneeglöckchen
  de_ch: Schneeglöckchen
  en: Snowdrop
levels: [L2, L3, SILVER]
height_cm: [8, 20]
flowering_months: [2, 3]
red_list:
  ch: LC
  de: V
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Alle Teile, besonders die Zwiebel, enthalten giftige Alkaloide.
  en: All parts, especially the bulb, contain poisonous alkaloids.
key_features:
  - organ: flower
    de: Drei lange äußere, drei kurze grünfleckige innere Perigonblätter
    en: Three long outer and three short, green-marked inner tepals
  - organ: leaf
    de: Zwei linealische, blaugrün bereifte Blätter
    en: Two linear leaves with a bluish bloom
morphology:
  de: >-
    Jede Zwiebel treibt zwei schmale, stumpfe, blaugrüne Blätter und einen Schaft mit einer einzigen
    nickenden Blüte unter einem häutig gerandeten Hochblatt. Die reinweißen äußeren Perigonblätter
    spreizen bei Wärme ab. Die halb so langen inneren stehen röhrig zusammen, sind ausgerandet
    und tragen vorn einen grünen Bogen.
  en: >-
    Each bulb produces two narrow, blunt, blue-green leaves and a scape with a single nodding
    flower beneath a papery-edged spathe. The pure white outer tepals spread in warm weather.
    The inner ones, half as long, form a tube, are notched and bear a green arch at the tip.
facts:
  de: >-
    Mit verhärteten Blattspitzen durchstößt die Pflanze gefrorenen Boden und Schnee. Urwüchsig
    ist sie nur in wenigen Auen- und Schluchtwäldern, sonst aus Gärten verwildert. Galanthus heißt
    Milchblume.
  en: >-
    With its hardened leaf tips the plant pierces frozen ground and snow. It is native only in
    a few riverside and ravine woods and elsewhere a garden escape. Galanthus means milk flower.
traits:
  plant_group: [herb]
  growth_form: [rosette]
  life_span: [perennial]
  underground_organ: [bulb]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [bell]
  petal_count: [six]
  flower_size: [10_to_20_mm, 20_to_40_mm]
  inflorescence: [solitary]
  inflorescence_outline: [single]
  flower_symmetry: [radial]
  flower_count: [one]
  flower_orientation: [nodding]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [spotted]
  spur: [none]
  calyx: [absent]
  stamen_count: [six]
  style_count: [one]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  leaf_arrangement: [basal]
  leaf_shape: [linear]
  leaf_division: [simple]
  foliage_type: [grass_like]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [sheathing]
  leaf_venation: [parallel]
  leaf_hairs: [hairless]
  leaf_color: [blue_green]
  leaf_underside: [blue_green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [unbranched]
  stem_leafiness: [leafless]
  fruit_type: [capsule]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [forest, forest_edge]
  altitude: [colline, montane]
  soil_moisture: [fresh, damp]
  soil_reaction: [neutral, calcareous]
  light: [half_shade]
