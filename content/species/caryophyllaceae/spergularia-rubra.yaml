id: 720
scientific_name: Spergularia rubra
author: (L.) J. Presl & C. Presl
synonyms: [Spergula rubra]
common_names:
  de: Rote Schuppenmiere
  de_ch: Rote Schuppenmiere
  en: Sand Spurrey
levels: [L3, SILVER]
height_cm: [4, 20]
flowering_months: [5, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: A
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter linealisch, stachelspitzig, mit silbrigen Nebenblättern
    en: Leaves linear, bristle-tipped, with silvery stipules
  - organ: flower
    de: Blüten klein, rosa, Kronblätter kaum kelchlang
    en: Flowers small, pink, petals barely as long as the sepals
morphology:
  de: >-
    Die niederliegenden bis aufsteigenden Stängel sind im Blütenstand drüsig behaart. An jedem
    Knoten glänzen silberweiße, oft zerschlitzte Nebenblätter neben den büschelig gehäuften, linealischen
    und stachelspitzigen Laubblättern. Die rosa Blütensterne haben ungeteilte Kronblätter, die
    den hautrandigen Kelch nicht überragen, meist zehn Staubblätter und drei Griffel.
  en: >-
    The prostrate to ascending stems are glandular-hairy in the inflorescence. At every node silvery,
    often torn stipules gleam beside the bunched, linear, bristle-tipped leaves. The starry pink
    flowers have undivided petals no longer than the papery-edged sepals, usually ten stamens
    and three styles.
facts:
  de: >-
    Die namengebenden Schuppen sind die Nebenblätter. Auf betretenen, kalkfreien Sandwegen und
    in Pflasterfugen wird die Art leicht übersehen, weil sich ihre Blüten nur bei Sonne öffnen.
  en: >-
    The silvery stipules are the quickest way to spot it. On trodden, lime-free sandy tracks and
    between cobbles the species is easily overlooked, because its flowers open only in sunshine.
traits:
  plant_group: [herb]
  growth_form: [creeping, ascending]
  life_span: [annual, perennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [pink]
  flower_shape: [star]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [5_to_10_mm]
  inflorescence: [cyme]
  inflorescence_outline: [spray]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [free]
  stamen_count: [seven_to_twelve]
  style_count: [three]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [opposite]
  leaf_shape: [linear, thread]
  leaf_division: [simple]
  foliage_type: [tiny]
  leaf_margin: [entire]
  leaf_length: [under_2_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [midrib_only]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [small]
  stem_section: [round]
  stem_hairs: [glandular]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [ruderal, arable]
  altitude: [colline, montane, subalpine]
  soil_moisture: [fresh, dry]
  soil_reaction: [acidic]
  light: [sun]
