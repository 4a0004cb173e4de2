id: 30
scientific_name: Alliaria petiolata
author: (M. Bieb.) Cavara & Grande
synonyms: [Alliaria officinalis]
common_names:
  de: Knoblauchsrauke
  de_ch: Knoblauchhederich
  en: Garlic Mustard
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [20, 100]
flowering_months: [4, 6]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter herzförmig, buchtig gezähnt, zerrieben nach Knoblauch riechend
    en: Leaves heart-shaped, wavy-toothed, smelling of garlic when crushed
  - organ: fruit
    de: Lange Schoten auf kurzen, dicken Stielen
    en: Long pods on short, thick stalks
morphology:
  de: >-
    Der aufrechte, kaum verzweigte Stängel ist nur am Grund behaart. Die Grundblätter sind nierenförmig
    und gekerbt, die gestielten Stängelblätter dreieckig herzförmig und buchtig gezähnt. Über
    ihnen stehen kleine weiße Kreuzblüten in anfangs gedrängter Traube. Die vierkantigen Schoten
    stehen aufrecht ab, auf Stielen, die fast ebenso dick sind.
  en: >-
    The erect, barely branched stem is hairy only at the base. Basal leaves are kidney-shaped
    and crenate, the stalked stem leaves triangular-cordate and wavy-toothed. Above them small
    white flowers form a raceme that is crowded at first. The four-angled pods spread upwards
    on stalks almost as thick as themselves.
facts:
  de: >-
    Die zweijährige Art zeigt stickstoffreiche, halbschattige Säume an und ernährt die Raupen
    des Aurorafalters. In nordamerikanischen Wäldern ist sie invasiv, weil sie dort die Wurzelpilze
    der Bäume hemmt.
  en: >-
    This biennial indicates nitrogen-rich, half-shaded margins and feeds the caterpillars of the
    Orange-tip. In North American woods it is invasive, as it suppresses the root fungi of the
    trees there.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [biennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [garlic]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [cross]
  petal_count: [four]
  flower_size: [5_to_10_mm]
  inflorescence: [raceme]
  inflorescence_outline: [bunch]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20, over_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [free]
  stamen_count: [six]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [heart, triangular]
  leaf_division: [simple]
  foliage_type: [nettle_like, rounded]
  leaf_margin: [toothed, crenate]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [heart]
  leaf_attachment: [stalked]
  leaf_venation: [palmate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [unbranched, above]
  stem_leafiness: [leafy]
  fruit_type: [silique]
  fruit_shape: [elongated]
  fruit_appendage: [none]
  habitat: [forest_edge, ruderal]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [neutral]
  light: [half_shade]
