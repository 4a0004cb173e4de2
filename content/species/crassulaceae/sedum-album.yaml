id: 677
scientific_name: Sedum album
author: L.
synonyms: []
common_names:
  de: Weiße Fetthenne
  de_ch: Weisser Mauerpfeffer
  en: White Stonecrop
levels: [L1, L2, L3, SILVER]
height_cm: [8, 20]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Gilt wegen geringer Alkaloidmengen als schwach giftig.
  en: Counted as mildly poisonous because of small amounts of alkaloids.
key_features:
  - organ: leaf
    de: Blätter walzenförmig, abstehend, kahl, oft rotbraun
    en: Leaves cylindrical, spreading, hairless, often red-brown
  - organ: flower
    de: Blüten weiß, in reichblütiger Schirmrispe
    en: Flowers white, in a many-flowered, flat-topped cluster
morphology:
  de: >-
    Kahle, lockerrasige Staude mit vielen kriechenden, nicht blühenden Trieben. Die wechselständigen,
    stumpf walzenförmigen Blätter werden etwa einen Zentimeter lang, stehen fast waagrecht ab
    und laufen in der Sonne rotbraun an. Aufrechte Stängel tragen eine verzweigte Schirmrispe
    weißer oder zartrosa Sternblüten mit rotbraunen Staubbeuteln und aufrechten Bälgen.
  en: >-
    A hairless, loosely matted perennial with many creeping, non-flowering shoots. The alternate,
    bluntly cylindrical leaves are about a centimetre long, spread almost horizontally and turn
    red-brown in the sun. Upright stems carry a branched, flat-topped cluster of white or pale
    pink stars with red-brown anthers and erect follicles.
facts:
  de: >-
    Sie ist die wichtigste Raupenpflanze des Apollofalters. Jedes abgebrochene Blatt kann sich
    bewurzeln, weshalb man zur Dachbegrünung einfach Sprossstücke ausstreut. Natürlich wächst
    sie auf Felsköpfen.
  en: >-
    It is the chief larval food plant of the Apollo butterfly. Any broken-off leaf can take root,
    so green roofs are planted simply by scattering fragments. In the wild it grows on rock outcrops.
traits:
  plant_group: [herb]
  growth_form: [creeping, ascending]
  life_span: [perennial]
  underground_organ: [fibrous]
  runners: [above_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [star]
  petal_count: [five]
  flower_size: [5_to_10_mm]
  inflorescence: [corymb, cyme]
  inflorescence_outline: [plate]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [over_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [pointed]
  flower_markings: [plain]
  spur: [none]
  calyx: [free]
  stamen_count: [seven_to_twelve]
  style_count: [four_or_five]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [linear, elliptic]
  leaf_division: [simple]
  foliage_type: [succulent]
  leaf_margin: [entire]
  leaf_length: [under_2_cm]
  leaf_tip: [rounded]
  leaf_base: [rounded]
  leaf_attachment: [sessile]
  leaf_venation: [midrib_only]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [fleshy]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [follicle]
  fruit_shape: [elongated]
  fruit_appendage: [beak]
  habitat: [rock, scree, ruderal]
  altitude: [colline, montane, subalpine]
  soil_moisture: [dry]
  soil_reaction: [calcareous, neutral]
  light: [sun]
