id: 388
scientific_name: Juncus tenuis
author: Willd.
synonyms: [Juncus macer]
common_names:
  de: Zarte Binse
  de_ch: Zarte Binse
  en: Slender Rush
levels: [SILVER]
height_cm: [15, 40]
flowering_months: [6, 9]
red_list:
  ch: null
  de: nb
origin:
  ch: N
  de: N
is_toxic: false
key_features:
  - organ: flower
    de: Lockere Spirre, von dünnen Hüllblättern weit überragt
    en: Loose inflorescence far overtopped by thin bracts
  - organ: leaf
    de: Blattscheiden mit langen, weißhäutigen Öhrchen
    en: Leaf sheaths with long, whitish papery auricles
morphology:
  de: >-
    Gelbgrüne, zähe Horste mit dünnen, aufrechten Stängeln, die nur am Grund grasartige, etwa
    1 mm breite Blätter tragen. Zwei bis drei fadenförmige Hüllblätter überragen die endständige
    Spirre. Die einzeln stehenden, grünlichen bis strohgelben Blüten haben fein zugespitzte Perigonblätter,
    die länger sind als die eiförmige Kapsel.
  en: >-
    Tough, yellowish-green tufts with thin, upright stems bearing grass-like leaves about 1 mm
    wide only at the base. Two or three thread-like bracts overtop the terminal inflorescence.
    The greenish to straw-coloured flowers stand singly and have finely pointed tepals longer
    than the ovoid capsule.
facts:
  de: >-
    Der Neophyt aus Nordamerika hat sich seit dem 19. Jahrhundert entlang von Waldwegen ausgebreitet.
    Seine Samen quellen froschlaichartig auf und kleben an Sohlen. Trotz des Namens ist er ausgesprochen
    trittfest.
  en: >-
    This North American neophyte has spread along forest tracks since the nineteenth century.
    Its seeds swell like frogspawn and stick to soles. For all its slenderness it is remarkably
    resistant to trampling.
traits:
  plant_group: [rush]
  growth_form: [tuft]
  graminoid_habit: [wiry_tuft]
  life_span: [perennial]
  runners: [none]
  flower_color: [green]
  inflorescence_outline: [spray]
  graminoid_inflorescence_posture: [upright]
  glume_color: [pale]
  rush_inflorescence: [loose]
  leaf_arrangement: [basal]
  leaf_shape: [linear]
  leaf_hairs: [hairless]
  leaf_color: [green, yellow_green]
  blade_form: [flat, keeled]
  blade_width: [under_2_mm]
  stem_section: [round]
  fruit_type: [capsule]
  habitat: [ruderal, forest_edge]
  altitude: [colline, montane]
  soil_moisture: [fresh, damp]
  soil_reaction: [acidic, neutral]
  light: [half_shade, sun]
