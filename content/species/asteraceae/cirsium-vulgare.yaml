id: 197
scientific_name: Cirsium vulgare
author: (Savi) Ten.
synonyms: [Cirsium lanceolatum]
common_names:
  de: Gewöhnliche Kratzdistel
  de_ch: Gemeine Kratzdistel
  en: Spear Thistle
levels: [BRONZE, SILVER]
height_cm: [50, 150]
flowering_months: [7, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter oberseits stachelborstig, Zipfel mit langem gelbem Stachel
    en: Leaves prickly-bristly above, lobes ending in a long yellow spine
  - organ: flower
    de: Große, eiförmige purpurne Köpfe mit abstehenden Hüllstacheln
    en: Large, ovoid purple heads with spreading spiny bracts
morphology:
  de: >-
    Die herablaufenden Blätter bilden am Stängel stachelige Flügel. Sie sind oberseits von feinen
    Stachelchen rau, unterseits graufilzig und in lanzenförmige, spreizende Zipfel mit kräftigem
    Endstachel geteilt. Die 2–4 cm breiten Köpfe stehen einzeln oder zu wenigen; aus der bauchigen,
    schwach spinnwebigen Hülle ragt ein purpurner Blütenpinsel.
  en: >-
    The decurrent leaves form spiny wings on the stem. They are rough with tiny prickles above,
    grey-felted beneath and cut into diverging, spear-shaped lobes with a stout terminal spine.
    Heads 2–4 cm wide stand singly or a few together, a purple brush of florets rising from the
    swollen, slightly cobwebby involucre.
facts:
  de: >-
    Die auch Lanzett-Kratzdistel genannte Zweijährige keimt in Trittlücken von Weiden, an Wegen
    und auf Schlägen. Vorsichtiges Tasten hilft beim Bestimmen: Bei ihr sticht nicht nur der Blattrand,
    sondern auch die Blattfläche.
  en: >-
    This biennial germinates in hoof marks on pasture, along tracks and in clearings. A cautious
    touch helps to name it: here the surface of the leaf pricks as well as the edge.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [biennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [spiny_leaves]
  flower_color: [purple]
  flower_shape: [composite_head]
  flower_shade: [bright]
  flower_size: [20_to_40_mm]
  inflorescence: [solitary, corymb]
  inflorescence_outline: [single, spray]
  inflorescence_size: [over_10_cm]
  flower_count: [2_to_5, 6_to_20]
  flower_orientation: [upright]
  flower_sex: [bisexual]
  head_florets: [tubular_only]
  involucre_rows: [overlapping]
  involucre_tips: [spiny]
  involucre_hairs: [woolly]
  receptacle_scales: [present]
  leaf_arrangement: [alternate]
  leaf_shape: [lanceolate]
  leaf_division: [pinnately_lobed]
  foliage_type: [thistle_like]
  leaf_margin: [spiny]
  leaf_length: [5_to_15_cm, over_15_cm]
  leaf_tip: [long_pointed]
  leaf_base: [tapering]
  leaf_attachment: [decurrent]
  leaf_venation: [pinnate]
  leaf_hairs: [rough]
  leaf_color: [green]
  leaf_underside: [white_hairy]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [winged]
  stem_hairs: [felted]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [achene]
  fruit_shape: [elongated]
  fruit_appendage: [hair_tuft]
  pappus: [feathery]
  habitat: [ruderal, forest_edge, meadow]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [neutral]
  light: [sun]
