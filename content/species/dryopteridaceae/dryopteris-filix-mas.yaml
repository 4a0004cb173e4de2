id: 249
scientific_name: Dryopteris filix-mas
author: (L.) Schott
synonyms: []
common_names:
  de: Gewöhnlicher Wurmfarn
  de_ch: Echter Wurmfarn
  en: Male-fern
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [30, 120]
flowering_months: [7, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: >-
    Stark giftig, besonders Rhizom und junge Wedel; Vergiftungen können zur Erblindung führen.
    Er wird leicht mit dem Frauenfarn verwechselt, der feiner geteilte Wedel und kommaförmige
    Sori hat.
  en: >-
    Highly poisonous, especially the rhizome and young fronds; poisoning can lead to blindness.
    It is easily confused with Lady-fern, which has more finely cut fronds and comma-shaped sori.
key_features:
  - organ: leaf
    de: Fiederchen abgerundet, gesägt, ohne Stachelspitzen
    en: Pinnules rounded, serrate, without bristle tips
  - organ: fruit
    de: Sori rund mit nierenförmigem Schleier
    en: Sori round with a kidney-shaped indusium
morphology:
  de: >-
    Die derben Wedel stehen in einem regelmäßigen Trichter. Ihr kurzer Stiel ist dicht hellbraun
    beschuppt und zeigt im Querschnitt fünf bis acht Leitbündel. Die lanzettliche Spreite ist
    gefiedert, jede Fieder fast bis zur Mittelrippe in stumpfe, gesägte Abschnitte geteilt. Die
    großen Sori sitzen zweireihig unter nierenförmigen Schleiern.
  en: >-
    The firm fronds form a regular shuttlecock. Their short stalk is densely clad in pale brown
    scales and shows five to eight vascular bundles in section. The lanceolate blade is pinnate,
    each pinna cut almost to its midrib into blunt, serrate segments. Large sori sit in two rows
    under kidney-shaped indusia.
facts:
  de: >-
    Filix-mas bedeutet «Farnmännchen»: Früher hielt man ihn für den männlichen Partner des zarteren
    Frauenfarns. Tatsächlich bilden Farne ihre Geschlechtsorgane auf einem fingernagelgroßen Vorkeim
    am Waldboden.
  en: >-
    Filix-mas means 'male fern': it was once thought to be the partner of the daintier Lady-fern.
    In fact ferns produce their sex organs on a fingernail-sized prothallus on the forest floor.
traits:
  plant_group: [fern]
  growth_form: [tuft]
  leaf_arrangement: [basal]
  leaf_persistence: [deciduous]
  frond_division: [twice_pinnate, once_pinnate]
  frond_outline: [lanceolate]
  stalk_scales: [dense]
  sori: [kidney]
  habitat: [forest]
  altitude: [colline, montane, subalpine]
  soil_moisture: [fresh]
  soil_reaction: [neutral, acidic]
  light: [shade, half_shade]
