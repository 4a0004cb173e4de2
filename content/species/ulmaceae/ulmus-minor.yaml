id: 769
scientific_name: Ulmus minor
author: Mill.
synonyms: [Ulmus carpinifolia, Ulmus campestris]
common_names:
  de: Feld-Ulme
  de_ch: Feld-Ulme
  en: Small-leaved Elm
levels: [L3]
height_cm: [500, 3000]
flowering_months: [3, 4]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter schiefgrundig, oberseits meist glatt, deutlich gestielt
    en: Leaves lopsided at the base, mostly smooth above, distinctly stalked
  - organ: fruit
    de: Same nahe am oberen Einschnitt des Flügels
    en: Seed close to the notch at the top of the wing
  - organ: stem
    de: Zweige oft mit Korkleisten
    en: Twigs often with corky ridges
morphology:
  de: >-
    Der Baum oder Strauch treibt reichlich Wurzelsprosse, deren Zweige häufig Korkflügel tragen.
    Seine vier bis zehn Zentimeter langen, einspitzigen Blätter sind oben meist kahl und glänzend,
    unten in den Nervenwinkeln bärtig und etwa einen Zentimeter lang gestielt. Die fast sitzenden
    Blüten bilden vor dem Austrieb dichte, rötliche Büschel.
  en: >-
    This tree or shrub suckers freely, and the suckers often bear corky wings. Its single-pointed
    leaves, four to ten centimetres long, are mostly hairless and glossy above, tufted in the
    vein axils beneath, and have a stalk of about a centimetre. The almost sessile flowers form
    dense reddish clusters before leafing.
facts:
  de: >-
    Einst ein Hauptbaum der Hartholzaue, überlebt sie das Ulmensterben meist nur als Gebüsch,
    weil die Wurzeln immer neu austreiben. Ihr schön gemasertes Holz heißt Rüster. Die Römer zogen
    an ihr Weinreben empor.
  en: >-
    Once a leading tree of hardwood floodplain forest, it mostly survives Dutch elm disease as
    scrub, because the roots keep sprouting. Its handsomely grained timber resists splitting.
    The Romans trained vines up it.
traits:
  plant_group: [woody]
  growth_form: [tree, shrub]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [red, brown]
  flower_shape: [inconspicuous]
  flower_size: [under_5_mm]
  inflorescence: [head, axillary]
  inflorescence_outline: [ball]
  inflorescence_size: [under_3_cm]
  flower_count: [6_to_20, over_20]
  stamen_count: [four, five]
  flower_sex: [bisexual]
  flowering_stage: [before_leaves]
  leaf_arrangement: [alternate]
  leaf_shape: [elliptic, obovate]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [double_serrate]
  leaf_length: [5_to_15_cm, 2_to_5_cm]
  leaf_tip: [pointed]
  leaf_base: [asymmetric]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [dark_glossy]
  leaf_underside: [green]
  leaf_texture: [soft]
  stipules: [small]
  leaf_persistence: [deciduous]
  stem_hairs: [hairless]
  bark: [furrowed]
  bud_color: [brown]
  fruit_type: [samara]
  fruit_shape: [flat, round]
  fruit_appendage: [wing]
  habitat: [forest, forest_edge]
  altitude: [colline]
  soil_moisture: [fresh, damp]
  soil_reaction: [calcareous, neutral]
  light: [half_shade, sun]
