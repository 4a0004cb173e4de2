id: 121
scientific_name: Campanula rapunculoides
author: L.
synonyms: []
common_names:
  de: Acker-Glockenblume
  de_ch: Acker-Glockenblume
  en: Creeping Bellflower
levels: [SILVER]
height_cm: [30, 90]
flowering_months: [6, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Nickende Glocken in langer, einseitswendiger Traube
    en: Nodding bells in a long, one-sided raceme
  - organ: flower
    de: Kelchzipfel zurückgeschlagen
    en: Calyx lobes turned back
  - organ: stem
    de: Stängel rund bis stumpfkantig, kurz rauhaarig
    en: Stem round to bluntly angled, with short rough hairs
morphology:
  de: >-
    Die Pflanze bildet durch unterirdische Ausläufer Gruppen. Ihre kurzhaarigen, gekerbt-gesägten
    Blätter sind unten gestielt und schmal herzförmig, oben lanzettlich und sitzend. Die 2–3 cm
    langen, violetten Trichterglocken hängen einzeln in den Achseln kleiner Tragblätter, alle
    nach derselben Seite. Die Kronzipfel sind kurz bewimpert, die Kelchzipfel zurückgebogen.
  en: >-
    Underground runners make this plant grow in patches. Its short-haired, bluntly serrate leaves
    are stalked and narrowly heart-shaped below, lanceolate and sessile above. Violet, flared
    bells 2–3 cm long hang singly in the axils of small bracts, all to the same side. The corolla
    lobes are shortly fringed and the sepals recurved.
facts:
  de: >-
    Aus rübenartig verdickten Wurzeln und Ausläuferstücken treibt sie immer wieder aus und ist
    in Gärten kaum loszuwerden. Ihr natürlicher Platz sind warme Gebüschsäume. Eine Scherenbiene
    sammelt Pollen nur an Glockenblumen und ist hier oft zu sehen.
  en: >-
    It regrows again and again from thickened roots and pieces of runner and is hard to remove
    from gardens. Its natural place is the warm fringe of scrub. Scissor bees, which collect only
    bellflower pollen, often visit it.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [below_ground]
  scent: [none]
  milky_sap: [white]
  armature: [none]
  flower_color: [purple, blue]
  flower_shape: [bell]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [20_to_40_mm]
  inflorescence: [raceme]
  inflorescence_outline: [candle]
  inflorescence_size: [over_10_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20, over_20]
  flower_orientation: [nodding]
  petal_fusion: [fused]
  petal_tip: [pointed]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused, reflexed]
  stamen_count: [five]
  style_count: [one]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [ovate, heart]
  leaf_division: [simple]
  foliage_type: [nettle_like]
  leaf_margin: [serrate]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [heart, rounded]
  leaf_attachment: [stalked, sessile]
  leaf_venation: [pinnate]
  leaf_hairs: [rough]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [bristly]
  stem_branching: [unbranched]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [round]
  fruit_appendage: [none]
  habitat: [forest_edge, ruderal, arable]
  altitude: [colline, montane]
  soil_moisture: [dry, fresh]
  soil_reaction: [calcareous, neutral]
  light: [half_shade, sun]
