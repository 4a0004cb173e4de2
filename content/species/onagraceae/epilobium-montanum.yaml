id: 258
scientific_name: Epilobium montanum
author: L.
synonyms: []
common_names:
  de: Berg-Weidenröschen
  de_ch: Berg-Weidenröschen
  en: Broad-leaved Willowherb
levels: [L2, L3, BRONZE, SILVER]
height_cm: [20, 80]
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
    de: Blätter eiförmig, gezähnt, kurz gestielt, meist gegenständig
    en: Leaves ovate, toothed, short-stalked, mostly opposite
  - organ: stem
    de: Stängel rund, fast kahl; Narbe vierteilig
    en: Stem round, almost hairless; stigma four-lobed
morphology:
  de: >-
    Der stielrunde Stängel hat keine Längsleisten und ist nur fein anliegend behaart. Die eiförmigen,
    ungleich gezähnten Blätter sind am Grund abgerundet und bis zum Blütenstand gegenständig.
    Vor dem Aufblühen nickt die Sprossspitze. Die hellrosa, etwa zentimetergroßen Blüten haben
    tief ausgerandete Kronblätter und eine Narbe mit vier spreizenden Ästen.
  en: >-
    The cylindrical stem has no raised lines and only fine appressed hairs. The ovate, unevenly
    toothed leaves are rounded at the base and opposite up to the inflorescence. The shoot tip
    nods before flowering. The pale pink flowers, about a centimetre across, have deeply notched
    petals and a stigma with four spreading arms.
facts:
  de: >-
    Es ist das häufigste kleinblütige Weidenröschen der Wälder und wächst, anders als der Name
    vermuten lässt, auch in Gärten des Tieflands. Den Winter überdauert es mit kurzen, fleischigen
    Knospen am Stängelgrund.
  en: >-
    It is the commonest small-flowered willowherb of woods and, despite the epithet montanum,
    also grows in lowland gardens. It survives the winter as short, fleshy buds at the base of
    the stem.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [pink]
  flower_shape: [cross]
  flower_shade: [pale]
  petal_count: [four]
  flower_size: [5_to_10_mm, 10_to_20_mm]
  inflorescence: [raceme]
  inflorescence_outline: [spray]
  inflorescence_size: [3_to_10_cm, over_10_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20]
  flower_orientation: [upright, nodding]
  petal_fusion: [free]
  petal_tip: [notched]
  flower_markings: [veined]
  spur: [none]
  calyx: [free]
  stamen_count: [seven_to_twelve]
  style_count: [one]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  leaf_arrangement: [opposite]
  leaf_shape: [ovate]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [serrate]
  leaf_length: [2_to_5_cm, 5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [rounded]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless, sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [appressed]
  stem_branching: [unbranched, above]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [elongated]
  fruit_appendage: [hair_tuft]
  habitat: [forest, forest_edge, ruderal]
  altitude: [colline, montane, subalpine]
  soil_moisture: [fresh]
  soil_reaction: [neutral]
  light: [half_shade, shade]
