id: 697
scientific_name: Silene dioica
author: (L.) Clairv.
synonyms: [Melandrium rubrum, Melandrium diurnum]
common_names:
  de: Rote Lichtnelke
  de_ch: Rote Waldnelke
  en: Red Campion
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [30, 90]
flowering_months: [4, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Blüten purpurrosa, tags offen, Kronblätter zweispaltig
    en: Flowers rose-red, open by day, petals cleft in two
  - organ: leaf
    de: Blätter breit eiförmig, weich behaart
    en: Leaves broadly ovate, softly hairy
  - organ: fruit
    de: Kapselzähne nach außen zurückgerollt
    en: Capsule teeth rolled back
morphology:
  de: >-
    Weich und abstehend behaarte Staude mit eiförmigen, oben sitzenden Blättern. Die geruchlosen,
    purpurrosa Blüten haben tief zweispaltige Kronblätter und eine helle Nebenkrone. Männliche
    Pflanzen besitzen einen schlanken, zehnnervigen Kelch, weibliche einen bauchigen mit zwanzig
    Nerven und fünf Griffel. Die zehn Kapselzähne rollen sich nach außen.
  en: >-
    A perennial with soft, spreading hairs and ovate leaves, the upper ones sessile. The scentless,
    rose-red flowers have deeply cleft petals and pale coronal scales. Male plants have a slender,
    ten-veined calyx; females have a swollen one with twenty veins, and five styles. The ten capsule
    teeth roll outwards.
facts:
  de: >-
    Dioica heißt «zweihäusig»: Das Geschlecht wird wie beim Menschen durch X- und Y-Chromosomen
    bestimmt. Tagfalter und Hummeln bestäuben sie in feuchten Fettwiesen und an Waldsäumen der
    Auen.
  en: >-
    Dioica means 'dioecious', and sex is determined by X and Y chromosomes, as in humans. Butterflies
    and bumblebees pollinate it in damp, fertile meadows and along the edges of riverside woods.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [pink, red]
  flower_shape: [salver]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [20_to_40_mm]
  inflorescence: [cyme]
  inflorescence_outline: [spray]
  inflorescence_size: [3_to_10_cm, over_10_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20]
  flower_orientation: [upright, sideways]
  petal_fusion: [free]
  petal_tip: [deeply_split]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused, inflated]
  stamen_count: [seven_to_twelve]
  style_count: [four_or_five]
  ovary_position: [superior]
  flower_sex: [dioecious]
  leaf_arrangement: [opposite]
  leaf_shape: [ovate, elliptic]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [pinnate]
  leaf_hairs: [soft]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [spreading]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [meadow, forest_edge, tall_herbs]
  altitude: [colline, montane, subalpine]
  soil_moisture: [fresh, damp]
  soil_reaction: [neutral]
  light: [half_shade, sun]
