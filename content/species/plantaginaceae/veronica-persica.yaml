id: 793
scientific_name: Veronica persica
author: Poir.
synonyms: [Veronica tournefortii]
common_names:
  de: Persischer Ehrenpreis
  de_ch: Persischer Ehrenpreis
  en: Common Field-speedwell
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [10, 40]
flowering_months: [1, 12]
red_list:
  ch: null
  de: nb
origin:
  ch: N
  de: N
is_toxic: false
key_features:
  - organ: flower
    de: Blüten einzeln, lang gestielt, himmelblau mit hellerem unterem Zipfel
    en: Flowers solitary, long-stalked, sky-blue with a paler lower lobe
  - organ: fruit
    de: Kapsel breit, mit zwei spreizenden, gekielten Lappen
    en: Capsule broad, with two diverging, keeled lobes
  - organ: leaf
    de: Blätter eiförmig, grob gekerbt-gesägt
    en: Leaves ovate, coarsely toothed
morphology:
  de: >-
    Die behaarten Stängel des einjährigen Krauts liegen nieder oder steigen auf, wurzeln aber
    kaum. Nur die untersten der kurz gestielten, 1–2,5 cm langen Blätter sind gegenständig. Die
    8–12 mm breiten, dunkel gestreiften Blüten haben einen gelblich weißen Schlund. Zur Fruchtzeit
    krümmen sich ihre Stiele abwärts.
  en: >-
    The hairy stems of this annual sprawl or ascend but scarcely root. Only the lowest of the
    short-stalked leaves, 1–2.5 cm long, are opposite. The dark-striped flowers, 8–12 mm wide,
    have a yellowish-white throat. In fruit their stalks curve downwards.
facts:
  de: >-
    Die südwestasiatische Art entwich um 1805 aus dem Botanischen Garten Karlsruhe und ist heute
    eines der häufigsten Acker- und Gartenkräuter. Bei mildem Wetter findet man sie in jedem Monat
    blühend.
  en: >-
    This south-west Asian species escaped from the Karlsruhe botanic garden around 1805 and is
    now among the commonest weeds of fields and gardens. In mild weather it can be found flowering
    in any month.
traits:
  plant_group: [herb]
  growth_form: [creeping, ascending]
  life_span: [annual]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [blue]
  flower_shape: [star]
  flower_shade: [bright]
  petal_count: [four]
  flower_size: [10_to_20_mm, 5_to_10_mm]
  inflorescence: [axillary]
  inflorescence_outline: [along_stem]
  flower_symmetry: [bilateral]
  flower_count: [6_to_20]
  flower_orientation: [upright, sideways]
  petal_fusion: [fused]
  petal_tip: [rounded]
  flower_markings: [veined, contrasting_center]
  spur: [none]
  calyx: [free]
  stamen_count: [one_to_three]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate, opposite]
  leaf_shape: [ovate]
  leaf_division: [simple]
  foliage_type: [nettle_like]
  leaf_margin: [serrate, crenate]
  leaf_length: [under_2_cm, 2_to_5_cm]
  leaf_tip: [rounded, pointed]
  leaf_base: [rounded, heart]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [spreading]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [heart, flat]
  fruit_appendage: [none]
  habitat: [arable, ruderal]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [neutral]
  light: [sun]
