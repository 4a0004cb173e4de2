id: 655
scientific_name: Sanguisorba minor
author: Scop.
synonyms: [Poterium sanguisorba]
common_names:
  de: Kleiner Wiesenknopf
  de_ch: Kleiner Wiesenknopf
  en: Salad Burnet
levels: [L2, L3, SILVER]
height_cm: [20, 60]
flowering_months: [5, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Kugelige, grünliche Köpfe mit heraushängenden Staubblättern
    en: Globular greenish heads with dangling stamens
  - organ: leaf
    de: Kleine, rundliche Fiedern mit wenigen tiefen Zähnen
    en: Small, roundish leaflets with a few deep teeth
morphology:
  de: >-
    Die Rosettenblätter tragen fünf bis zwölf Paare rundlicher, kurz gestielter Fiedern mit jederseits
    drei bis neun Zähnen. Auf oft rötlichen Stängeln sitzen kugelige, grüne, an der Sonnenseite
    rot überlaufene Köpfe. Ihre kronlosen Blüten sind oben weiblich mit roten Pinselnarben, unten
    männlich mit vielen lang heraushängenden Staubblättern.
  en: >-
    The rosette leaves carry five to twelve pairs of roundish, short-stalked leaflets with three
    to nine teeth on each side. Globular green heads, flushed red on the sunny side, top the often
    reddish stems. Their petalless flowers are female above, with red brush-like stigmas, and
    male below, with many long dangling stamens.
facts:
  de: >-
    Als eines der wenigen Rosengewächse lässt er sich vom Wind bestäuben. Zerriebene Blätter riechen
    nach Gurke. In Kalkmagerrasen ist er die Raupenpflanze des Roten Würfel-Dickkopffalters und
    wurzelt über einen Meter tief.
  en: >-
    It is one of the few members of the rose family pollinated by wind. Crushed leaves smell of
    cucumber. In limestone grassland it feeds the caterpillars of the Red-underwing Skipper and
    roots more than a metre deep.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [aromatic]
  milky_sap: [none]
  armature: [none]
  flower_color: [green, red]
  flower_shape: [inconspicuous]
  flower_size: [under_5_mm]
  inflorescence: [head]
  inflorescence_outline: [ball]
  inflorescence_size: [under_3_cm]
  flower_count: [over_20]
  stamen_count: [many]
  flower_sex: [monoecious, bisexual]
  leaf_arrangement: [basal, alternate]
  leaf_shape: [round, ovate]
  leaf_division: [pinnate]
  foliage_type: [ladder_like]
  leaf_margin: [serrate]
  leaf_length: [5_to_15_cm]
  leaf_tip: [rounded]
  leaf_base: [rounded]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green, blue_green]
  leaf_underside: [blue_green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [leaf_like]
  leaflet_count: [10_to_20, over_20]
  leaf_end: [leaflet]
  stem_section: [ridged]
  stem_hairs: [hairless]
  stem_branching: [above]
  stem_leafiness: [few_leaves]
  fruit_type: [achene]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [dry_grassland]
  altitude: [colline, montane]
  soil_moisture: [dry]
  soil_reaction: [calcareous]
  light: [sun]
