id: 122
scientific_name: Campanula rhomboidalis
author: L.
synonyms: []
common_names:
  de: Rautenblättrige Glockenblume
  de_ch: Rautenblättrige Glockenblume
  en: Broad-leaved Harebell
levels: [L2, L3]
height_cm: [20, 60]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: nb
origin:
  ch: I
  de: N
is_toxic: false
key_features:
  - organ: leaf
    de: Stängelblätter sitzend, ei- bis rautenförmig, grob gesägt
    en: Stem leaves sessile, ovate to diamond-shaped, coarsely serrate
  - organ: flower
    de: Nickende Glocken mit fädlichen Kelchzipfeln
    en: Nodding bells with thread-like calyx lobes
morphology:
  de: >-
    Der kantige, zerstreut behaarte Stängel ist gleichmäßig mit sitzenden, eiförmigen bis rhombischen
    Blättern besetzt, die zwei- bis dreimal so lang wie breit und vorn gesägt sind. Grundblätter
    fehlen zur Blütezeit. Die blauvioletten, 1,5–2 cm langen Glocken nicken in einer kurzen, oft
    einseitswendigen Traube; die Knospen stehen aufrecht.
  en: >-
    The angled, sparsely hairy stem is evenly set with sessile, ovate to rhombic leaves that are
    two to three times as long as wide and serrate towards the tip. Basal leaves are gone at flowering.
    Violet-blue bells 1.5–2 cm long nod in a short, often one-sided raceme; the buds are erect.
facts:
  de: >-
    In den Westalpen und im Jura färbt sie Goldhaferwiesen blau. Nach Deutschland wurde sie nur
    vereinzelt verschleppt. Man merkt sie sich als Rundblättrige Glockenblume mit zu breit geratenen
    Stängelblättern.
  en: >-
    In the western Alps and the Jura it turns upland hay meadows blue. In Germany it occurs only
    as a scarce introduction. Think of it as a Harebell whose stem leaves have come out too broad.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [white]
  armature: [none]
  flower_color: [blue, purple]
  flower_shape: [bell]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [raceme]
  inflorescence_outline: [spray]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [2_to_5, 6_to_20]
  flower_orientation: [nodding]
  petal_fusion: [fused]
  petal_tip: [pointed]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused]
  stamen_count: [five]
  style_count: [one]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [ovate, diamond]
  leaf_division: [simple]
  foliage_type: [nettle_like]
  leaf_margin: [serrate]
  leaf_length: [2_to_5_cm]
  leaf_tip: [pointed]
  leaf_base: [rounded]
  leaf_attachment: [sessile]
  leaf_venation: [pinnate]
  leaf_hairs: [sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [ridged]
  stem_hairs: [spreading, hairless]
  stem_branching: [unbranched]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [meadow]
  altitude: [montane, subalpine]
  soil_moisture: [fresh]
  soil_reaction: [neutral]
  light: [sun]
