id: 80
scientific_name: Astragalus alpinus
author: L.
synonyms: []
common_names:
  de: Alpen-Tragant
  de_ch: Alpen-Tragant
  en: Alpine Milk-vetch
levels: [L3]
height_cm: [7, 25]
flowering_months: [7, 8]
red_list:
  ch: LC
  de: '1'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Fahne bläulich, Flügel weiß, Schiffchenspitze violett
    en: Standard bluish, wings white, keel tip violet
  - organ: fruit
    de: Hülsen hängend, dunkel behaart
    en: Pods hanging, dark-haired
morphology:
  de: >-
    Dünne, niederliegende bis aufsteigende Stängel tragen Blätter mit sieben bis zwölf Paaren
    elliptischer, stumpfer Fiedern. Die kurzen, fast kugeligen Trauben wirken gescheckt: Die Fahne
    ist blauviolett, die Flügel sind weißlich. Das stumpfe, vorn violette Schiffchen ist etwa
    so lang wie die Fahne. Die hängenden Hülsen sind schwärzlich behaart.
  en: >-
    Thin, prostrate to ascending stems carry leaves with seven to twelve pairs of blunt, elliptic
    leaflets. The short, almost globular racemes look piebald, the standard being blue-violet
    and the wings whitish. The blunt, violet-tipped keel is about as long as the standard. Blackish
    hairs cover the hanging pods.
facts:
  de: >-
    Die arktisch-alpine Art besiedelt kalkreiche Rasen, Moränen und windgefegte Grate. Ein Blick
    mit der Lupe trennt sie von den Spitzkielen, denn ihrem Schiffchen fehlt das aufgesetzte Spitzchen.
  en: >-
    This arctic-alpine species colonises lime-rich turf, moraines and windswept ridges. One look
    through a lens separates it from Oxytropis, because its keel lacks the little added point.
traits:
  plant_group: [herb]
  growth_form: [ascending, creeping]
  life_span: [perennial]
  underground_organ: [taproot]
  runners: [below_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [purple, white]
  flower_shape: [pea]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [raceme]
  inflorescence_outline: [bunch]
  inflorescence_size: [under_3_cm]
  flower_symmetry: [bilateral]
  flower_count: [6_to_20]
  flower_orientation: [sideways, nodding]
  petal_fusion: [free]
  flower_markings: [two_colored]
  spur: [none]
  calyx: [fused]
  stamen_count: [seven_to_twelve]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [elliptic]
  leaf_division: [pinnate]
  foliage_type: [ladder_like]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm]
  leaf_tip: [rounded]
  leaf_base: [rounded]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [small]
  leaflet_count: [10_to_20, over_20]
  leaf_end: [leaflet]
  stem_section: [round]
  stem_hairs: [appressed]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [pod]
  fruit_shape: [elongated]
  fruit_appendage: [none]
  habitat: [alpine_grassland]
  altitude: [subalpine, alpine]
  soil_moisture: [fresh]
  soil_reaction: [calcareous]
  light: [sun]
