id: 645
scientific_name: Salix helvetica
author: Vill.
synonyms: []
common_names:
  de: Schweizer Weide
  de_ch: Schweizer Weide
  en: Swiss Willow
levels: [L3]
height_cm: [50, 150]
flowering_months: [6, 7]
red_list:
  ch: LC
  de: null
origin:
  ch: I
  de: null
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter oben dunkelgrün, unten dicht weißfilzig
    en: Leaves dark green above, densely white-felted beneath
  - organ: habit
    de: Hüfthoher Strauch auf Silikatblockhalden der Waldgrenze
    en: Waist-high shrub on silicate boulder slopes at the tree line
morphology:
  de: >-
    Der gedrungene Strauch hat knotige, jung filzige, später glänzend braune Zweige. Seine elliptischen
    bis verkehrt eilanzettlichen, fast ganzrandigen Blätter sind deutlich zweifarbig: oberseits
    verkahlend und etwas glänzend, unterseits matt schneeweiß. Die dicken, silbrig behaarten Kätzchen
    erscheinen mit dem Laub. Ihre Tragblätter sind vorn dunkel, die Fruchtknoten weißwollig.
  en: >-
    This stocky shrub has knotty twigs, felted when young and later shiny brown. Its elliptic
    to oblanceolate, almost entire leaves are distinctly two-coloured: becoming hairless and slightly
    glossy above, matt snow-white beneath. The thick, silver-haired catkins appear with the foliage.
    Their scales are dark-tipped and the ovaries white and woolly.
facts:
  de: >-
    Sie bildet in den Zentralalpen silbergraue Gebüsche auf lange schneebedecktem, durchrieseltem
    Blockschutt und in Gletschervorfeldern. Trotz ihres Namens wächst sie auch in Frankreich,
    Italien und Österreich, fehlt aber in Deutschland.
  en: >-
    In the central Alps it forms silver-grey scrub on flushed, snow-rich boulder scree and in
    glacier forelands. Despite its name it also grows in France, Italy and Austria, but it is
    absent from Germany.
traits:
  plant_group: [woody]
  growth_form: [shrub]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow, green]
  flower_shape: [inconspicuous]
  flower_size: [under_5_mm]
  inflorescence: [catkin]
  inflorescence_outline: [candle]
  inflorescence_size: [3_to_10_cm]
  flower_count: [over_20]
  stamen_count: [one_to_three]
  flower_sex: [dioecious]
  flowering_stage: [with_leaves]
  leaf_arrangement: [alternate]
  leaf_shape: [elliptic, lanceolate]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [entire]
  leaf_length: [2_to_5_cm, 5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [sparse]
  leaf_color: [green, gray]
  leaf_underside: [white_hairy]
  leaf_texture: [soft]
  stipules: [none]
  leaf_persistence: [deciduous]
  stem_hairs: [felted]
  bark: [smooth]
  bud_color: [brown]
  fruit_type: [capsule]
  fruit_shape: [elongated]
  fruit_appendage: [hair_tuft]
  habitat: [heath, scree]
  altitude: [subalpine, alpine]
  soil_moisture: [damp, fresh]
  soil_reaction: [acidic]
  light: [sun]
