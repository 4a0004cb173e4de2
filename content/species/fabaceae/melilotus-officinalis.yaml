id: 466
scientific_name: Melilotus officinalis
author: (L.) Lam.
synonyms: []
common_names:
  de: Echter Steinklee
  de_ch: Echter Honigklee
  en: Ribbed Melilot
levels: [L2, L3, BRONZE, SILVER]
height_cm: [30, 120]
flowering_months: [6, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: A
  de: I
is_toxic: true
warning:
  de: >-
    Enthält Cumarin und ist schwach giftig; in verdorbenem Heu entsteht gerinnungshemmendes Dicumarol.
  en: >-
    Contains coumarin and is mildly poisonous; the anticoagulant dicoumarol forms in spoiled hay.
key_features:
  - organ: flower
    de: Gelbe, lange Trauben, Flügel länger als das Schiffchen
    en: Long yellow racemes, wings longer than the keel
  - organ: fruit
    de: Hülse kahl und querrunzelig
    en: Pod hairless and transversely wrinkled
morphology:
  de: >-
    Aus einer Pfahlwurzel erheben sich kantige, ästige Stängel mit dreizähligen, unregelmäßig
    gezähnten Blättern. Die gelben, fünf bis sieben Millimeter langen Blüten nicken in einseitswendigen,
    bis zehn Zentimeter langen Trauben. Fahne und Flügel überragen das Schiffchen. Die eiförmige,
    kahle Hülse trägt Querrunzeln und wird hellbraun.
  en: >-
    Angled, branching stems with trifoliate, irregularly toothed leaves rise from a taproot. The
    yellow flowers, five to seven millimetres long, nod in one-sided racemes up to ten centimetres
    in length. Standard and wings exceed the keel. The ovoid, hairless pod is wrinkled crosswise
    and turns light brown.
facts:
  de: >-
    Beim Welken wird Cumarin frei, und die Pflanze riecht wie Waldmeister. Melilotus bedeutet
    Honigklee, denn der Nektar ist auch kurzrüsseligen Insekten zugänglich. An steinigen Wegrändern
    steht sie oft neben ihrer weißen Schwesterart.
  en: >-
    Wilting releases coumarin, and the plant then smells like Woodruff. Melilotus means honey
    clover, as even short-tongued insects can reach the nectar. On stony verges it often stands
    beside its white sister species.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [biennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [aromatic]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [pea]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [5_to_10_mm]
  inflorescence: [raceme]
  inflorescence_outline: [candle]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [over_20]
  flower_orientation: [nodding]
  petal_fusion: [free]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused]
  stamen_count: [seven_to_twelve]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [elliptic, obovate]
  leaf_division: [trifoliate]
  foliage_type: [clover_like]
  leaf_margin: [toothed]
  leaf_length: [2_to_5_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [small]
  stem_section: [ridged]
  stem_hairs: [hairless]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [pod]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [ruderal]
  altitude: [colline, montane]
  soil_moisture: [dry]
  soil_reaction: [calcareous, neutral]
  light: [sun]
