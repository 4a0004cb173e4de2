id: 738
scientific_name: Teucrium montanum
author: L.
synonyms: []
common_names:
  de: Berg-Gamander
  de_ch: Berg-Gamander
  en: Mountain Germander
levels: [L3]
height_cm: [5, 20]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: V
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Enthält leberschädigende Diterpene.
  en: Contains diterpenes that harm the liver.
key_features:
  - organ: flower
    de: Blüten cremegelb, ohne Oberlippe, in flachen Köpfen
    en: Flowers creamy yellow, without upper lip, in flattened heads
  - organ: leaf
    de: Blätter schmal, ganzrandig, umgerollt, unterseits weißfilzig
    en: Leaves narrow, entire, rolled, white-felted beneath
morphology:
  de: >-
    Die am Grund verholzten, graufilzigen Triebe liegen dem Boden als Teppich an. Ihre immergrünen,
    lineal-lanzettlichen Blätter sind ledrig, höchstens 2 cm lang und erinnern an Rosmarin. An
    den aufgebogenen Enden drängen sich blasse Blüten, deren Krone scheinbar nur aus einer fünflappigen
    Unterlippe besteht.
  en: >-
    The grey-felted shoots, woody at the base, lie on the ground as a mat. Their evergreen, linear-lanceolate
    leaves are leathery, at most 2 cm long and reminiscent of rosemary. Pale flowers crowd at
    the upturned tips, each corolla seeming to consist of nothing but a five-lobed lower lip.
facts:
  de: >-
    Rollblätter, Haarfilz und eine tiefe Pfahlwurzel sparen und beschaffen Wasser auf flachgründigem
    Kalkfels. Trotz seines Namens wächst er auch im Tiefland, sofern der Standort heiß, offen
    und mager ist.
  en: >-
    Rolled leaves, felt and a deep taproot save and supply water on thin soil over limestone.
    Despite its name it also grows in the lowlands, provided the site is hot, open and infertile.
traits:
  plant_group: [herb]
  growth_form: [creeping, ascending]
  life_span: [perennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [aromatic]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow, white]
  flower_shape: [two_lipped]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [head]
  inflorescence_outline: [ball]
  inflorescence_size: [under_3_cm]
  flower_symmetry: [bilateral]
  flower_count: [6_to_20]
  flower_orientation: [sideways]
  petal_fusion: [fused]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused]
  stamen_count: [four]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  upper_lip: [absent]
  leaf_arrangement: [opposite]
  leaf_shape: [linear, lanceolate]
  leaf_division: [simple]
  foliage_type: [tiny]
  leaf_margin: [entire, rolled]
  leaf_length: [under_2_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [midrib_only]
  leaf_hairs: [felted]
  leaf_color: [green]
  leaf_underside: [white_hairy]
  leaf_texture: [leathery]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [felted]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [four_nutlets]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [dry_grassland, rock, scree]
  altitude: [colline, montane, subalpine]
  soil_moisture: [dry]
  soil_reaction: [calcareous]
  light: [sun]
