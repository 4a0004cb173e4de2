id: 221
scientific_name: Cymbalaria muralis
author: G. Gaertn. & al.
synonyms: [Linaria cymbalaria]
common_names:
  de: Mauer-Zimbelkraut
  de_ch: Zimbelkraut
  en: Ivy-leaved Toadflax
levels: [L1, L2, L3, SILVER]
height_cm: [5, 10]
flowering_months: [4, 10]
red_list:
  ch: LC
  de: nb
origin:
  ch: I
  de: N
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter rundlich, fünf- bis siebenlappig, unterseits oft purpurn
    en: Leaves rounded, five- to seven-lobed, often purple beneath
  - organ: flower
    de: Blüten hellviolett mit gelbem Gaumen und kurzem Sporn
    en: Flowers light violet with a yellow palate and short spur
  - organ: habit
    de: Fadendünne Triebe, aus Mauerfugen hängend
    en: Thread-like shoots trailing from wall joints
morphology:
  de: >-
    Die kahlen, oft rötlichen Stängel kriechen oder hängen und wurzeln an den Knoten. Ihre lang
    gestielten, etwas fleischigen Blätter glänzen und sind handförmig geadert. Die knapp 1 cm
    langen Maskenblüten stehen einzeln auf langen Stielen in den Blattachseln; zwei Wülste der
    Unterlippe verschließen den Schlund.
  en: >-
    The hairless, often reddish stems creep or hang and root at the nodes. Their long-stalked,
    slightly fleshy leaves are glossy and palmately veined. The snapdragon-like flowers, just
    under 1 cm long, stand singly on long axillary stalks; two bosses on the lower lip close the
    throat.
facts:
  de: >-
    Die aus Südeuropa stammende Zierpflanze ist seit Jahrhunderten an Mauern eingebürgert. Ihre
    Blütenstiele wachsen zum Licht, wenden sich nach der Befruchtung aber ab und schieben die
    Kapseln in dunkle Ritzen.
  en: >-
    An ornamental from southern Europe, it has been naturalised on walls for centuries. Its flower
    stalks grow towards the light, but after fertilisation they turn away and push the capsules
    into dark cracks.
traits:
  plant_group: [herb]
  growth_form: [creeping]
  life_span: [perennial]
  underground_organ: [fibrous]
  runners: [above_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [purple]
  flower_shape: [two_lipped]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [5_to_10_mm, 10_to_20_mm]
  inflorescence: [axillary]
  inflorescence_outline: [along_stem]
  flower_symmetry: [bilateral]
  flower_count: [6_to_20]
  flower_orientation: [sideways]
  petal_fusion: [fused]
  flower_markings: [two_colored]
  spur: [short]
  calyx: [free]
  stamen_count: [four]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  upper_lip: [closed_throat]
  leaf_arrangement: [alternate]
  leaf_shape: [kidney, round]
  leaf_division: [palmately_lobed]
  foliage_type: [rounded, hand_like]
  leaf_margin: [entire]
  leaf_length: [under_2_cm, 2_to_5_cm]
  leaf_tip: [rounded]
  leaf_base: [heart]
  leaf_attachment: [stalked]
  leaf_venation: [palmate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [purple, green]
  leaf_texture: [fleshy]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [round]
  fruit_appendage: [none]
  habitat: [rock]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [calcareous]
  light: [half_shade, sun]
