id: 453
scientific_name: Malva moschata
author: L.
synonyms: []
common_names:
  de: Moschus-Malve
  de_ch: Bisam-Malve
  en: Musk-mallow
levels: [SILVER]
height_cm: [30, 80]
flowering_months: [6, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Stängelblätter bis zum Grund in schmale Zipfel geteilt
    en: Stem leaves cut to the base into narrow segments
  - organ: flower
    de: Blüten groß, hellrosa, Außenkelchblätter schmal linealisch
    en: Flowers large, light pink, epicalyx segments narrowly linear
morphology:
  de: >-
    Der aufrechte Stängel trägt einfache, abstehende Haare. Die Grundblätter sind rundlich gelappt,
    die oberen handförmig in fünf bis sieben fiederspaltige Abschnitte zerschnitten. Die vier
    bis fünf Zentimeter breiten, rosa oder weißen Blüten stehen einzeln in den Achseln und gehäuft
    an der Spitze. Die Teilfrüchte sind am Rücken dicht behaart.
  en: >-
    The upright stem bears simple, spreading hairs. The basal leaves are roundly lobed, the upper
    ones palmately cut into five to seven pinnatifid segments. The pink or white flowers, four
    to five centimetres wide, stand singly in the axils and crowded at the top. The mericarps
    are densely hairy on the back.
facts:
  de: >-
    Welkendes Kraut duftet schwach nach Moschus. Die Art wächst in sonnigen, eher mageren Wiesen
    und wird oft an Straßenböschungen eingesät. Die ähnliche Rosen-Malve hat Sternhaare und eiförmige
    Außenkelchblätter.
  en: >-
    The wilting plant smells faintly of musk. It grows in sunny, fairly poor meadows and is often
    sown on road banks. The similar Greater Musk-mallow has star-shaped hairs and ovate epicalyx
    segments.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [aromatic]
  milky_sap: [none]
  armature: [none]
  flower_color: [pink, white]
  flower_shape: [star]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [over_40_mm]
  inflorescence: [axillary, solitary]
  inflorescence_outline: [along_stem]
  flower_symmetry: [radial]
  flower_count: [6_to_20]
  flower_orientation: [upright, sideways]
  petal_fusion: [free]
  petal_tip: [notched]
  flower_markings: [veined]
  spur: [none]
  calyx: [epicalyx]
  stamen_count: [many]
  style_count: [many]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [round]
  leaf_division: [palmately_divided]
  foliage_type: [hand_like]
  leaf_margin: [toothed]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [heart]
  leaf_attachment: [stalked]
  leaf_venation: [palmate]
  leaf_hairs: [sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [small]
  stem_section: [round]
  stem_hairs: [spreading]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [split_fruit]
  fruit_shape: [round, flat]
  fruit_appendage: [none]
  habitat: [meadow, ruderal]
  altitude: [colline, montane]
  soil_moisture: [fresh, dry]
  soil_reaction: [neutral]
  light: [sun]
