id: 67
scientific_name: Arnica montana
author: L.
synonyms: []
common_names:
  de: Echte Arnika
  de_ch: Arnika
  en: Mountain Arnica
levels: [L3, SILVER]
height_cm: [20, 60]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: '3'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Helenalin reizt Haut und Schleimhäute und kann beim Verschlucken das Herz schädigen.
  en: Helenalin irritates skin and mucous membranes and can damage the heart if swallowed.
key_features:
  - organ: leaf
    de: Stängelblätter gegenständig, in ein bis drei Paaren
    en: Stem leaves opposite, in one to three pairs
  - organ: flower
    de: Große dottergelbe Köpfe mit zerzaust wirkenden Zungen
    en: Large yolk-yellow heads with dishevelled rays
morphology:
  de: >-
    Vier bis sechs ganzrandige, verkehrt eiförmige Blätter mit deutlichen Längsnerven liegen als
    Rosette am Boden. Der drüsig behaarte, würzig riechende Stängel trägt nur wenige gegenständige
    Blattpaare und einen bis drei, selten fünf Köpfe. Diese sind 5–8 cm breit und dottergelb,
    ihre dreizähnigen Zungen stehen unordentlich ab.
  en: >-
    Four to six entire, obovate leaves with clear lengthwise veins lie on the ground as a rosette.
    The glandular, aromatic stem carries only a few opposite leaf pairs and one to three, rarely
    five, heads. These are 5–8 cm wide and yolk yellow, their three-toothed rays spreading untidily.
facts:
  de: >-
    Die auch Berg-Wohlverleih genannte Art kennzeichnet saure Borstgrasrasen und verschwindet
    bei Düngung rasch. In Deutschland ist sie geschützt. Unter den großen gelben Korbblütlern
    der Bergweiden hat nur sie gegenständige Blätter.
  en: >-
    It is characteristic of acid mat-grass swards and quickly vanishes when they are fertilised.
    In Germany it is protected. Among the large yellow composites of mountain pastures, it alone
    has opposite leaves.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [aromatic]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow, orange]
  flower_shape: [composite_head]
  flower_shade: [bright]
  flower_size: [over_40_mm]
  inflorescence: [solitary]
  inflorescence_outline: [single]
  flower_count: [one, 2_to_5]
  flower_orientation: [upright]
  flower_sex: [bisexual]
  head_florets: [rays_and_disc]
  ray_count: [9_to_20]
  involucre_rows: [two_rows]
  involucre_tips: [plain]
  involucre_hairs: [glandular, hairy]
  receptacle_scales: [absent]
  leaf_arrangement: [basal, opposite]
  leaf_shape: [obovate, elliptic]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed, rounded]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [parallel]
  leaf_hairs: [soft, glandular]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [glandular, spreading]
  stem_branching: [unbranched]
  stem_leafiness: [few_leaves]
  fruit_type: [achene]
  fruit_shape: [elongated]
  fruit_appendage: [hair_tuft]
  pappus: [simple_hairs]
  habitat: [alpine_grassland, heath]
  altitude: [montane, subalpine, alpine]
  soil_moisture: [fresh]
  soil_reaction: [acidic]
  light: [sun]
