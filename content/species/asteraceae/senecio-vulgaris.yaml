id: 691
scientific_name: Senecio vulgaris
author: L.
synonyms: []
common_names:
  de: Gewöhnliches Greiskraut
  de_ch: Gemeines Greiskraut
  en: Groundsel
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [10, 40]
flowering_months: [2, 11]
red_list:
  ch: LC
  de: '*'
origin:
  ch: A
  de: I
is_toxic: true
warning:
  de: >-
    Lebergiftig durch Pyrrolizidinalkaloide; die Blätter sind schon mit Rucola verwechselt worden.
  en: >-
    Toxic to the liver through pyrrolizidine alkaloids; the leaves have been mistaken for rocket.
key_features:
  - organ: flower
    de: Walzliche gelbe Köpfchen ohne Zungen
    en: Cylindrical yellow heads without rays
  - organ: flower
    de: Kurze Außenhüllblätter mit schwarzer Spitze
    en: Short outer bracts tipped with black
morphology:
  de: >-
    Das weiche, etwas fleischige Kraut ist kahl oder leicht spinnwebig. Seine Blätter sind buchtig
    fiederlappig mit stumpfen, gezähnten Abschnitten, die oberen geöhrt. Die walzlichen, knapp
    1 cm langen Köpfchen stehen gedrängt, nicken oft und enthalten gewöhnlich nur Röhrenblüten.
    Am Grund der Hülle sitzen etwa zehn oder mehr schwarz gespitzte Schüppchen.
  en: >-
    This soft, rather fleshy herb is hairless or slightly cobwebby. Its leaves have blunt, toothed
    lobes, the upper ones with auricles. The cylindrical heads, just under 1 cm long, are clustered,
    often nod and normally contain only tubular florets. Some ten or more black-tipped scales
    sit at the base of the involucre.
facts:
  de: >-
    Es bestäubt sich selbst, fruchtet schon wenige Wochen nach der Keimung und blüht in Gärten
    und Rebbergen fast ganzjährig. Die weißen Pappusschöpfe erinnern an Greisenhaar; Senecio kommt
    vom lateinischen senex, Greis.
  en: >-
    It pollinates itself, fruits within weeks of germinating and flowers almost all year in gardens
    and vineyards. The white tufts of pappus suggest an old man's hair; Senecio comes from Latin
    senex, old man.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [annual]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [composite_head]
  flower_shade: [bright]
  flower_size: [5_to_10_mm]
  inflorescence: [corymb]
  inflorescence_outline: [bunch, spray]
  inflorescence_size: [3_to_10_cm]
  flower_count: [6_to_20]
  flower_orientation: [upright, nodding]
  flower_sex: [bisexual]
  head_florets: [tubular_only]
  involucre_rows: [two_rows]
  involucre_tips: [dark]
  involucre_hairs: [hairless]
  receptacle_scales: [absent]
  leaf_arrangement: [alternate]
  leaf_shape: [elliptic, obovate]
  leaf_division: [pinnately_lobed]
  foliage_type: [dandelion_like]
  leaf_margin: [toothed]
  leaf_length: [2_to_5_cm, 5_to_15_cm]
  leaf_tip: [rounded]
  leaf_base: [eared]
  leaf_attachment: [clasping]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless, sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [ridged]
  stem_hairs: [hairless, felted]
  stem_branching: [above, from_base]
  stem_leafiness: [leafy]
  fruit_type: [achene]
  fruit_shape: [elongated]
  fruit_appendage: [hair_tuft]
  pappus: [simple_hairs]
  habitat: [arable, ruderal]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [neutral]
  light: [sun]
