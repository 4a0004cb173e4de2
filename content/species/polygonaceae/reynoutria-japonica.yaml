id: 614
scientific_name: Reynoutria japonica
author: Houtt.
german_checklist_name: Fallopia japonica
synonyms: [Fallopia japonica, Polygonum cuspidatum]
common_names:
  de: Japanischer Staudenknöterich
  de_ch: Japanischer Staudenknöterich
  en: Japanese Knotweed
levels: [L2, L3, BRONZE, SILVER]
height_cm: [100, 300]
flowering_months: [7, 9]
red_list:
  ch: null
  de: nb
origin:
  ch: N
  de: N
is_toxic: false
key_features:
  - organ: stem
    de: Stängel bambusartig hohl, rot gefleckt, übermannshoch
    en: Stem hollow like bamboo, red-speckled, over head height
  - organ: leaf
    de: Blätter breit eiförmig, am Grund gerade gestutzt, kahl
    en: Leaves broadly ovate, cut off straight at the base, hairless
morphology:
  de: >-
    Die hohlen, rot gesprenkelten Stängel bilden Dickichte und neigen sich oben in zickzackförmigen
    Zweigen über. Die derben, kahlen Blätter stehen zweizeilig, werden bis etwa fünfzehn Zentimeter
    lang und sind am Grund gestutzt, vorn plötzlich zugespitzt. Kleine weiße Blüten stehen in
    achselständigen Rispen; die Fruchthülle ist dreiflügelig.
  en: >-
    Hollow, red-speckled stems form thickets and arch over in zigzag branches. The firm, hairless
    leaves are arranged in two rows, reach about fifteen centimetres and are truncate at the base
    and abruptly pointed at the tip. Small white flowers are borne in axillary panicles; the fruiting
    perianth has three wings.
facts:
  de: >-
    Im 19. Jahrhundert als Zierpflanze aus Ostasien eingeführt, verdrängt er heute ganze Ufergesellschaften.
    Winzige Rhizomstücke genügen für einen neuen Bestand; in der Schweiz ist der Umgang mit ihm
    verboten.
  en: >-
    Introduced from East Asia as an ornamental in the nineteenth century, it now displaces whole
    riverside communities. Tiny rhizome fragments suffice to start a new stand; Switzerland bans
    planting or spreading it.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [below_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [inconspicuous]
  flower_size: [under_5_mm]
  inflorescence: [panicle, axillary]
  inflorescence_outline: [spray]
  inflorescence_size: [3_to_10_cm, over_10_cm]
  flower_count: [over_20]
  stamen_count: [seven_to_twelve]
  flower_sex: [dioecious]
  leaf_arrangement: [alternate]
  leaf_shape: [ovate]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm]
  leaf_tip: [long_pointed]
  leaf_base: [rounded]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [leathery]
  basal_rosette: [absent]
  stipules: [sheath]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [nut]
  fruit_shape: [three_sided]
  fruit_appendage: [wing]
  habitat: [water, ruderal, forest_edge]
  altitude: [colline, montane]
  soil_moisture: [damp, fresh]
  soil_reaction: [neutral]
  light: [sun, half_shade]
