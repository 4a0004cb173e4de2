id: 133
scientific_name: Carduus defloratus
author: L.
synonyms: []
common_names:
  de: Berg-Distel
  de_ch: Berg-Distel
  en: Alpine Thistle
levels: [L3]
height_cm: [20, 80]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: V
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: stem
    de: Stängel oben lang blattlos, ungeflügelt und ohne Stacheln
    en: Long upper part of stem leafless, wingless and spineless
  - organ: flower
    de: Purpurner Kopf einzeln, zuletzt nickend
    en: Purple head solitary, finally nodding
morphology:
  de: >-
    Nur die untere Stängelhälfte ist dicht beblättert und von herablaufenden Blatträndern geflügelt.
    Die lanzettlichen, etwas fleischigen Blätter sind fast kahl, oft bläulich grün und stachelig
    gezähnt bis fiederlappig. Darüber erhebt sich ein langer, nackter, filziger Stiel mit einem
    einzigen, 2–3 cm breiten purpurnen Kopf, der sich später neigt.
  en: >-
    Only the lower half of the stem is densely leafy and winged by decurrent margins. The lanceolate,
    slightly fleshy leaves are almost hairless, often bluish green and spiny-toothed to lobed.
    Above them rises a long, bare, felted stalk with a single purple head 2–3 cm wide that later
    droops.
facts:
  de: >-
    Die formenreiche Art gehört zu steinigen Blaugrashalden der Kalkalpen und des Juras. Defloratus
    heißt verblüht, denn der geneigte Kopf wirkt früh welk. Man kann sie unterhalb des Kopfes
    anfassen, ohne sich zu stechen.
  en: >-
    This variable species belongs to stony blue moor-grass slopes of the limestone Alps and the
    Jura. Defloratus means faded, since the tilted head soon looks wilted. You can hold it below
    the head without being pricked.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [spiny_leaves]
  flower_color: [purple]
  flower_shape: [composite_head]
  flower_shade: [bright]
  flower_size: [20_to_40_mm]
  inflorescence: [solitary]
  inflorescence_outline: [single]
  flower_count: [one, 2_to_5]
  flower_orientation: [nodding, upright]
  flower_sex: [bisexual]
  head_florets: [tubular_only]
  involucre_rows: [overlapping]
  involucre_tips: [spiny]
  involucre_hairs: [hairless]
  receptacle_scales: [present]
  leaf_arrangement: [alternate]
  leaf_shape: [lanceolate]
  leaf_division: [simple, pinnately_lobed]
  foliage_type: [thistle_like]
  leaf_margin: [spiny]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [decurrent]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green, blue_green]
  leaf_underside: [green, blue_green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [winged]
  stem_hairs: [felted]
  stem_branching: [unbranched]
  stem_leafiness: [leafy]
  fruit_type: [achene]
  fruit_shape: [elongated]
  fruit_appendage: [hair_tuft]
  pappus: [simple_hairs]
  habitat: [alpine_grassland, scree]
  altitude: [montane, subalpine, alpine]
  soil_moisture: [dry, fresh]
  soil_reaction: [calcareous]
  light: [sun]
