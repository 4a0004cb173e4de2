id: 262
scientific_name: Equisetum arvense
author: L.
synonyms: []
common_names:
  de: Acker-Schachtelhalm
  de_ch: Acker-Schachtelhalm
  en: Field Horsetail
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [10, 50]
flowering_months: [3, 5]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: >-
    Für Pferde giftig und leicht mit dem stärker giftigen Sumpf-Schachtelhalm zu verwechseln.
  en: Poisonous to horses and easily confused with the more toxic Marsh Horsetail.
key_features:
  - organ: stem
    de: Unterstes Astglied länger als die Stängelscheide
    en: Lowest branch segment longer than the stem sheath
  - organ: habit
    de: Ähren im Frühling auf bleichbraunen, astlosen Trieben
    en: Cones in spring on pale brown, unbranched shoots
morphology:
  de: >-
    Im Vorfrühling erscheinen hellbraune, astlose Triebe mit endständiger Sporenähre, die bald
    absterben. Die grünen, unfruchtbaren Sommertriebe sind gerippt, drei bis fünf Millimeter dick
    und tragen Quirle meist vierkantiger, unverzweigter Äste. Deren erstes Glied ist länger als
    die zugehörige Stängelscheide, die etwa acht bis achtzehn dunkle Zähne hat.
  en: >-
    In early spring pale brown, unbranched shoots appear, each with a terminal cone, and soon
    die. The green, sterile summer shoots are ribbed, three to five millimetres thick and bear
    whorls of simple, usually four-angled branches. Their first segment is longer than the adjacent
    stem sheath, which has about eight to eighteen dark teeth.
facts:
  de: >-
    Wegen seiner Kieselsäure scheuerte man mit dem «Zinnkraut» früher Geschirr blank. Die Rhizome
    reichen weit über einen Meter tief und verraten verdichteten, wasserstauenden Untergrund in
    Äckern und Bahndämmen.
  en: >-
    Its silica once made it a favourite for scouring pewter. The rhizomes go down well over a
    metre and reveal compacted, water-holding subsoil in fields and railway embankments.
traits:
  plant_group: [horsetail]
  growth_form: [upright]
  leaf_arrangement: [whorled]
  leaf_persistence: [deciduous]
  horsetail_branches: [simple]
  horsetail_cone: [pale_shoot]
  habitat: [arable, ruderal]
  altitude: [colline, montane, subalpine]
  soil_moisture: [fresh, damp]
  soil_reaction: [neutral]
  light: [sun]
