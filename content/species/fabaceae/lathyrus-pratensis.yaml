id: 407
scientific_name: Lathyrus pratensis
author: L.
synonyms: []
common_names:
  de: Wiesen-Platterbse
  de_ch: Wiesen-Platterbse
  en: Meadow Vetchling
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [30, 100]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Ein Fiederpaar mit Ranke, große pfeilförmige Nebenblätter
    en: One leaflet pair with tendril, large arrow-shaped stipules
  - organ: flower
    de: Gelbe Blüten in lang gestielter Traube
    en: Yellow flowers in a long-stalked raceme
morphology:
  de: >-
    Der kantige, ungeflügelte Stängel klettert zwischen Gräsern empor. Jedes Blatt besitzt nur
    zwei lanzettliche, längsnervige Fiedern und endet in einer Ranke; die pfeilförmigen Nebenblätter
    sind fast ebenso groß. Drei bis zwölf gelbe Blüten stehen auf langem Stiel über dem Laub.
    Die abgeflachten Hülsen werden bei der Reife schwarz.
  en: >-
    The angled, unwinged stem scrambles up among grasses. Each leaf has just two lanceolate, parallel-veined
    leaflets and ends in a tendril; the arrow-shaped stipules are almost as large. Three to twelve
    yellow flowers stand above the foliage on a long stalk. The flattened pods turn black when
    ripe.
facts:
  de: >-
    Ein gelber Schmetterlingsblütler mit Ranken ist in der Wiese fast immer diese Art. Sie breitet
    sich mit unterirdischen Ausläufern auf lehmigen Böden aus und ernährt die Raupen des Senfweißlings.
  en: >-
    A yellow pea flower with tendrils in a meadow is nearly always this species. It spreads through
    loamy soil by underground runners and feeds the caterpillars of the Wood White.
traits:
  plant_group: [herb]
  growth_form: [climber]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [below_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [pea]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [raceme]
  inflorescence_outline: [bunch]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [6_to_20, 2_to_5]
  flower_orientation: [sideways]
  petal_fusion: [free]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused]
  stamen_count: [seven_to_twelve]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [lanceolate]
  leaf_division: [pinnate]
  foliage_type: [willow_like]
  leaf_margin: [entire]
  leaf_length: [2_to_5_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [parallel]
  leaf_hairs: [sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [leaf_like]
  leaflet_count: [2_to_4]
  leaf_end: [tendril]
  stem_section: [square]
  stem_hairs: [hairless, appressed]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [pod]
  fruit_shape: [flat, elongated]
  fruit_appendage: [none]
  habitat: [meadow, wetland, forest_edge]
  altitude: [colline, montane, subalpine]
  soil_moisture: [fresh, damp]
  soil_reaction: [neutral]
  light: [sun]
