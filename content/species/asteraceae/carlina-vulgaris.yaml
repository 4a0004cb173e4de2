id: 167
scientific_name: Carlina vulgaris
author: L.
synonyms: []
common_names:
  de: Golddistel
  de_ch: Gewöhnliche Golddistel
  en: Carline Thistle
levels: [SILVER]
height_cm: [15, 60]
flowering_months: [7, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Mehrere Köpfe mit strohgelben, strahlenden Hüllblättern
    en: Several heads with radiating straw-yellow bracts
  - organ: leaf
    de: Blätter lanzettlich, stachelig gezähnt, nicht herablaufend
    en: Leaves lanceolate, spiny-toothed, not running down the stem
morphology:
  de: >-
    Der steife, spinnwebige und oft rot überlaufene Stängel verzweigt sich oben doldentraubig.
    Die lanzettlichen Blätter sitzen halb umfassend, sind buchtig stachelig gezähnt und unterseits
    meist filzig. Die 2–4 cm breiten Köpfe wirken schon zur Blütezeit vertrocknet: Strohgelbe,
    glänzende Hüllblätter umgeben eine Scheibe aus gelblichen, an der Spitze purpurnen Röhrenblüten.
  en: >-
    The stiff, cobwebby, often red-flushed stem branches into a corymb. The lanceolate leaves
    half clasp it, have wavy, spiny-toothed edges and are usually felted beneath. Heads 2–4 cm
    wide look dried out even in flower: shiny straw-yellow bracts surround a disc of yellowish,
    purple-tipped tubular florets.
facts:
  de: >-
    Die auch Kleine Eberwurz genannte Art blüht nur einmal und stirbt dann ab. Ihre Gerippe bleiben
    auf Kalkmagerrasen bis ins nächste Jahr stehen und öffnen und schließen die Köpfe weiterhin
    mit der Luftfeuchte.
  en: >-
    It flowers only once and then dies. Its skeletons stay standing on limestone grassland into
    the following year, and their heads go on opening and closing with the humidity of the air.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [biennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  armature: [spiny_leaves]
  flower_color: [yellow, brown]
  flower_shape: [composite_head]
  flower_shade: [pale]
  flower_size: [20_to_40_mm]
  inflorescence: [corymb]
  inflorescence_outline: [spray]
  inflorescence_size: [3_to_10_cm]
  flower_count: [2_to_5, one]
  flower_orientation: [upright]
  flower_sex: [bisexual]
  head_florets: [tubular_only]
  involucre_rows: [overlapping]
  involucre_tips: [spiny, papery]
  involucre_hairs: [woolly]
  receptacle_scales: [present]
  leaf_arrangement: [alternate]
  leaf_shape: [lanceolate]
  leaf_division: [simple, pinnately_lobed]
  foliage_type: [thistle_like]
  leaf_margin: [spiny]
  leaf_length: [2_to_5_cm, 5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [rounded, tapering]
  leaf_attachment: [sessile, clasping]
  leaf_venation: [pinnate]
  leaf_hairs: [sparse]
  leaf_color: [green]
  leaf_underside: [white_hairy]
  leaf_texture: [leathery]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [felted]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [achene]
  fruit_shape: [elongated]
  fruit_appendage: [hair_tuft]
  pappus: [feathery]
  habitat: [dry_grassland]
  altitude: [colline, montane]
  soil_moisture: [dry]
  soil_reaction: [calcareous, neutral]
  light: [sun]
