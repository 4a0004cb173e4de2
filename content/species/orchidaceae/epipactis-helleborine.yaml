id: 261
scientific_name: Epipactis helleborine
author: (L.) Crantz
synonyms: [Epipactis latifolia]
common_names:
  de: Breitblättrige Ständelwurz
  de_ch: Breitblättrige Stendelwurz
  en: Broad-leaved Helleborine
levels: [BRONZE, SILVER]
height_cm: [30, 90]
flowering_months: [7, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Lippe zweigliedrig, hinten mit dunkelbraunem Nektarnapf
    en: Lip in two parts, with a dark brown nectar cup
  - organ: leaf
    de: Breit eiförmige Blätter rings um den Stängel
    en: Broadly ovate leaves all round the stem
morphology:
  de: >-
    Hohe Orchidee mit oben flaumigem Stängel und großen, stark genervten, spiralig stehenden Blättern.
    Die lange, etwas einseitswendige Traube nickt vor dem Aufblühen. Ihre spornlosen Blüten sind
    grünlich und rosa bis purpurn überlaufen. Auf den schüsselförmigen hinteren Lippenteil folgt
    ein herzförmiger, an der Spitze zurückgebogener vorderer.
  en: >-
    A tall orchid with a stem that is downy above and large, strongly veined, spirally arranged
    leaves. The long, rather one-sided raceme nods in bud. Its spurless flowers are greenish,
    flushed pink to purple. The bowl-shaped rear part of the lip is followed by a heart-shaped
    front part with a recurved tip.
facts:
  de: >-
    Die späte Waldorchidee lockt mit ihrem Duft vor allem Faltenwespen an. Anpassungsfähiger als
    ihre Verwandten, erscheint sie auch in Parks und auf Friedhöfen und ist in Nordamerika eingebürgert.
  en: >-
    This late woodland orchid attracts mainly social wasps with its scent. More adaptable than
    its relatives, it also turns up in parks and cemeteries and has become naturalised in North
    America.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [green, pink]
  flower_shape: [orchid]
  flower_shade: [pale]
  petal_count: [six]
  flower_size: [10_to_20_mm]
  inflorescence: [raceme]
  inflorescence_outline: [candle]
  inflorescence_size: [over_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [over_20, 6_to_20]
  flower_orientation: [sideways, nodding]
  petal_fusion: [free]
  flower_markings: [two_colored, contrasting_center]
  spur: [none]
  calyx: [absent]
  stamen_count: [one_to_three]
  style_count: [one]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  orchid_lip: [undivided]
  leaf_arrangement: [alternate]
  leaf_shape: [ovate, elliptic]
  leaf_division: [simple]
  foliage_type: [lily_like]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [rounded]
  leaf_attachment: [clasping, sessile]
  leaf_venation: [parallel]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [spreading]
  stem_branching: [unbranched]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [forest, forest_edge]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [neutral, calcareous]
  light: [shade, half_shade]
