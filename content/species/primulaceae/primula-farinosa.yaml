id: 576
scientific_name: Primula farinosa
author: L.
synonyms: []
common_names:
  de: Mehl-Primel
  de_ch: Mehl-Primel
  en: Bird's-eye Primrose
levels: [L2, L3]
height_cm: [5, 20]
flowering_months: [5, 7]
red_list:
  ch: LC
  de: '3'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter unterseits dicht weiß bepudert
    en: Leaves densely powdered white beneath
  - organ: flower
    de: Blüten rosalila mit gelbem Auge, in aufrechter Dolde
    en: Flowers lilac-pink with a yellow eye, in an upright umbel
morphology:
  de: >-
    Die kleine Rosette besteht aus länglich spateligen, fein gezähnelten Blättern mit glatter,
    grüner Oberseite. Der schlanke Schaft ist viel länger als sie und oben ebenso wie die Kelche
    mehlig bestäubt. Die zahlreichen Blüten messen gut 1 cm und haben fünf tief herzförmig ausgerandete
    Zipfel.
  en: >-
    The small rosette consists of oblong, spoon-shaped, finely toothed leaves with a smooth green
    upper side. The slender stalk is much longer than these and, like the calyces, mealy towards
    the top. The numerous flowers measure a little over 1 cm and have five deeply notched lobes.
facts:
  de: >-
    Sie kennzeichnet kalkreiche Flach- und Quellmoore und ist im Tiefland als Eiszeitrelikt durch
    Entwässerung selten geworden. Das Mehl, lateinisch farina, besteht aus Flavonkristallen, die
    winzige Drüsenhaare ausscheiden.
  en: >-
    A mark of calcareous fens and flushes, it survives in the lowlands as an ice-age relict made
    rare by drainage. The meal, Latin farina, consists of flavone crystals secreted by minute
    glandular hairs.
traits:
  plant_group: [herb]
  growth_form: [rosette]
  life_span: [perennial]
  underground_organ: [fibrous]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [pink, purple]
  flower_shape: [salver]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [umbel]
  inflorescence_outline: [bunch]
  inflorescence_size: [under_3_cm, 3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20]
  flower_orientation: [upright]
  petal_fusion: [fused]
  petal_tip: [notched]
  flower_markings: [contrasting_center]
  spur: [none]
  calyx: [fused]
  stamen_count: [five]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [basal]
  leaf_shape: [obovate, lanceolate]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [toothed, entire]
  leaf_length: [2_to_5_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [white_hairy]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [unbranched]
  stem_leafiness: [leafless]
  fruit_type: [capsule]
  fruit_shape: [elongated]
  fruit_appendage: [none]
  habitat: [wetland, alpine_grassland]
  altitude: [montane, subalpine, alpine]
  soil_moisture: [wet, damp]
  soil_reaction: [calcareous]
  light: [sun]
