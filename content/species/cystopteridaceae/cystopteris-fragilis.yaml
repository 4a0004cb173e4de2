id: 224
scientific_name: Cystopteris fragilis
author: (L.) Bernh.
synonyms: []
common_names:
  de: Zerbrechlicher Blasenfarn
  de_ch: Zerbrechlicher Blasenfarn
  en: Brittle Bladder-fern
levels: [L3]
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
  - organ: stem
    de: Wedelstiel dünn, spröde, fast ohne Schuppen
    en: Frond stalk thin, brittle, almost without scales
  - organ: leaf
    de: Wedel zart, lanzettlich, unterstes Fiederpaar kürzer und abgerückt
    en: Fronds delicate, lanceolate, lowest pinnae shorter and set apart
  - organ: fruit
    de: Sori rund, jung mit blasigem Schleier
    en: Sori round, with a bladder-like indusium when young
morphology:
  de: >-
    Die zarten, sommergrünen Wedel wachsen in kleinen Büscheln. Ihr strohgelber, unten brauner
    Stiel ist kaum beschuppt und bricht leicht. Die länglich lanzettliche Spreite ist zwei- bis
    dreifach gefiedert, mit locker stehenden Fiedern und gezähnten Abschnitten. Jeden runden Sorus
    überwölbt anfangs ein einseitig angehefteter Schleier, der später schrumpft.
  en: >-
    The delicate, deciduous fronds grow in small tufts. Their straw-coloured stalk, brown below,
    has hardly any scales and snaps easily. The oblong-lanceolate blade is twice to thrice pinnate,
    with well-spaced pinnae and toothed segments. Each round sorus is at first hooded by an indusium,
    attached on one side, which later shrivels.
facts:
  de: >-
    Von Grönland bis Feuerland verbreitet, gehört er zu den Farnen mit dem größten Areal. Er besiedelt
    feuchte, schattige Kalkfelsen und Mauern und welkt bei Trockenheit oder erstem Frost.
  en: >-
    Found from Greenland to Tierra del Fuego, it is among the most widespread of all ferns. It
    colonises damp, shady limestone rocks and walls, and withers in drought or at the first frost.
traits:
  plant_group: [fern]
  growth_form: [tuft]
  leaf_arrangement: [basal]
  leaf_persistence: [deciduous]
  frond_division: [twice_pinnate, thrice_pinnate]
  frond_outline: [lanceolate]
  stalk_scales: [sparse]
  sori: [round]
  habitat: [rock, scree]
  altitude: [montane, subalpine, alpine]
  soil_moisture: [fresh, damp]
  soil_reaction: [calcareous]
  light: [half_shade, shade]
