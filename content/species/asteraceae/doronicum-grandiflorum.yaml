id: 242
scientific_name: Doronicum grandiflorum
author: Lam.
synonyms: []
common_names:
  de: Großblütige Gämswurz
  de_ch: Grossköpfige Gämswurz
  en: Large-flowered Leopard's-bane
levels: [L3]
height_cm: [10, 50]
flowering_months: [7, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Grundblätter breit eiförmig, am Grund gestutzt bis herzförmig
    en: Basal leaves broadly ovate, truncate to heart-shaped
  - organ: leaf
    de: Stängelblätter wechselständig, umfassend, drüsig
    en: Stem leaves alternate, clasping, glandular
  - organ: habitat
    de: Große gelbe Köpfe im Kalkschutt
    en: Large yellow heads on limestone scree
morphology:
  de: >-
    Die lang gestielten Grundblätter sind breit eiförmig, grob buchtig gezähnt und deutlich vom
    Stiel abgesetzt. Am drüsenhaarigen, hohlen Stängel folgen wechselständige, herzförmig umfassende
    Blätter, die am Rand ebenfalls Drüsen tragen. Meist steht ein einziger, 4–7 cm breiter, leuchtend
    gelber Kopf mit vielen schmalen Zungen an der Spitze.
  en: >-
    The long-stalked basal leaves are broadly ovate, coarsely toothed and sharply set off from
    the stalk. Up the hollow, glandular stem follow alternate leaves with heart-shaped clasping
    bases, also glandular at the edge. At the top there is usually a single bright yellow head
    4–7 cm wide with many narrow rays.
facts:
  de: >-
    Ihr kräftiger Wurzelstock staut beweglichen Kalkschutt, in dem sie weithin leuchtende Gruppen
    bildet. Gämsen äsen das Kraut; Jäger glaubten einst, die Tiere verdankten der Pflanze ihre
    Schwindelfreiheit.
  en: >-
    Its stout rootstock dams shifting limestone scree, where it forms groups visible from far
    away. Chamois graze the foliage, and hunters once believed that the animals owed their head
    for heights to it.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [composite_head]
  flower_shade: [bright]
  flower_size: [over_40_mm]
  inflorescence: [solitary]
  inflorescence_outline: [single]
  flower_count: [one]
  flower_orientation: [upright]
  flower_sex: [bisexual]
  head_florets: [rays_and_disc]
  ray_count: [over_20]
  involucre_rows: [two_rows]
  involucre_tips: [plain]
  involucre_hairs: [hairy, glandular]
  receptacle_scales: [absent]
  leaf_arrangement: [alternate, basal]
  leaf_shape: [ovate]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [toothed]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed, rounded]
  leaf_base: [heart, rounded]
  leaf_attachment: [clasping]
  leaf_venation: [pinnate]
  leaf_hairs: [glandular, ciliate]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [glandular, spreading]
  stem_branching: [unbranched]
  stem_leafiness: [leafy]
  fruit_type: [achene]
  fruit_shape: [elongated]
  fruit_appendage: [hair_tuft]
  pappus: [simple_hairs]
  habitat: [scree]
  altitude: [subalpine, alpine]
  soil_moisture: [fresh, damp]
  soil_reaction: [calcareous]
  light: [sun]
