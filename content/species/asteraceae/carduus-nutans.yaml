id: 134
scientific_name: Carduus nutans
author: L.
synonyms: []
common_names:
  de: Nickende Distel
  de_ch: Nickende Distel
  en: Musk Thistle
levels: [SILVER]
height_cm: [30, 100]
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
    de: Köpfe 3–7 cm breit, einzeln, nickend
    en: Heads 3–7 cm wide, solitary, nodding
  - organ: flower
    de: Hüllblätter breit, eingeschnürt, mit zurückgebogener Stachelspitze
    en: Bracts broad, constricted, with a recurved spine
morphology:
  de: >-
    Stängel und tief fiederspaltige, krause Blätter sind mit kräftigen, bis 6 mm langen Stacheln
    bewehrt. Die Stängelflügel enden ein Stück unter den großen, fast kugeligen, leuchtend purpurnen
    Köpfen, die einzeln überhängen. Die oft rötlichen Hüllblätter sind über dem eiförmigen Grund
    eingeschnürt und laufen in einen abgeknickten Stachel aus.
  en: >-
    The stem and deeply lobed, crisped leaves are armed with stout spines up to 6 mm long. The
    stem wings stop some way below the large, almost globular, bright purple heads, which droop
    singly. The often reddish bracts are constricted above an ovate base and run out into a bent-back
    spine.
facts:
  de: >-
    Auf trockenen Schafweiden profitiert sie davon, dass das Vieh ihre Konkurrenz frisst. Die
    süßlich nach Moschus duftenden Köpfe locken Hummeln und Falter an, später holen Distelfinken
    die Früchte. Nutans bedeutet nickend.
  en: >-
    On dry sheep pasture it benefits from the flock eating its competitors. The heads, sweetly
    scented of musk, draw bumblebees and butterflies, and goldfinches later take the fruits. Nutans
    means nodding.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [biennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [spiny_leaves]
  flower_color: [purple]
  flower_shape: [composite_head]
  flower_shade: [bright]
  flower_size: [over_40_mm, 20_to_40_mm]
  inflorescence: [solitary]
  inflorescence_outline: [single]
  flower_count: [one, 2_to_5]
  flower_orientation: [nodding]
  flower_sex: [bisexual]
  head_florets: [tubular_only]
  involucre_rows: [overlapping]
  involucre_tips: [spiny, recurved]
  involucre_hairs: [woolly]
  receptacle_scales: [present]
  leaf_arrangement: [alternate]
  leaf_shape: [lanceolate]
  leaf_division: [pinnately_lobed]
  foliage_type: [thistle_like]
  leaf_margin: [spiny]
  leaf_length: [5_to_15_cm, over_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [decurrent]
  leaf_venation: [pinnate]
  leaf_hairs: [sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [winged]
  stem_hairs: [felted]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [achene]
  fruit_shape: [elongated]
  fruit_appendage: [hair_tuft]
  pappus: [simple_hairs]
  habitat: [ruderal, dry_grassland]
  altitude: [colline, montane]
  soil_moisture: [dry]
  soil_reaction: [calcareous, neutral]
  light: [sun]
