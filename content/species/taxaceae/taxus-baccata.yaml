id: 736
scientific_name: Taxus baccata
author: L.
synonyms: []
common_names:
  de: Gewöhnliche Eibe
  de_ch: Eibe
  en: Yew
levels: [L1, L2, L3, SILVER]
height_cm: [500, 2000]
flowering_months: [3, 4]
red_list:
  ch: LC
  de: V
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: >-
    Nadeln, Rinde und Samen sind tödlich giftig (Taxine, Herzstillstand). Zweige werden mit Weiß-Tanne
    (Nadeln unterseits weiß gestreift) und Fichte (Nadeln vierkantig, stechend) verwechselt.
  en: >-
    Needles, bark and seeds are deadly (taxines cause cardiac arrest). Twigs are mistaken for
    Silver-fir (needles white-striped beneath) and Norway Spruce (needles four-angled, prickly).
key_features:
  - organ: leaf
    de: Nadeln flach, weich, spitz, unterseits mattgrün ohne Weiß
    en: Needles flat, soft, pointed, dull green beneath without white
  - organ: fruit
    de: Einzelner Samen in rotem, becherförmigem Mantel
    en: Single seed in a red, cup-shaped aril
morphology:
  de: >-
    Der dunkle, oft mehrstämmige Baum hat eine rotbraune, in dünnen Platten abblätternde Rinde.
    Die 1,5–3 cm langen Nadeln stehen gescheitelt und laufen mit ihrem grünen Stielchen am Zweig
    herab. Harz und Harzduft fehlen. Männliche Bäume stäuben aus gelblichen Kügelchen, weibliche
    bilden keine Zapfen.
  en: >-
    This dark, often many-stemmed tree has red-brown bark that peels in thin plates. The needles,
    1.5–3 cm long, are parted into two ranks, and their green stalks run down the twig. There
    is no resin or resinous scent. Male trees shed pollen from yellowish globules; females form
    no cones.
facts:
  de: >-
    Kein heimischer Baum erträgt mehr Schatten. Ihr zähes Holz war für Langbögen so begehrt, dass
    die Bestände geplündert wurden; heute hemmt Rehverbiss die Verjüngung. Sie hält sich vor allem
    an steilen Mergel- und Kalkhängen.
  en: >-
    No native tree tolerates more shade. Its tough wood was so prized for longbows that stands
    were plundered; today browsing roe deer hinder regeneration. It persists mainly on steep marl
    and limestone slopes.
traits:
  plant_group: [conifer]
  growth_form: [tree, shrub]
  scent: [none]
  flower_sex: [dioecious]
  leaf_arrangement: [alternate]
  leaf_shape: [needle]
  leaf_tip: [pointed]
  leaf_color: [dark_glossy]
  leaf_persistence: [evergreen]
  needle_grouping: [single]
  needle_stripes: [none]
  bark: [scaly, peeling]
  fruit_type: [berry_cone]
  fruit_color: [red]
  habitat: [forest]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [calcareous, neutral]
  light: [shade, half_shade]
