id: 589
scientific_name: Pulmonaria officinalis
author: L.
synonyms: [Pulmonaria maculosa]
common_names:
  de: Geflecktes Lungenkraut
  de_ch: Gewöhnliches Lungenkraut
  en: Lungwort
levels: [SILVER]
height_cm: [10, 30]
flowering_months: [3, 5]
red_list:
  ch: NT
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter herz-eiförmig, mit scharf begrenzten weißen Flecken
    en: Leaves ovate to heart-shaped, with sharply defined white spots
  - organ: flower
    de: Rosa und blaue Blüten im selben Wickel
    en: Pink and blue flowers in the same cluster
morphology:
  de: >-
    Die rauhaarige Staude treibt aus einem kriechenden Wurzelstock kurze Stängel mit sitzenden,
    gefleckten Blättern. Die schlüsselblumenähnlichen, 15–20 mm langen Blüten stecken in einem
    röhrig-glockigen Kelch. Die derben, oft überwinternden Grundblätter sind plötzlich in den
    Stiel zusammengezogen; ihre Spreite ist meist länger als dieser.
  en: >-
    From a creeping rhizome this roughly hairy perennial sends up short stems with sessile, spotted
    leaves. The cowslip-shaped flowers, 15–20 mm long, sit in a tubular to bell-shaped calyx.
    The firm basal leaves, which often overwinter, contract abruptly into a stalk that is usually
    shorter than the blade.
facts:
  de: >-
    Die Flecken entstehen durch Luft unter der Blatthaut und erinnerten frühere Botaniker an eine
    Lunge. Die Blüten wechseln ihre Farbe, weil sich der Säuregrad des Zellsafts ändert. Aus Gärten
    verwildert die Waldpflanze häufig.
  en: >-
    The spots are caused by air beneath the leaf skin and reminded early botanists of a lung.
    The flowers change colour because the acidity of their cell sap alters. This woodland plant
    frequently escapes from gardens.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [purple, pink, blue]
  flower_shape: [funnel]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [coiled_cyme]
  inflorescence_outline: [bunch]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20]
  flower_orientation: [sideways, nodding]
  petal_fusion: [fused]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused]
  stamen_count: [five]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate, basal]
  leaf_shape: [heart, ovate]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [heart]
  leaf_attachment: [sessile, stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [rough]
  leaf_color: [spotted]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [bristly, glandular]
  stem_branching: [unbranched]
  stem_leafiness: [leafy]
  fruit_type: [four_nutlets]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [forest, forest_edge]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [calcareous, neutral]
  light: [shade, half_shade]
