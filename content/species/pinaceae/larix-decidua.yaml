id: 404
scientific_name: Larix decidua
author: Mill.
synonyms: [Larix europaea]
common_names:
  de: Europäische Lärche
  de_ch: Lärche
  en: European Larch
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [2000, 4500]
flowering_months: [4, 6]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Harz und ätherisches Öl sind schwach giftig und können die Haut reizen.
  en: The resin and essential oil are mildly poisonous and can irritate the skin.
key_features:
  - organ: leaf
    de: Nadeln weich, hellgrün, zu 20–40 gebüschelt
    en: Needles soft, light green, in tufts of 20–40
  - organ: habit
    de: Im Herbst goldgelb, im Winter kahl
    en: Golden in autumn, bare in winter
  - organ: fruit
    de: Zapfen klein, eiförmig, jahrelang am Zweig bleibend
    en: Cones small, ovoid, staying on the twig for years
morphology:
  de: >-
    Die lichte Krone trägt hängende, strohgelbe Zweige, die mit höckerigen Kurztrieben besetzt
    sind. An Langtrieben stehen die 1,5–3 cm langen Nadeln einzeln. Purpurrote weibliche Blütenzapfen
    reifen zu 2–4 cm langen, aufrechten Zapfen mit anliegenden Schuppen. Die dicke, tief gefurchte
    Borke ist innen rotbraun.
  en: >-
    The airy crown bears drooping, straw-coloured twigs studded with knobbly short shoots. On
    long shoots the needles, 1.5–3 cm long, stand singly. Crimson female flower cones ripen into
    upright cones of 2–4 cm with closely pressed scales. The thick, deeply furrowed bark is red-brown
    within.
facts:
  de: >-
    Als einziger heimischer Nadelbaum wirft sie ihre Nadeln ab und übersteht so strengste Winter.
    Die lichthungrige Pionierin bildet in den Zentralalpen mit der Arve die Waldgrenze; im Tiefland
    ist sie gepflanzt.
  en: >-
    The only native conifer to shed its needles, it survives the harshest winters that way. A
    light-hungry pioneer, it forms the treeline of the central Alps together with Arolla Pine;
    in the lowlands it is planted.
traits:
  plant_group: [conifer]
  growth_form: [tree]
  scent: [resinous]
  flower_sex: [monoecious]
  leaf_arrangement: [alternate]
  leaf_shape: [needle]
  leaf_tip: [rounded, pointed]
  leaf_color: [green, yellow_green]
  leaf_persistence: [deciduous]
  needle_grouping: [tufts]
  needle_stripes: [none]
  bark: [furrowed, scaly]
  fruit_type: [cone]
  cone_posture: [upright]
  habitat: [forest]
  altitude: [subalpine, montane]
  soil_moisture: [dry, fresh]
  soil_reaction: [acidic, neutral]
  light: [sun]
