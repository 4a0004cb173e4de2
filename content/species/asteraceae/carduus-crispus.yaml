id: 132
scientific_name: Carduus crispus
author: L.
synonyms: []
common_names:
  de: Krause Distel
  de_ch: Krause Distel
  en: Welted Thistle
levels: [SILVER]
height_cm: [50, 180]
flowering_months: [7, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: stem
    de: Stängel bis unter die Köpfe kraus und stachelig geflügelt
    en: Stem with crisped, spiny wings right up to the heads
  - organ: leaf
    de: Auch obere Blätter fiederspaltig, weichstachelig, unterseits filzig
    en: Even upper leaves lobed, softly spiny, felted beneath
  - organ: fruit
    de: Pappushaare einfach, nicht gefiedert
    en: Pappus hairs simple, not feathery
morphology:
  de: >-
    Der hohe, brüchige Stängel ist bis zur Spitze mit krausen, weichstacheligen Flügeln besetzt.
    Die buchtig fiederspaltigen Blätter sind oberseits mattgrün, unterseits grau- bis weißfilzig.
    Je drei bis fünf aufrechte, 1,5–2,5 cm breite, purpurne Köpfe sitzen gehäuft an den Astenden.
    Ihre schmalen Hüllblätter stehen locker ab und stechen kaum.
  en: >-
    The tall, brittle stem carries crisped, weakly spiny wings to its very tip. The wavy-lobed
    leaves are dull green above and grey- to white-felted beneath. Upright purple heads 1.5–2.5
    cm wide cluster in threes to fives at the branch ends. Their narrow bracts spread loosely
    and hardly prick.
facts:
  de: >-
    Sie wächst mit Brennnesseln in nährstoffreichen Ufer- und Wegsäumen, besonders in Flusstälern.
    Für eine Distel lässt sie sich erstaunlich gut anfassen. Crispus bedeutet kraus und beschreibt
    die gewellten Stängelflügel.
  en: >-
    It grows with nettles in nutrient-rich fringes along banks and tracks, especially in river
    valleys. For a thistle it is surprisingly easy to handle. Crispus means curled and describes
    the wavy stem wings.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [biennial]
  underground_organ: [taproot]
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
  involucre_tips: [spiny]
  involucre_hairs: [woolly]
  receptacle_scales: [present]
  leaf_arrangement: [alternate]
  leaf_shape: [lanceolate, elliptic]
  leaf_division: [pinnately_lobed]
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
  habitat: [ruderal, forest_edge]
  altitude: [colline, montane]
  soil_moisture: [fresh, damp]
  soil_reaction: [neutral]
  light: [sun]
