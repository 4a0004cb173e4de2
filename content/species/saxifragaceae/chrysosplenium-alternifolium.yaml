id: 189
scientific_name: Chrysosplenium alternifolium
author: L.
synonyms: []
common_names:
  de: Wechselblättriges Milzkraut
  de_ch: Wechselblättriges Milzkraut
  en: Alternate-leaved Golden-saxifrage
levels: [L2, L3, SILVER]
height_cm: [5, 20]
flowering_months: [3, 5]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Blüten klein, vierzählig, auf goldgelben Hochblättern ausgebreitet
    en: Flowers small, four-parted, spread on golden bracts
  - organ: leaf
    de: Blätter wechselständig, nierenförmig, tief gekerbt
    en: Leaves alternate, kidney-shaped, deeply crenate
  - organ: stem
    de: Stängel dreikantig und zerbrechlich
    en: Stem three-angled and brittle
morphology:
  de: >-
    Die saftige Pflanze bildet mit dünnen unterirdischen Ausläufern lockere Rasen. Ihre lang gestielten
    Grundblätter sind nierenförmig, tief gekerbt und zerstreut behaart; der dreikantige Stängel
    trägt ein bis drei wechselständige Blätter. Gelbe Hochblätter umrahmen die flache Trugdolde
    aus kronblattlosen Blüten mit vier Kelchzipfeln und acht Staubblättern.
  en: >-
    This succulent plant forms loose mats by thin underground runners. Its long-stalked basal
    leaves are kidney-shaped, deeply crenate and sparsely hairy; the three-angled stem bears one
    to three alternate leaves. Yellow bracts frame the flat cluster of petalless flowers, each
    with four sepals and eight stamens.
facts:
  de: >-
    Die Kapsel öffnet sich zu einer kleinen Schale, aus der Regentropfen die glänzenden Samen
    herausspritzen. Im Vorfrühling leuchtet die Art an Waldbächen und quelligen Stellen und erinnert
    an eine Wolfsmilch.
  en: >-
    The capsule opens into a little cup from which raindrops splash the shiny seeds. In early
    spring the species glows beside woodland streams and seepages, looking rather like a spurge.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [below_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow, green]
  flower_shape: [inconspicuous]
  flower_size: [under_5_mm, 5_to_10_mm]
  inflorescence: [cyme, corymb]
  inflorescence_outline: [plate]
  inflorescence_size: [3_to_10_cm]
  flower_count: [6_to_20]
  stamen_count: [seven_to_twelve]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate, basal]
  leaf_shape: [kidney]
  leaf_division: [simple]
  foliage_type: [rounded]
  leaf_margin: [crenate]
  leaf_length: [2_to_5_cm, under_2_cm]
  leaf_tip: [rounded]
  leaf_base: [heart]
  leaf_attachment: [stalked]
  leaf_venation: [palmate]
  leaf_hairs: [sparse]
  leaf_color: [green, yellow_green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [triangular]
  stem_hairs: [hairless]
  stem_branching: [above]
  stem_leafiness: [few_leaves]
  fruit_type: [capsule]
  fruit_shape: [flat]
  fruit_appendage: [none]
  habitat: [forest, water]
  altitude: [colline, montane, subalpine]
  soil_moisture: [wet, damp]
  soil_reaction: [neutral]
  light: [shade, half_shade]
