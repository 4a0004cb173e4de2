id: 733
scientific_name: Symphytum officinale
author: L.
synonyms: []
common_names:
  de: Gewöhnlicher Beinwell
  de_ch: Echte Wallwurz
  en: Common Comfrey
levels: [L2, L3, BRONZE, SILVER]
height_cm: [40, 120]
flowering_months: [5, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: >-
    Enthält leberschädigende Pyrrolizidinalkaloide. Die Blätter werden mit denen des tödlich giftigen
    Roten Fingerhuts verwechselt, die weich und gekerbt sind.
  en: >-
    Contains liver-damaging pyrrolizidine alkaloids. The leaves are confused with those of the
    deadly Foxglove, which are soft and crenate.
key_features:
  - organ: leaf
    de: Blätter groß, rau, als Flügel weit am Stängel herablaufend
    en: Leaves large, rough, running far down the stem as wings
  - organ: flower
    de: Nickende Röhrenglocken, violett oder gelblich weiß
    en: Nodding tubular bells, purple or yellowish white
morphology:
  de: >-
    Einer dicken, außen schwarzen Wurzel entspringen hohle, ästige, borstig behaarte Stängel.
    Die breit lanzettlichen, ganzrandigen Blätter werden bis 25 cm lang und sind unterseits kräftig
    netznervig. Die 12–18 mm langen Blüten hängen in Doppelwickeln und enden in fünf kurzen, zurückgebogenen
    Zipfeln. Die Teilfrüchte glänzen schwarz.
  en: >-
    Hollow, branched, bristly stems arise from a thick, black-skinned root. The broadly lanceolate,
    entire leaves grow to 25 cm and are strongly net-veined beneath. The flowers, 12–18 mm long,
    hang in paired coils and end in five short, recurved lobes. The nutlets are shiny black.
facts:
  de: >-
    Er zeigt nasse, nährstoffreiche Böden an Ufern und in Auen an. Ein Kegel aus Schlundschuppen
    versperrt kurzrüsseligen Hummeln den Weg; die Löcher, die sie stattdessen in die Kronröhre
    beißen, sind leicht zu finden.
  en: >-
    It indicates wet, fertile soil on banks and floodplains. A cone of throat scales bars the
    way to short-tongued bumblebees; the holes that they bite in the corolla tube instead are
    easy to find.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [purple, white]
  flower_shape: [tube]
  flower_shade: [dark]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [coiled_cyme]
  inflorescence_outline: [bunch]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [over_20]
  flower_orientation: [nodding]
  petal_fusion: [fused]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused]
  stamen_count: [five]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [lanceolate, ovate]
  leaf_division: [simple]
  foliage_type: [oval, willow_like]
  leaf_margin: [entire]
  leaf_length: [over_15_cm]
  leaf_tip: [long_pointed]
  leaf_base: [tapering]
  leaf_attachment: [decurrent]
  leaf_venation: [pinnate]
  leaf_hairs: [rough]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [wrinkled]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [winged]
  stem_hairs: [bristly]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [four_nutlets]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [wetland, water, ruderal]
  altitude: [colline, montane]
  soil_moisture: [damp, wet]
  soil_reaction: [neutral]
  light: [sun, half_shade]
