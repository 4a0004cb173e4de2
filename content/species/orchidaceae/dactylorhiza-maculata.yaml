id: 227
scientific_name: Dactylorhiza maculata
author: (L.) Soó
synonyms: [Orchis maculata]
common_names:
  de: Gefleckte Fingerwurz
  de_ch: Geflecktes Knabenkraut
  en: Heath Spotted-orchid
levels: [L1, L2, L3, SILVER]
height_cm: [20, 60]
flowering_months: [5, 8]
red_list:
  ch: LC
  de: '3'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Helllila Lippe mit dunklem Schleifenmuster
    en: Pale lilac lip with a pattern of dark loops
  - organ: stem
    de: Stängel markig, oben mit kleinen, tragblattartigen Blättern
    en: Stem solid, with small bract-like leaves above
  - organ: leaf
    de: Blätter dunkel gefleckt
    en: Leaves dark-spotted
morphology:
  de: >-
    Schlanke Orchidee mit festem Stängel und sechs bis zehn quer gefleckten Blättern, deren oberstes
    den Blütenstand nicht erreicht. Die dichte Ähre ist anfangs kegelförmig, ihre krautigen Tragblätter
    überragen die Blüten kaum. Diese sind rosa bis fast weiß, mit abstehenden seitlichen Perigonblättern,
    breiter, dreilappiger Lippe und abwärts gerichtetem Sporn.
  en: >-
    A slender orchid with a firm stem and six to ten spotted leaves, the uppermost not reaching
    the inflorescence. The dense spike is conical at first, and its leafy bracts scarcely exceed
    the flowers. These are pink to almost white, with spreading lateral tepals, a broad three-lobed
    lip and a downward spur.
facts:
  de: >-
    Die nektarlosen Blüten täuschen unerfahrene Hummeln und Käfer. Im weiten Sinn schließt die
    formenreiche Art die häufigere, kalkholde Dactylorhiza fuchsii ein, deren Lippe tiefer dreilappig
    ist.
  en: >-
    The nectarless flowers deceive inexperienced bumblebees and beetles. In the broad sense this
    variable species includes the commoner, lime-loving Dactylorhiza fuchsii, whose lip is more
    deeply three-lobed.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [tuber]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [pink, purple]
  flower_shape: [orchid]
  flower_shade: [pale]
  petal_count: [six]
  flower_size: [10_to_20_mm]
  inflorescence: [spike]
  inflorescence_outline: [candle]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [over_20]
  flower_orientation: [sideways]
  petal_fusion: [free]
  flower_markings: [spotted, veined]
  spur: [short]
  calyx: [absent]
  stamen_count: [one_to_three]
  style_count: [one]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  orchid_lip: [three_lobed]
  leaf_arrangement: [alternate]
  leaf_shape: [lanceolate, elliptic]
  leaf_division: [simple]
  foliage_type: [lily_like]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed, rounded]
  leaf_base: [tapering]
  leaf_attachment: [sheathing]
  leaf_venation: [parallel]
  leaf_hairs: [hairless]
  leaf_color: [spotted]
  leaf_underside: [green, blue_green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [unbranched]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [elongated]
  fruit_appendage: [none]
  habitat: [wetland, forest_edge, heath]
  altitude: [colline, montane, subalpine]
  soil_moisture: [fresh, damp]
  soil_reaction: [acidic, neutral]
  light: [sun, half_shade]
