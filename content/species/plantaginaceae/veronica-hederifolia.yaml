id: 791
scientific_name: Veronica hederifolia
author: L.
synonyms: []
common_names:
  de: Efeu-Ehrenpreis
  de_ch: Efeu-Ehrenpreis
  en: Ivy-leaved Speedwell
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [5, 30]
flowering_months: [3, 5]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter drei- bis fünflappig, mit großem Endlappen
    en: Leaves three- to five-lobed, with a large end lobe
  - organ: flower
    de: Blüten klein, blasslila; Kelchzipfel herzförmig, lang bewimpert
    en: Flowers small, pale lilac; calyx lobes heart-shaped, long-fringed
morphology:
  de: >-
    Die schlaffen, behaarten Stängel liegen verzweigt am Boden; oft sind die großen Keimblätter
    zur Blütezeit noch vorhanden. Die gestielten, etwas dicklichen Blätter sind meist breiter
    als lang. Einzeln in ihren Achseln stehen 4–8 mm breite Blüten, deren Krone den Kelch kaum
    überragt. Die kahle Kapsel ist fast kugelig.
  en: >-
    The limp, hairy stems sprawl and branch over the ground, often still bearing their large seed
    leaves at flowering. The stalked, rather thick leaves are usually wider than long. Flowers
    4–8 mm across stand singly in their axils, the corolla scarcely exceeding the calyx. The hairless
    capsule is almost globular.
facts:
  de: >-
    Er keimt im Winter in Äckern, Gärten und Auengebüschen und ist im Frühsommer bereits verschwunden.
    Ameisen verschleppen die großen, muschelförmig ausgehöhlten Samen. Hederifolia verweist auf
    die efeuähnliche Blattform.
  en: >-
    It germinates in winter in fields, gardens and floodplain scrub and has already vanished by
    early summer. Ants carry off the large seeds, which are hollowed like shells. Hederifolia
    points to the ivy-like leaf shape.
traits:
  plant_group: [herb]
  growth_form: [creeping]
  life_span: [annual]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [purple, blue]
  flower_shape: [star]
  flower_shade: [pale]
  petal_count: [four]
  flower_size: [under_5_mm, 5_to_10_mm]
  inflorescence: [axillary]
  inflorescence_outline: [along_stem]
  flower_symmetry: [bilateral]
  flower_count: [6_to_20]
  flower_orientation: [upright, sideways]
  petal_fusion: [fused]
  petal_tip: [rounded]
  flower_markings: [veined]
  spur: [none]
  calyx: [free]
  stamen_count: [one_to_three]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [kidney, round]
  leaf_division: [palmately_lobed]
  foliage_type: [rounded, hand_like]
  leaf_margin: [entire]
  leaf_length: [under_2_cm]
  leaf_tip: [rounded]
  leaf_base: [rounded, heart]
  leaf_attachment: [stalked]
  leaf_venation: [palmate]
  leaf_hairs: [sparse, ciliate]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [spreading]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [round]
  fruit_appendage: [none]
  habitat: [arable, forest_edge, ruderal]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [neutral]
  light: [half_shade, sun]
