id: 82
scientific_name: Astragalus glycyphyllos
author: L.
synonyms: []
common_names:
  de: Süßer Tragant
  de_ch: Süsser Tragant
  en: Wild Liquorice
levels: [SILVER]
height_cm: [30, 120]
flowering_months: [6, 7]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: habit
    de: Lange, liegende Zickzackstängel ohne Ranken
    en: Long, sprawling zigzag stems without tendrils
  - organ: flower
    de: Grünlich gelbe Trauben, kürzer als ihr Tragblatt
    en: Greenish-yellow racemes shorter than their leaf
  - organ: fruit
    de: Hülsen aufrecht, gebogen, zusammenneigend
    en: Pods upright, curved and converging
morphology:
  de: >-
    Die fast kahlen, hin- und hergebogenen Stängel liegen dem Boden auf oder lehnen sich ins Gebüsch.
    Jedes Blatt hat vier bis sieben Paare großer, eiförmiger Fiedern und ein Endblättchen. Grünlich
    gelbe Blüten stehen in gedrungenen, achselständigen Trauben. Die drei bis vier Zentimeter
    langen Hülsen krümmen sich aufwärts gegeneinander.
  en: >-
    The almost hairless, zigzag stems lie on the ground or lean into bushes. Each leaf has four
    to seven pairs of large ovate leaflets and a terminal one. Greenish-yellow flowers stand in
    compact axillary racemes. The pods, three to four centimetres long, curve upwards towards
    one another.
facts:
  de: >-
    Die Pflanze kennzeichnet warme Waldsäume und Wegböschungen auf basenreichem Lehm. Ihr zweiter
    Name Bärenschote ist eine gute Merkhilfe: Die gekrümmten Hülsen stehen beisammen wie die Krallen
    einer Tatze.
  en: >-
    The plant marks warm wood margins and track banks on base-rich loam. Its other German name,
    Bärenschote or bear pod, is a good reminder: the curved pods cluster like the claws of a paw.
traits:
  plant_group: [herb]
  growth_form: [creeping, ascending]
  life_span: [perennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow, green]
  flower_shape: [pea]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [raceme]
  inflorescence_outline: [bunch]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [6_to_20]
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
  leaf_shape: [ovate, elliptic]
  leaf_division: [pinnate]
  foliage_type: [ladder_like]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm, over_15_cm]
  leaf_tip: [rounded]
  leaf_base: [rounded]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [blue_green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [leaf_like]
  leaflet_count: [10_to_20, 5_to_9]
  leaf_end: [leaflet]
  stem_section: [ridged]
  stem_hairs: [hairless]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [pod]
  fruit_shape: [elongated]
  fruit_appendage: [none]
  habitat: [forest_edge]
  altitude: [colline, montane]
  soil_moisture: [dry, fresh]
  soil_reaction: [calcareous, neutral]
  light: [half_shade]
