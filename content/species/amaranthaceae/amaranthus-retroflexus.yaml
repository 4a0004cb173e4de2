id: 40
scientific_name: Amaranthus retroflexus
author: L.
synonyms: []
common_names:
  de: Zurückgebogener Amarant
  de_ch: Zurückgekrümmter Fuchsschwanz
  en: Common Amaranth
levels: [SILVER]
height_cm: [20, 100]
flowering_months: [7, 9]
red_list:
  ch: null
  de: nb
origin:
  ch: N
  de: N
is_toxic: false
key_features:
  - organ: flower
    de: Blüten in dichten, hellgrünen, stechenden Scheinähren
    en: Flowers in dense, pale green, prickly spikes
  - organ: stem
    de: Stängel dicht flaumig, am Grund oft rötlich
    en: Stem densely downy, often reddish at the base
morphology:
  de: >-
    Der kräftige, oben dicht flaumig zottige Stängel wächst aus einer rosaroten Pfahlwurzel. Die
    lang gestielten Blätter sind rautenförmig bis eiförmig und ganzrandig. Winzige eingeschlechtige
    Blüten bilden einen gedrungenen, blassgrünen Blütenstand, aus dem stechende Vorblätter ragen.
    Die fünf Hüllblätter der weiblichen Blüten sind spatelig; die Kapsel öffnet sich mit einem
    Deckel.
  en: >-
    The stout stem, densely downy above, grows from a pinkish-red taproot. The long-stalked leaves
    are diamond-shaped to ovate and entire. Tiny unisexual flowers make up a compact, pale green
    inflorescence bristling with sharp bracteoles. The five tepals of the female flowers are spoon-shaped,
    and the capsule opens by a lid.
facts:
  de: >-
    Der Neophyt aus Nordamerika betreibt wie der Mais C4-Fotosynthese und wächst in heißen Sommern
    besonders rasch. Eine große Pflanze streut über hunderttausend glänzend schwarze Samen aus.
  en: >-
    Like maize, this North American neophyte uses C4 photosynthesis and grows especially fast
    in hot summers. One large plant sheds more than a hundred thousand glossy black seeds.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [annual]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [green]
  flower_shape: [inconspicuous]
  flower_size: [under_5_mm]
  inflorescence: [spike, panicle]
  inflorescence_outline: [candle]
  inflorescence_size: [over_10_cm]
  flower_count: [over_20]
  stamen_count: [five]
  flower_sex: [monoecious]
  leaf_arrangement: [alternate]
  leaf_shape: [ovate, diamond]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [ridged]
  stem_hairs: [spreading]
  stem_branching: [above, unbranched]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [arable, ruderal]
  altitude: [colline]
  soil_moisture: [dry, fresh]
  soil_reaction: [neutral]
  light: [sun]
