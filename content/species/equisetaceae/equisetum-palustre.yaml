id: 265
scientific_name: Equisetum palustre
author: L.
synonyms: []
common_names:
  de: Sumpf-Schachtelhalm
  de_ch: Sumpf-Schachtelhalm
  en: Marsh Horsetail
levels: [SILVER]
height_cm: [20, 60]
flowering_months: [6, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: >-
    Giftig durch Palustrin, für Vieh auch im Heu; wird oft für den Acker-Schachtelhalm gehalten.
  en: >-
    Poisonous owing to palustrine, to livestock even in hay; often mistaken for Field Horsetail.
key_features:
  - organ: stem
    de: Unterstes Astglied kürzer als die Stängelscheide
    en: Lowest branch segment shorter than the stem sheath
  - organ: habit
    de: Ähre an der Spitze grüner, beasteter Triebe
    en: Cone at the tip of green, branched shoots
morphology:
  de: >-
    Fruchtbare und unfruchtbare Triebe sind gleich gestaltet, grün und nur bis drei Millimeter
    dick, mit tiefen Furchen und enger Mittelhöhle. Die Scheiden haben sechs bis zehn dunkle,
    breit weiß berandete Zähne. Die meist fünfkantigen Äste beginnen mit einem sehr kurzen Glied
    und schwarzer Hülle. Die Sporenähre ist stumpf.
  en: >-
    Fertile and sterile shoots look alike: green and only up to three millimetres thick, with
    deep furrows and a narrow central hollow. The sheaths have six to ten dark teeth with broad
    white margins. The usually five-angled branches start with a very short segment and a black
    collar. The cone is blunt.
facts:
  de: >-
    Norddeutsche Bauern fürchten ihn als «Duwock», weil er das Futter nasser Wiesen entwertet.
    Merkhilfe: Im Sumpf sinkt das erste Astglied ein, auf dem Acker ragt es über die Scheide hinaus.
  en: >-
    Farmers dread it because it spoils the fodder from wet meadows. To remember the difference:
    in the marsh the first branch segment sinks below the sheath, in the field it stands clear.
traits:
  plant_group: [horsetail]
  growth_form: [upright]
  leaf_arrangement: [whorled]
  leaf_persistence: [deciduous]
  horsetail_branches: [simple]
  horsetail_cone: [green_shoot]
  habitat: [wetland, water]
  altitude: [colline, montane, subalpine]
  soil_moisture: [wet, damp]
  soil_reaction: [neutral]
  light: [sun]
