id: 748
scientific_name: Torilis japonica
author: (Houtt.) DC.
synonyms: [Torilis anthriscus]
common_names:
  de: Gewöhnlicher Klettenkerbel
  de_ch: Wald-Borstendolde
  en: Upright Hedge-parsley
levels: [BRONZE, SILVER]
height_cm: [30, 120]
flowering_months: [7, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: stem
    de: Stängel rau von abwärts anliegenden Borsten, ungefleckt
    en: Stem rough with downward-pressed bristles, unspotted
  - organ: fruit
    de: Früchte eiförmig, dicht mit gebogenen Stacheln besetzt
    en: Fruits ovoid, densely covered in curved spines
  - organ: flower
    de: Hülle aus mehreren schmalen, ungeteilten Blättern
    en: Several narrow, undivided bracts
morphology:
  de: >-
    Der dünne, markige Stängel fühlt sich durch rückwärts angedrückte Borsten rau an. Die mattgrünen,
    schmal dreieckigen Blätter sind doppelt gefiedert und laufen in eine lang ausgezogene Endfieder
    aus. Die kleinen, lang gestielten Dolden haben fünf bis zwölf Strahlen, pfriemliche Hüllblätter
    und weiße bis rosa Blüten. Die 3 mm langen Früchte kletten.
  en: >-
    The thin, solid stem feels rough from bristles pressed downwards. The dull green, narrowly
    triangular leaves are twice pinnate and end in a long drawn-out leaflet. The small, long-stalked
    umbels have five to twelve rays, awl-shaped bracts and white to pink flowers. The fruits,
    3 mm long, cling like burs.
facts:
  de: >-
    Er ist der späteste der weißen Doldenblütler an Hecken und Waldwegen. Trotz des Namens ist
    er einheimisch: Sein Areal reicht bis Japan, von wo die Art zuerst beschrieben wurde.
  en: >-
    It is the last of the white umbellifers to flower along hedges and forest tracks. Despite
    the epithet it is native: its range extends to Japan, from where it was first described.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [annual, biennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white, pink]
  flower_shape: [star]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [under_5_mm]
  inflorescence: [compound_umbel]
  inflorescence_outline: [plate]
  inflorescence_size: [under_3_cm, 3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [over_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [notched]
  flower_markings: [plain]
  spur: [none]
  calyx: [absent]
  stamen_count: [five]
  style_count: [two]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  umbel_ray_count: [8_to_15, up_to_7]
  umbel_bracts: [several]
  umbel_bracteoles: [several]
  leaf_arrangement: [alternate]
  leaf_shape: [triangular]
  leaf_division: [multiply_divided]
  foliage_type: [feathery]
  leaf_margin: [toothed]
  leaf_length: [5_to_15_cm]
  leaf_tip: [long_pointed]
  leaf_base: [tapering]
  leaf_attachment: [stalked, sheathing]
  leaf_venation: [pinnate]
  leaf_hairs: [rough]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [appressed, bristly]
  stem_branching: [above]
  stem_leafiness: [leafy]
  stem_interior: [solid]
  stem_spots: [absent]
  fruit_type: [split_fruit]
  fruit_shape: [egg]
  fruit_appendage: [spines, hooks]
  habitat: [forest_edge, ruderal]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [neutral]
  light: [half_shade]
