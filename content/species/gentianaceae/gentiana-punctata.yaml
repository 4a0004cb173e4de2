id: 320
scientific_name: Gentiana punctata
author: L.
synonyms: []
common_names:
  de: Tüpfel-Enzian
  de_ch: Getüpfelter Enzian
  en: Spotted Gentian
levels: [L3]
height_cm: [20, 60]
flowering_months: [7, 8]
red_list:
  ch: LC
  de: '3'
origin:
  ch: I
  de: I
is_toxic: false
warning:
  de: >-
    Nicht blühende Triebe ähneln dem sehr giftigen Weißen Germer, dessen Blätter aber wechselständig
    sind.
  en: >-
    Non-flowering shoots resemble the highly poisonous White False-helleborine, whose leaves,
    however, are alternate.
key_features:
  - organ: flower
    de: Blassgelbe, dunkel punktierte, aufrechte Glockenblüten
    en: Pale yellow, dark-dotted, upright, bell-shaped flowers
  - organ: flower
    de: Kelch glockig, mit fünf bis acht ungleichen Zähnen
    en: Calyx bell-shaped, with five to eight unequal teeth
morphology:
  de: >-
    Der kräftige, einfache Stängel ist oben oft metallisch rötlich überlaufen. Seine glänzend
    grünen, elliptischen Blätter stehen gegenständig und haben meist fünf Bogennerven. Die ungestielten,
    etwa 3 cm langen Blüten sitzen kopfig an der Spitze und in den oberen Achseln; die Krone ist
    nur zu einem Viertel in stumpfe Zipfel geteilt.
  en: >-
    The stout, simple stem often has a metallic reddish flush above. Its glossy green, elliptic
    leaves are opposite and usually have five arching veins. The stalkless flowers, about 3 cm
    long, sit in a head at the top and in the upper axils; the corolla is cut into blunt lobes
    for only a quarter of its length.
facts:
  de: >-
    Er bevorzugt saure, lange schneebedeckte Weiden und Alpenrosengebüsche, vor allem in den östlichen
    Zentralalpen. Durch das Ausgraben seiner dicken Wurzeln wurde er gebietsweise selten. Mit
    dem Purpur-Enzian bildet er Bastarde.
  en: >-
    It favours acid pastures with long snow cover and alpenrose scrub, above all in the eastern
    central Alps. Digging for its thick roots has made it rare in places. It hybridises with Purple
    Gentian.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [bell]
  flower_shade: [pale]
  petal_count: [five, six]
  flower_size: [20_to_40_mm]
  inflorescence: [head, whorls]
  inflorescence_outline: [bunch]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [2_to_5, 6_to_20]
  flower_orientation: [upright]
  petal_fusion: [fused]
  petal_tip: [rounded]
  flower_markings: [spotted]
  spur: [none]
  calyx: [fused]
  stamen_count: [five, six]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [opposite]
  leaf_shape: [elliptic, ovate]
  leaf_division: [simple]
  foliage_type: [lily_like]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile, stalked]
  leaf_venation: [parallel]
  leaf_hairs: [hairless]
  leaf_color: [green, dark_glossy]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [unbranched]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [elongated]
  fruit_appendage: [none]
  habitat: [alpine_grassland, heath]
  altitude: [subalpine, alpine]
  soil_moisture: [fresh]
  soil_reaction: [acidic]
  light: [sun]
