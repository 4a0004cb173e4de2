id: 135
scientific_name: Carduus personata
author: (L.) Jacq.
synonyms: []
common_names:
  de: Kletten-Distel
  de_ch: Kletten-Distel
  en: Great Marsh Thistle
levels: [L2, L3]
height_cm: [60, 160]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: V
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Obere Blätter ungeteilt, weichstachelig, unterseits graufilzig
    en: Upper leaves undivided, softly spiny, grey-felted beneath
  - organ: flower
    de: Purpurne Köpfe geknäuelt, Hüllblätter lang und auswärts gebogen
    en: Purple heads clustered, bracts long and curved outwards
morphology:
  de: >-
    Der Stängel dieser Hochstaude ist nur schmal geflügelt. Während die unteren Blätter leierförmig
    fiederteilig sind, bleiben die oberen ungeteilt, eiförmig bis lanzettlich und am Rand weich
    bestachelt; unterseits tragen sie grauen Filz. Die etwa 2 cm breiten Köpfe sitzen zu mehreren
    geknäuelt und haben pfriemliche, bogig abstehende Hüllblätter.
  en: >-
    The stem of this tall perennial is only narrowly winged. While the lower leaves are lyre-shaped
    and deeply lobed, the upper remain undivided, ovate to lanceolate and softly spiny at the
    edge, with grey felt beneath. Heads about 2 cm wide sit in tight clusters and have awl-shaped,
    outward-curving bracts.
facts:
  de: >-
    Sie säumt Bergbäche und Grauerlenwälder und wird mit den Flüssen ins Vorland getragen. Linné
    hielt sie wegen der Köpfe für eine Klette; personata ist ein alter lateinischer Name der Klette.
  en: >-
    It lines mountain streams and grey alder woods, and rivers carry it into the foothills. Linnaeus
    took it for a burdock on account of its heads; personata is an old Latin name for that plant.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [spiny_leaves]
  flower_color: [purple]
  flower_shape: [composite_head]
  flower_shade: [bright]
  flower_size: [10_to_20_mm, 20_to_40_mm]
  inflorescence: [head]
  inflorescence_outline: [bunch, ball]
  inflorescence_size: [3_to_10_cm]
  flower_count: [6_to_20, over_20]
  flower_orientation: [upright]
  flower_sex: [bisexual]
  head_florets: [tubular_only]
  involucre_rows: [overlapping]
  involucre_tips: [spiny, recurved]
  involucre_hairs: [hairless]
  receptacle_scales: [present]
  leaf_arrangement: [alternate]
  leaf_shape: [ovate, lanceolate]
  leaf_division: [simple, pinnately_lobed]
  foliage_type: [thistle_like]
  leaf_margin: [spiny]
  leaf_length: [5_to_15_cm, over_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [decurrent]
  leaf_venation: [pinnate]
  leaf_hairs: [sparse]
  leaf_color: [green]
  leaf_underside: [white_hairy]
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
  habitat: [tall_herbs, water]
  altitude: [montane, subalpine]
  soil_moisture: [damp]
  soil_reaction: [neutral, calcareous]
  light: [half_shade, sun]
