id: 431
scientific_name: Lonicera alpigena
author: L.
synonyms: []
common_names:
  de: Alpen-Heckenkirsche
  de_ch: Alpen-Heckenkirsche
  en: Alpine Honeysuckle
levels: [L2, L3]
height_cm: [50, 200]
flowering_months: [5, 6]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Die kirschenähnlichen Beeren verursachen Erbrechen und Durchfall.
  en: The cherry-like berries cause vomiting and diarrhoea.
key_features:
  - organ: fruit
    de: Glänzend rote, verwachsene Doppelbeere an langem Stiel
    en: Glossy red, fused double berry on a long stalk
  - organ: leaf
    de: Blätter groß, lang zugespitzt, unterseits glänzend
    en: Leaves large, long-pointed, glossy beneath
morphology:
  de: >-
    Der niedrige Strauch hat dicke, markige Zweige und gegenständige, 7–12 cm lange, elliptische
    Blätter mit ausgezogener Spitze. Die zweilippigen Blüten sind gelblich grün und rotbraun überlaufen
    und stehen paarweise auf 3–5 cm langen Stielen. Ihre beiden Fruchtknoten verschmelzen zu einer
    einzigen, glänzend roten Frucht mit zwei Narbenpunkten.
  en: >-
    This low shrub has thick, pithy twigs and opposite, elliptic leaves 7–12 cm long with a drawn-out
    tip. The two-lipped flowers are yellowish green flushed red-brown and stand in pairs on stalks
    3–5 cm long. Their two ovaries merge into a single glossy red fruit marked with two dots.
facts:
  de: >-
    Sie wächst in Buchen-Tannen-Wäldern auf Kalk und hat die größten Blätter der heimischen Heckenkirschen.
    Die bräunlichen Blüten werden gern von Wespen besucht. Zwei «Augen» auf der vermeintlichen
    Kirsche verraten ihren Ursprung aus zwei Blüten.
  en: >-
    It grows in beech and fir woods on limestone and has the largest leaves of the native shrubby
    honeysuckles. Wasps favour the brownish flowers. Two 'eyes' on the supposed cherry reveal
    its origin from two flowers.
traits:
  plant_group: [woody]
  growth_form: [shrub]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [red, yellow]
  flower_shape: [two_lipped]
  flower_shade: [dark]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [axillary]
  inflorescence_outline: [along_stem]
  flower_symmetry: [bilateral]
  flower_count: [2_to_5]
  flower_orientation: [sideways]
  petal_fusion: [fused]
  flower_markings: [two_colored]
  spur: [none]
  calyx: [fused]
  stamen_count: [five]
  style_count: [one]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  flowering_stage: [after_leaves]
  upper_lip: [flat]
  leaf_arrangement: [opposite]
  leaf_shape: [elliptic]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm]
  leaf_tip: [long_pointed]
  leaf_base: [tapering, rounded]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [ciliate, hairless]
  leaf_color: [dark_glossy]
  leaf_underside: [green]
  leaf_texture: [soft]
  stipules: [none]
  leaf_persistence: [deciduous]
  stem_hairs: [hairless]
  bark: [peeling]
  bud_color: [brown, green]
  fruit_type: [berry]
  fruit_shape: [round]
  fruit_appendage: [none]
  fruit_color: [red]
  habitat: [forest, tall_herbs]
  altitude: [montane, subalpine]
  soil_moisture: [fresh]
  soil_reaction: [calcareous]
  light: [shade, half_shade]
