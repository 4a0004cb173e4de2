id: 281
scientific_name: Euphorbia amygdaloides
author: L.
synonyms: []
common_names:
  de: Mandelblättrige Wolfsmilch
  de_ch: Mandelblättrige Wolfsmilch
  en: Wood Spurge
levels: [L2, L3]
height_cm: [30, 70]
flowering_months: [4, 6]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Der giftige Milchsaft reizt die Haut und kann die Augen schwer schädigen.
  en: The poisonous latex irritates the skin and can seriously damage the eyes.
key_features:
  - organ: leaf
    de: Derbe, wintergrüne Blätter rosettig in der Stängelmitte
    en: Tough, wintergreen leaves in a rosette halfway up the stem
  - organ: flower
    de: Hochblattpaare zu runden Schalen verwachsen
    en: Pairs of bracts fused into round saucers
morphology:
  de: >-
    Die unten verholzten, oft roten, flaumigen Stängel tragen im ersten Jahr einen Schopf dunkelgrüner,
    verkehrt eilanzettlicher Blätter. Daraus wächst im Frühling der anfangs nickende, heller beblätterte
    Blütentrieb. Seine Dolde hat fünf bis neun Strahlen. Die gelbgrünen Hochblätter sind paarweise
    verwachsen, die Nektardrüsen halbmondförmig und zweihörnig.
  en: >-
    The downy, often red stems, woody below, carry a tuft of dark green oblanceolate leaves in
    their first year. From this the paler flowering shoot, nodding at first, grows in spring.
    Its umbel has five to nine rays. The yellow-green bracts are fused in pairs, and the nectar
    glands are crescent-shaped with two horns.
facts:
  de: >-
    Weil ihre Triebe über dem Boden überwintern, ist die Art der Kalkbuchenwälder auf milde Winter
    oder Schneeschutz angewiesen. Am Stängel lassen sich zwei Jahrgänge ablesen. Amygdaloides
    bedeutet mandelähnlich und meint die Blattform.
  en: >-
    Because its shoots overwinter above ground, this plant of limestone beech woods depends on
    mild winters or snow cover. Two years' growth can be read from the stem. Amygdaloides means
    almond-like and refers to the leaf shape.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [white]
  armature: [none]
  flower_color: [green, yellow]
  flower_shape: [inconspicuous]
  flower_size: [under_5_mm]
  inflorescence: [umbel]
  inflorescence_outline: [plate]
  inflorescence_size: [over_10_cm]
  flower_count: [over_20]
  stamen_count: [one_to_three]
  flower_sex: [monoecious]
  leaf_arrangement: [alternate]
  leaf_shape: [obovate, lanceolate]
  leaf_division: [simple]
  foliage_type: [willow_like]
  leaf_margin: [entire]
  leaf_length: [2_to_5_cm, 5_to_15_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [stalked, sessile]
  leaf_venation: [pinnate]
  leaf_hairs: [soft, sparse]
  leaf_color: [green]
  leaf_underside: [green, purple]
  leaf_texture: [leathery]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [spreading]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [round]
  fruit_appendage: [none]
  habitat: [forest]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [calcareous, neutral]
  light: [shade, half_shade]
