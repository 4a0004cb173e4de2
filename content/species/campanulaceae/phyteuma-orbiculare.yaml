id: 527
scientific_name: Phyteuma orbiculare
author: L.
synonyms: []
common_names:
  de: Kugelige Teufelskralle
  de_ch: Rundköpfige Rapunzel
  en: Round-headed Rampion
levels: [L3]
height_cm: [10, 50]
flowering_months: [5, 8]
red_list:
  ch: LC
  de: '3'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Kugeliger, tiefblauer Kopf aus stark gekrümmten Blüten
    en: Globular, deep blue head of strongly curved flowers
  - organ: leaf
    de: Grundblätter gestielt, eilanzettlich, gekerbt
    en: Basal leaves stalked, ovate-lanceolate, crenate
morphology:
  de: >-
    Der unverzweigte Stängel trägt unten gestielte, eiförmig-lanzettliche, gekerbte Blätter und
    oben schmale, sitzende. Fünfzehn bis dreißig dunkel blauviolette Blüten bilden einen 1,5–3
    cm breiten, kugeligen Kopf über eilanzettlichen Hüllblättern. In der Knospe biegen sich die
    Kronröhren wie Krallen zur Mitte. Der Griffel endet meist in drei Narben.
  en: >-
    The unbranched stem has stalked, ovate-lanceolate, crenate leaves below and narrow, sessile
    ones above. Fifteen to thirty dark violet-blue flowers form a globular head 1.5–3 cm wide
    over ovate-lanceolate bracts. In bud the corolla tubes bend towards the centre like claws.
    The style usually ends in three stigmas.
facts:
  de: >-
    Sie wächst in mageren Kalkrasen und Moorwiesen, vor allem im Bergland. Die Kronzipfel haften
    anfangs oben zusammen und bilden eine Röhre, aus der der wachsende Griffel den Pollen wie
    eine Flaschenbürste schiebt.
  en: >-
    It grows in unfertilised limestone turf and fen meadows, chiefly in the uplands. The corolla
    lobes at first cohere at the top to form a tube, from which the growing style pushes the pollen
    like a bottle brush.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [white]
  armature: [none]
  flower_color: [blue, purple]
  flower_shape: [tube]
  flower_shade: [dark]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [head]
  inflorescence_outline: [ball]
  inflorescence_size: [under_3_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20, over_20]
  flower_orientation: [upright]
  petal_fusion: [fused]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused]
  stamen_count: [five]
  style_count: [one]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate, basal]
  leaf_shape: [lanceolate, ovate]
  leaf_division: [simple]
  foliage_type: [willow_like]
  leaf_margin: [crenate]
  leaf_length: [2_to_5_cm, 5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [rounded, heart]
  leaf_attachment: [stalked, sessile]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless, sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [unbranched]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [round]
  fruit_appendage: [none]
  habitat: [alpine_grassland, dry_grassland, meadow]
  altitude: [montane, subalpine, alpine]
  soil_moisture: [fresh, dry]
  soil_reaction: [calcareous]
  light: [sun]
