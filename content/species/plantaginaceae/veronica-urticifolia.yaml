id: 795
scientific_name: Veronica urticifolia
author: Jacq.
synonyms: []
common_names:
  de: Nesselblatt-Ehrenpreis
  de_ch: Nessel-Ehrenpreis
  en: Nettle-leaved Speedwell
levels: [L2, L3]
height_cm: [20, 60]
flowering_months: [5, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter sitzend, 4–10 cm, scharf gesägt, lang zugespitzt
    en: Leaves sessile, 4–10 cm, sharply serrate, long-pointed
  - organ: flower
    de: Blüten blassrosa, in lockeren, paarigen Seitentrauben
    en: Flowers pale pink, in loose, paired lateral racemes
morphology:
  de: >-
    Der aufrechte, unverzweigte Stängel ist rund und ringsum locker behaart. Er trägt dünne, breit
    eiförmige Blattpaare mit abgerundetem bis herzförmigem Grund. Aus den oberen Achseln wachsen
    zarte Trauben mit etwa 7 mm breiten, dunkler geaderten Blüten. Die Fruchtstiele sind unter
    der rundlichen, flachen Kapsel aufwärts geknickt.
  en: >-
    The erect, unbranched stem is round and loosely hairy on all sides. It bears pairs of thin,
    broadly ovate leaves with rounded to heart-shaped bases. Delicate racemes of darker-veined
    flowers, about 7 mm wide, grow from the upper axils. The fruit stalks bend sharply upwards
    beneath the flat, rounded capsule.
facts:
  de: >-
    Er lebt in schattigen, luftfeuchten Berg- und Schluchtwäldern der Alpen und des Juras. Von
    einer Brennnessel unterscheiden ihn schon vor der Blüte der runde Stängel und die ungestielten
    Blätter.
  en: >-
    It lives in shady, humid mountain and ravine woods of the Alps and the Jura. Even before it
    flowers, the round stem and unstalked leaves distinguish it from a stinging nettle.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [pink, purple]
  flower_shape: [star]
  flower_shade: [pale]
  petal_count: [four]
  flower_size: [5_to_10_mm]
  inflorescence: [raceme]
  inflorescence_outline: [candle]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [over_20]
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
  leaf_shape: [ovate]
  leaf_division: [simple]
  foliage_type: [nettle_like]
  leaf_margin: [serrate]
  leaf_length: [5_to_15_cm]
  leaf_tip: [long_pointed]
  leaf_base: [rounded, heart]
  leaf_attachment: [sessile]
  leaf_venation: [pinnate]
  leaf_hairs: [sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [spreading]
  stem_branching: [unbranched]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [flat, round]
  fruit_appendage: [none]
  habitat: [forest]
  altitude: [montane, subalpine]
  soil_moisture: [fresh]
  soil_reaction: [calcareous, neutral]
  light: [shade, half_shade]
