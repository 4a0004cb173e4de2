id: 231
scientific_name: Daphne striata
author: Tratt.
synonyms: []
common_names:
  de: Gestreifter Seidelbast
  de_ch: Gestreifter Seidelbast
  en: Striped Daphne
levels: [L3]
height_cm: [5, 30]
flowering_months: [5, 7]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Alle Teile sind sehr giftig und stark hautreizend.
  en: All parts are highly poisonous and strongly irritate the skin.
key_features:
  - organ: flower
    de: Blüten rosa, duftend, in endständigen Büscheln; Röhre kahl, gestreift
    en: Flowers pink, fragrant, in terminal clusters; tube hairless, streaked
  - organ: leaf
    de: Blätter immergrün, schmal keilig, an den Zweigenden gehäuft
    en: Leaves evergreen, narrowly wedge-shaped, crowded at the twig ends
morphology:
  de: >-
    Der niederliegende, gabelig verzweigte Zwergstrauch ist in allen Teilen kahl. Seine dünnledrigen,
    etwas bläulich grünen Blätter sind 1,5–2,5 cm lang und tragen ein Spitzchen. Acht bis zwölf
    vierzipflige Blüten mit langer, fein rot längs gestreifter Röhre stehen über jedem Blattschopf.
    Die länglichen Früchte werden orangerot.
  en: >-
    This prostrate, fork-branched dwarf shrub is hairless throughout. Its thinly leathery, slightly
    bluish leaves are 1.5–2.5 cm long and end in a tiny point. Eight to twelve four-lobed flowers,
    their long tubes finely streaked with red, stand above each leaf tuft. The oblong fruits turn
    orange-red.
facts:
  de: >-
    Das Steinröschen wächst nur in den Alpen, vor allem im Osten, zwischen Schnee-Heide und Legföhren
    sowie in steinigen Rasen. Sein Fliederduft lockt Falter an, deren Rüssel bis zum Grund der
    engen Röhre reicht.
  en: >-
    It grows only in the Alps, chiefly in the east, among Winter Heath and dwarf pines and in
    stony turf. Its lilac-like scent attracts butterflies and moths, whose tongues reach the bottom
    of the narrow tube.
traits:
  plant_group: [woody]
  growth_form: [dwarf_shrub]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [pink]
  flower_shape: [salver]
  flower_shade: [pale]
  petal_count: [four]
  flower_size: [10_to_20_mm]
  inflorescence: [head, umbel]
  inflorescence_outline: [bunch]
  inflorescence_size: [under_3_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20]
  flower_orientation: [upright]
  petal_fusion: [fused]
  petal_tip: [pointed]
  flower_markings: [veined]
  spur: [none]
  calyx: [absent]
  stamen_count: [seven_to_twelve]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  flowering_stage: [after_leaves]
  leaf_arrangement: [alternate]
  leaf_shape: [lanceolate, obovate]
  leaf_division: [simple]
  foliage_type: [tiny]
  leaf_margin: [entire]
  leaf_length: [under_2_cm, 2_to_5_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [midrib_only]
  leaf_hairs: [hairless]
  leaf_color: [blue_green, green]
  leaf_underside: [green]
  leaf_texture: [leathery]
  stipules: [none]
  leaf_persistence: [evergreen]
  stem_hairs: [hairless]
  fruit_type: [drupe]
  fruit_shape: [egg]
  fruit_appendage: [none]
  fruit_color: [orange, red]
  habitat: [heath, alpine_grassland]
  altitude: [subalpine, alpine]
  soil_moisture: [dry, fresh]
  soil_reaction: [calcareous, neutral]
  light: [sun]
