id: 260
scientific_name: Epilobium parviflorum
author: Schreb.
synonyms: []
common_names:
  de: Kleinblütiges Weidenröschen
  de_ch: Kleinblütiges Weidenröschen
  en: Hoary Willowherb
levels: [SILVER]
height_cm: [30, 80]
flowering_months: [6, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: stem
    de: Stängel abstehend weichhaarig, Blätter sitzend, nicht umfassend
    en: Stem softly spreading-hairy, leaves sessile but not clasping
  - organ: flower
    de: Blüten hellrosa, etwa einen Zentimeter breit, Narbe vierteilig
    en: Flowers light pink, about a centimetre wide, stigma four-lobed
morphology:
  de: >-
    Der runde Stängel ist unten zottig und oben drüsig, die ganze Pflanze wirkt graugrün. Die
    länglich lanzettlichen, samtigen Blätter sind nur schwach gezähnelt und laufen nicht herab;
    die unteren stehen gegenständig. Die aufrechten, blassrosa Blüten haben sechs bis neun Millimeter
    lange, ausgerandete Kronblätter. Lange Ausläufer fehlen.
  en: >-
    The round stem is shaggy below and glandular above, and the whole plant looks grey-green.
    The oblong-lanceolate, velvety leaves are only faintly toothed and do not run down the stem;
    the lower ones are opposite. The upright, pale pink flowers have notched petals six to nine
    millimetres long. There are no long runners.
facts:
  de: >-
    Es besiedelt offene, nasse Lehmstellen an Gräben, Quellen und Waldwegen und überwintert mit
    Blattrosetten. Kleinblütig ist es nur im Vergleich zum ebenso behaarten Epilobium hirsutum,
    mit dem es oft zusammen wächst.
  en: >-
    It colonises open, wet loam by ditches, springs and forest tracks and overwinters as leaf
    rosettes. It is small-flowered, parviflorum, only by comparison with the equally hairy Great
    Willowherb, with which it often grows.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [pink]
  flower_shape: [cross]
  flower_shade: [pale]
  petal_count: [four]
  flower_size: [5_to_10_mm, 10_to_20_mm]
  inflorescence: [raceme]
  inflorescence_outline: [spray]
  inflorescence_size: [3_to_10_cm, over_10_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20, over_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [notched]
  flower_markings: [plain]
  spur: [none]
  calyx: [free]
  stamen_count: [seven_to_twelve]
  style_count: [one]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  leaf_arrangement: [opposite, alternate]
  leaf_shape: [lanceolate]
  leaf_division: [simple]
  foliage_type: [willow_like]
  leaf_margin: [toothed]
  leaf_length: [5_to_15_cm, 2_to_5_cm]
  leaf_tip: [pointed]
  leaf_base: [rounded]
  leaf_attachment: [sessile]
  leaf_venation: [pinnate]
  leaf_hairs: [soft]
  leaf_color: [gray, green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [spreading, glandular]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [elongated]
  fruit_appendage: [hair_tuft]
  habitat: [water, wetland, ruderal]
  altitude: [colline, montane]
  soil_moisture: [wet, damp]
  soil_reaction: [neutral, calcareous]
  light: [sun, half_shade]
