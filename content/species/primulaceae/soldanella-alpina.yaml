id: 707
scientific_name: Soldanella alpina
author: L.
synonyms: []
common_names:
  de: Gewöhnliches Alpenglöckchen
  de_ch: Grosses Alpenglöckchen
  en: Alpine Snowbell
levels: [L3]
height_cm: [5, 15]
flowering_months: [5, 7]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Violette Trichterblüten, bis zur Mitte zerfranst
    en: Violet, funnel-shaped flowers, fringed to the middle
  - organ: flower
    de: Blüten zu zwei bis drei; Griffel herausragend
    en: Flowers two or three together; style protruding
  - organ: leaf
    de: Blätter ledrig, rundlich nierenförmig, bis 3,5 cm breit
    en: Leaves leathery, round to kidney-shaped, up to 3.5 cm wide
morphology:
  de: >-
    Die immergrünen, lang gestielten Blätter stehen alle am Grund; sie sind ganzrandig, dunkelgrün
    und oberseits glatt. Der blattlose, oft rötliche Schaft trägt nickende, 10–15 mm lange Blüten.
    Im Inneren der Krone sitzen zwischen den Staubblättern kleine Schlundschuppen. Die längliche
    Kapsel steht aufrecht.
  en: >-
    The evergreen, long-stalked leaves all arise at the base; they are entire, dark green and
    smooth above. The leafless, often reddish stalk carries nodding flowers 10–15 mm long. Inside
    the corolla, small throat scales sit between the stamens. The elongated capsule stands erect.
facts:
  de: >-
    Die im Vorjahr angelegten Blüten durchstoßen oft die letzte Schneeschicht, weil sich ihre
    dunklen Stiele in der Sonne erwärmen. Der Gattungsname wird vom italienischen soldo, Münze,
    abgeleitet und meint die Blattform.
  en: >-
    The flowers, formed the year before, often pierce the last layer of snow because their dark
    stalks warm up in the sun. The genus name is traced to Italian soldo, a coin, after the leaf
    shape.
traits:
  plant_group: [herb]
  growth_form: [rosette]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [purple, blue]
  flower_shape: [bell]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [umbel]
  inflorescence_outline: [single, bunch]
  inflorescence_size: [under_3_cm]
  flower_symmetry: [radial]
  flower_count: [2_to_5]
  flower_orientation: [nodding]
  petal_fusion: [fused]
  petal_tip: [fringed]
  flower_markings: [plain]
  spur: [none]
  calyx: [free]
  stamen_count: [five]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [basal]
  leaf_shape: [kidney, round]
  leaf_division: [simple]
  foliage_type: [rounded]
  leaf_margin: [entire]
  leaf_length: [under_2_cm, 2_to_5_cm]
  leaf_tip: [rounded]
  leaf_base: [heart]
  leaf_attachment: [stalked]
  leaf_venation: [palmate]
  leaf_hairs: [hairless]
  leaf_color: [dark_glossy]
  leaf_underside: [green]
  leaf_texture: [leathery]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [unbranched]
  stem_leafiness: [leafless]
  fruit_type: [capsule]
  fruit_shape: [elongated]
  fruit_appendage: [none]
  habitat: [snowbed, alpine_grassland]
  altitude: [subalpine, alpine]
  soil_moisture: [damp]
  soil_reaction: [calcareous, neutral]
  light: [sun]
