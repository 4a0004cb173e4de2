id: 270
scientific_name: Erigeron alpinus
author: L.
synonyms: []
common_names:
  de: Alpen-Berufkraut
  de_ch: Alpen-Berufkraut
  en: Alpine Fleabane
levels: [L3]
height_cm: [5, 30]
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
    de: Sehr schmale rosa Zungen, innen ein Ring Fadenblüten
    en: Very narrow pink rays with thread-like florets inside
  - organ: leaf
    de: Blätter beidseits abstehend behaart, ganzrandig
    en: Leaves spreading-hairy on both sides, entire
morphology:
  de: >-
    Der oft rötliche, abstehend behaarte Stängel trägt einen bis fünf Köpfe von 1,5–2,5 cm Breite.
    Die schmal spateligen Blätter sind auch auf den Flächen behaart. Zwischen den mehrreihigen,
    sehr schmalen, rosa bis purpurnen Zungen und der gelblichen Scheibe steht ein Ring zungenloser
    Fadenblüten. Die Hülle ist kurzhaarig, nicht wollig.
  en: >-
    The often reddish stem with spreading hairs carries one to five heads 1.5–2.5 cm wide. The
    narrowly spoon-shaped leaves are hairy on their surfaces too. Between several rows of very
    narrow pink to purple rays and the yellowish disc stands a ring of rayless, thread-like florets.
    The involucre is short-haired, not woolly.
facts:
  de: >-
    Es wächst zerstreut in sonnigen, mageren Gebirgsrasen. Der deutsche Name hat nichts mit dem
    Beruf zu tun: Berufkräuter sollten Kinder vor dem «Berufen», dem Verhexen durch Worte, schützen.
  en: >-
    It is scattered through sunny, unfertilised mountain turf. The German name Berufkraut recalls
    an old belief that such plants shielded children from being 'called', that is, bewitched by
    words.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [pink, purple]
  flower_shape: [composite_head]
  flower_shade: [pale]
  flower_size: [10_to_20_mm, 20_to_40_mm]
  inflorescence: [solitary, corymb]
  inflorescence_outline: [single]
  inflorescence_size: [3_to_10_cm]
  flower_count: [one, 2_to_5]
  flower_orientation: [upright]
  flower_sex: [bisexual]
  head_florets: [rays_and_disc]
  ray_count: [over_20]
  involucre_rows: [overlapping]
  involucre_tips: [plain]
  involucre_hairs: [hairy]
  receptacle_scales: [absent]
  leaf_arrangement: [basal, alternate]
  leaf_shape: [lanceolate, obovate]
  leaf_division: [simple]
  foliage_type: [willow_like]
  leaf_margin: [entire]
  leaf_length: [2_to_5_cm, 5_to_15_cm]
  leaf_tip: [pointed, rounded]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [midrib_only]
  leaf_hairs: [soft]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [spreading]
  stem_branching: [unbranched, above]
  stem_leafiness: [few_leaves]
  fruit_type: [achene]
  fruit_shape: [flat]
  fruit_appendage: [hair_tuft]
  pappus: [simple_hairs]
  habitat: [alpine_grassland]
  altitude: [subalpine, alpine]
  soil_moisture: [dry, fresh]
  soil_reaction: [neutral, acidic]
  light: [sun]
