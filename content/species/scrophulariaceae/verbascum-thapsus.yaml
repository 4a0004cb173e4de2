id: 783
scientific_name: Verbascum thapsus
author: L.
synonyms: []
common_names:
  de: Kleinblütige Königskerze
  de_ch: Kleinblütige Königskerze
  en: Great Mullein
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [50, 180]
flowering_months: [6, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
warning:
  de: >-
    Junge Rosetten ähneln denen des tödlich giftigen Roten Fingerhuts, dessen Blätter oberseits
    grün und deutlich gekerbt sind.
  en: >-
    Young rosettes resemble those of the deadly Foxglove, whose leaves are green above and clearly
    crenate.
key_features:
  - organ: leaf
    de: Blätter beidseits dicht wollig, bis zum nächsten Blatt herablaufend
    en: Leaves densely woolly on both sides, decurrent to the next leaf
  - organ: flower
    de: Blüten gelb, um 2 cm, trichterig, in dichter Kerze
    en: Flowers yellow, about 2 cm, cupped, in a dense spire
morphology:
  de: >-
    Auf eine große, graufilzige Rosette folgt im zweiten Jahr ein steifer, meist unverzweigter,
    geflügelter Stängel. Die länglichen Blätter sind nur undeutlich gekerbt. In der kolbenartigen
    Ähre öffnen sich stets nur verstreute Blüten. Ihre drei oberen Staubfäden sind weißwollig,
    die zwei längeren fast kahl; die Narbe ist kopfig.
  en: >-
    A large, grey-felted rosette is followed in the second year by a stiff, usually unbranched,
    winged stem. The oblong leaves are only indistinctly crenate. Just a scattering of flowers
    opens at any time in the club-like spike. Their three upper filaments are white-woolly, the
    two longer ones almost hairless; the stigma is knob-shaped.
facts:
  de: >-
    Der Filz aus verzweigten Haaren schützt auf Schotter und Kahlschlägen vor Sonne und Fraß.
    Die Samen bleiben im Boden über hundert Jahre keimfähig. In Pech getaucht dienten die dürren
    Stängel einst als Fackeln.
  en: >-
    On gravel and clear-fells, its felt of branched hairs protects it from sun and grazers. The
    seeds stay viable in the soil for over a century. Dipped in pitch, the dead stems once served
    as torches.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [biennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [star]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [10_to_20_mm, 20_to_40_mm]
  inflorescence: [spike]
  inflorescence_outline: [candle]
  inflorescence_size: [over_10_cm]
  flower_symmetry: [radial]
  flower_count: [over_20]
  flower_orientation: [sideways]
  petal_fusion: [fused]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused]
  stamen_count: [five]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate, basal]
  leaf_shape: [elliptic, ovate]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [crenate, entire]
  leaf_length: [over_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [decurrent]
  leaf_venation: [pinnate]
  leaf_hairs: [felted]
  leaf_color: [gray]
  leaf_underside: [white_hairy]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [winged, round]
  stem_hairs: [felted]
  stem_branching: [unbranched]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [ruderal, forest_edge]
  altitude: [colline, montane]
  soil_moisture: [dry, fresh]
  soil_reaction: [neutral, calcareous]
  light: [sun]
