id: 560
scientific_name: Polypodium vulgare
author: L.
synonyms: []
common_names:
  de: Gewöhnlicher Tüpfelfarn
  de_ch: Gemeiner Tüpfelfarn
  en: Polypody
levels: [L3, SILVER]
height_cm: [10, 40]
flowering_months: [7, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: fruit
    de: Sori groß, kreisrund, ohne Schleier
    en: Sori large, circular, without an indusium
  - organ: leaf
    de: Wedel tief fiederteilig, Abschnitte am Grund breit verbunden
    en: Fronds deeply lobed, segments broadly joined at the base
morphology:
  de: >-
    Aus dem flach kriechenden, braun beschuppten Rhizom wachsen einzelne, kahle, wintergrüne Wedel.
    Ihre ledrige, lanzettliche Spreite ist lang gestielt, unten kaum verschmälert und fast bis
    zur Spindel in längliche, höchstens fein gesägte Abschnitte geteilt. Unterseits stehen runde,
    orangebraune, nackte Sori in zwei Reihen.
  en: >-
    Single, hairless, evergreen fronds grow from the shallowly creeping, brown-scaled rhizome.
    Their leathery, lanceolate blade is long-stalked, hardly narrowed below and cut almost to
    the rachis into oblong, at most finely serrate segments. On the underside round, orange-brown,
    naked sori stand in two rows.
facts:
  de: >-
    Abgefallene Wedel hinterlassen am Rhizom Stummel, daher Polypodium, «Vielfuß». Er wächst auf
    kalkarmen, moosigen Felsen und in luftfeuchten Lagen als einer der wenigen heimischen Farne
    auch auf Bäumen.
  en: >-
    Fallen fronds leave stumps on the rhizome, hence Polypodium, 'many feet'. It grows on lime-poor,
    mossy rocks and, where the air is humid, is one of the few native ferns to live on trees.
traits:
  plant_group: [fern]
  growth_form: [upright, creeping]
  leaf_arrangement: [basal]
  leaf_persistence: [evergreen]
  frond_division: [lobed, once_pinnate]
  frond_outline: [lanceolate]
  stalk_scales: [sparse]
  sori: [round]
  habitat: [rock, forest]
  altitude: [colline, montane, subalpine]
  soil_moisture: [fresh, dry]
  soil_reaction: [acidic]
  light: [half_shade, shade]
