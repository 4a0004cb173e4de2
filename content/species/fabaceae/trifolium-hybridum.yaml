id: 757
scientific_name: Trifolium hybridum
author: L.
synonyms: []
common_names:
  de: Schweden-Klee
  de_ch: Bastard-Klee
  en: Alsike Clover
levels: [SILVER]
height_cm: [20, 50]
flowering_months: [5, 9]
red_list:
  ch: null
  de: nb
origin:
  ch: N
  de: N
is_toxic: false
key_features:
  - organ: flower
    de: Köpfe oben weiß, unten rosa
    en: Heads white above, pink below
  - organ: stem
    de: Stängel aufsteigend, kahl, nicht wurzelnd
    en: Stem ascending, hairless, not rooting
morphology:
  de: >-
    Der kahle, oft hohle Stängel steht aufrecht oder steigt auf, ohne an den Knoten zu wurzeln.
    Die fein gezähnten Blättchen tragen keine helle Zeichnung, die Nebenblätter sind krautig.
    Lang gestielte, kugelige Köpfe entspringen den Blattachseln. Ihre gestielten Blüten sind zuerst
    weiß, werden rosa und hängen zuletzt braun herab.
  en: >-
    The hairless, often hollow stem is upright or ascending and does not root at the nodes. The
    finely toothed leaflets bear no pale marking, and the stipules are herbaceous. Long-stalked,
    globular heads arise from the leaf axils. Their stalked flowers start white, turn pink and
    finally hang down brown.
facts:
  de: >-
    Linné hielt ihn wegen der Blütenfarbe für eine Kreuzung aus Weiß- und Rot-Klee, doch er ist
    eine eigene Art. Als Futterpflanze für feuchte, kalte Böden wurde er von Schweden aus verbreitet.
  en: >-
    Linnaeus took it for a cross between White and Red Clover, but it is a species in its own
    right. As fodder for damp, cold soils it spread from Sweden, where Alsike is a parish.
traits:
  plant_group: [herb]
  growth_form: [ascending, upright]
  life_span: [perennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white, pink]
  flower_shape: [pea]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [5_to_10_mm]
  inflorescence: [head]
  inflorescence_outline: [ball]
  inflorescence_size: [under_3_cm]
  flower_symmetry: [bilateral]
  flower_count: [over_20]
  flower_orientation: [upright, nodding]
  petal_fusion: [free]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused]
  stamen_count: [seven_to_twelve]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [obovate, elliptic]
  leaf_division: [trifoliate]
  foliage_type: [clover_like]
  leaf_margin: [serrate]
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
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [pod]
  fruit_shape: [elongated]
  fruit_appendage: [husk]
  habitat: [meadow, ruderal, wetland]
  altitude: [colline, montane]
  soil_moisture: [fresh, damp]
  soil_reaction: [neutral]
  light: [sun]
