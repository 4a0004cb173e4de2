id: 256
scientific_name: Epilobium angustifolium
author: L.
synonyms: [Chamaenerion angustifolium, Chamerion angustifolium]
common_names:
  de: Schmalblättriges Weidenröschen
  de_ch: Wald-Weidenröschen
  en: Rosebay Willowherb
levels: [L2, L3, BRONZE, SILVER]
height_cm: [50, 180]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Lange Kerze aus großen, purpurrosa, vierzähligen Blüten
    en: Long spire of large, purplish-pink, four-petalled flowers
  - organ: leaf
    de: Blätter alle wechselständig, lanzettlich, unterseits blaugrün geadert
    en: Leaves all alternate, lanceolate, blue-green and veined beneath
morphology:
  de: >-
    Der hohe, fast kahle, meist unverzweigte Stängel ist dicht wechselständig beblättert. Die
    weidenartigen Blätter zeigen unterseits hervortretende Seitennerven. In der langen Traube
    öffnen sich die flachen, etwas ungleichen, zwei bis drei Zentimeter breiten Blüten von unten
    nach oben. Griffel und Staubblätter neigen sich abwärts. Die schmalen Kapseln entlassen weiße
    Samenwolle.
  en: >-
    The tall, nearly hairless, usually unbranched stem is densely set with alternate leaves. These
    are willow-like and show raised side veins beneath. In the long raceme the flat, slightly
    unequal flowers, two to three centimetres wide, open from the bottom up. Style and stamens
    bend downwards. The narrow capsules release white down.
facts:
  de: >-
    Mit Zehntausenden Flugsamen besiedelt es Kahlschläge und Brandflächen; nach dem Krieg hieß
    es Trümmerblume. An ihm entdeckte Sprengel um 1790, dass Staubblätter und Narbe einer Blüte
    nacheinander reifen können.
  en: >-
    With tens of thousands of airborne seeds it colonises clear-fells and burnt ground, and after
    the war it was called bombweed. In it Sprengel discovered around 1790 that the stamens and
    stigma of a flower can ripen in turn.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [below_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [pink, purple]
  flower_shape: [cross]
  flower_shade: [bright]
  petal_count: [four]
  flower_size: [20_to_40_mm]
  inflorescence: [raceme]
  inflorescence_outline: [candle]
  inflorescence_size: [over_10_cm]
  flower_symmetry: [radial]
  flower_count: [over_20]
  flower_orientation: [sideways]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [free]
  stamen_count: [seven_to_twelve]
  style_count: [one]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [lanceolate]
  leaf_division: [simple]
  foliage_type: [willow_like]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [blue_green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [unbranched]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [elongated]
  fruit_appendage: [hair_tuft]
  habitat: [forest_edge, ruderal, tall_herbs]
  altitude: [colline, montane, subalpine]
  soil_moisture: [fresh]
  soil_reaction: [acidic, neutral]
  light: [sun, half_shade]
