id: 166
scientific_name: Carlina acaulis
author: L.
synonyms: []
common_names:
  de: Silberdistel
  de_ch: Silberdistel
  en: Stemless Carline Thistle
levels: [L3]
height_cm: [3, 40]
flowering_months: [7, 9]
red_list:
  ch: LC
  de: V
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Die Wurzel enthält giftiges Carlinaoxid.
  en: The root contains poisonous carlina oxide.
key_features:
  - organ: flower
    de: Kopf 5–12 cm, mit silberweißen, strahlenden Hüllblättern
    en: Head 5–12 cm, with radiating silvery-white bracts
  - organ: leaf
    de: Rosette aus tief fiederteiligen, stechenden Blättern
    en: Rosette of deeply pinnate, sharply spiny leaves
morphology:
  de: >-
    Inmitten einer Rosette bis zum Mittelnerv geteilter, stechender Blätter sitzt meist ein einziger,
    sehr großer Kopf, entweder direkt am Boden oder auf einem rötlichen Stängel. Was wie Zungenblüten
    aussieht, sind die trockenen, silbrig glänzenden inneren Hüllblätter. Die Scheibe besteht
    nur aus weißlichen bis bräunlich rosa Röhrenblüten.
  en: >-
    Amid a rosette of prickly leaves cut to the midrib sits usually one very large head, either
    directly on the ground or on a reddish stem. What look like rays are the dry, silvery inner
    bracts. The disc consists solely of whitish to brownish-pink tubular florets.
facts:
  de: >-
    Die toten Hüllblätter krümmen sich bei feuchter Luft nach innen, daher der Volksname Wetterdistel;
    in Floren heißt sie auch Große Eberwurz. Trotz des Artnamens acaulis, stängellos, haben viele
    Pflanzen einen deutlichen Stängel. Sie lebt von extensiver Beweidung und ist in Deutschland
    geschützt.
  en: >-
    The dead bracts curl inwards in humid air, so country people called it the weather thistle.
    Despite the epithet acaulis, stemless, many plants have a distinct stem. It depends on light
    grazing and is protected in Germany.
traits:
  plant_group: [herb]
  growth_form: [rosette, upright]
  life_span: [perennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [white]
  armature: [spiny_leaves]
  flower_color: [white]
  flower_shape: [composite_head]
  flower_size: [over_40_mm]
  inflorescence: [solitary]
  inflorescence_outline: [single]
  flower_count: [one]
  flower_orientation: [upright]
  flower_sex: [bisexual]
  head_florets: [tubular_only]
  involucre_rows: [overlapping]
  involucre_tips: [spiny, papery]
  involucre_hairs: [hairless]
  receptacle_scales: [present]
  leaf_arrangement: [basal, alternate]
  leaf_shape: [elliptic, lanceolate]
  leaf_division: [pinnately_lobed]
  foliage_type: [thistle_like]
  leaf_margin: [spiny]
  leaf_length: [5_to_15_cm, over_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless, sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [leathery]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [unbranched]
  stem_leafiness: [few_leaves]
  fruit_type: [achene]
  fruit_shape: [elongated]
  fruit_appendage: [hair_tuft]
  pappus: [feathery]
  habitat: [dry_grassland, alpine_grassland]
  altitude: [montane, subalpine]
  soil_moisture: [dry]
  soil_reaction: [calcareous, neutral]
  light: [sun]
