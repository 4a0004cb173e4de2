id: 26
scientific_name: Ajuga reptans
author: L.
synonyms: []
common_names:
  de: Kriech-Günsel
  de_ch: Kriechender Günsel
  en: Bugle
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [10, 30]
flowering_months: [4, 7]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: habit
    de: Rosette mit langen, beblätterten Ausläufern
    en: Rosette with long, leafy runners
  - organ: flower
    de: Blüten blau, Oberlippe scheinbar fehlend
    en: Flowers blue, upper lip seemingly absent
  - organ: stem
    de: Stängel nur auf zwei gegenüberliegenden Seiten behaart
    en: Stem hairy on two opposite sides only
morphology:
  de: >-
    Die spateligen, glänzenden Rosettenblätter sind ganzrandig oder seicht gekerbt und oft rötlich
    überlaufen. Neben oberirdischen Ausläufern entspringt der Rosette ein unverzweigter, vierkantiger
    Stängel mit sitzenden Blattpaaren. Die blauen, dunkler geaderten Blüten bilden eine kerzenartige
    Scheinähre; ihre obersten Tragblätter sind ungeteilt und kürzer als die Blüten.
  en: >-
    The glossy, spoon-shaped rosette leaves are entire or shallowly crenate and often tinged red.
    Besides surface runners, the rosette sends up an unbranched square stem with pairs of sessile
    leaves. Blue flowers with darker veins form a candle-like spike whose uppermost bracts are
    undivided and shorter than the flowers.
facts:
  de: >-
    Dank der Ausläufer, auf die reptans (kriechend) hinweist, bildet er Teppiche in frischen Wiesen
    und lichten Wäldern. Die Teilfrüchte tragen einen Ölkörper und werden von Ameisen verschleppt.
  en: >-
    Thanks to its runners, to which reptans (creeping) refers, it carpets moist meadows and open
    woods. The nutlets bear an oily appendage and are carried off by ants.
traits:
  plant_group: [herb]
  growth_form: [upright, creeping]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [above_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [blue]
  flower_shape: [two_lipped]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [whorls, spike]
  inflorescence_outline: [candle]
  inflorescence_size: [3_to_10_cm, over_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [over_20]
  flower_orientation: [sideways]
  petal_fusion: [fused]
  flower_markings: [veined]
  spur: [none]
  calyx: [fused]
  stamen_count: [four]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  upper_lip: [absent]
  leaf_arrangement: [opposite, basal]
  leaf_shape: [obovate]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [crenate, entire]
  leaf_length: [2_to_5_cm, 5_to_15_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [sessile, stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless, sparse]
  leaf_color: [dark_glossy]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [square]
  stem_hairs: [in_lines]
  stem_branching: [unbranched]
  stem_leafiness: [leafy]
  fruit_type: [four_nutlets]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [meadow, forest, forest_edge]
  altitude: [colline, montane, subalpine]
  soil_moisture: [fresh, damp]
  soil_reaction: [neutral]
  light: [half_shade, sun]
