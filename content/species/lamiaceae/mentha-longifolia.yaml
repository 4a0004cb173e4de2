id: 470
scientific_name: Mentha longifolia
author: (L.) Huds.
synonyms: [Mentha sylvestris]
common_names:
  de: Ross-Minze
  de_ch: Ross-Minze
  en: Horse Mint
levels: [SILVER]
height_cm: [50, 100]
flowering_months: [7, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Schwach giftig durch das ätherische Öl der Blätter.
  en: The essential oil of the leaves makes it mildly poisonous.
key_features:
  - organ: leaf
    de: Blätter sitzend, länglich lanzettlich, unterseits grauweiß filzig
    en: Leaves sessile, oblong-lanceolate, greyish-white felted beneath
  - organ: flower
    de: Blüten blasslila, in schlanken, spitzen Scheinähren
    en: Flowers pale lilac, in slender, pointed spikes
morphology:
  de: >-
    Die hohe, graugrüne Staude bildet mit unterirdischen Ausläufern dichte Bestände. Ihre ungestielten,
    scharf gesägten Blätter werden 5–10 cm lang und riechen etwas muffig nach Menthol. Der weichfilzige
    Stängel verzweigt sich oben in mehrere blattlose Ähren aus sehr kleinen, vierzipfligen Blüten
    mit herausragenden Staubblättern.
  en: >-
    This tall, grey-green perennial forms dense stands by underground runners. Its unstalked,
    sharply serrate leaves are 5–10 cm long and have a rather musty menthol smell. The softly
    felted stem branches above into several leafless spikes of very small, four-lobed flowers
    with protruding stamens.
facts:
  de: >-
    Sie zeigt Nässe und Nährstoffe an und breitet sich auf quelligen Bergweiden aus, weil das
    Vieh sie stehen lässt. Die Vorsilbe Ross kennzeichnet in Pflanzennamen die gröbere, wilde
    Verwandte einer Gartenpflanze.
  en: >-
    It indicates wet, fertile ground and spreads in flushed mountain pastures because cattle leave
    it alone. In plant names, horse marks the coarser wild relative of a garden plant.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [below_ground]
  scent: [aromatic]
  milky_sap: [none]
  armature: [none]
  flower_color: [purple, pink]
  flower_shape: [funnel]
  flower_shade: [pale]
  petal_count: [four]
  flower_size: [under_5_mm]
  inflorescence: [spike, whorls]
  inflorescence_outline: [candle]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [over_20]
  flower_orientation: [sideways]
  petal_fusion: [fused]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused]
  stamen_count: [four]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [opposite]
  leaf_shape: [lanceolate]
  leaf_division: [simple]
  foliage_type: [willow_like, nettle_like]
  leaf_margin: [serrate]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [rounded]
  leaf_attachment: [sessile]
  leaf_venation: [pinnate]
  leaf_hairs: [soft, felted]
  leaf_color: [gray, green]
  leaf_underside: [white_hairy]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [square]
  stem_hairs: [felted]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [four_nutlets]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [water, wetland]
  altitude: [colline, montane]
  soil_moisture: [damp, wet]
  soil_reaction: [neutral, calcareous]
  light: [sun]
