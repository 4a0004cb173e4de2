id: 32
scientific_name: Allium ursinum
author: L.
synonyms: []
common_names:
  de: Bär-Lauch
  de_ch: Bärlauch
  en: Ramsons
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [15, 45]
flowering_months: [4, 5]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
toxicity_rejection: >-
  Not poisonous to people; skin irritation is rare and mild. The danger is confusion with poisonous
  plants, stated in the warning.
warning:
  de: >-
    Lebensgefährliche Verwechslung der Blätter mit Herbst-Zeitlose, Maiglöckchen und Aronstab;
    der Geruch haftet an den Fingern und ist kein sicherer Beweis.
  en: >-
    The leaves can be fatally confused with Meadow Saffron, Lily-of-the-valley and Lords-and-Ladies;
    the smell clings to the fingers and is no safe proof.
key_features:
  - organ: leaf
    de: Blätter einzeln gestielt, unterseits matt, mit Knoblauchgeruch
    en: Leaves individually stalked, dull beneath, smelling of garlic
  - organ: flower
    de: Weiße Sternblüten in flacher Dolde
    en: White starry flowers in a flat-topped umbel
morphology:
  de: >-
    Aus der schlanken Zwiebel treiben meist zwei weiche, elliptisch lanzettliche Blätter, jedes
    mit eigenem, langem Stiel. Sie sind 2–5 cm breit, oben glänzend und unten matt. Der blattlose,
    stumpf dreikantige Stängel trägt eine Scheindolde aus bis zu 20 schneeweißen, sternförmigen
    Blüten ohne Brutzwiebeln.
  en: >-
    The slender bulb usually produces two soft, elliptic-lanceolate leaves, each on its own long
    stalk. They are 2–5 cm wide, glossy above and dull beneath. The leafless, bluntly three-angled
    stem carries an umbel of up to 20 snow-white, star-shaped flowers without bulbils.
facts:
  de: >-
    In feuchten, nährstoffreichen Laubwäldern bildet der Frühjahrsgeophyt riesige Teppiche und
    zieht schon im Juni wieder ein. Die Blätter sind am Stiel gedreht, sodass ihre eigentliche
    Unterseite nach oben zeigt.
  en: >-
    In damp, fertile broadleaved woods this spring geophyte forms huge carpets and has died down
    again by June. The leaves twist on their stalks, so that the true underside faces upwards.
traits:
  plant_group: [herb]
  growth_form: [rosette]
  life_span: [perennial]
  underground_organ: [bulb]
  runners: [none]
  scent: [garlic]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [star]
  petal_count: [six]
  flower_size: [10_to_20_mm]
  inflorescence: [umbel]
  inflorescence_outline: [plate, ball]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [pointed]
  flower_markings: [plain]
  spur: [none]
  calyx: [absent]
  stamen_count: [six]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [basal]
  leaf_shape: [elliptic, lanceolate]
  leaf_division: [simple]
  foliage_type: [lily_like]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm, over_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [parallel]
  leaf_hairs: [hairless]
  leaf_color: [green, dark_glossy]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [triangular]
  stem_hairs: [hairless]
  stem_branching: [unbranched]
  stem_leafiness: [leafless]
  fruit_type: [capsule]
  fruit_shape: [round, three_sided]
  fruit_appendage: [none]
  habitat: [forest]
  altitude: [colline, montane]
  soil_moisture: [fresh, damp]
  soil_reaction: [neutral, calcareous]
  light: [shade, half_shade]
