id: 554
scientific_name: Polygonatum odoratum
author: (Mill.) Druce
synonyms: [Polygonatum officinale]
common_names:
  de: Duftende Weißwurz
  de_ch: Echtes Salomonssiegel
  en: Angular Solomon's-seal
levels: [L1, L2, L3, SILVER]
height_cm: [15, 45]
flowering_months: [5, 6]
red_list:
  ch: LC
  de: V
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Giftig in allen Teilen; die dunklen Beeren verursachen Erbrechen und Durchfall.
  en: Poisonous in all parts; the dark berries cause vomiting and diarrhoea.
key_features:
  - organ: stem
    de: Stängel deutlich kantig
    en: Stem distinctly angular
  - organ: flower
    de: Duftende, bauchige Röhrenblüten einzeln oder zu zweit
    en: Scented, plump tubular flowers, singly or in pairs
morphology:
  de: >-
    Gedrungene Staude mit scharfkantigem, oben geneigtem Stängel und zweizeiligen, oft steil aufgerichteten,
    eiförmig elliptischen Blättern. In den Achseln hängen ein bis zwei etwa 2 cm lange, weiße
    Blüten mit grünen Zipfeln. Ihre Röhre ist 5–7 mm weit und nicht eingeschnürt, die Staubfäden
    sind kahl. Die Beeren reifen schwarzblau.
  en: >-
    A compact perennial with a sharply angled stem that leans at the top and two rows of ovate-elliptic
    leaves, often held steeply upright. One or two white, green-tipped flowers about 2 cm long
    hang in each axil. Their tube is 5–7 mm wide and not pinched, the filaments hairless. The
    berries ripen blue-black.
facts:
  de: >-
    Die Art bevorzugt warme Säume, Felsbänder und lichte Föhrenwälder. Im Märchen gilt ihr Rhizom
    als Springwurz, die verschlossene Türen öffnet. Zur Bestimmung rollt man den Stängel zwischen
    den Fingern.
  en: >-
    It prefers warm woodland margins, rock ledges and open pine woods. In German folk tales its
    rhizome springs open locked doors. Roll the stem between your fingers to feel the angles.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [tube]
  petal_count: [six]
  flower_size: [10_to_20_mm, 20_to_40_mm]
  inflorescence: [axillary]
  inflorescence_outline: [along_stem]
  flower_symmetry: [radial]
  flower_count: [2_to_5, 6_to_20]
  flower_orientation: [nodding]
  petal_fusion: [fused]
  flower_markings: [two_colored]
  spur: [none]
  calyx: [absent]
  stamen_count: [six]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [elliptic, ovate]
  leaf_division: [simple]
  foliage_type: [lily_like]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering, rounded]
  leaf_attachment: [sessile]
  leaf_venation: [parallel]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [blue_green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [ridged]
  stem_hairs: [hairless]
  stem_branching: [unbranched]
  stem_leafiness: [leafy]
  fruit_type: [berry]
  fruit_shape: [round]
  fruit_appendage: [none]
  fruit_color: [blue, black]
  habitat: [forest_edge, forest, rock]
  altitude: [colline, montane]
  soil_moisture: [dry]
  soil_reaction: [calcareous]
  light: [half_shade]
