id: 541
scientific_name: Plantago lanceolata
author: L.
synonyms: []
common_names:
  de: Spitz-Wegerich
  de_ch: Spitz-Wegerich
  en: Ribwort Plantain
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [10, 50]
flowering_months: [4, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter lanzettlich, mit drei bis sieben Längsnerven
    en: Leaves lanceolate, with three to seven lengthwise veins
  - organ: stem
    de: Schaft deutlich fünffurchig
    en: Stalk distinctly five-furrowed
  - organ: flower
    de: Kurze braune Ähre mit weißlichem Staubblattkranz
    en: Short brown spike with a whitish ring of stamens
morphology:
  de: >-
    Die meist aufgerichteten Rosettenblätter werden 10–20 cm lang und verschmälern sich allmählich
    in einen rinnigen Stiel. Sie sind ganzrandig oder entfernt gezähnelt und spärlich behaart.
    Weit darüber stehen auf zähen Schäften eiförmige bis kurz walzige Ähren, die von unten nach
    oben aufblühen. Jede Deckelkapsel enthält zwei Samen.
  en: >-
    The mostly upright rosette leaves are 10–20 cm long and taper gradually into a channelled
    stalk. They are entire or remotely toothed and sparsely hairy. Ovoid to shortly cylindrical
    spikes stand well above them on wiry stems and flower from the bottom upwards. Each lidded
    capsule holds two seeds.
facts:
  de: >-
    Er fehlt kaum einer Wiese oder Weide und wird vom Wind bestäubt. Sein Pollen in Moor- und
    Seeablagerungen dient der Forschung als Zeiger für Rodung und Viehhaltung seit der Jungsteinzeit.
  en: >-
    Hardly a meadow or pasture is without this wind-pollinated plant. Its pollen in peat and lake
    sediments serves researchers as a marker of forest clearance and livestock farming since the
    Neolithic.
traits:
  plant_group: [herb]
  growth_form: [rosette]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [brown, white]
  flower_shape: [inconspicuous]
  flower_size: [under_5_mm]
  inflorescence: [spike]
  inflorescence_outline: [ball, candle]
  inflorescence_size: [under_3_cm, 3_to_10_cm]
  flower_count: [over_20]
  stamen_count: [four]
  flower_sex: [bisexual]
  leaf_arrangement: [basal]
  leaf_shape: [lanceolate]
  leaf_division: [simple]
  foliage_type: [willow_like]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm, over_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [parallel]
  leaf_hairs: [sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [ridged]
  stem_hairs: [appressed]
  stem_branching: [unbranched]
  stem_leafiness: [leafless]
  fruit_type: [capsule]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [meadow, ruderal]
  altitude: [colline, montane, subalpine]
  soil_moisture: [fresh, dry]
  soil_reaction: [neutral]
  light: [sun]
