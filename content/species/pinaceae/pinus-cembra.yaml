id: 535
scientific_name: Pinus cembra
author: L.
synonyms: []
common_names:
  de: Zirbel-Kiefer
  de_ch: Arve
  en: Arolla Pine
levels: [L3]
height_cm: [1000, 2500]
flowering_months: [6, 7]
red_list:
  ch: LC
  de: '3'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Das ätherische Öl von Nadeln und Harz gilt als schwach giftig.
  en: The essential oil of the needles and resin is considered mildly poisonous.
key_features:
  - organ: leaf
    de: Nadeln zu fünft, dreikantig, innen bläulich weiß
    en: Needles in fives, three-angled, bluish white on the inner faces
  - organ: fruit
    de: Zapfen dick eiförmig, violett, geschlossen bleibend
    en: Cones stout, ovoid, violet, staying closed
morphology:
  de: >-
    Der oft knorrige, mehrwipflige Baum hat eine dichte, gerundete, weit herabreichende Krone.
    Junge Triebe sind rostgelb filzig. Die steifen, 5–10 cm langen Nadeln stehen in pinselartigen
    Büscheln. Die 5–8 cm langen Zapfen reifen im zweiten Jahr und enthalten große, ungeflügelte
    Samen mit harter Schale.
  en: >-
    This often gnarled, many-topped tree has a dense, rounded crown reaching far down the trunk.
    Young shoots are covered in rusty felt. The stiff needles, 5–10 cm long, stand in brush-like
    tufts. The cones, 5–8 cm long, ripen in their second year and contain large, wingless, hard-shelled
    seeds.
facts:
  de: >-
    An der zentralalpinen Waldgrenze erträgt sie Fröste unter −40 °C und wird viele Jahrhunderte
    alt. Ihre Samen verbreitet der Tannenhäher, der jeden Herbst Tausende Vorratsverstecke anlegt
    und nicht alle leert.
  en: >-
    At the central Alpine treeline it endures frosts below −40 °C and lives for many centuries.
    Its seeds are spread by the nutcracker, which makes thousands of caches each autumn and does
    not empty them all.
traits:
  plant_group: [conifer]
  growth_form: [tree]
  scent: [resinous]
  flower_sex: [monoecious]
  leaf_arrangement: [alternate]
  leaf_shape: [needle]
  leaf_tip: [pointed]
  leaf_color: [green, blue_green]
  leaf_persistence: [evergreen]
  needle_grouping: [fives]
  needle_stripes: [above]
  bark: [scaly, furrowed]
  fruit_type: [cone]
  cone_posture: [upright]
  habitat: [forest, heath]
  altitude: [subalpine]
  soil_moisture: [fresh]
  soil_reaction: [acidic]
  light: [sun, half_shade]
