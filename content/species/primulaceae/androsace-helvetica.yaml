id: 45
scientific_name: Androsace helvetica
author: (L.) All.
synonyms: []
common_names:
  de: Schweizer Mannsschild
  de_ch: Schweizer Mannsschild
  en: Swiss Rock-jasmine
levels: [L3]
height_cm: [1, 5]
flowering_months: [5, 7]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: habit
    de: Harte, graugrüne Halbkugelpolster in Kalkfelsspalten
    en: Hard, grey-green domed cushions in limestone crevices
  - organ: flower
    de: Blüten einzeln, fast sitzend, weiß mit gelbem Schlund
    en: Flowers solitary, almost stalkless, white with a yellow throat
morphology:
  de: >-
    Die säulenförmigen Triebe sind dicht dachziegelig beblättert und pressen sich zu einem festen
    Polster zusammen. Abgestorbene Blätter bleiben jahrelang erhalten. Die lebenden sind nur 2–4
    mm lang, stumpf und von einfachen, unverzweigten Haaren grau. Jeder Trieb trägt höchstens
    eine etwa 5 mm breite Blüte.
  en: >-
    The columnar shoots are densely tiled with leaves and press together into a solid cushion.
    Dead leaves persist for years. The living ones are only 2–4 mm long, blunt and grey with simple,
    unbranched hairs. Each shoot bears at most one flower, about 5 mm across.
facts:
  de: >-
    Das Musterbeispiel einer Kugelpolsterpflanze trotzt an schneefreien Graten Sturm und Frost
    und wird mehrere Jahrzehnte alt. Im Inneren bilden die toten Blätter eigenen Humus, der Wasser
    wie ein Schwamm speichert.
  en: >-
    The textbook cushion plant, it defies gales and frost on snow-free ridges and lives for several
    decades. Inside, the dead leaves form a private store of humus that holds water like a sponge.
traits:
  plant_group: [herb]
  growth_form: [cushion]
  life_span: [perennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [salver]
  petal_count: [five]
  flower_size: [under_5_mm, 5_to_10_mm]
  inflorescence: [solitary]
  inflorescence_outline: [single]
  flower_symmetry: [radial]
  flower_count: [one]
  flower_orientation: [upright]
  petal_fusion: [fused]
  petal_tip: [rounded]
  flower_markings: [contrasting_center]
  spur: [none]
  calyx: [fused]
  stamen_count: [five]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [basal, alternate]
  leaf_shape: [lanceolate, obovate]
  leaf_division: [simple]
  foliage_type: [tiny]
  leaf_margin: [entire]
  leaf_length: [under_2_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [midrib_only]
  leaf_hairs: [soft]
  leaf_color: [gray]
  leaf_underside: [green]
  leaf_texture: [leathery]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [spreading]
  stem_branching: [from_base]
  stem_leafiness: [leafless]
  fruit_type: [capsule]
  fruit_shape: [round]
  fruit_appendage: [none]
  habitat: [rock]
  altitude: [alpine]
  soil_moisture: [dry]
  soil_reaction: [calcareous]
  light: [sun]
