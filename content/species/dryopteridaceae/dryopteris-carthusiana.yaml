id: 247
scientific_name: Dryopteris carthusiana
author: (Vill.) H. P. Fuchs
synonyms: [Dryopteris spinulosa]
common_names:
  de: Dorniger Wurmfarn
  de_ch: Dorniger Wurmfarn
  en: Narrow Buckler-fern
levels: [BRONZE, SILVER]
height_cm: [30, 80]
flowering_months: [7, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Giftig, vor allem Rhizom und Blattstielbasen.
  en: Poisonous, chiefly the rhizome and the bases of the stalks.
key_features:
  - organ: stem
    de: Spreuschuppen spärlich, einfarbig hellbraun
    en: Scales sparse, uniformly pale brown
  - organ: leaf
    de: Wedel schmal, hellgrün, aufrecht, Zähne stachelspitzig
    en: Fronds narrow, light green, upright, teeth bristle-tipped
morphology:
  de: >-
    Die hellgrünen Wedel stehen steif aufrecht in lockeren Büscheln. Ihr dünner Stiel ist etwa
    so lang wie die Spreite und nur spärlich mit einfarbig blassen Schuppen besetzt. Die längliche,
    unten kaum verschmälerte Spreite ist zwei- bis dreifach gefiedert, mit flachen, stachelspitzig
    gezähnten Abschnitten. Nierenförmige Schleier decken die Sori.
  en: >-
    The light green fronds stand stiffly upright in loose tufts. Their thin stalk is about as
    long as the blade and only sparsely set with uniformly pale scales. The oblong blade, hardly
    narrowed below, is twice to thrice pinnate, with flat segments and bristle-tipped teeth. Kidney-shaped
    indusia cover the sori.
facts:
  de: >-
    Die «Dornen» sind nur weiche Grannenspitzen. Beschrieben wurde er aus der Gegend der Grande
    Chartreuse. Er zeigt sauren Humus an und wächst gern auf Stümpfen in Bruch- und Moorwäldern.
  en: >-
    The apparent spines on its teeth are only soft bristles. It was described from the area of
    the Grande Chartreuse. It indicates acid humus and likes to grow on stumps in swamp and bog
    woodland.
traits:
  plant_group: [fern]
  growth_form: [tuft]
  leaf_arrangement: [basal]
  leaf_persistence: [deciduous]
  frond_division: [twice_pinnate, thrice_pinnate]
  frond_outline: [lanceolate]
  stalk_scales: [sparse]
  sori: [kidney]
  habitat: [forest, bog]
  altitude: [colline, montane]
  soil_moisture: [damp, fresh]
  soil_reaction: [acidic]
  light: [shade, half_shade]
