id: 328
scientific_name: Geranium robertianum
author: L.
synonyms: []
common_names:
  de: Stinkender Storchschnabel
  de_ch: Stinkender Storchschnabel
  en: Herb-Robert
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [15, 50]
flowering_months: [5, 10]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Drei bis fünf gestielte, fiederspaltige Blättchen, streng riechend
    en: Three to five stalked, deeply cut leaflets, rank-smelling
  - organ: flower
    de: Blüten rosa mit hellen Streifen, Kronblätter nicht ausgerandet
    en: Flowers pink with pale stripes, petals not notched
morphology:
  de: >-
    Die zerbrechlichen, drüsig behaarten Stängel sind an den Knoten verdickt und oft blutrot.
    Anders als bei den Verwandten sind die Blätter aus völlig getrennten, doppelt fiederspaltigen
    Blättchen zusammengesetzt. Die rosa Kronblätter sind lang genagelt, vorn abgerundet und mit
    drei weißlichen Linien gezeichnet. Die Staubbeutel sind orange bis rotbraun.
  en: >-
    The brittle, glandular stems are swollen at the nodes and often blood-red. Unlike those of
    its relatives, the leaves are composed of wholly separate, twice pinnatifid leaflets. The
    pink petals are long-clawed, rounded at the tip and marked with three whitish lines. The anthers
    are orange to red-brown.
facts:
  de: >-
    Das Ruprechtskraut kommt mit so wenig Licht aus, dass es noch in Höhleneingängen wächst; in
    der Sonne färbt es sich rot. An Mauern stützt es sich mit abwärts gebogenen Blattstielen wie
    auf Stelzen ab.
  en: >-
    It manages on so little light that it grows even in cave mouths, while in full sun it turns
    red. On walls it props itself up on down-curved leaf stalks as if on stilts.
traits:
  plant_group: [herb]
  growth_form: [ascending, upright]
  life_span: [annual, biennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [unpleasant]
  milky_sap: [none]
  armature: [none]
  flower_color: [pink]
  flower_shape: [star]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [cyme]
  inflorescence_outline: [spray]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20]
  flower_orientation: [upright, sideways]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [veined]
  spur: [none]
  calyx: [free]
  stamen_count: [seven_to_twelve]
  style_count: [four_or_five]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [opposite, basal]
  leaf_shape: [triangular]
  leaf_division: [palmately_divided, multiply_divided]
  foliage_type: [feathery, hand_like]
  leaf_margin: [toothed]
  leaf_length: [2_to_5_cm, 5_to_15_cm]
  leaf_tip: [pointed, rounded]
  leaf_base: [heart]
  leaf_attachment: [stalked]
  leaf_venation: [palmate]
  leaf_hairs: [sparse, glandular]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [small]
  stem_section: [round]
  stem_hairs: [spreading, glandular]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [split_fruit]
  fruit_shape: [elongated]
  fruit_appendage: [beak]
  habitat: [forest, forest_edge, rock]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [neutral]
  light: [shade, half_shade]
