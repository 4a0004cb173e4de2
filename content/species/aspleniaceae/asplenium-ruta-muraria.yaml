id: 75
scientific_name: Asplenium ruta-muraria
author: L.
synonyms: []
common_names:
  de: Mauerraute
  de_ch: Mauerraute
  en: Wall-rue
levels: [L1, L2, L3, SILVER]
height_cm: [3, 15]
flowering_months: [7, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Wedel zwei- bis dreifach gefiedert, Fiederchen rautenförmig
    en: Fronds twice to thrice pinnate, segments diamond-shaped
  - organ: habitat
    de: Mörtelfugen und Kalkfelsspalten
    en: Mortar joints and limestone crevices
morphology:
  de: >-
    Kleiner, wintergrüner Büschelfarn mit derben, matt graugrünen Wedeln. Der grüne, nur am Grund
    dunkle Stiel ist meist länger als die dreieckige, locker zwei- bis dreifach gefiederte Spreite.
    Die Fiederchen sind rauten- bis fächerförmig und vorn gezähnelt. Ihre strichförmigen Sori
    fließen reif zu einem braunen Belag zusammen.
  en: >-
    A small, evergreen, tufted fern with firm, dull grey-green fronds. The green stalk, dark only
    at the base, is usually longer than the triangular, loosely twice to thrice pinnate blade.
    The segments are diamond- to fan-shaped and finely toothed at the tip. Their linear sori merge
    into a brown mass when ripe.
facts:
  de: >-
    Kalkmörtel ersetzt ihr den Fels, sodass sie bis in die Innenstädte vordringt. Sie übersteht
    fast völliges Austrocknen, aber keine Mauersanierung mit Zement. Das Laub erinnert an die
    Weinraute.
  en: >-
    Lime mortar serves it in place of rock, taking it right into city centres. It survives almost
    complete desiccation, but not repointing with cement. The foliage recalls that of garden rue.
traits:
  plant_group: [fern]
  growth_form: [tuft]
  leaf_arrangement: [basal]
  leaf_persistence: [evergreen]
  frond_division: [twice_pinnate, thrice_pinnate]
  frond_outline: [triangular]
  stalk_scales: [sparse]
  sori: [linear]
  habitat: [rock]
  altitude: [colline, montane, subalpine]
  soil_moisture: [dry]
  soil_reaction: [calcareous]
  light: [sun, half_shade]
