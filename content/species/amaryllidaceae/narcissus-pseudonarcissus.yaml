id: 484
scientific_name: Narcissus pseudonarcissus
author: L.
synonyms: []
common_names:
  de: Gelbe Narzisse
  de_ch: Osterglocke
  en: Wild Daffodil
levels: [L3]
height_cm: [15, 40]
flowering_months: [3, 5]
red_list:
  ch: NT
  de: '3'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: >-
    Giftig, vor allem die mit Küchenzwiebeln verwechselbare Zwiebel; der Saft verursacht Hautentzündungen.
  en: >-
    Poisonous, above all the bulb, which can be mistaken for an onion; the sap causes dermatitis.
key_features:
  - organ: flower
    de: Dottergelbe Trompete, so lang wie die hellgelben Zipfel
    en: Deep yellow trumpet as long as the paler lobes
  - organ: leaf
    de: Blätter linealisch, stumpf, blaugrün
    en: Leaves linear, blunt, blue-green
morphology:
  de: >-
    Aus der Zwiebel wachsen drei bis sechs aufrechte, etwas fleischige, 7–15 mm breite Blätter
    und ein zweikantiger Schaft. Die einzelne Blüte steht waagrecht oder nickt leicht über einem
    trockenhäutigen Hochblatt. Sechs blassgelbe Perigonzipfel umgeben die große, röhrig glockige
    Nebenkrone mit wellig gekerbtem Saum.
  en: >-
    The bulb produces three to six upright, somewhat fleshy leaves 7–15 mm wide and a two-edged
    scape. The solitary flower is held level or nods slightly above a dry, papery spathe. Six
    pale yellow lobes surround the large, tubular to bell-shaped corona with its wavy, scalloped
    rim.
facts:
  de: >-
    Wild wächst die westeuropäische Art in Bergwiesen des Juras, der Eifel und des Hunsrücks.
    Von verwilderten Gartensorten unterscheidet sie sich durch kleinere, zweifarbige Blüten. Sie
    blüht um Ostern.
  en: >-
    This western European species grows wild in upland meadows of the Jura, the Eifel and the
    Hunsrück. Smaller, two-toned flowers set it apart from escaped garden varieties. Lent Lily
    is an old name.
traits:
  plant_group: [herb]
  growth_form: [rosette]
  life_span: [perennial]
  underground_organ: [bulb]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [funnel]
  flower_shade: [bright]
  petal_count: [six]
  flower_size: [over_40_mm]
  inflorescence: [solitary]
  inflorescence_outline: [single]
  flower_symmetry: [radial]
  flower_count: [one]
  flower_orientation: [sideways, nodding]
  petal_fusion: [fused]
  petal_tip: [pointed]
  flower_markings: [contrasting_center]
  spur: [none]
  calyx: [absent]
  stamen_count: [six]
  style_count: [one]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  leaf_arrangement: [basal]
  leaf_shape: [linear]
  leaf_division: [simple]
  foliage_type: [grass_like]
  leaf_margin: [entire]
  leaf_length: [over_15_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [sheathing]
  leaf_venation: [parallel]
  leaf_hairs: [hairless]
  leaf_color: [blue_green]
  leaf_underside: [blue_green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [flattened]
  stem_hairs: [hairless]
  stem_branching: [unbranched]
  stem_leafiness: [leafless]
  fruit_type: [capsule]
  fruit_shape: [egg, three_sided]
  fruit_appendage: [none]
  habitat: [meadow, forest_edge]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [acidic, neutral]
  light: [sun, half_shade]
