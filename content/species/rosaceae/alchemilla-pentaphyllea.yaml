id: 27
scientific_name: Alchemilla pentaphyllea
author: L.
synonyms: []
common_names:
  de: Schneetälchen-Frauenmantel
  de_ch: Schneetälchen-Frauenmantel
  en: null
levels: [L3]
height_cm: [2, 10]
flowering_months: [7, 8]
red_list:
  ch: LC
  de: null
origin:
  ch: I
  de: null
is_toxic: false
key_features:
  - organ: leaf
    de: Kleine Blätter bis zum Grund fünfteilig, tief gezähnt
    en: Small leaves five-parted to the base, deeply toothed
  - organ: habit
    de: Kriechende, wurzelnde Triebe in Schneemulden
    en: Creeping, rooting shoots in snow hollows
morphology:
  de: >-
    Die niederliegenden Stängel bewurzeln sich an den Knoten und bilden flache Teppiche. Die nur
    ein bis drei Zentimeter breiten Blätter sind bis zum Grund in drei bis fünf keilförmige, vorn
    tief eingeschnittene Abschnitte geteilt. Sie sind beiderseits grün und höchstens spärlich
    behaart. Wenige gelbgrüne, vierzählige Blüten ohne Krone stehen in Knäueln.
  en: >-
    The prostrate stems root at the nodes and form flat carpets. The leaves, only one to three
    centimetres wide, are divided to the base into three to five wedge-shaped segments, deeply
    cut at the front. They are green on both sides and at most sparsely hairy. A few yellow-green,
    four-parted flowers without petals stand in clusters.
facts:
  de: >-
    Die Art der westlichen und mittleren Alpen kommt mit zwei bis drei schneefreien Monaten aus
    und wächst mit der Kraut-Weide auf saurem Boden. Der griechische Beiname bedeutet fünfblättrig
    und meint die getrennten Abschnitte der Spreite.
  en: >-
    This species of the western and central Alps manages with two or three snow-free months and
    grows with Dwarf Willow on acid soil. Its Greek epithet means five-leaved, after the separate
    segments of the blade.
traits:
  plant_group: [herb]
  growth_form: [creeping]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [above_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [green, yellow]
  flower_shape: [inconspicuous]
  flower_size: [under_5_mm]
  inflorescence: [cyme]
  inflorescence_outline: [bunch]
  inflorescence_size: [under_3_cm]
  flower_count: [6_to_20, 2_to_5]
  stamen_count: [four]
  flower_sex: [bisexual]
  leaf_arrangement: [basal, alternate]
  leaf_shape: [round]
  leaf_division: [palmately_divided]
  foliage_type: [hand_like]
  leaf_margin: [toothed]
  leaf_length: [under_2_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [palmate]
  leaf_hairs: [hairless, sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [leaf_like]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [from_base]
  stem_leafiness: [few_leaves]
  fruit_type: [achene]
  fruit_shape: [egg]
  fruit_appendage: [husk]
  habitat: [snowbed]
  altitude: [alpine]
  soil_moisture: [damp]
  soil_reaction: [acidic]
  light: [sun]
