id: 51
scientific_name: Anthemis arvensis
author: L.
synonyms: []
common_names:
  de: Acker-Hundskamille
  de_ch: Acker-Hundskamille
  en: Corn Chamomile
levels: [SILVER]
height_cm: [15, 50]
flowering_months: [5, 10]
red_list:
  ch: VU
  de: V
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Köpfchenboden markig, mit lanzettlichen, spitzen Spreublättern
    en: Receptacle solid, with lanceolate, pointed scales
  - organ: leaf
    de: Blätter weich behaart, doppelt fiederteilig, kaum duftend
    en: Leaves softly hairy, twice pinnately cut, scarcely scented
morphology:
  de: >-
    Die vom Grund an verzweigte, oft ausgebreitete Pflanze ist graugrün flaumig. Ihre doppelt
    fiederteiligen Blätter enden in kurzen, flachen, stachelspitzigen Zipfeln. Die 2–3 cm breiten
    Köpfchen stehen einzeln auf langen Stielen. Zwischen den gelben Röhrenblüten sitzen spitze
    Spreublätter auf einem kegelförmigen, markigen Boden; die weißen Zungen bleiben lange waagrecht.
  en: >-
    Branched from the base and often sprawling, the plant is downy and grey-green. Its twice-cut
    leaves end in short, flat, bristle-tipped lobes. Heads 2–3 cm wide stand singly on long stalks.
    Pointed scales sit between the yellow florets on a conical, solid receptacle, and the white
    rays long stay horizontal.
facts:
  de: >-
    Die Vorsilbe «Hunds-» kennzeichnet in Pflanzennamen das Unechte. Die alte Getreidebegleiterin
    zeigt versauerte Böden an. Reibt man die Röhrenblüten weg, bleiben die Spreublätter stehen,
    die allen ähnlichen Acker-Kamillen anderer Gattungen fehlen.
  en: >-
    German calls it a dog's chamomile, meaning a false one. This old companion of cereals indicates
    acidified soil. Rub the disc florets away and the scales remain, a feature that the similar
    mayweeds of other genera lack.
traits:
  plant_group: [herb]
  growth_form: [upright, ascending]
  life_span: [annual]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [composite_head]
  flower_size: [20_to_40_mm]
  inflorescence: [solitary, corymb]
  inflorescence_outline: [single, spray]
  inflorescence_size: [3_to_10_cm]
  flower_count: [2_to_5, 6_to_20]
  flower_orientation: [upright]
  flower_sex: [bisexual]
  head_florets: [rays_and_disc]
  ray_count: [9_to_20]
  involucre_rows: [overlapping]
  involucre_tips: [papery]
  involucre_hairs: [hairy]
  receptacle_scales: [present]
  leaf_arrangement: [alternate]
  leaf_shape: [elliptic]
  leaf_division: [multiply_divided]
  foliage_type: [feathery]
  leaf_margin: [entire]
  leaf_length: [2_to_5_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [pinnate]
  leaf_hairs: [soft]
  leaf_color: [green, gray]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [appressed]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [achene]
  fruit_shape: [elongated]
  fruit_appendage: [none]
  pappus: [none]
  habitat: [arable, ruderal]
  altitude: [colline, montane]
  soil_moisture: [dry, fresh]
  soil_reaction: [acidic, neutral]
  light: [sun]
