id: 782
scientific_name: Verbascum nigrum
author: L.
synonyms: []
common_names:
  de: Schwarze Königskerze
  de_ch: Dunkle Königskerze
  en: Dark Mullein
levels: [BRONZE, SILVER]
height_cm: [50, 120]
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
    de: Blüten gelb, alle Staubfäden purpurviolett wollig
    en: Flowers yellow, all filaments with purple wool
  - organ: leaf
    de: Untere Blätter lang gestielt, am Grund herzförmig
    en: Lower leaves long-stalked, heart-shaped at the base
morphology:
  de: >-
    Der oben kantige, häufig braunrote Stängel ist meist unverzweigt. Die gekerbten, länglich
    eiförmigen Blätter sind oberseits dunkelgrün und fast kahl, unterseits dünn graufilzig; sie
    laufen nicht herab. In der langen, schlanken Scheinähre stehen je fünf bis zehn etwa 2 cm
    breite, am Grund rot gefleckte Blüten beisammen.
  en: >-
    The stem, angular above and frequently brownish red, is usually unbranched. The crenate, oblong-ovate
    leaves are dark green and almost hairless above, thinly grey-felted beneath, and not decurrent.
    Along the long, slender spike the flowers, about 2 cm wide and red-spotted at the base, stand
    in groups of five to ten.
facts:
  de: >-
    Anders als die meisten Königskerzen lebt sie oft mehrere Jahre; sie steht an Wegrändern, Dämmen
    und auf Schlägen. Die violette Wolle hebt die orangen Staubbeutel für Pollensammler hervor.
    Schwarz meint das dunkle Laub.
  en: >-
    Unlike most mulleins it often lives for several years, standing on verges, embankments and
    cleared woodland. The purple wool sets off the orange anthers for pollen collectors. Nigrum,
    black, refers to the dark foliage.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial, biennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [star]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [10_to_20_mm, 20_to_40_mm]
  inflorescence: [spike, raceme]
  inflorescence_outline: [candle]
  inflorescence_size: [over_10_cm]
  flower_symmetry: [radial]
  flower_count: [over_20]
  flower_orientation: [sideways]
  petal_fusion: [fused]
  petal_tip: [rounded]
  flower_markings: [contrasting_center]
  spur: [none]
  calyx: [fused]
  stamen_count: [five]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate, basal]
  leaf_shape: [ovate, heart]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [crenate]
  leaf_length: [over_15_cm]
  leaf_tip: [pointed]
  leaf_base: [heart]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [sparse, felted]
  leaf_color: [green]
  leaf_underside: [white_hairy, green]
  leaf_texture: [wrinkled]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [ridged]
  stem_hairs: [felted]
  stem_branching: [unbranched]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [forest_edge, ruderal]
  altitude: [colline, montane]
  soil_moisture: [fresh, dry]
  soil_reaction: [neutral]
  light: [sun]
