id: 473
scientific_name: Mercurialis perennis
author: L.
synonyms: []
common_names:
  de: Ausdauerndes Bingelkraut
  de_ch: Wald-Bingelkraut
  en: Dog's Mercury
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [15, 40]
flowering_months: [3, 5]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: >-
    Die ganze Pflanze ist giftig und schädigt Darm, Nieren und Blut; sie wächst oft zwischen Bärlauch.
  en: >-
    The whole plant is poisonous and harms gut, kidneys and blood; it often grows among Ramsons.
key_features:
  - organ: habit
    de: Unverzweigte Stängel in dichten Herden am Waldboden
    en: Unbranched stems in dense carpets on the forest floor
  - organ: leaf
    de: Blätter gegenständig, dunkelgrün, oben gehäuft, ohne Milchsaft
    en: Leaves opposite, dark green, crowded above, without milky sap
morphology:
  de: >-
    Dem kriechenden Rhizom entspringen einfache, runde Stängel, die unten nur Schuppen tragen.
    Die gestielten, länglich eiförmigen, kerbig gesägten Blätter drängen sich in der oberen Hälfte.
    Die Art ist zweihäusig: Männliche Blüten bilden dünne, grüne Scheinähren, weibliche stehen
    zu wenigen auf langem Stiel. Die zweiteiligen Kapseln sind borstig behaart.
  en: >-
    Simple, round stems bearing only scales below spring from the creeping rhizome. The stalked,
    oblong-ovate, bluntly serrate leaves crowd into the upper half. The species is dioecious:
    male flowers form thin green spikes, while female ones stand a few together on a long stalk.
    The two-lobed capsules are bristly.
facts:
  de: >-
    Ein ganzer Teppich ist oft ein einziger Klon und daher rein männlich oder rein weiblich. Die
    Art zeigt basenreiche, lockere Böden alter Wälder an. Beim Trocknen läuft sie metallisch blauschwarz
    an.
  en: >-
    A whole carpet is often a single clone and therefore entirely male or entirely female. The
    species indicates loose, base-rich soil in old woods. On drying it turns a metallic blue-black.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [below_ground]
  scent: [unpleasant]
  milky_sap: [none]
  armature: [none]
  flower_color: [green]
  flower_shape: [inconspicuous]
  flower_size: [under_5_mm]
  inflorescence: [spike, axillary]
  inflorescence_outline: [candle]
  inflorescence_size: [3_to_10_cm]
  flower_count: [over_20, 2_to_5]
  stamen_count: [seven_to_twelve]
  flower_sex: [dioecious]
  leaf_arrangement: [opposite]
  leaf_shape: [ovate, lanceolate]
  leaf_division: [simple]
  foliage_type: [nettle_like]
  leaf_margin: [crenate, serrate]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering, rounded]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [small]
  stem_section: [round]
  stem_hairs: [appressed]
  stem_branching: [unbranched]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [round]
  fruit_appendage: [none]
  habitat: [forest]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [calcareous, neutral]
  light: [shade]
