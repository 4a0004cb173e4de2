id: 491
scientific_name: Odontites vulgaris
author: Moench
synonyms: [Odontites vernus subsp. serotinus, Odontites serotinus]
common_names:
  de: Roter Zahntrost
  de_ch: Später Roter Zahntrost
  en: Red Bartsia
levels: [SILVER]
height_cm: [15, 45]
flowering_months: [7, 10]
red_list:
  ch: VU
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Blüten trüb rosa, flaumig, in einseitswendigen Trauben
    en: Flowers dull pink, downy, in one-sided racemes
  - organ: habit
    de: Sparrig verzweigt, oft rotbraun überlaufen
    en: Widely branched, often flushed red-brown
morphology:
  de: >-
    Vom kurz behaarten Stängel gehen zahlreiche Äste in weitem Winkel ab. Die gegenständigen,
    sitzenden Blätter sind schmal lanzettlich und tragen wenige entfernte Zähne. Die 8–10 mm langen
    Blüten sind meist länger als ihre Tragblätter; unter der helmförmigen Oberlippe schauen die
    Staubbeutel etwas hervor.
  en: >-
    Numerous branches leave the shortly hairy stem at a wide angle. The opposite, sessile leaves
    are narrowly lanceolate, with a few distant teeth. The flowers, 8–10 mm long, usually exceed
    their bracts, and the anthers peep out slightly from under the hooded upper lip.
facts:
  de: >-
    Der spät blühende Halbschmarotzer wächst auf betretenen, lehmigen Weiden und Feldwegen und
    erträgt etwas Salz. Die Zahntrost-Sägehornbiene sammelt Pollen ausschließlich an dieser Gattung.
    Im Namen steckt griechisch odous, Zahn.
  en: >-
    This late-flowering hemiparasite grows on trodden, loamy pastures and field tracks and tolerates
    some salt. The bee Melitta tricincta gathers pollen from this genus alone. The name contains
    Greek odous, tooth.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [annual]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [pink, red]
  flower_shape: [two_lipped]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [5_to_10_mm, 10_to_20_mm]
  inflorescence: [raceme]
  inflorescence_outline: [candle]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [over_20]
  flower_orientation: [sideways]
  petal_fusion: [fused]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused]
  stamen_count: [four]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  upper_lip: [hooded]
  leaf_arrangement: [opposite]
  leaf_shape: [lanceolate]
  leaf_division: [simple]
  foliage_type: [willow_like]
  leaf_margin: [toothed]
  leaf_length: [2_to_5_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [pinnate]
  leaf_hairs: [rough]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [square]
  stem_hairs: [appressed]
  stem_branching: [from_base, above]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [elongated]
  fruit_appendage: [none]
  habitat: [meadow, ruderal]
  altitude: [colline, montane]
  soil_moisture: [fresh, damp]
  soil_reaction: [neutral]
  light: [sun]
