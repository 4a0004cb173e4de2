id: 210
scientific_name: Corylus avellana
author: L.
synonyms: []
common_names:
  de: Gewöhnliche Hasel
  de_ch: Haselstrauch
  en: Hazel
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [200, 600]
flowering_months: [2, 4]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter rundlich herzförmig, plötzlich zugespitzt, weich behaart
    en: Leaves roundish heart-shaped, abruptly pointed, softly hairy
  - organ: fruit
    de: Nuss in zerschlitzter, blattartiger Hülle
    en: Nut in a ragged, leafy husk
  - organ: flower
    de: Gelbe Hängekätzchen schon im Spätwinter
    en: Yellow hanging catkins as early as late winter
morphology:
  de: >-
    Der vielstämmige Strauch hat eine glatte, graubraun glänzende Rinde; junge Triebe und Blattstiele
    tragen rote Drüsenhaare. Die rundlichen Blätter sind doppelt gesägt und am Grund herzförmig.
    Männliche Kätzchen überwintern nackt und strecken sich lange vor dem Laub. Die weiblichen
    Blüten bleiben in einer Knospe, aus der nur rote Narben ragen.
  en: >-
    This many-stemmed shrub has smooth, shiny grey-brown bark; young shoots and leaf stalks carry
    red glandular hairs. The roundish leaves are doubly serrate and heart-shaped at the base.
    Male catkins overwinter naked and lengthen long before the foliage. The female flowers stay
    inside a bud from which only red stigmas protrude.
facts:
  de: >-
    Ihr Stäuben markiert den Beginn des Vorfrühlings. Nach der Eiszeit beherrschte sie zeitweise
    weite Teile Mitteleuropas. Eichhörnchen, Mäuse und Häher säen sie aus, indem sie versteckte
    Nüsse vergessen.
  en: >-
    Its pollen marks the very start of spring. After the Ice Age it dominated much of central
    Europe for a time. Squirrels, mice and jays sow it by forgetting the nuts they have hidden.
traits:
  plant_group: [woody]
  growth_form: [shrub]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [inconspicuous]
  flower_size: [under_5_mm]
  inflorescence: [catkin]
  inflorescence_outline: [tassel]
  inflorescence_size: [3_to_10_cm]
  flower_count: [over_20]
  stamen_count: [four]
  flower_sex: [monoecious]
  flowering_stage: [before_leaves]
  leaf_arrangement: [alternate]
  leaf_shape: [round, heart, obovate]
  leaf_division: [simple]
  foliage_type: [rounded, oval]
  leaf_margin: [double_serrate]
  leaf_length: [5_to_15_cm]
  leaf_tip: [long_pointed]
  leaf_base: [heart]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [soft]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  stipules: [small]
  leaf_persistence: [deciduous]
  stem_hairs: [glandular, spreading]
  bark: [smooth]
  bud_color: [green, brown]
  fruit_type: [nut]
  fruit_shape: [egg, round]
  fruit_appendage: [husk]
  habitat: [forest_edge, forest]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [neutral, calcareous]
  light: [half_shade, sun]
