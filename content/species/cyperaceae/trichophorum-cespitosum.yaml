id: 751
scientific_name: Trichophorum cespitosum
author: (L.) Hartm.
synonyms: [Scirpus cespitosus, Trichophorum caespitosum]
common_names:
  de: Rasen-Haarsimse
  de_ch: Rasen-Haarbinse
  en: Northern Deergrass
levels: [L2, L3]
height_cm: [5, 30]
flowering_months: [5, 7]
red_list:
  ch: LC
  de: V
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: habit
    de: Igelartig dichte Horste aus runden Stängeln
    en: Dense, hedgehog-like tufts of round stems
  - organ: flower
    de: Ein winziges endständiges Ährchen
    en: One tiny terminal spikelet
  - organ: leaf
    de: Oberste Scheide mit kurzer Stummelspreite
    en: Top sheath with a short stub of a blade
morphology:
  de: >-
    Feste Horste aus vielen starren, glatten, kaum 1 mm dicken Stängeln, die am Grund von glänzend
    hellbraunen Scheiden umgeben sind. Nur die oberste trägt eine wenige Millimeter lange Spreite.
    Das 4–6 mm lange Ährchen enthält wenige zwittrige, dreinarbige Blüten, deren Borsten nicht
    als Wolle hervortreten.
  en: >-
    Firm tufts of many rigid, smooth stems barely 1 mm thick, surrounded at the base by glossy,
    light brown sheaths. Only the top sheath bears a blade, a few millimetres long. The 4–6 mm
    spikelet contains a few bisexual flowers with three stigmas, whose bristles do not show as
    cotton.
facts:
  de: >-
    Im Spätsommer vergilben die Stängel von der Spitze her und tauchen ganze Gebirgsmoore in leuchtendes
    Orangebraun. Die Art kommt mit äußerst wenig Nährstoffen aus. Cespitosum bedeutet rasenbildend.
  en: >-
    In late summer the stems yellow from the tip and steep whole mountain bogs in glowing orange-brown.
    The species gets by on extremely few nutrients. Cespitosum means turf-forming.
traits:
  plant_group: [sedge]
  growth_form: [tuft]
  graminoid_habit: [rush_like]
  life_span: [perennial]
  runners: [none]
  flower_color: [brown]
  inflorescence_outline: [candle]
  graminoid_inflorescence_posture: [upright]
  sedge_spikes: [single]
  stigma_count: [three]
  glume_color: [brown]
  leaf_arrangement: [basal]
  leaf_shape: [scale]
  leaf_hairs: [hairless]
  leaf_color: [green]
  blade_form: [reduced]
  blade_width: [under_2_mm]
  stem_section: [round]
  fruit_type: [achene]
  habitat: [bog, wetland]
  altitude: [montane, subalpine, alpine]
  soil_moisture: [wet]
  soil_reaction: [acidic, neutral]
  light: [sun]
