id: 248
scientific_name: Dryopteris dilatata
author: (Hoffm.) A. Gray
synonyms: []
common_names:
  de: Breitblättriger Wurmfarn
  de_ch: Breiter Wurmfarn
  en: Broad Buckler-fern
levels: [SILVER]
height_cm: [40, 120]
flowering_months: [7, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Der Wurzelstock enthält stark giftige Phloroglucin-Verbindungen.
  en: The rootstock contains highly poisonous phloroglucinol compounds.
key_features:
  - organ: stem
    de: Spreuschuppen mit dunklem Mittelstreifen
    en: Scales with a dark central stripe
  - organ: leaf
    de: Wedel breit dreieckig, dreifach gefiedert, dunkelgrün, überhängend
    en: Fronds broadly triangular, thrice pinnate, dark green, arching
morphology:
  de: >-
    Die dunkelgrünen, bogig überhängenden Wedel bilden weite Trichter. Der kräftige Stiel trägt
    viele Schuppen mit schwarzbraunem Mittelstreifen. Die breit dreieckig eiförmige Spreite ist
    dreifach gefiedert, das unterste Fiederpaar deutlich asymmetrisch. Die stachelspitzig gezähnten
    Abschnitte wölben sich am Rand nach unten und tragen kleine Sori mit nierenförmigem Schleier.
  en: >-
    Dark green, arching fronds form wide shuttlecocks. The stout stalk bears many scales with
    a blackish-brown central stripe. The broadly triangular-ovate blade is thrice pinnate, its
    lowest pair of pinnae distinctly lopsided. The segments have bristle-tipped teeth, curve down
    at the edges and carry small sori with kidney-shaped indusia.
facts:
  de: >-
    Dilatata heißt «verbreitert». In luftfeuchten Nadelwäldern des Berglands bedeckt er oft ganze
    Hänge und bleibt bis in den Winter grün. Merkhilfe: dunkles Laub, dunkel gestreifte Schuppen.
  en: >-
    Dilatata means 'widened'. In humid upland conifer forests it often covers whole slopes and
    stays green into the winter. A way to remember it: dark foliage, dark-striped scales.
traits:
  plant_group: [fern]
  growth_form: [tuft]
  leaf_arrangement: [basal]
  leaf_persistence: [deciduous]
  frond_division: [thrice_pinnate]
  frond_outline: [triangular]
  stalk_scales: [dense]
  sori: [kidney]
  habitat: [forest]
  altitude: [colline, montane, subalpine]
  soil_moisture: [fresh, damp]
  soil_reaction: [acidic]
  light: [shade, half_shade]
