id: 351
scientific_name: Helleborus foetidus
author: L.
synonyms: []
common_names:
  de: Stinkende Nieswurz
  de_ch: Stinkende Nieswurz
  en: Stinking Hellebore
levels: [L2, L3]
height_cm: [30, 60]
flowering_months: [2, 4]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Die ganze Pflanze ist stark giftig; ihr Saft reizt die Haut.
  en: The whole plant is highly poisonous; its sap irritates the skin.
key_features:
  - organ: flower
    de: Grüne, hängende Glocken, oft mit rotem Saum
    en: Green, hanging bells, often rimmed red
  - organ: leaf
    de: Blätter wintergrün, ledrig, fußförmig geteilt
    en: Leaves wintergreen, leathery, pedately divided
morphology:
  de: >-
    Der kräftige, am Grund verholzende Stängel trägt überwinternde, dunkelgrüne Blätter, die fußförmig
    in sieben bis neun schmale, gesägte Abschnitte geteilt sind. Nach oben gehen sie in bleiche,
    eiförmige Hochblätter über. Die zahlreichen hängenden Blüten sind glockig, hellgrün und oft
    rot gesäumt. Zerrieben riecht das Laub widerlich.
  en: >-
    The stout stem, woody at the base, bears overwintering dark green leaves pedately divided
    into seven to nine narrow, serrate segments. Higher up they pass into pale, ovate bracts.
    The many drooping flowers are bell-shaped, light green and often edged with red. Crushed foliage
    smells foul.
facts:
  de: >-
    Hefen im Nektar erwärmen die Blüten, was frühen Hummeln zugutekommt. Am Spross lässt sich
    der Übergang vom Laubblatt zum Hochblatt lückenlos verfolgen. Die Art liebt wintermilde Kalkgebiete
    wie den Jura.
  en: >-
    Yeasts in the nectar warm the flowers, to the benefit of early bumblebees. One shoot shows
    every stage between foliage leaf and bract. The species favours limestone regions with mild
    winters, such as the Jura.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [unpleasant]
  milky_sap: [none]
  armature: [none]
  flower_color: [green]
  flower_shape: [bell]
  petal_count: [five]
  flower_size: [10_to_20_mm, 20_to_40_mm]
  inflorescence: [panicle, cyme]
  inflorescence_outline: [spray]
  inflorescence_size: [over_10_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20, over_20]
  flower_orientation: [nodding]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [two_colored]
  spur: [none]
  calyx: [absent]
  stamen_count: [many]
  style_count: [three]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [lanceolate]
  leaf_division: [digitate]
  foliage_type: [hand_like]
  leaf_margin: [serrate]
  leaf_length: [over_15_cm, 5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [palmate]
  leaf_hairs: [hairless]
  leaf_color: [dark_glossy]
  leaf_underside: [green]
  leaf_texture: [leathery]
  basal_rosette: [absent]
  stipules: [none]
  leaflet_count: [5_to_9]
  stem_section: [round]
  stem_hairs: [hairless, glandular]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [follicle]
  fruit_shape: [elongated]
  fruit_appendage: [beak]
  habitat: [forest, forest_edge]
  altitude: [colline, montane]
  soil_moisture: [dry]
  soil_reaction: [calcareous]
  light: [half_shade]
