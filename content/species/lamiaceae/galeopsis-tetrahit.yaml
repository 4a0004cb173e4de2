id: 303
scientific_name: Galeopsis tetrahit
author: L.
synonyms: []
common_names:
  de: Stechender Hohlzahn
  de_ch: Stechender Hohlzahn
  en: Common Hemp-nettle
levels: [L2, L3, BRONZE, SILVER]
height_cm: [20, 80]
flowering_months: [6, 10]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: stem
    de: Stängel unter den Knoten verdickt und steif borstig
    en: Stem swollen and stiffly bristly below the nodes
  - organ: flower
    de: Unterlippe mit zwei hohlen Höckern
    en: Lower lip with two hollow humps
  - organ: flower
    de: Kelchzähne stechend begrannt
    en: Calyx teeth with prickly awns
morphology:
  de: >-
    Das einjährige, sparrig verzweigte Kraut hat gestielte, eiförmige, zugespitzte und gleichmäßig
    gesägte Blätter. Oben mischen sich dunkelköpfige Drüsen unter die Borsten des Stängels. Die
    rosa oder weißen Blüten sind 15–20 mm lang; der fast quadratische Mittellappen ihrer Unterlippe
    zeigt eine gelb-purpurne Gitterzeichnung, die den Rand nicht erreicht.
  en: >-
    This widely branched annual has stalked, ovate, long-pointed and evenly serrate leaves. Dark-headed
    glands mingle with the bristles on the upper stem. The pink or white flowers are 15–20 mm
    long; the almost square middle lobe of the lower lip carries a yellow and purple lattice that
    stops short of the edge.
facts:
  de: >-
    Die Art entstand aus der Kreuzung zweier Verwandter mit Chromosomenverdopplung, was 1930 im
    Experiment nachvollzogen wurde. Ihre stechenden Kelche verhaken sich im Fell und schleudern
    beim Zurückschnellen die Früchte aus.
  en: >-
    The species arose from a cross between two relatives followed by chromosome doubling, an event
    repeated experimentally in 1930. Its prickly calyces catch in fur and fling out the nutlets
    as they spring back.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [annual]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [pink, white]
  flower_shape: [two_lipped]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [whorls]
  inflorescence_outline: [along_stem]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [over_20]
  flower_orientation: [sideways]
  petal_fusion: [fused]
  flower_markings: [spotted]
  spur: [none]
  calyx: [fused]
  stamen_count: [four]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  upper_lip: [hooded]
  leaf_arrangement: [opposite]
  leaf_shape: [ovate]
  leaf_division: [simple]
  foliage_type: [nettle_like]
  leaf_margin: [serrate]
  leaf_length: [5_to_15_cm]
  leaf_tip: [long_pointed]
  leaf_base: [tapering, rounded]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [rough]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [square]
  stem_hairs: [bristly, glandular]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [four_nutlets]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [arable, ruderal, forest_edge]
  altitude: [colline, montane, subalpine]
  soil_moisture: [fresh]
  soil_reaction: [neutral, acidic]
  light: [sun, half_shade]
