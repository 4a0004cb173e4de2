id: 392
scientific_name: Juniperus sabina
author: L.
synonyms: []
common_names:
  de: Sadebaum
  de_ch: Sefistrauch
  en: Savin
levels: [L2, L3]
height_cm: [50, 200]
flowering_months: [4, 5]
red_list:
  ch: LC
  de: '3'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: >-
    Sehr giftig, besonders die Triebspitzen; schon Hautkontakt kann Blasen verursachen. Die Beerenzapfen
    ähneln denen des Gewöhnlichen Wacholders, der niederliegende Wuchs dem des Zwerg-Wacholders;
    beide tragen nur Nadeln.
  en: >-
    Highly poisonous, especially the shoot tips; even skin contact can blister. The berry-like
    cones resemble those of Common Juniper, the prostrate habit that of Dwarf Juniper; both bear
    only needles.
key_features:
  - organ: leaf
    de: Blätter schuppenförmig, anliegend, zerrieben widerlich scharf riechend
    en: Leaves scale-like, appressed, with a rank, sharp smell when crushed
  - organ: habit
    de: Breit niederliegender Strauch mit aufsteigenden Zweigen
    en: Wide, sprawling shrub with ascending branches
morphology:
  de: >-
    Die besenartig dichten Zweige enden in dünnen, rundlichen Trieben. Diese sind von kreuzgegenständigen,
    1–3 mm langen Schuppenblättern bedeckt, die auf dem Rücken eine Öldrüse tragen; nur Jungtriebe
    haben kurze Nadeln. Die blauschwarzen, bereiften Beerenzapfen nicken an gekrümmten Stielchen.
    Die rotbraune Rinde blättert ab.
  en: >-
    The dense, broom-like branches end in thin, rounded shoots. These are clothed in crossed pairs
    of scale leaves 1–3 mm long, each with an oil gland on its back; only juvenile shoots have
    short needles. The blue-black, bloomed cones nod on curved stalklets. The red-brown bark flakes
    off.
facts:
  de: >-
    Wild wächst er an heißen Felshängen der inneralpinen Trockentäler, etwa im Wallis. In Gärten
    ist er als Winterwirt des Birnengitterrosts unbeliebt, dessen orange Gallertzapfen im Frühjahr
    aus den Ästen quellen.
  en: >-
    It grows wild on hot rocky slopes in the dry inner Alpine valleys, such as the Valais. Gardeners
    dislike it as the winter host of pear rust, whose orange jelly horns swell from the branches
    in spring.
traits:
  plant_group: [conifer]
  growth_form: [shrub, creeping]
  scent: [unpleasant]
  flower_sex: [dioecious, monoecious]
  leaf_arrangement: [opposite]
  leaf_shape: [scale]
  leaf_tip: [pointed, rounded]
  leaf_color: [green, blue_green]
  leaf_persistence: [evergreen]
  needle_grouping: [scales]
  needle_stripes: [none]
  bark: [peeling]
  fruit_type: [berry_cone]
  fruit_color: [blue, black]
  habitat: [rock, dry_grassland, heath]
  altitude: [montane, subalpine]
  soil_moisture: [dry]
  soil_reaction: [neutral, calcareous]
  light: [sun]
