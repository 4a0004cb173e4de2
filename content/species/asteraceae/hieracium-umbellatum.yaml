id: 359
scientific_name: Hieracium umbellatum
author: L.
synonyms: []
common_names:
  de: Doldiges Habichtskraut
  de_ch: Doldiges Habichtskraut
  en: Umbellate Hawkweed
levels: [SILVER]
height_cm: [30, 120]
flowering_months: [7, 10]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Viele schmale Stängelblätter, keine Grundrosette
    en: Many narrow stem leaves, no basal rosette
  - organ: flower
    de: Obere Köpfe doldig, Hüllblattspitzen zurückgebogen
    en: Upper heads in an umbel, bract tips recurved
morphology:
  de: >-
    Der steife Stängel ist dicht mit sitzenden, lineal-lanzettlichen Blättern besetzt, die am
    oft umgerollten Rand nur wenige Zähne tragen. Grundblätter fehlen zur Blütezeit. Die obersten
    Äste entspringen fast an einem Punkt, sodass die goldgelben Köpfe doldig stehen. Die dunkelgrünen
    Hüllblätter sind nahezu kahl und an der Spitze auswärts gekrümmt.
  en: >-
    The stiff stem is crowded with sessile, linear-lanceolate leaves that have just a few teeth
    on their often rolled margins. Basal leaves are gone by flowering time. The top branches arise
    almost at one point, so the golden heads form an umbel. The dark green bracts are nearly hairless
    and curve outwards at the tip.
facts:
  de: >-
    Der Spätblüher wächst in Heiden, Dünen und Säumen lichter Eichenwälder. Anders als die meisten
    Habichtskräuter pflanzt er sich überwiegend geschlechtlich fort und ist deshalb nicht in zahllose
    Kleinarten zersplittert.
  en: >-
    This late flowerer grows on heaths, dunes and the fringes of open oak woods. Unlike most hawkweeds
    it reproduces mainly sexually, and so has not splintered into countless microspecies.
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
  flower_size: [20_to_40_mm]
  inflorescence: [umbel, panicle]
  inflorescence_outline: [spray, plate]
  inflorescence_size: [over_10_cm]
  flower_count: [6_to_20, over_20]
  flower_orientation: [upright]
  flower_sex: [bisexual]
  head_florets: [strap_only]
  involucre_rows: [overlapping]
  involucre_tips: [recurved, dark]
  involucre_hairs: [hairless]
  receptacle_scales: [absent]
  leaf_arrangement: [alternate]
  leaf_shape: [linear, lanceolate]
  leaf_division: [simple]
  foliage_type: [willow_like]
  leaf_margin: [toothed, rolled]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [pinnate]
  leaf_hairs: [rough, sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [spreading]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [achene]
  fruit_shape: [elongated]
  fruit_appendage: [hair_tuft]
  pappus: [simple_hairs]
  habitat: [forest_edge, heath, dry_grassland]
  altitude: [colline, montane]
  soil_moisture: [dry, fresh]
  soil_reaction: [acidic]
  light: [half_shade, sun]
