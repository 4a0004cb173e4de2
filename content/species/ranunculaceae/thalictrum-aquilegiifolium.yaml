id: 740
scientific_name: Thalictrum aquilegiifolium
author: L.
synonyms: []
common_names:
  de: Akelei-Wiesenraute
  de_ch: Akeleiblättrige Wiesenraute
  en: French Meadow-rue
levels: [L2, L3]
height_cm: [40, 140]
flowering_months: [5, 7]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Lila Büschel aus keulig verdickten Staubfäden
    en: Lilac tufts of club-shaped filaments
  - organ: leaf
    de: Blätter mehrfach gefiedert, Blättchen rundlich, blaugrün
    en: Leaves repeatedly pinnate, leaflets rounded, blue-green
  - organ: fruit
    de: Gestielte, hängende, dreikantig geflügelte Nüsschen
    en: Stalked, hanging, three-winged achenes
morphology:
  de: >-
    Hohe, kahle Staude mit zwei- bis dreifach gefiederten, bläulich grünen Blättern, an deren
    Verzweigungen kleine häutige Nebenblättchen sitzen. Die Blütenhülle fällt früh ab. Auffällig
    sind allein die vielen lila, oben verdickten Staubfäden, die der dichten Schirmrispe ein flaumiges
    Aussehen geben. Die geflügelten Nüsschen hängen an dünnen Stielen.
  en: >-
    A tall, hairless perennial with twice or thrice pinnate, bluish-green leaves bearing small
    membranous stipels where they fork. The perianth falls early. All the show comes from many
    lilac filaments, thickened at the top, which make the dense, flat-topped panicle look fluffy.
    The winged achenes dangle on thin stalks.
facts:
  de: >-
    Während die meisten Wiesenrauten auf den Wind setzen, lockt diese mit farbigen Staubfäden
    Pollen sammelnde Insekten an. Entlang der Flüsse steigt sie aus den Bergen in die Auenwälder
    hinab.
  en: >-
    While most meadow-rues rely on the wind, this one attracts pollen-gathering insects with coloured
    filaments. It follows rivers down from the mountains into the floodplain woods of the foreland.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [purple, pink]
  flower_shape: [inconspicuous]
  flower_size: [10_to_20_mm]
  inflorescence: [panicle, corymb]
  inflorescence_outline: [spray, plate]
  inflorescence_size: [over_10_cm]
  flower_count: [over_20]
  stamen_count: [many]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [round, obovate]
  leaf_division: [multiply_divided]
  foliage_type: [celery_like]
  leaf_margin: [crenate]
  leaf_length: [over_15_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering, rounded]
  leaf_attachment: [stalked]
  leaf_venation: [palmate]
  leaf_hairs: [hairless]
  leaf_color: [blue_green, green]
  leaf_underside: [blue_green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [small]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [achene_cluster]
  fruit_shape: [three_sided]
  fruit_appendage: [wing]
  habitat: [tall_herbs, forest]
  altitude: [colline, montane, subalpine]
  soil_moisture: [damp]
  soil_reaction: [calcareous, neutral]
  light: [half_shade]
