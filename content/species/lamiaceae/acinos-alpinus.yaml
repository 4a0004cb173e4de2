id: 11
scientific_name: Acinos alpinus
author: (L.) Moench
synonyms: [Clinopodium alpinum, Calamintha alpina, Satureja alpina]
common_names:
  de: Alpen-Steinquendel
  de_ch: Alpen-Steinquendel
  en: Alpine Basil Thyme
levels: [L3]
height_cm: [10, 25]
flowering_months: [6, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Blüten violett, 12–20 mm, meist zu sechst im Scheinquirl
    en: Flowers violet, 12–20 mm, usually six to a whorl
  - organ: flower
    de: Kelch unten bauchig, in der Mitte verengt
    en: Calyx bulging below, constricted in the middle
  - organ: leaf
    de: Blätter klein, oval, nur vorne schwach gezähnt
    en: Leaves small, oval, faintly toothed near the tip only
morphology:
  de: >-
    Aus leicht verholztem Grund steigen mehrere kurzhaarige Stängel bogig auf. Die kurz gestielten,
    ovalen Blätter werden 1–2 cm lang und duften zerrieben minzig. Wenige Scheinquirle tragen
    leuchtend violette Blüten mit weißer Zeichnung auf der Unterlippe, die ihre Tragblätter deutlich
    überragen. Der Kelch ist oft braunrot überlaufen.
  en: >-
    Several short-haired stems curve up from a slightly woody base. The short-stalked oval leaves
    are 1–2 cm long and smell minty when crushed. A few whorls carry bright violet flowers, marked
    white on the lower lip, which clearly exceed their bracts. The calyx is often flushed brownish
    red.
facts:
  de: >-
    Die Art besiedelt sonnige, steinige Rasen und ruhenden Schutt, vor allem über Kalk. Quendel
    ist ein altes Wort für Thymian; man merke sie sich als Thymian mit viel zu großen Blüten.
  en: >-
    It colonises sunny, stony turf and settled scree, above all on limestone. The German Quendel
    is an old word for thyme; remember it as a thyme with flowers several sizes too large.
traits:
  plant_group: [herb]
  growth_form: [ascending]
  life_span: [perennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [aromatic]
  milky_sap: [none]
  armature: [none]
  flower_color: [purple]
  flower_shape: [two_lipped]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [whorls]
  inflorescence_outline: [along_stem]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [6_to_20]
  flower_orientation: [sideways]
  petal_fusion: [fused]
  flower_markings: [spotted]
  spur: [none]
  calyx: [fused]
  stamen_count: [four]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  upper_lip: [flat]
  leaf_arrangement: [opposite]
  leaf_shape: [elliptic, ovate]
  leaf_division: [simple]
  foliage_type: [tiny]
  leaf_margin: [serrate]
  leaf_length: [under_2_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [square]
  stem_hairs: [spreading]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [four_nutlets]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [alpine_grassland, dry_grassland, scree]
  altitude: [montane, subalpine]
  soil_moisture: [dry]
  soil_reaction: [calcareous]
  light: [sun]
