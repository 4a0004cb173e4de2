id: 360
scientific_name: Hieracium villosum
author: Jacq.
synonyms: []
common_names:
  de: Zottiges Habichtskraut
  de_ch: Zottiges Habichtskraut
  en: Shaggy Hawkweed
levels: [L3]
height_cm: [10, 35]
flowering_months: [7, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: habit
    de: Ganze Pflanze lang weißzottig, ohne Drüsen
    en: Whole plant shaggy with long white hairs, glandless
  - organ: flower
    de: Große hellgelbe Köpfe, äußere Hüllblätter blattartig abstehend
    en: Large light yellow heads, outer bracts leafy and spreading
morphology:
  de: >-
    Stängel, Blätter und Hüllen sind in weiche, bis 1 cm lange weiße Haare gehüllt. Die bläulich
    grünen, fast ganzrandigen Blätter sind am Grund länglich, am Stängel eiförmig und halb umfassend.
    Die ein bis vier Köpfe werden etwa 4 cm breit. Ihre äußeren Hüllblätter sind breit und stehen
    ab, die inneren sind schmal.
  en: >-
    Stem, leaves and involucres are wrapped in soft white hairs up to 1 cm long. The bluish-green,
    almost entire leaves are oblong at the base, ovate and half clasping on the stem. The one
    to four heads reach about 4 cm across. Their outer bracts are broad and spreading, the inner
    ones narrow.
facts:
  de: >-
    Der Pelz dämpft auf sonnigen Kalkfelsbändern und in Blaugrashalden Strahlung und austrocknenden
    Wind. In einer berüchtigt schwierigen Gattung gehört es zu den wenigen Arten, die man schon
    von Weitem anspricht; villosum heißt zottig.
  en: >-
    On sunny limestone ledges and stony turf its fur softens radiation and drying wind. In a notoriously
    difficult genus it is one of the few species recognisable from a distance; villosum means
    shaggy.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [white]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [composite_head]
  flower_shade: [bright]
  flower_size: [20_to_40_mm, over_40_mm]
  inflorescence: [solitary]
  inflorescence_outline: [single]
  flower_count: [one, 2_to_5]
  flower_orientation: [upright]
  flower_sex: [bisexual]
  head_florets: [strap_only]
  involucre_rows: [overlapping]
  involucre_tips: [plain]
  involucre_hairs: [woolly, hairy]
  receptacle_scales: [absent]
  leaf_arrangement: [alternate, basal]
  leaf_shape: [lanceolate, ovate]
  leaf_division: [simple]
  foliage_type: [willow_like]
  leaf_margin: [entire, wavy]
  leaf_length: [2_to_5_cm, 5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [rounded, tapering]
  leaf_attachment: [sessile, clasping]
  leaf_venation: [pinnate]
  leaf_hairs: [soft]
  leaf_color: [blue_green]
  leaf_underside: [blue_green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [spreading]
  stem_branching: [unbranched, above]
  stem_leafiness: [leafy]
  fruit_type: [achene]
  fruit_shape: [elongated]
  fruit_appendage: [hair_tuft]
  pappus: [simple_hairs]
  habitat: [alpine_grassland, rock]
  altitude: [subalpine, alpine]
  soil_moisture: [dry, fresh]
  soil_reaction: [calcareous]
  light: [sun]
