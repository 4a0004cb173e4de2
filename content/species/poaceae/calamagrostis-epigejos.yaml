id: 112
scientific_name: Calamagrostis epigejos
author: (L.) Roth
synonyms: [Calamagrostis epigeios]
common_names:
  de: Sand-Reitgras
  de_ch: Land-Reitgras
  en: Wood Small-reed
levels: [BRONZE, SILVER]
height_cm: [60, 150]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Steif aufrechte, geknäuelte Rispe, Blüten mit Haarkranz
    en: Stiffly erect, lobed panicle, florets ringed with hairs
  - organ: leaf
    de: Blätter hart, graugrün, Blatthäutchen lang
    en: Leaves harsh, grey-green, ligule long
morphology:
  de: >-
    Schilfähnliches Gras mit langen, dünnen Ausläufern und unter der Rispe rauen Halmen. Die harten,
    schneidend rauen Blätter haben ein bis 9 mm langes Blatthäutchen. Die aufrechte Rispe ist
    knäuelig gelappt, erst violettgrün, dann strohbraun. In den schmalen, einblütigen Ährchen
    überragt ein Haarkranz die Deckspelze weit.
  en: >-
    A reed-like grass with long, thin rhizomes and culms that are rough below the panicle. The
    harsh, cutting leaves have a ligule up to 9 mm long. The erect panicle is densely lobed, purplish
    green at first, then straw-brown. In the narrow one-flowered spikelets a ring of hairs far
    exceeds the lemma.
facts:
  de: >-
    Der Wurzelkriechpionier erobert Kahlschläge, Dünen und Brachen und hemmt dort jahrelang den
    Baumwuchs. Epigejos bedeutet auf dem Land wachsend und grenzt das Gras vom Schilf der Gewässer
    ab.
  en: >-
    This creeping pioneer takes over felled woodland, dunes and waste ground and can hold back
    young trees for years. Epigejos, on the land, sets it apart from the true reeds of the water.
traits:
  plant_group: [grass]
  growth_form: [upright]
  graminoid_habit: [reed_like]
  life_span: [perennial]
  runners: [below_ground]
  flower_color: [purple, brown]
  inflorescence_outline: [candle, spray]
  graminoid_inflorescence_posture: [upright]
  grass_inflorescence: [clustered, narrow_panicle]
  spikelet_florets: [one]
  spikelet_length: [4_to_10_mm]
  awn: [none]
  glume_length: [enclosing]
  leaf_arrangement: [alternate]
  leaf_shape: [linear]
  leaf_hairs: [hairless]
  leaf_color: [blue_green]
  blade_form: [flat]
  blade_width: [5_to_10_mm]
  ligule: [long]
  auricles: [absent]
  sheath_hairs: [hairless]
  stem_section: [round]
  fruit_type: [grain]
  habitat: [forest_edge, ruderal]
  altitude: [colline, montane]
  soil_moisture: [dry, fresh, damp]
  soil_reaction: [neutral]
  light: [sun, half_shade]
