id: 285
scientific_name: Euphrasia minima
author: Schleich.
synonyms: []
common_names:
  de: Zwerg-Augentrost
  de_ch: Zwerg-Augentrost
  en: Dwarf Eyebright
levels: [L3]
height_cm: [2, 10]
flowering_months: [7, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Blüten nur 4–6 mm, meist gelb, Oberlippe oft lila
    en: Flowers only 4–6 mm, usually yellow, upper lip often lilac
  - organ: leaf
    de: Blätter winzig, stumpf, jederseits mit ein bis vier Zähnen
    en: Leaves tiny, blunt, with one to four teeth on each side
morphology:
  de: >-
    Das Pflänzchen hat einen fadendünnen, meist einfachen, rötlichen Stängel mit kurzen krausen
    Haaren. Die sitzenden, eiförmigen Blätter enden in einem breiten, gerundeten Zahn. Wenige
    dunkel gestreifte Blüten drängen sich an der Spitze; ihre Unterlippe hat drei ausgerandete
    Lappen. Neben gelben kommen auch weißliche Formen vor.
  en: >-
    This tiny plant has a thread-thin, usually simple, reddish stem with short, crisped hairs.
    The sessile, ovate leaves end in a broad, rounded tooth. A few dark-streaked flowers crowd
    at the top, each lower lip with three notched lobes. Whitish forms occur as well as yellow
    ones.
facts:
  de: >-
    Er ist eine der wenigen einjährigen Pflanzen der alpinen Stufe. Den kurzen Sommer in sauren
    Magerrasen meistert er, indem er die Wurzeln seiner Nachbarn anzapft und sich meist selbst
    bestäubt.
  en: >-
    It is one of the few annuals of the alpine belt. It copes with the short summer in poor, acid
    turf by tapping the roots of its neighbours and mostly pollinating itself.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [annual]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow, white]
  flower_shape: [two_lipped]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [5_to_10_mm, under_5_mm]
  inflorescence: [spike]
  inflorescence_outline: [along_stem, candle]
  inflorescence_size: [under_3_cm]
  flower_symmetry: [bilateral]
  flower_count: [2_to_5, 6_to_20]
  flower_orientation: [sideways]
  petal_fusion: [fused]
  flower_markings: [veined, two_colored]
  spur: [none]
  calyx: [fused]
  stamen_count: [four]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  upper_lip: [hooded]
  leaf_arrangement: [opposite]
  leaf_shape: [ovate]
  leaf_division: [simple]
  foliage_type: [tiny]
  leaf_margin: [toothed, crenate]
  leaf_length: [under_2_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [palmate]
  leaf_hairs: [sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [appressed]
  stem_branching: [unbranched]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [elongated, flat]
  fruit_appendage: [none]
  habitat: [alpine_grassland, heath]
  altitude: [subalpine, alpine]
  soil_moisture: [fresh]
  soil_reaction: [acidic]
  light: [sun]
