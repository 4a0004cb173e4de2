id: 792
scientific_name: Veronica officinalis
author: L.
synonyms: []
common_names:
  de: Echter Ehrenpreis
  de_ch: Echter Ehrenpreis
  en: Heath Speedwell
levels: [BRONZE, SILVER]
height_cm: [10, 20]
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
    de: Blüten blasslila, in dichten, aufrechten, ährenartigen Trauben
    en: Flowers pale lilac, in dense, upright, spike-like racemes
  - organ: stem
    de: Stängel kriechend, ringsum behaart
    en: Stem creeping, hairy all round
morphology:
  de: >-
    Die wurzelnden Sprosse bilden flache, wintergrüne Matten. Ihre derben, graugrünen Blätter
    sind elliptisch bis verkehrt eiförmig, fein gesägt, weich behaart und kurz gestielt. Aus den
    Achseln steigen steife Trauben mit sehr kurz gestielten, 6–7 mm breiten, dunkler geaderten
    Blüten auf. Die drüsige, dreieckig-herzförmige Kapsel überragt den Kelch.
  en: >-
    The rooting shoots form flat, wintergreen mats. Their firm, grey-green leaves are elliptic
    to obovate, finely serrate, softly hairy and short-stalked. Stiff racemes rise from the axils,
    with very short-stalked, darker-veined flowers 6–7 mm wide. The glandular, triangular to heart-shaped
    capsule exceeds the calyx.
facts:
  de: >-
    Der auch Wald-Ehrenpreis genannte Säure- und Magerkeitszeiger wächst in lichten Wäldern, Heiden
    und Borstgrasrasen, gern an Wegböschungen. Seinem hohen Ansehen im Mittelalter verdankt die
    ganze Gattung den Namen Ehrenpreis.
  en: >-
    An indicator of poor, acid soil, it grows in open woods, heaths and mat-grass swards, often
    on trackside banks. Its high medieval reputation gave the whole genus its German name Ehrenpreis,
    prize of honour.
traits:
  plant_group: [herb]
  growth_form: [creeping, ascending]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [above_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [purple, blue]
  flower_shape: [star]
  flower_shade: [pale]
  petal_count: [four]
  flower_size: [5_to_10_mm]
  inflorescence: [raceme]
  inflorescence_outline: [candle]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [6_to_20, over_20]
  flower_orientation: [sideways]
  petal_fusion: [fused]
  petal_tip: [rounded]
  flower_markings: [veined]
  spur: [none]
  calyx: [free]
  stamen_count: [one_to_three]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [opposite]
  leaf_shape: [elliptic, obovate]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [serrate]
  leaf_length: [2_to_5_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [soft]
  leaf_color: [green, gray]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [spreading]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [heart, flat]
  fruit_appendage: [none]
  habitat: [forest, heath, forest_edge]
  altitude: [colline, montane, subalpine]
  soil_moisture: [dry, fresh]
  soil_reaction: [acidic]
  light: [half_shade]
