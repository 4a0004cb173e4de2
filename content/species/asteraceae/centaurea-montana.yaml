id: 173
scientific_name: Centaurea montana
author: L.
synonyms: [Cyanus montanus]
common_names:
  de: Berg-Flockenblume
  de_ch: Berg-Flockenblume
  en: Perennial Cornflower
levels: [L2, L3]
height_cm: [20, 60]
flowering_months: [5, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Große Köpfe, außen blau, innen rotviolett
    en: Large heads, blue outside, reddish violet within
  - organ: leaf
    de: Blätter breit lanzettlich, ganzrandig, am Stängel herablaufend
    en: Leaves broadly lanceolate, entire, running down the stem
  - organ: flower
    de: Hüllblätter mit schwarzem, kurz gefranstem Saum
    en: Bracts with a black, shortly fringed border
morphology:
  de: >-
    Der meist unverzweigte Stängel ist durch die herablaufenden, weichen, breit lanzettlichen
    Blätter geflügelt; diese sind vor allem unterseits flockig filzig. Der einzelne Kopf misst
    5–8 cm. Tief zerschlitzte blaue Randblüten umstehen locker die rotviolette Mitte, und jedes
    grüne Hüllblatt ist von schwarzen Fransen eingefasst.
  en: >-
    The usually unbranched stem is winged by soft, broadly lanceolate, decurrent leaves, which
    are cottony especially beneath. The solitary head measures 5–8 cm. Deeply slashed blue outer
    florets stand loosely round the reddish-violet centre, and every green bract is edged with
    a black fringe.
facts:
  de: >-
    Sie wächst in Bergwiesen und lichten Bergwäldern und verwildert im Tiefland oft aus Gärten.
    An den Knospen scheiden die Hüllblätter Zuckersaft aus, der Ameisen als Wächter gegen Fraßinsekten
    anlockt.
  en: >-
    It grows in mountain meadows and open upland woods and often escapes from lowland gardens.
    On the buds the bracts exude a sugary sap that attracts ants as guards against plant-eating
    insects.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [below_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [blue, purple]
  flower_shape: [composite_head]
  flower_shade: [bright]
  flower_size: [over_40_mm]
  inflorescence: [solitary]
  inflorescence_outline: [single]
  flower_count: [one]
  flower_orientation: [upright]
  flower_sex: [bisexual]
  head_florets: [tubular_only]
  involucre_rows: [overlapping]
  involucre_tips: [fringed, dark]
  involucre_hairs: [hairless]
  receptacle_scales: [present]
  leaf_arrangement: [alternate]
  leaf_shape: [lanceolate, ovate]
  leaf_division: [simple]
  foliage_type: [willow_like]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [decurrent]
  leaf_venation: [pinnate]
  leaf_hairs: [soft, felted]
  leaf_color: [green]
  leaf_underside: [white_hairy]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [winged]
  stem_hairs: [felted]
  stem_branching: [unbranched]
  stem_leafiness: [leafy]
  fruit_type: [achene]
  fruit_shape: [egg]
  fruit_appendage: [hair_tuft]
  pappus: [scales]
  habitat: [meadow, tall_herbs, forest_edge]
  altitude: [montane, subalpine]
  soil_moisture: [fresh]
  soil_reaction: [calcareous, neutral]
  light: [half_shade, sun]
