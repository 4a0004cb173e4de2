id: 678
scientific_name: Sedum atratum
author: L.
synonyms: []
common_names:
  de: Schwärzliche Fetthenne
  de_ch: Dunkler Mauerpfeffer
  en: Dark Stonecrop
levels: [L3]
height_cm: [2, 8]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Wird wie verwandte Arten als schwach giftig eingestuft.
  en: Like related species, it is classed as mildly poisonous.
key_features:
  - organ: habit
    de: Winzig, meist dunkel rotbraun, ohne Kriechtriebe
    en: Tiny, usually dark red-brown, without creeping shoots
  - organ: flower
    de: Blüten weißlich bis rötlich, dicht gedrängt, wenig geöffnet
    en: Flowers whitish to reddish, crowded, barely opening
morphology:
  de: >-
    Das kahle, aufrechte Pflänzchen verzweigt sich vom Grund an, hat keine sterilen Triebe und
    ist meist ganz dunkel purpurbraun überlaufen. Seine keulig walzlichen Blätter messen etwa
    fünf Millimeter. Die wenigen Blüten stehen gedrängt an den Zweigenden; ihre weißlichen bis
    grünlichen, rot gestreiften Kronblätter sind nur wenig länger als der Kelch.
  en: >-
    This small, hairless, upright plant branches from the base, has no sterile shoots and is usually
    flushed dark purplish brown all over. Its club-shaped leaves measure about five millimetres.
    The few flowers are crowded at the branch tips; their whitish to greenish, red-streaked petals
    are only a little longer than the sepals.
facts:
  de: >-
    Atratum bedeutet «geschwärzt». Die Art gehört zu den wenigen kurzlebigen Pflanzen oberhalb
    der Waldgrenze und muss sich in Lücken steiniger Kalkrasen immer wieder neu aus Samen ansiedeln.
  en: >-
    Atratum means 'blackened'. It is one of the few short-lived plants above the treeline and
    must establish itself afresh from seed, again and again, in gaps in stony limestone turf.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [annual, biennial]
  underground_organ: [fibrous]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white, red]
  flower_shape: [star]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [5_to_10_mm, under_5_mm]
  inflorescence: [corymb, cyme]
  inflorescence_outline: [plate]
  inflorescence_size: [under_3_cm]
  flower_symmetry: [radial]
  flower_count: [2_to_5, 6_to_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [pointed]
  flower_markings: [veined]
  spur: [none]
  calyx: [free]
  stamen_count: [seven_to_twelve]
  style_count: [four_or_five]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [obovate, elliptic]
  leaf_division: [simple]
  foliage_type: [succulent]
  leaf_margin: [entire]
  leaf_length: [under_2_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [midrib_only]
  leaf_hairs: [hairless]
  leaf_color: [not_green, green]
  leaf_underside: [purple, green]
  leaf_texture: [fleshy]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [follicle]
  fruit_shape: [elongated]
  fruit_appendage: [beak]
  habitat: [scree, rock, alpine_grassland]
  altitude: [subalpine, alpine]
  soil_moisture: [dry, fresh]
  soil_reaction: [calcareous]
  light: [sun]
