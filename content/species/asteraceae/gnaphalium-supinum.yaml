id: 340
scientific_name: Gnaphalium supinum
author: L.
synonyms: [Omalotheca supina]
common_names:
  de: Zwerg-Ruhrkraut
  de_ch: Niedriges Ruhrkraut
  en: Dwarf Cudweed
levels: [L3]
height_cm: [2, 10]
flowering_months: [7, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: habit
    de: Graufilzige Zwergrasen in Schneetälchen
    en: Grey-felted dwarf mats in snowbeds
  - organ: flower
    de: Zwei bis sechs bräunliche Köpfchen, Hülle später sternförmig
    en: Two to six brownish heads, involucre later star-shaped
morphology:
  de: >-
    Kurze, kriechende Triebe bilden kleine Rasen aus linealischen, beidseits wollig filzigen Blättern
    von höchstens 2,5 cm Länge. Die fadendünnen Stängel tragen wenige, etwa 5 mm lange Köpfchen
    in einer kurzen, anfangs gedrängten Ähre. Die Hüllblätter sind braun häutig berandet und spreizen
    zur Fruchtzeit sternförmig auseinander.
  en: >-
    Short creeping shoots form small mats of linear leaves, woolly on both sides and at most 2.5
    cm long. The thread-thin stems carry a few heads about 5 mm long in a short, at first crowded
    spike. The bracts have brown, membranous margins and spread into a star in fruit.
facts:
  de: >-
    Mit der Kraut-Weide kennzeichnet es saure Schneetälchen, in denen nur zwei bis drei Monate
    im Jahr zum Wachsen bleiben. Supinum bedeutet rücklings liegend und passt zum niedergedrückten
    Wuchs.
  en: >-
    With Dwarf Willow it characterises acid snowbeds, where only two or three months a year are
    left for growth. Supinum means lying on its back, which suits the flattened habit.
traits:
  plant_group: [herb]
  growth_form: [creeping, ascending]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [above_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [brown]
  flower_shape: [composite_head]
  flower_size: [5_to_10_mm, under_5_mm]
  inflorescence: [spike, head]
  inflorescence_outline: [candle]
  inflorescence_size: [under_3_cm]
  flower_count: [2_to_5]
  flower_orientation: [upright]
  flower_sex: [bisexual]
  head_florets: [tubular_only]
  involucre_rows: [overlapping]
  involucre_tips: [papery, dark]
  involucre_hairs: [woolly]
  receptacle_scales: [absent]
  leaf_arrangement: [alternate, basal]
  leaf_shape: [linear]
  leaf_division: [simple]
  foliage_type: [tiny]
  leaf_margin: [entire]
  leaf_length: [under_2_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [midrib_only]
  leaf_hairs: [felted]
  leaf_color: [gray]
  leaf_underside: [white_hairy]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [felted]
  stem_branching: [unbranched]
  stem_leafiness: [leafy]
  fruit_type: [achene]
  fruit_shape: [elongated]
  fruit_appendage: [hair_tuft]
  pappus: [simple_hairs]
  habitat: [snowbed]
  altitude: [alpine]
  soil_moisture: [damp]
  soil_reaction: [acidic]
  light: [sun]
