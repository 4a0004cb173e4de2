id: 804
scientific_name: Vincetoxicum hirundinaria
author: Medik.
synonyms: [Cynanchum vincetoxicum, Vincetoxicum officinale]
common_names:
  de: Weiße Schwalbenwurz
  de_ch: Schwalbenwurz
  en: White Swallow-wort
levels: [L2, L3, SILVER]
height_cm: [30, 100]
flowering_months: [5, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Alle Teile, besonders der Wurzelstock, sind durch Steroidglykoside und Alkaloide giftig.
  en: >-
    All parts, especially the rootstock, are poisonous owing to steroidal glycosides and alkaloids.
key_features:
  - organ: flower
    de: Kleine, gelblich weiße Sternblüten in blattachselständigen Knäueln
    en: Small, starry, yellowish-white flowers in axillary clusters
  - organ: leaf
    de: Blätter gegenständig, herz-eiförmig, lang zugespitzt, ganzrandig
    en: Leaves opposite, ovate with heart-shaped base, long-pointed, entire
  - organ: fruit
    de: Schlanke Balgfrucht, Samen mit seidigem Haarschopf
    en: Slender follicle, seeds with a silky plume
morphology:
  de: >-
    Die unverzweigten, hohlen Stängel stehen in Horsten, tragen eine flaumige Haarleiste und winden
    an der Spitze manchmal leicht. Die dunkelgrünen, kurz gestielten Blätter sind 6–12 cm lang.
    Jede der etwa 7 mm breiten Blüten hat in der Mitte ein Nebenkrönchen. Die spitzen Früchte
    werden rund 5 cm lang.
  en: >-
    The unbranched, hollow stems grow in clumps, have a downy line of hairs and sometimes twine
    a little at the tip. The dark green, short-stalked leaves are 6–12 cm long. Each flower, about
    7 mm wide, has a tiny corona at its centre. The pointed fruits reach about 5 cm.
facts:
  de: >-
    Sie wächst in warmen Säumen und auf Kalkschutt. Ihre Blüten sind Klemmfallen: Fliegen bleiben
    mit dem Rüssel hängen und reißen beim Befreien ganze Pollenpakete heraus. Die geöffnete Frucht
    erinnert an eine Schwalbe.
  en: >-
    It grows along warm wood margins and on limestone scree. Its flowers are pinch traps: flies
    get their tongues caught and pull out whole pollen packets as they struggle free. The opened
    fruit suggests a swallow.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white, yellow]
  flower_shape: [star]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [5_to_10_mm]
  inflorescence: [cyme, axillary]
  inflorescence_outline: [along_stem]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [over_20]
  flower_orientation: [upright, sideways]
  petal_fusion: [fused]
  petal_tip: [pointed]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused]
  stamen_count: [five]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [opposite]
  leaf_shape: [ovate, heart]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm]
  leaf_tip: [long_pointed]
  leaf_base: [heart, rounded]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [sparse]
  leaf_color: [dark_glossy, green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [in_lines]
  stem_branching: [unbranched]
  stem_leafiness: [leafy]
  fruit_type: [follicle]
  fruit_shape: [elongated]
  fruit_appendage: [hair_tuft]
  habitat: [forest_edge, scree, dry_grassland]
  altitude: [colline, montane]
  soil_moisture: [dry]
  soil_reaction: [calcareous]
  light: [half_shade, sun]
