id: 533
scientific_name: Pinguicula alpina
author: L.
synonyms: []
common_names:
  de: Alpen-Fettkraut
  de_ch: Alpen-Fettblatt
  en: Alpine Butterwort
levels: [L3]
height_cm: [5, 15]
flowering_months: [5, 7]
red_list:
  ch: LC
  de: '3'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Blüten weiß mit gelbem Schlundfleck und kurzem, kegeligem Sporn
    en: Flowers white with a yellow throat spot and short, conical spur
  - organ: leaf
    de: Klebrige Rosette mit aufgerollten Rändern
    en: Sticky rosette with upward-rolled edges
morphology:
  de: >-
    Die länglichen, fleischigen Blätter liegen dem Boden an und sind gelbgrün, in der Sonne oft
    rotbraun überlaufen. Fast kahle, blattlose Stiele tragen je eine 10–15 mm lange, zweilippige
    Blüte. Ihr grünlich gelber Sporn ist abwärts gebogen. Die längliche Kapsel läuft spitz zu.
  en: >-
    The oblong, fleshy leaves lie flat on the ground and are yellow-green, often flushed red-brown
    in the sun. Almost hairless, leafless stalks each carry one two-lipped flower 10–15 mm long.
    Its greenish-yellow spur curves downwards. The elongated capsule tapers to a point.
facts:
  de: >-
    An überrieselten Kalkfelsen und in Quellmooren bessert es seine Stickstoffversorgung mit kleinen
    Insekten auf, die auf den Blättern kleben bleiben. Anders als das Echte Fettkraut behält es
    im Winter seine Wurzeln.
  en: >-
    On dripping limestone and in spring-fed mires it tops up its nitrogen supply with small insects
    that stick to the leaves. Unlike Common Butterwort, it keeps its roots through the winter.
traits:
  plant_group: [herb]
  growth_form: [rosette]
  life_span: [perennial]
  underground_organ: [fibrous]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [two_lipped]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [solitary]
  inflorescence_outline: [single]
  flower_symmetry: [bilateral]
  flower_count: [one]
  flower_orientation: [sideways]
  petal_fusion: [fused]
  flower_markings: [contrasting_center]
  spur: [short]
  calyx: [fused]
  stamen_count: [one_to_three]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  upper_lip: [flat]
  leaf_arrangement: [basal]
  leaf_shape: [elliptic, lanceolate]
  leaf_division: [simple]
  foliage_type: [succulent, oval]
  leaf_margin: [entire, rolled]
  leaf_length: [2_to_5_cm]
  leaf_tip: [rounded, pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [midrib_only]
  leaf_hairs: [glandular]
  leaf_color: [yellow_green]
  leaf_underside: [green]
  leaf_texture: [fleshy]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [unbranched]
  stem_leafiness: [leafless]
  fruit_type: [capsule]
  fruit_shape: [elongated]
  fruit_appendage: [none]
  habitat: [wetland, rock, alpine_grassland]
  altitude: [montane, subalpine, alpine]
  soil_moisture: [wet, damp]
  soil_reaction: [calcareous]
  light: [sun]
