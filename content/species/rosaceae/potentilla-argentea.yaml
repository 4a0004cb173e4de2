id: 566
scientific_name: Potentilla argentea
author: L.
synonyms: []
common_names:
  de: Silber-Fingerkraut
  de_ch: Silber-Fingerkraut
  en: Hoary Cinquefoil
levels: [SILVER]
height_cm: [15, 40]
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
    de: Blätter fünfzählig gefingert, unterseits weißfilzig, Rand umgerollt
    en: Leaves five-fingered, white-felted beneath, margin rolled under
  - organ: stem
    de: Filziger Stängel mit vielen kleinen gelben Blüten
    en: Felted stem with many small yellow flowers
morphology:
  de: >-
    Die zähen, weißfilzigen Stängel steigen bogig auf und verzweigen sich oben. Ihre fünf keilförmigen
    Blättchen tragen nur vorn wenige tiefe Zähne und sind am Rand umgerollt. Die dunkelgrüne Oberseite
    hebt sich scharf von der weißen Unterseite ab. Die hellgelben, gut zentimeterbreiten Blüten
    überragen den filzigen Kelch kaum.
  en: >-
    The tough, white-felted stems curve upwards and branch above. Their five wedge-shaped leaflets
    bear a few deep teeth near the tip only and are rolled under at the edge. The dark green upper
    side contrasts sharply with the white underside. The light yellow petals, spanning just over
    a centimetre, barely exceed the felted calyx.
facts:
  de: >-
    Der Haarfilz bremst die Verdunstung auf kalkarmen Sand-, Kies- und Felsböden. Zum Bestimmen
    genügt es, ein Blatt umzudrehen: Gefingert und weiß ist diese Art, gefiedert und silbrig das
    Gänse-Fingerkraut.
  en: >-
    The felt slows water loss on lime-poor sand, gravel and rock. To name it, just turn a leaf
    over: fingered and white means this species, pinnate and silvery means Silverweed.
traits:
  plant_group: [herb]
  growth_form: [ascending]
  life_span: [perennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [star]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [cyme, corymb]
  inflorescence_outline: [spray]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20, over_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [notched]
  flower_markings: [plain]
  spur: [none]
  calyx: [epicalyx]
  stamen_count: [many]
  style_count: [many]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [obovate]
  leaf_division: [digitate]
  foliage_type: [hand_like]
  leaf_margin: [toothed, rolled]
  leaf_length: [2_to_5_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [sparse]
  leaf_color: [dark_glossy]
  leaf_underside: [white_hairy]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [small]
  leaflet_count: [5_to_9]
  stem_section: [round]
  stem_hairs: [felted]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [achene_cluster]
  fruit_shape: [round]
  fruit_appendage: [none]
  habitat: [dry_grassland, ruderal, rock]
  altitude: [colline, montane]
  soil_moisture: [dry]
  soil_reaction: [acidic]
  light: [sun]
