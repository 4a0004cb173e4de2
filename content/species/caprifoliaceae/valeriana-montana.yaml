id: 776
scientific_name: Valeriana montana
author: L.
synonyms: []
common_names:
  de: Berg-Baldrian
  de_ch: Berg-Baldrian
  en: Mountain Valerian
levels: [L3]
height_cm: [15, 50]
flowering_months: [5, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
toxicity_rejection: The listing concerns cell-culture tests of valepotriates, not poisoning by
  the plant.
key_features:
  - organ: leaf
    de: Alle Blätter ungeteilt, glänzend, fast ganzrandig
    en: All leaves undivided, glossy, almost entire
  - organ: flower
    de: Dichte, blassrosa Schirmrispe, drei Staubblätter
    en: Dense, pale pink corymb, three stamens
morphology:
  de: >-
    Aus dem verzweigten Wurzelstock wachsen Blattbüschel und Stängel mit drei bis acht Blattpaaren.
    Die glänzend grünen Grundblätter sind rundlich eiförmig und am Grund gestutzt oder in den
    Stiel verschmälert. Auch die eilanzettlichen Stängelblätter bleiben ungeteilt und sind höchstens
    schwach gezähnt. Die rosa bis weißen Blüten bilden einen reichblütigen Schirm.
  en: >-
    Leaf tufts and stems with three to eight leaf pairs grow from a branched rootstock. The glossy
    green basal leaves are roundish-ovate and truncate or tapering into the stalk. The ovate-lanceolate
    stem leaves also remain undivided and are at most faintly toothed. The pink to white flowers
    form a many-flowered, flat cluster.
facts:
  de: >-
    Er durchwächst groben, sickerfeuchten Kalkschutt von den Bergwäldern bis über die Waldgrenze.
    Zur Fruchtzeit entrollt sich der zuvor unsichtbare Kelch zu einem federigen Flugschirm, ähnlich
    dem Pappus der Korbblütler.
  en: >-
    It grows through coarse, seeping limestone scree from the mountain forests to above the tree
    line. In fruit the previously invisible calyx unrolls into a feathery parachute much like
    the pappus of a composite.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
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
  inflorescence_size: [3_to_10_cm]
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
  flower_sex: [bisexual, dioecious]
  leaf_arrangement: [opposite]
  leaf_shape: [ovate]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [entire, toothed]
  leaf_length: [2_to_5_cm, 5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [rounded]
  leaf_attachment: [sessile, stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green, dark_glossy]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless, spreading]
  stem_branching: [unbranched]
  stem_leafiness: [leafy]
  fruit_type: [achene]
  fruit_shape: [egg]
  fruit_appendage: [hair_tuft]
  habitat: [scree, rock]
  altitude: [montane, subalpine, alpine]
  soil_moisture: [fresh]
  soil_reaction: [calcareous]
  light: [sun, half_shade]
