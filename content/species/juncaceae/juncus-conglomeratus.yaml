id: 385
scientific_name: Juncus conglomeratus
author: L.
synonyms: []
common_names:
  de: Knäuel-Binse
  de_ch: Knäuel-Binse
  en: Compact Rush
levels: [SILVER]
height_cm: [30, 100]
flowering_months: [5, 7]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: stem
    de: Stängel matt, unter dem Blütenstand deutlich gerippt
    en: Stem dull, clearly ridged below the inflorescence
  - organ: flower
    de: Scheinbar seitliches, dichtes Knäuel, Hüllblattscheide aufgeblasen
    en: Dense, seemingly lateral ball, bract base inflated
morphology:
  de: >-
    Dichte Horste aus blattlos wirkenden, graugrünen Stängeln mit etwa 15–25 feinen Längsrippen
    und zusammenhängendem Mark. Am Grund sitzen matte, braune Scheiden. Die rotbraunen Blüten
    sind meist zu einer Kugel geballt. Das Hüllblatt darüber ist unten erweitert und knickt später
    oft ab; der Griffelrest steht auf einem Höcker.
  en: >-
    Dense tufts of seemingly leafless, grey-green stems with about 15–25 fine ridges and continuous
    pith. Dull brown sheaths surround the base. The red-brown flowers are usually packed into
    a ball. The bract above is widened at its base and often bends back later; the style remnant
    sits on a small hump.
facts:
  de: >-
    Sie zeigt wechselfeuchte, saure und eher magere Böden an, etwa in Pfeifengraswiesen. Da auch
    die Flatter-Binse geknäuelt blühen kann, entscheidet der Fingernagel, der über die Rippen
    rattert.
  en: >-
    It indicates seasonally wet, acid and rather poor soil, as in Purple Moor-grass meadows. Since
    Soft-rush can also have compact heads, let your fingernail decide: it rattles over the ridges.
traits:
  plant_group: [rush]
  growth_form: [tuft]
  graminoid_habit: [rush_like]
  life_span: [perennial]
  runners: [none]
  flower_color: [brown]
  inflorescence_outline: [ball]
  graminoid_inflorescence_posture: [upright]
  glume_color: [brown]
  rush_inflorescence: [lateral]
  leaf_arrangement: [basal]
  leaf_shape: [scale, linear]
  leaf_hairs: [hairless]
  leaf_color: [green, blue_green]
  blade_form: [reduced, round]
  blade_width: [2_to_5_mm]
  stem_section: [round, ridged]
  fruit_type: [capsule]
  habitat: [wetland, forest_edge]
  altitude: [colline, montane]
  soil_moisture: [damp, wet]
  soil_reaction: [acidic]
  light: [sun]
