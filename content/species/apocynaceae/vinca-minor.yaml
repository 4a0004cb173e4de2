id: 803
scientific_name: Vinca minor
author: L.
synonyms: []
common_names:
  de: Kleines Immergrün
  de_ch: Kleines Immergrün
  en: Lesser Periwinkle
levels: [L2, L3, SILVER]
height_cm: [10, 20]
flowering_months: [4, 5]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Die ganze Pflanze enthält giftige Indolalkaloide, die auf den Kreislauf wirken.
  en: The whole plant contains poisonous indole alkaloids that affect the circulation.
key_features:
  - organ: flower
    de: Blüten blauviolett, fünf schief gestutzte Zipfel wie ein Propeller
    en: Flowers violet-blue, five obliquely cut lobes like a propeller
  - organ: leaf
    de: Blätter gegenständig, ledrig glänzend, auch im Winter grün
    en: Leaves opposite, leathery and glossy, green through winter
morphology:
  de: >-
    Lange, niederliegende, am Grund leicht verholzte Triebe wurzeln an den Knoten und bilden dichte
    Teppiche. Die kurz gestielten, elliptischen Blätter sind 2–5 cm lang, ganzrandig und völlig
    kahl. An kurzen, aufrechten Sprossen stehen einzeln 2–3 cm breite Blüten mit fünfeckigem Schlund.
    Die paarigen Balgfrüchte reifen nur selten.
  en: >-
    Long, trailing shoots, slightly woody at the base, root at the nodes and form dense carpets.
    The short-stalked, elliptic leaves are 2–5 cm long, entire and quite hairless. Short upright
    shoots bear solitary flowers, 2–3 cm wide, with a five-sided throat. The paired follicles
    seldom ripen.
facts:
  de: >-
    Weil es sich fast nur kriechend ausbreitet, verraten seine Bestände im Wald oft längst verschwundene
    Burgen, Gärten oder römische Siedlungen. Der Name wird von lateinisch vincire, binden, abgeleitet:
    Man flocht Kränze daraus.
  en: >-
    Because it spreads almost solely by creeping, patches in woodland often betray long-vanished
    castles, gardens or Roman settlements. The name is derived from Latin vincire, to bind: it
    was woven into wreaths.
traits:
  plant_group: [herb]
  growth_form: [creeping]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [above_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [blue, purple]
  flower_shape: [salver]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [20_to_40_mm]
  inflorescence: [axillary, solitary]
  inflorescence_outline: [single]
  flower_symmetry: [radial]
  flower_count: [one, 2_to_5]
  flower_orientation: [sideways, upright]
  petal_fusion: [fused]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused]
  stamen_count: [five]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [opposite]
  leaf_shape: [elliptic, lanceolate]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [entire]
  leaf_length: [2_to_5_cm]
  leaf_tip: [pointed, rounded]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [dark_glossy]
  leaf_underside: [green]
  leaf_texture: [leathery]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [follicle]
  fruit_shape: [elongated]
  fruit_appendage: [none]
  habitat: [forest]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [neutral, calcareous]
  light: [shade, half_shade]
