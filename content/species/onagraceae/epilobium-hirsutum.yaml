id: 257
scientific_name: Epilobium hirsutum
author: L.
synonyms: []
common_names:
  de: Behaartes Weidenröschen
  de_ch: Zottiges Weidenröschen
  en: Great Willowherb
levels: [BRONZE, SILVER]
height_cm: [60, 180]
flowering_months: [6, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Blüten über zwei Zentimeter breit, purpurrosa, weiße vierteilige Narbe
    en: Flowers over two centimetres wide, purplish pink, white four-lobed stigma
  - organ: leaf
    de: Blätter weichhaarig, halb stängelumfassend, scharf gezähnt
    en: Leaves softly hairy, half clasping, sharply toothed
morphology:
  de: >-
    Die reich verzweigte Hochstaude ist mit langen, abstehenden Haaren und kurzen Drüsen bedeckt.
    Ihre länglichen, unten gegenständigen Blätter umfassen den Stängel etwas, laufen kurz herab
    und tragen nach vorn gekrümmte Zähne. Die großen, trichterigen Blüten haben vier herzförmige
    Kronblätter und sitzen auf einem langen, stielartigen Fruchtknoten.
  en: >-
    This much-branched tall herb is covered in long spreading hairs and short glands. Its oblong
    leaves, opposite below, partly clasp the stem, run briefly down it and bear forward-curving
    teeth. The large, funnel-like flowers have four heart-shaped petals and sit on a long, stalk-like
    ovary.
facts:
  de: >-
    Mit dicken, fleischigen Ausläufern bildet es dichte Bestände an nährstoffreichen Gräben und
    Bächen. Das Vieh verschmäht es. An den Blättern fressen die Raupen des Nachtkerzenschwärmers
    und des Mittleren Weinschwärmers.
  en: >-
    Thick, fleshy runners let it form dense stands along nutrient-rich ditches and streams. Livestock
    spurn it. Caterpillars of the Willowherb and Elephant Hawk-moths feed on the leaves.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [below_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [pink, purple]
  flower_shape: [cross]
  flower_shade: [bright]
  petal_count: [four]
  flower_size: [20_to_40_mm]
  inflorescence: [raceme]
  inflorescence_outline: [spray]
  inflorescence_size: [over_10_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20, over_20]
  flower_orientation: [upright, sideways]
  petal_fusion: [free]
  petal_tip: [notched]
  flower_markings: [plain]
  spur: [none]
  calyx: [free]
  stamen_count: [seven_to_twelve]
  style_count: [one]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  leaf_arrangement: [opposite, alternate]
  leaf_shape: [lanceolate]
  leaf_division: [simple]
  foliage_type: [willow_like]
  leaf_margin: [serrate]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [rounded]
  leaf_attachment: [clasping, sessile]
  leaf_venation: [pinnate]
  leaf_hairs: [soft]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [spreading, glandular]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [elongated]
  fruit_appendage: [hair_tuft]
  habitat: [water, wetland]
  altitude: [colline, montane]
  soil_moisture: [wet, damp]
  soil_reaction: [neutral, calcareous]
  light: [sun]
