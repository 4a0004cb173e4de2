id: 663
scientific_name: Saxifraga caesia
author: L.
synonyms: []
common_names:
  de: Blaugrüner Steinbrech
  de_ch: Blaugrüner Steinbrech
  en: Blue-green Saxifrage
levels: [L3]
height_cm: [3, 12]
flowering_months: [7, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter winzig, blaugrün, bogig zurückgekrümmt, mit Kalkpunkten
    en: Leaves tiny, blue-green, arched backwards, dotted with lime
  - organ: habit
    de: Harte, halbkugelige Polster
    en: Hard, domed cushions
morphology:
  de: >-
    Die Art bildet sehr feste Polster aus kaum zentimeterbreiten Rosetten. Ihre dicken, blaugrünen
    Blättchen sind nur drei bis fünf Millimeter lang, vom Grund an zurückgebogen und oberseits
    mit fünf bis sieben Kalk ausscheidenden Grübchen versehen. Fadendünne, spärlich beblätterte
    Stängel tragen zwei bis fünf weiße Blüten mit rundlichen Kronblättern.
  en: >-
    It forms very firm cushions of rosettes barely a centimetre wide. Their thick, blue-green
    leaves are only three to five millimetres long, curve backwards from the base and have five
    to seven lime-secreting pits on top. Thread-thin, sparsely leafy stems carry two to five white
    flowers with rounded petals.
facts:
  de: >-
    Als strenger Kalk- und Dolomitzeiger wächst er mit der Polster-Segge an windigen, im Winter
    oft schneefreien Kanten. Überschüssigen Kalk gibt er mit Wasser über die Blätter ab.
  en: >-
    A strict indicator of limestone and dolomite, it grows with Carex firma on windy edges that
    are often bare of snow in winter. It sheds surplus lime in water exuded through its leaves.
traits:
  plant_group: [herb]
  growth_form: [cushion]
  life_span: [perennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [star]
  petal_count: [five]
  flower_size: [5_to_10_mm, 10_to_20_mm]
  inflorescence: [cyme]
  inflorescence_outline: [bunch]
  inflorescence_size: [under_3_cm]
  flower_symmetry: [radial]
  flower_count: [2_to_5]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [free]
  stamen_count: [seven_to_twelve]
  style_count: [two]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  leaf_arrangement: [basal, alternate]
  leaf_shape: [elliptic, linear]
  leaf_division: [simple]
  foliage_type: [tiny]
  leaf_margin: [entire]
  leaf_length: [under_2_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [midrib_only]
  leaf_hairs: [hairless, ciliate]
  leaf_color: [blue_green, gray]
  leaf_underside: [blue_green]
  leaf_texture: [leathery]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless, glandular]
  stem_branching: [above]
  stem_leafiness: [few_leaves]
  fruit_type: [capsule]
  fruit_shape: [round]
  fruit_appendage: [beak]
  habitat: [rock, alpine_grassland, scree]
  altitude: [subalpine, alpine]
  soil_moisture: [dry]
  soil_reaction: [calcareous]
  light: [sun]
