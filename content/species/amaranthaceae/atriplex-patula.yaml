id: 86
scientific_name: Atriplex patula
author: L.
synonyms: []
common_names:
  de: Spreizende Melde
  de_ch: Gewöhnliche Melde
  en: Common Orache
levels: [SILVER]
height_cm: [30, 90]
flowering_months: [7, 10]
red_list:
  ch: LC
  de: '*'
origin:
  ch: A
  de: I
is_toxic: false
key_features:
  - organ: fruit
    de: Früchte zwischen zwei rautenförmigen Vorblättern eingeschlossen
    en: Fruits enclosed between two diamond-shaped bracteoles
  - organ: leaf
    de: Blätter lanzettlich, untere mit zwei vorwärts gerichteten Spießecken
    en: Leaves lanceolate, the lower with two forward-pointing lobes
morphology:
  de: >-
    Die unteren Äste des grün gestreiften Stängels spreizen fast waagrecht ab. Die nur jung etwas
    mehligen Blätter sind keilig verschmälert, die unteren rautenförmig lanzettlich mit je einem
    nach vorn weisenden Zahn, die oberen schmal und ganzrandig. Den weiblichen Blüten fehlt eine
    Hülle; stattdessen umschließen zwei spießeckige Vorblätter die Frucht.
  en: >-
    The lower branches of the green-striped stem spread almost horizontally. Slightly mealy only
    when young, the leaves taper at the base; the lower are narrowly diamond-shaped with a forward-pointing
    tooth on each side, the upper narrow and entire. Female flowers lack a perianth; instead two
    angular bracteoles enclose the fruit.
facts:
  de: >-
    Patula heißt «ausgebreitet». Die Art bildet zweierlei Samen: Große braune keimen rasch, kleine
    schwarze ruhen jahrelang. So streut sie auf Äckern und Schuttplätzen ihr Risiko.
  en: >-
    Patula means 'spreading'. The species makes two kinds of seed: large brown ones germinate
    quickly, while small black ones lie dormant for years. In this way it spreads its risk in
    fields and on waste ground.
traits:
  plant_group: [herb]
  growth_form: [upright, ascending]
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
  inflorescence_outline: [candle, spray]
  inflorescence_size: [over_10_cm]
  flower_count: [over_20]
  stamen_count: [five]
  flower_sex: [monoecious]
  leaf_arrangement: [alternate, opposite]
  leaf_shape: [lanceolate, diamond]
  leaf_division: [simple]
  foliage_type: [willow_like, arrow_like]
  leaf_margin: [entire, toothed]
  leaf_length: [2_to_5_cm, 5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [ridged]
  stem_hairs: [hairless]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [nut]
  fruit_shape: [flat]
  fruit_appendage: [husk]
  habitat: [arable, ruderal]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [neutral]
  light: [sun]
