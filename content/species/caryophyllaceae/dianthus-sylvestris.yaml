id: 237
scientific_name: Dianthus sylvestris
author: Wulfen
synonyms: []
common_names:
  de: Stein-Nelke
  de_ch: Stein-Nelke
  en: Wood Pink
levels: [L1, L2, L3]
height_cm: [10, 40]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: R
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Blüten einzeln, rein rosa, ohne Zeichnung und Bart
    en: Flowers solitary, clear pink, without markings or beard
  - organ: leaf
    de: Blätter sehr schmal, rinnig, in dichten Büscheln
    en: Leaves very narrow, channelled, in dense tufts
morphology:
  de: >-
    Aus einem dichten Büschel rinniger, nur ein bis zwei Millimeter breiter Blätter steigen dünne,
    kahle Stängel mit einer bis wenigen Blüten auf. Die rosa Kronblätter sind vorn gezähnt, ungefleckt
    und am Schlund unbehaart. Die breiten, plötzlich zugespitzten Außenkelchschuppen messen nur
    ein Viertel der Kelchröhre.
  en: >-
    Thin, hairless stems with one or a few flowers rise from a dense tuft of channelled leaves
    only one to two millimetres wide. The pink petals are toothed at the tip, unspotted and hairless
    at the throat. The broad, abruptly pointed epicalyx scales are just a quarter as long as the
    calyx tube.
facts:
  de: >-
    Sylvestris heißt hier «wild wachsend», denn den Wald meidet sie. Mit tiefer Pfahlwurzel sitzt
    sie in sonnigen Felsspalten und Felsensteppen der Alpen und des Juras. Sie duftet kaum.
  en: >-
    Sylvestris here means 'wild', for it shuns woodland. A deep taproot anchors it in sunny crevices
    and rocky steppe in the Alps and the Jura. It has hardly any scent.
traits:
  plant_group: [herb]
  growth_form: [upright, tuft]
  life_span: [perennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [pink]
  flower_shape: [salver]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [20_to_40_mm]
  inflorescence: [solitary]
  inflorescence_outline: [single]
  flower_symmetry: [radial]
  flower_count: [one, 2_to_5]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [fringed]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused, epicalyx]
  stamen_count: [seven_to_twelve]
  style_count: [two]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [opposite, basal]
  leaf_shape: [linear]
  leaf_division: [simple]
  foliage_type: [grass_like]
  leaf_margin: [entire]
  leaf_length: [2_to_5_cm, 5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [fused_pair]
  leaf_venation: [parallel]
  leaf_hairs: [hairless]
  leaf_color: [green, blue_green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [unbranched]
  stem_leafiness: [few_leaves]
  fruit_type: [capsule]
  fruit_shape: [elongated]
  fruit_appendage: [none]
  habitat: [rock, dry_grassland]
  altitude: [colline, montane, subalpine]
  soil_moisture: [dry]
  soil_reaction: [neutral, calcareous]
  light: [sun]
