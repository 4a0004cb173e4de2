id: 788
scientific_name: Veronica chamaedrys
author: L.
synonyms: []
common_names:
  de: Gamander-Ehrenpreis
  de_ch: Gamander-Ehrenpreis
  en: Germander Speedwell
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [10, 30]
flowering_months: [4, 7]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: stem
    de: Stängel mit zwei gegenüberliegenden Haarzeilen
    en: Stem with two opposite lines of hairs
  - organ: flower
    de: Blüten azurblau mit weißem Auge, in seitlichen Trauben
    en: Flowers azure with a white eye, in lateral racemes
morphology:
  de: >-
    Aus dünnen Kriechsprossen steigen Stängel mit eiförmigen, grob gekerbt-gesägten, fast sitzenden
    Blattpaaren auf. Die lang gestielten, lockeren Trauben entspringen den oberen Achseln. Ihre
    10–14 mm breiten, dunkler geaderten Kronen fallen bei Berührung leicht ab. Die dreieckig-herzförmige
    Kapsel ist kürzer als der Kelch.
  en: >-
    Thin creeping shoots send up stems with pairs of ovate, coarsely toothed, almost sessile leaves.
    The long-stalked, loose racemes spring from the upper axils. Their corollas, 10–14 mm wide
    with darker veins, drop at a touch. The triangular, heart-shaped capsule is shorter than the
    calyx.
facts:
  de: >-
    In Wiesen und Säumen bestäuben ihn Schwebfliegen, die sich an den zwei Staubblättern festhalten.
    Der spöttische Volksname Männertreu spielt auf die rasch abfallenden Kronen an. Die Haarzeilen
    sieht man am besten im Gegenlicht.
  en: >-
    In meadows and hedgebanks it is pollinated by hoverflies, which cling to the two stamens.
    The mocking German folk name Männertreu, men's fidelity, alludes to the quickly falling corollas.
    The hair lines show best against the light.
traits:
  plant_group: [herb]
  growth_form: [ascending]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [below_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [blue]
  flower_shape: [star]
  flower_shade: [bright]
  petal_count: [four]
  flower_size: [10_to_20_mm]
  inflorescence: [raceme]
  inflorescence_outline: [candle]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [6_to_20, over_20]
  flower_orientation: [sideways]
  petal_fusion: [fused]
  petal_tip: [rounded]
  flower_markings: [veined, contrasting_center]
  spur: [none]
  calyx: [free]
  stamen_count: [one_to_three]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [opposite]
  leaf_shape: [ovate]
  leaf_division: [simple]
  foliage_type: [nettle_like]
  leaf_margin: [serrate, crenate]
  leaf_length: [2_to_5_cm]
  leaf_tip: [pointed, rounded]
  leaf_base: [rounded, heart]
  leaf_attachment: [sessile]
  leaf_venation: [pinnate]
  leaf_hairs: [soft]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [wrinkled]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [in_lines]
  stem_branching: [unbranched]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [heart, flat]
  fruit_appendage: [none]
  habitat: [meadow, forest_edge]
  altitude: [colline, montane, subalpine]
  soil_moisture: [fresh]
  soil_reaction: [neutral]
  light: [sun, half_shade]
