id: 110
scientific_name: Bryonia dioica
author: Jacq.
synonyms: [Bryonia cretica subsp. dioica]
common_names:
  de: Rotbeerige Zaunrübe
  de_ch: Zweihäusige Zaunrübe
  en: White Bryony
levels: [SILVER]
height_cm: [200, 400]
flowering_months: [6, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: >-
    Stark giftig, besonders Beeren und Wurzel; junge Triebe ähneln Hopfen, der Saft reizt die
    Haut.
  en: >-
    Highly poisonous, especially berries and root; young shoots resemble Hop, and the sap irritates
    the skin.
key_features:
  - organ: habit
    de: Klettert mit unverzweigten Spiralranken
    en: Climbs by unbranched, coiled tendrils
  - organ: leaf
    de: Blätter wechselständig, fünflappig, rauhaarig
    en: Leaves alternate, five-lobed, roughly hairy
  - organ: fruit
    de: Erbsengroße, mattrote Beeren
    en: Pea-sized, dull red berries
morphology:
  de: >-
    Aus einer mächtigen Rübe treiben jährlich kantige, borstige Stängel, die mit korkenzieherartigen
    Ranken klettern. Die rauen Blätter sind handförmig fünflappig. Die grünlich weißen, grün geaderten
    Blüten sind zweihäusig verteilt: größere männliche in lang gestielten Trauben, kleinere weibliche
    in fast sitzenden Büscheln. Die Beeren reifen scharlachrot.
  en: >-
    Each year a massive root sends up angular, bristly stems that climb by corkscrew tendrils.
    The rough leaves are palmately five-lobed. The greenish-white, green-veined flowers are on
    separate plants: larger males in long-stalked racemes, smaller females in almost stalkless
    clusters. The berries ripen to scarlet.
facts:
  de: >-
    Die Ranken wechseln in der Mitte ihre Drehrichtung und federn Windstöße ab. Betrüger schnitzten
    aus der Rübe falsche Alraunen. Die Zaunrüben-Sandbiene sammelt Pollen nur an dieser Gattung.
  en: >-
    The tendrils reverse their twist in the middle and absorb gusts like springs. Swindlers once
    carved the root into fake mandrakes. The Bryony Mining Bee gathers pollen from this genus
    alone.
traits:
  plant_group: [herb]
  growth_form: [climber]
  life_span: [perennial]
  underground_organ: [tuber]
  runners: [none]
  scent: [unpleasant]
  milky_sap: [none]
  armature: [none]
  flower_color: [white, green]
  flower_shape: [star]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [raceme, axillary]
  inflorescence_outline: [along_stem]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [2_to_5, 6_to_20]
  flower_orientation: [sideways]
  petal_fusion: [fused]
  petal_tip: [rounded]
  flower_markings: [veined]
  spur: [none]
  calyx: [fused]
  stamen_count: [one_to_three, five]
  style_count: [one]
  ovary_position: [inferior]
  flower_sex: [dioecious]
  leaf_arrangement: [alternate]
  leaf_shape: [heart]
  leaf_division: [palmately_lobed]
  foliage_type: [hand_like]
  leaf_margin: [entire, toothed]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [heart]
  leaf_attachment: [stalked]
  leaf_venation: [palmate]
  leaf_hairs: [rough]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [ridged]
  stem_hairs: [bristly]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [berry]
  fruit_shape: [round]
  fruit_appendage: [none]
  fruit_color: [red]
  habitat: [forest_edge, ruderal]
  altitude: [colline]
  soil_moisture: [fresh]
  soil_reaction: [calcareous, neutral]
  light: [half_shade, sun]
