id: 377
scientific_name: Iris pseudacorus
author: L.
synonyms: []
common_names:
  de: Wasser-Schwertlilie
  de_ch: Gelbe Schwertlilie
  en: Yellow Iris
levels: [L2, L3, BRONZE, SILVER]
height_cm: [50, 120]
flowering_months: [5, 7]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Rhizom und Blätter enthalten Scharfstoffe, die Haut, Magen und Darm stark reizen.
  en: The rhizome and leaves contain acrid substances that strongly irritate the skin and gut.
key_features:
  - organ: flower
    de: Große gelbe Blüten mit bartlosen Hängeblättern
    en: Large yellow flowers with beardless falls
  - organ: leaf
    de: Schwertförmige, 1–3 cm breite Blätter mit Mittelrippe
    en: Sword-shaped leaves 1–3 cm wide with a midrib
morphology:
  de: >-
    Kräftige Sumpfpflanze mit dickem Rhizom und fächerartig reitenden Blättern. Der etwas zusammengedrückte
    Stängel trägt mehrere nacheinander aufgehende Blüten. Die drei breiten äußeren Perigonblätter
    hängen herab und sind bräunlich geadert; die inneren sind schmal und kürzer als die kronblattartigen
    Griffeläste. Die große Kapsel enthält scheibenförmige Samen.
  en: >-
    A robust marsh plant with a thick rhizome and fans of overlapping leaves. The slightly compressed
    stem bears several flowers that open in turn. The three broad outer tepals hang down and are
    veined brownish; the inner ones are narrow and shorter than the petal-like style branches.
    The large capsule contains disc-shaped seeds.
facts:
  de: >-
    Die Samen liegen wie Münzen gestapelt und können monatelang schwimmen. Für Hummeln wirkt jede
    Blüte wie drei getrennte Lippenblumen. Pseudacorus, falscher Kalmus, verweist auf die ähnlichen,
    aber geruchlosen Blätter.
  en: >-
    The seeds are stacked like coins and can float for months. To a bumblebee each flower works
    as three separate lipped blossoms. Pseudacorus, false Sweet-flag, points to the similar but
    unscented leaves.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [irregular]
  flower_shade: [bright]
  petal_count: [six]
  flower_size: [over_40_mm]
  inflorescence: [cyme]
  inflorescence_outline: [single]
  inflorescence_size: [over_10_cm]
  flower_symmetry: [radial]
  flower_count: [2_to_5, 6_to_20]
  flower_orientation: [upright]
  petal_fusion: [fused]
  flower_markings: [veined]
  spur: [none]
  calyx: [absent]
  stamen_count: [one_to_three]
  style_count: [three]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  leaf_arrangement: [basal, alternate]
  leaf_shape: [linear]
  leaf_division: [simple]
  foliage_type: [grass_like]
  leaf_margin: [entire]
  leaf_length: [over_15_cm]
  leaf_tip: [long_pointed]
  leaf_base: [tapering]
  leaf_attachment: [sheathing]
  leaf_venation: [parallel]
  leaf_hairs: [hairless]
  leaf_color: [green, blue_green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round, flattened]
  stem_hairs: [hairless]
  stem_branching: [above]
  stem_leafiness: [few_leaves]
  fruit_type: [capsule]
  fruit_shape: [elongated, three_sided]
  fruit_appendage: [none]
  habitat: [water, wetland]
  altitude: [colline, montane]
  soil_moisture: [wet]
  soil_reaction: [neutral]
  light: [sun, half_shade]
