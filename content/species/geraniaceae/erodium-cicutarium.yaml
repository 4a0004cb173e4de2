id: 278
scientific_name: Erodium cicutarium
author: (L.) L'Hér.
synonyms: []
common_names:
  de: Gewöhnlicher Reiherschnabel
  de_ch: Gemeiner Reiherschnabel
  en: Common Stork's-bill
levels: [L2, L3, BRONZE, SILVER]
height_cm: [5, 40]
flowering_months: [4, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter gefiedert, mit fein fiederspaltigen Blättchen
    en: Leaves pinnate, with finely cut leaflets
  - organ: fruit
    de: Frucht lang geschnäbelt, Grannen korkenzieherartig gedreht
    en: Fruit long-beaked, awns twisted like a corkscrew
morphology:
  de: >-
    Aus einer flachen Rosette wachsen liegende bis aufsteigende, abstehend behaarte, oft rote
    Stängel. Die Blätter sind gefiedert und ihre Fiedern nochmals tief eingeschnitten. Drei bis
    acht rosa Blüten bilden eine lang gestielte Dolde; die beiden oberen Kronblätter sind oft
    kürzer und gefleckt. Nur fünf Staubblätter tragen Beutel. Der Fruchtschnabel erreicht vier
    Zentimeter.
  en: >-
    Prostrate to ascending, often red stems with spreading hairs grow from a flat rosette. The
    leaves are pinnate and their leaflets deeply cut again. Three to eight pink flowers form a
    long-stalked umbel; the two upper petals are often shorter and spotted. Only five stamens
    bear anthers. The beak of the fruit reaches four centimetres.
facts:
  de: >-
    Die Granne rollt sich bei Trockenheit ein und streckt sich bei Nässe; so bohrt sich die Teilfrucht
    selbst in den Sandboden. Griechisch erodios ist der Reiher, cicutarium bedeutet schierlingsblättrig.
  en: >-
    The awn coils when dry and straightens when wet, so that the fruit drills itself into sandy
    soil. Greek erodios is the heron, and cicutarium means with leaves like hemlock.
traits:
  plant_group: [herb]
  growth_form: [ascending, rosette]
  life_span: [annual, biennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [pink, purple]
  flower_shape: [star]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [umbel]
  inflorescence_outline: [bunch]
  inflorescence_size: [under_3_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [plain, spotted]
  spur: [none]
  calyx: [free]
  stamen_count: [five]
  style_count: [four_or_five]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [basal, opposite]
  leaf_shape: [ovate]
  leaf_division: [pinnate, multiply_divided]
  foliage_type: [feathery, ladder_like]
  leaf_margin: [toothed]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [rounded]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [soft]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [small]
  leaflet_count: [10_to_20]
  leaf_end: [leaflet]
  stem_section: [round]
  stem_hairs: [spreading, glandular]
  stem_branching: [from_base]
  stem_leafiness: [few_leaves]
  fruit_type: [split_fruit]
  fruit_shape: [elongated]
  fruit_appendage: [beak]
  habitat: [ruderal, arable, dry_grassland]
  altitude: [colline, montane]
  soil_moisture: [dry]
  soil_reaction: [neutral]
  light: [sun]
