id: 775
scientific_name: Valeriana dioica
author: L.
synonyms: []
common_names:
  de: Kleiner Baldrian
  de_ch: Sumpf-Baldrian
  en: Marsh Valerian
levels: [SILVER]
height_cm: [10, 30]
flowering_months: [4, 6]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
toxicity_rejection: >-
  The reference entry rests on laboratory findings for isolated valepotriates; the plant is not
  known to poison people.
key_features:
  - organ: leaf
    de: Grundblätter ungeteilt, rundlich, Stängelblätter fiederteilig
    en: Basal leaves undivided and roundish, stem leaves deeply lobed
  - organ: flower
    de: 'Zweihäusig: männliche Blüten rosa, weibliche winzig und weiß'
    en: 'Dioecious: male flowers pink, female tiny and white'
morphology:
  de: >-
    Die zarte, Ausläufer treibende Pflanze hat lang gestielte, ganzrandige, rundlich eiförmige
    Grundblätter. Am gefurchten Stängel sitzen zwei bis drei Paare fiederteiliger Blätter mit
    größerem Endabschnitt. Die Blüten stehen in dichten Schirmrispen. Bei männlichen Pflanzen
    sind sie rosa und etwa 3 mm lang, bei weiblichen weißlich und nur gut 1 mm groß.
  en: >-
    This delicate, runner-forming plant has long-stalked, entire, roundish-ovate basal leaves.
    Two or three pairs of deeply lobed leaves with a larger end segment sit on the furrowed stem.
    The flowers stand in dense corymbs. On male plants they are pink and about 3 mm long, on females
    whitish and little over 1 mm.
facts:
  de: >-
    Er blüht in Flachmooren und Nasswiesen schon im Frühling, bevor die Seggen ihn überwachsen.
    Weil die Geschlechter getrennte Flecken bilden und so verschieden aussehen, glaubt man leicht
    zwei Arten vor sich zu haben.
  en: >-
    It flowers in fens and wet meadows in spring, before the sedges overtop it. Because the sexes
    form separate patches and look so different, one can easily believe there are two species.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [above_ground, below_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [pink, white]
  flower_shape: [funnel]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [under_5_mm]
  inflorescence: [corymb, cyme]
  inflorescence_outline: [plate]
  inflorescence_size: [under_3_cm, 3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [over_20]
  flower_orientation: [upright]
  petal_fusion: [fused]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [absent]
  stamen_count: [one_to_three]
  style_count: [one]
  ovary_position: [inferior]
  flower_sex: [dioecious]
  leaf_arrangement: [opposite]
  leaf_shape: [ovate, elliptic]
  leaf_division: [pinnately_lobed, simple]
  foliage_type: [ladder_like, oval]
  leaf_margin: [entire]
  leaf_length: [2_to_5_cm]
  leaf_tip: [rounded]
  leaf_base: [rounded]
  leaf_attachment: [sessile, stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [ridged]
  stem_hairs: [hairless]
  stem_branching: [unbranched]
  stem_leafiness: [leafy]
  fruit_type: [achene]
  fruit_shape: [egg]
  fruit_appendage: [hair_tuft]
  habitat: [wetland]
  altitude: [colline, montane]
  soil_moisture: [wet]
  soil_reaction: [neutral, calcareous]
  light: [sun]
