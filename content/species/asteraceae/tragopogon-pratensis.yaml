id: 749
scientific_name: Tragopogon pratensis
author: L.
synonyms: []
common_names:
  de: Wiesen-Bocksbart
  de_ch: Wiesen-Bocksbart
  en: Goat's-beard
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [30, 70]
flowering_months: [5, 7]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter grasartig, lang zugespitzt, am Grund bauchig umfassend
    en: Leaves grass-like, long-pointed, with a swollen clasping base
  - organ: flower
    de: Großer gelber Kopf, etwa acht Hüllblätter in einer Reihe
    en: Large yellow head, about eight bracts in one row
  - organ: fruit
    de: Fruchtstand eine sehr große Kugel verwobener Federschirme
    en: Fruiting head a very large globe of interwoven feathery parachutes
morphology:
  de: >-
    Die kahle, bläulich grüne Pflanze führt Milchsaft und hat ganzrandige, parallelnervige Blätter,
    die aus scheidigem Grund in eine lange Spitze auslaufen. Die gelben, 3–7 cm breiten Köpfe
    stehen einzeln auf kaum verdickten Stielen. Ihre langen Hüllblätter bilden eine einzige Reihe.
    Die geschnäbelten Früchte tragen ineinander verflochtene, gefiederte Pappusstrahlen.
  en: >-
    This hairless, bluish-green plant has milky sap and entire, parallel-veined leaves that run
    from a sheathing base into a long point. The yellow heads, 3–7 cm wide, stand singly on scarcely
    thickened stalks. Their long bracts form a single row. The beaked fruits carry feathery pappus
    rays woven into one another.
facts:
  de: >-
    Die Köpfe öffnen sich frühmorgens und sind gegen Mittag wieder geschlossen. Aus der verblühten
    Hülle schaut der Pappus wie ein Ziegenbart hervor, was auch der griechische Name besagt. In
    der Schweiz herrscht die großköpfige Unterart orientalis vor.
  en: >-
    The heads open early and shut by midday, hence 'Jack-go-to-bed-at-noon'. The pappus pokes
    from the faded involucre like a goat's beard, as the Greek name says. In Switzerland the large-headed
    subspecies orientalis prevails.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [biennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [white]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [composite_head]
  flower_shade: [bright]
  flower_size: [over_40_mm, 20_to_40_mm]
  inflorescence: [solitary]
  inflorescence_outline: [single]
  flower_count: [one, 2_to_5]
  flower_orientation: [upright]
  flower_sex: [bisexual]
  head_florets: [strap_only]
  involucre_rows: [one_row]
  involucre_tips: [plain]
  involucre_hairs: [hairless]
  receptacle_scales: [absent]
  leaf_arrangement: [alternate]
  leaf_shape: [linear]
  leaf_division: [simple]
  foliage_type: [grass_like]
  leaf_margin: [entire]
  leaf_length: [over_15_cm]
  leaf_tip: [long_pointed]
  leaf_base: [rounded]
  leaf_attachment: [clasping, sheathing]
  leaf_venation: [parallel]
  leaf_hairs: [hairless]
  leaf_color: [blue_green, green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [unbranched, above]
  stem_leafiness: [leafy]
  fruit_type: [achene]
  fruit_shape: [elongated]
  fruit_appendage: [hair_tuft, beak]
  pappus: [feathery]
  habitat: [meadow]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [neutral, calcareous]
  light: [sun]
