id: 283
scientific_name: Euphorbia helioscopia
author: L.
synonyms: []
common_names:
  de: Sonnenwend-Wolfsmilch
  de_ch: Sonnenwend-Wolfsmilch
  en: Sun Spurge
levels: [L3, BRONZE, SILVER]
height_cm: [10, 40]
flowering_months: [4, 10]
red_list:
  ch: LC
  de: '*'
origin:
  ch: A
  de: I
is_toxic: true
warning:
  de: Alle Teile führen giftigen Milchsaft, der Haut, Schleimhäute und Augen stark reizt.
  en: >-
    All parts contain poisonous latex that strongly irritates skin, mucous membranes and eyes.
key_features:
  - organ: leaf
    de: Blätter spatelförmig, vorn fein gesägt, mit Milchsaft
    en: Leaves spoon-shaped, finely serrate at the tip, with milky sap
  - organ: flower
    de: Fünfstrahlige Dolde, Drüsen oval ohne Hörner
    en: Five-rayed umbel, glands oval without horns
morphology:
  de: >-
    Der meist einfache, etwas fleischige Stängel verliert früh die unteren Blätter. Die keilig
    verkehrt eiförmigen, vorn gezähnelten Blätter werden nach oben größer. Fünf große Hüllblätter
    umgeben die flache, gelbgrüne Dolde, deren fünf Strahlen sich erst drei-, dann zweigabelig
    teilen. Die Drüsen sind queroval, die Kapseln glatt.
  en: >-
    The usually simple, slightly fleshy stem soon loses its lower leaves. The wedge-shaped, obovate
    leaves, finely toothed in front, get larger upwards. Five large bracts surround the flat,
    yellow-green umbel, whose five rays fork first into three and then into two. The glands are
    oval and the capsules smooth.
facts:
  de: >-
    Schon in der Antike hieß sie die zur Sonne Schauende, weil sich ihre Dolde dem Licht zuwendet.
    Sie zeigt nährstoffreichen Lehm in Hackäckern und Gärten an. Die Kapseln platzen hörbar, Ameisen
    tragen die Samen weiter.
  en: >-
    Even in antiquity it was called the sun-gazer, because its umbel turns towards the light.
    It indicates fertile loam in root crops and gardens. The capsules burst audibly, and ants
    carry the seeds further.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [annual]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [white]
  armature: [none]
  flower_color: [green, yellow]
  flower_shape: [inconspicuous]
  flower_size: [under_5_mm]
  inflorescence: [umbel]
  inflorescence_outline: [plate]
  inflorescence_size: [3_to_10_cm]
  flower_count: [over_20]
  stamen_count: [one_to_three]
  flower_sex: [monoecious]
  leaf_arrangement: [alternate]
  leaf_shape: [obovate]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [serrate]
  leaf_length: [2_to_5_cm, under_2_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green, yellow_green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless, spreading]
  stem_branching: [unbranched, from_base]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [round]
  fruit_appendage: [none]
  habitat: [arable, ruderal]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [neutral, calcareous]
  light: [sun]
