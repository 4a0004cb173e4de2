id: 807
scientific_name: Viola calcarata
author: L.
synonyms: []
common_names:
  de: Sporn-Stiefmütterchen
  de_ch: Langsporniges Stiefmütterchen
  en: Long-spurred Pansy
levels: [L3]
height_cm: [4, 12]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: R
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Große violette Blüte, Sporn so lang wie die Kronblätter
    en: Large violet flower, spur as long as the petals
  - organ: habit
    de: Niedrig, Blätter am Grund gedrängt
    en: Low, leaves crowded at the base
morphology:
  de: >-
    Fadenförmige Triebe kriechen im Boden und enden in kurzen, rosettig beblätterten Stängeln.
    Die kleinen Blätter sind eiförmig bis lanzettlich und seicht gekerbt. Auf langem Stiel steht
    meist eine einzige, bis vier Zentimeter große, dunkelviolette, selten gelbe oder weiße Blüte
    mit gelbem Schlund. Der dünne Sporn misst acht bis fünfzehn Millimeter.
  en: >-
    Thread-like shoots creep through the soil and end in short stems with rosette-like leaves.
    The small leaves are ovate to lanceolate and shallowly crenate. A long stalk usually bears
    a single deep violet, rarely yellow or white flower up to four centimetres across, with a
    yellow throat. The thin spur measures eight to fifteen millimetres.
facts:
  de: >-
    Nur Schmetterlinge wie das Taubenschwänzchen erreichen den Nektar am Ende des Sporns, lateinisch
    calcar. Kurz nach der Schneeschmelze färbt die Art Feinschutthänge und Weiden violett. Deutschland
    erreicht sie nur im Allgäu.
  en: >-
    Only butterflies and moths such as the Hummingbird Hawk-moth reach the nectar at the end of
    the spur, calcar in Latin. Soon after the thaw it turns fine scree and pastures violet. In
    Germany it grows only in the Allgäu.
traits:
  plant_group: [herb]
  growth_form: [rosette, ascending]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [below_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [purple]
  flower_shape: [irregular]
  flower_shade: [dark]
  petal_count: [five]
  flower_size: [20_to_40_mm]
  inflorescence: [solitary]
  inflorescence_outline: [single]
  flower_symmetry: [bilateral]
  flower_count: [one]
  flower_orientation: [sideways]
  petal_fusion: [free]
  flower_markings: [veined, contrasting_center]
  spur: [long]
  calyx: [free]
  stamen_count: [five]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [basal, alternate]
  leaf_shape: [ovate, lanceolate]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [crenate]
  leaf_length: [under_2_cm, 2_to_5_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [leaf_like]
  stem_section: [ridged]
  stem_hairs: [hairless]
  stem_branching: [unbranched]
  stem_leafiness: [few_leaves]
  fruit_type: [capsule]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [alpine_grassland, scree]
  altitude: [subalpine, alpine]
  soil_moisture: [fresh]
  soil_reaction: [calcareous, neutral]
  light: [sun]
