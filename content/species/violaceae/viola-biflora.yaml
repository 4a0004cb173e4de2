id: 806
scientific_name: Viola biflora
author: L.
synonyms: []
common_names:
  de: Zweiblütiges Veilchen
  de_ch: Gelbes Berg-Veilchen
  en: Alpine Yellow-violet
levels: [L2, L3]
height_cm: [5, 15]
flowering_months: [5, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Blüten klein, leuchtend gelb mit braunen Strichen
    en: Flowers small, bright yellow with brown lines
  - organ: leaf
    de: Blätter zart, nierenförmig, gekerbt
    en: Leaves delicate, kidney-shaped, crenate
morphology:
  de: >-
    Der dünne Stängel trägt zwei bis vier breit nierenförmige, hellgrüne Blätter mit kleinen,
    ganzrandigen Nebenblättern. Meist entwickelt er ein oder zwei duftlose, gelbe Blüten von etwa
    anderthalb Zentimetern. Vier Kronblätter weisen schräg aufwärts, das untere ist dunkelbraun
    gestreift und endet in einem kurzen, geraden Sporn.
  en: >-
    The thin stem carries two to four broadly kidney-shaped, light green leaves with small, entire
    stipules. It usually produces one or two scentless yellow flowers of about one and a half
    centimetres. Four petals point obliquely upwards; the lowest is streaked dark brown and ends
    in a short, straight spur.
facts:
  de: >-
    Die dünnen Blätter welken rasch, deshalb hält sich die Art an schattige Felsfüße, Grünerlengebüsche
    und Hochstauden. Ihren kurzen Sporn besuchen vor allem Fliegen. Im Elbsandsteingebirge überdauert
    sie als Eiszeitrelikt.
  en: >-
    The thin leaves wilt quickly, so the species keeps to shady rock bases, Green Alder scrub
    and tall herbs. Mainly flies visit its short spur. In the Elbe Sandstone Mountains it survives
    as an Ice Age relict.
traits:
  plant_group: [herb]
  growth_form: [ascending]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [irregular]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [solitary]
  inflorescence_outline: [single]
  flower_symmetry: [bilateral]
  flower_count: [one, 2_to_5]
  flower_orientation: [sideways]
  petal_fusion: [free]
  flower_markings: [veined]
  spur: [short]
  calyx: [free]
  stamen_count: [five]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate, basal]
  leaf_shape: [kidney]
  leaf_division: [simple]
  foliage_type: [rounded]
  leaf_margin: [crenate]
  leaf_length: [2_to_5_cm]
  leaf_tip: [rounded]
  leaf_base: [heart]
  leaf_attachment: [stalked]
  leaf_venation: [palmate]
  leaf_hairs: [sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [small]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [unbranched]
  stem_leafiness: [few_leaves]
  fruit_type: [capsule]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [tall_herbs, rock, forest]
  altitude: [montane, subalpine, alpine]
  soil_moisture: [damp]
  soil_reaction: [calcareous, neutral]
  light: [shade, half_shade]
