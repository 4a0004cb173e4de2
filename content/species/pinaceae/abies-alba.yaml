id: 1
scientific_name: Abies alba
author: Mill.
synonyms: [Abies pectinata]
common_names:
  de: Weiß-Tanne
  de_ch: Weiss-Tanne
  en: European Silver-fir
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [3000, 5500]
flowering_months: [5, 6]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
toxicity_rejection: The reference lists only allergy and skin irritation from the resin, not poisoning.
warning:
  de: >-
    Zweige ähneln denen der sehr giftigen Eibe, deren Nadeln spitz sind und unterseits keine weißen
    Streifen haben.
  en: >-
    Twigs resemble those of the highly poisonous Yew, whose needles are pointed and lack white
    stripes beneath.
key_features:
  - organ: leaf
    de: Nadeln flach, ausgerandet, unterseits mit zwei weißen Streifen
    en: Needles flat, notched, with two white stripes beneath
  - organ: leaf
    de: Nadelgrund scheibenförmig wie ein Saugnapf
    en: Needle base disc-shaped like a sucker
  - organ: fruit
    de: Zapfen aufrecht, am Baum zerfallend
    en: Cones upright, breaking up on the tree
morphology:
  de: >-
    Der gerade Stamm hat eine hellgraue, lange glatte Rinde mit Harzblasen, die erst spät schuppig
    wird. Alte Kronen flachen zum Storchennest ab. Die glänzend dunkelgrünen, nicht stechenden
    Nadeln stehen an Schattenzweigen gescheitelt und hinterlassen glatte, runde Narben. Von den
    10–16 cm langen Zapfen bleibt nur die Spindel stehen.
  en: >-
    The straight trunk has pale grey bark with resin blisters, which stays smooth for decades
    before turning scaly. Old crowns flatten into a stork's nest. The glossy dark green, blunt
    needles are parted on shaded twigs and leave smooth round scars. Of the cones, 10–16 cm long,
    only the central spike remains.
facts:
  de: >-
    Der tief wurzelnde Baum des Bergmischwaldes kann als Jungpflanze jahrzehntelang im Schatten
    ausharren, leidet aber stark unter Wildverbiss. Ganze Zapfen am Waldboden stammen fast nie
    von ihm, sondern meist von der Fichte.
  en: >-
    This deep-rooted tree of mixed mountain forest can wait in shade for decades as a sapling,
    but suffers badly from browsing deer. Whole cones on the forest floor are hardly ever its
    own; most come from spruce.
traits:
  plant_group: [conifer]
  growth_form: [tree]
  scent: [resinous]
  flower_sex: [monoecious]
  leaf_arrangement: [alternate]
  leaf_shape: [needle]
  leaf_tip: [notched, rounded]
  leaf_color: [dark_glossy]
  leaf_persistence: [evergreen]
  needle_grouping: [single]
  needle_stripes: [below]
  bark: [smooth, scaly]
  fruit_type: [cone]
  cone_posture: [upright]
  habitat: [forest]
  altitude: [montane]
  soil_moisture: [fresh, damp]
  soil_reaction: [neutral, acidic]
  light: [shade, half_shade]
