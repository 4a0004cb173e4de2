id: 439
scientific_name: Lupinus polyphyllus
author: Lindl.
synonyms: []
common_names:
  de: Stauden-Lupine
  de_ch: Vielblättrige Lupine
  en: Garden Lupin
levels: [SILVER]
height_cm: [60, 150]
flowering_months: [6, 8]
red_list:
  ch: null
  de: nb
origin:
  ch: N
  de: N
is_toxic: true
warning:
  de: Vor allem die Samen enthalten giftige Alkaloide wie Lupanin.
  en: The seeds above all contain poisonous alkaloids such as lupanine.
key_features:
  - organ: leaf
    de: Blätter gefingert mit neun bis siebzehn Blättchen
    en: Leaves digitate with nine to seventeen leaflets
  - organ: flower
    de: Lange, aufrechte, meist blaue Traube
    en: Long, upright, usually blue raceme
morphology:
  de: >-
    Die kräftige Staude bildet Horste aus meist unverzweigten Stängeln. Ihre lang gestielten Blätter
    sind radförmig in neun bis siebzehn lanzettliche Blättchen geteilt. In der bis einen halben
    Meter langen Traube stehen blaue, seltener rosa oder weiße Blüten fast quirlig. Die zottigen
    Hülsen springen bei Trockenheit auf.
  en: >-
    This robust perennial forms clumps of mostly unbranched stems. Its long-stalked leaves are
    divided like a wheel into nine to seventeen lanceolate leaflets. Blue, more rarely pink or
    white flowers stand almost in whorls in a raceme up to half a metre long. The shaggy pods
    burst open in dry weather.
facts:
  de: >-
    Die Art stammt aus dem westlichen Nordamerika und wurde an Böschungen angesät. Mit ihren Knöllchenbakterien
    düngt sie magere Bergwiesen auf und verdrängt deren Flora, etwa in der Rhön; sie gilt als
    invasiv.
  en: >-
    It comes from western North America and was sown on embankments. With its nodule bacteria
    it enriches poor upland meadows and displaces their flora, as in the Rhön hills, and is classed
    as invasive.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [blue, purple]
  flower_shape: [pea]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [raceme]
  inflorescence_outline: [candle]
  inflorescence_size: [over_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [over_20]
  flower_orientation: [sideways]
  petal_fusion: [free]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused]
  stamen_count: [seven_to_twelve]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate, basal]
  leaf_shape: [lanceolate]
  leaf_division: [digitate]
  foliage_type: [hand_like]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm, over_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [small]
  leaflet_count: [10_to_20]
  stem_section: [round]
  stem_hairs: [appressed]
  stem_branching: [unbranched]
  stem_leafiness: [leafy]
  fruit_type: [pod]
  fruit_shape: [elongated, flat]
  fruit_appendage: [none]
  habitat: [ruderal, forest_edge, meadow]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [acidic]
  light: [sun]
