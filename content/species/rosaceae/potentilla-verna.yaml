id: 572
scientific_name: Potentilla verna
author: L.
synonyms: [Potentilla neumanniana, Potentilla tabernaemontani]
common_names:
  de: Frühlings-Fingerkraut
  de_ch: Frühlings-Fingerkraut
  en: Spring Cinquefoil
levels: [SILVER]
height_cm: [5, 15]
flowering_months: [3, 5]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: habit
    de: Flache, früh gelb blühende Teppiche auf trockenem Boden
    en: Flat mats on dry ground, yellow in early spring
  - organ: leaf
    de: Fünf bis sieben Blättchen, grundständige Nebenblätter linealisch
    en: Five to seven leaflets, basal stipules linear
morphology:
  de: >-
    Niederliegende, wurzelnde Triebe schließen sich zu flachen Matten zusammen. Die Grundblätter
    haben fünf bis sieben keilförmige, nur vorn gezähnte Blättchen mit einfachen, schräg abstehenden
    Haaren und sehr schmale Nebenblätter. Die kurzen, oft rötlichen Stängel überragen das Laub
    kaum. Ihre gelben, ausgerandeten Kronblätter sind länger als der Kelch.
  en: >-
    Prostrate, rooting shoots knit into flat mats. The basal leaves have five to seven wedge-shaped
    leaflets, toothed only near the tip and with simple, slanting hairs, and very narrow stipules.
    The short, often reddish stems barely overtop the foliage. Their yellow, notched petals are
    longer than the calyx.
facts:
  de: >-
    Auf Felsköpfen, Mauerkronen und Schafweiden nutzt es die bodennahe Wärme und blüht, wenn der
    Rasen noch braun ist. Für frühe Sandbienen ist es eine wichtige Pollenquelle. Die Samen entstehen
    oft ohne Befruchtung.
  en: >-
    On outcrops, wall tops and sheep walks it exploits the warmth near the ground and flowers
    while the turf is still brown. It is an important pollen source for early mining bees. Seeds
    often form without fertilisation.
traits:
  plant_group: [herb]
  growth_form: [creeping, ascending]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [above_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [star]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [cyme]
  inflorescence_outline: [single, spray]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [2_to_5, 6_to_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [notched]
  flower_markings: [plain]
  spur: [none]
  calyx: [epicalyx]
  stamen_count: [many]
  style_count: [many]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [basal, alternate]
  leaf_shape: [obovate]
  leaf_division: [digitate]
  foliage_type: [hand_like]
  leaf_margin: [serrate]
  leaf_length: [under_2_cm, 2_to_5_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [sparse, ciliate]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [small]
  leaflet_count: [5_to_9]
  stem_section: [round]
  stem_hairs: [spreading]
  stem_branching: [from_base]
  stem_leafiness: [few_leaves]
  fruit_type: [achene_cluster]
  fruit_shape: [round]
  fruit_appendage: [none]
  habitat: [dry_grassland, rock]
  altitude: [colline, montane]
  soil_moisture: [dry]
  soil_reaction: [calcareous, neutral]
  light: [sun]
