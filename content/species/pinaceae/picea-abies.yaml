id: 529
scientific_name: Picea abies
author: (L.) H. Karst.
synonyms: [Picea excelsa]
common_names:
  de: Gewöhnliche Fichte
  de_ch: Fichte
  en: Norway Spruce
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [3000, 5000]
flowering_months: [5, 6]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: >-
    Das Terpentinöl in Harz und Nadeln ist schwach giftig; Zweige nicht mit denen der sehr giftigen
    Eibe verwechseln.
  en: >-
    Turpentine in the resin and needles is mildly poisonous; do not confuse the twigs with those
    of the highly poisonous Yew.
key_features:
  - organ: leaf
    de: Nadeln vierkantig, stechend, auf braunen Stielchen
    en: Needles four-angled, prickly, on brown pegs
  - organ: fruit
    de: Zapfen hängend, 10–16 cm, als Ganzes abfallend
    en: Cones hanging, 10–16 cm, falling whole
morphology:
  de: >-
    Die Krone bleibt bis ins Alter spitz kegelförmig, die rötlich braune Rinde löst sich in dünnen
    Schuppen. Die 1–2,5 cm langen Nadeln sind allseits gleich grün und stehen rings um den Zweig
    oder unten gescheitelt. Nach ihrem Abfallen bleiben die Stielchen zurück, sodass sich kahle
    Zweige wie eine Raspel anfühlen.
  en: >-
    The crown stays pointed and conical into old age, and the reddish-brown bark flakes in thin
    scales. The needles, 1–2.5 cm long, are equally green on all sides and stand around the twig
    or are parted beneath. Their pegs remain after they fall, so bare twigs feel like a rasp.
facts:
  de: >-
    Von Natur aus beherrscht die Rottanne den oberen Bergwald. Im Tiefland wurde der Flachwurzler
    massenhaft gepflanzt und leidet dort unter Sturm, Dürre und Borkenkäfern. Merkspruch: Die
    Fichte sticht, die Tanne nicht.
  en: >-
    By nature it dominates the upper mountain forest. In the lowlands this shallow-rooted tree
    was planted on a vast scale and suffers from gales, drought and bark beetles. Remember: spruce
    is spiky, fir is friendly.
traits:
  plant_group: [conifer]
  growth_form: [tree]
  scent: [resinous]
  flower_sex: [monoecious]
  leaf_arrangement: [alternate]
  leaf_shape: [needle]
  leaf_tip: [pointed]
  leaf_color: [dark_glossy, green]
  leaf_persistence: [evergreen]
  needle_grouping: [single]
  needle_stripes: [none]
  bark: [scaly]
  fruit_type: [cone]
  cone_posture: [hanging]
  habitat: [forest]
  altitude: [montane, subalpine]
  soil_moisture: [fresh, damp]
  soil_reaction: [acidic, neutral]
  light: [half_shade]
