id: 786
scientific_name: Veronica beccabunga
author: L.
synonyms: []
common_names:
  de: Bach-Ehrenpreis
  de_ch: Bachbungen-Ehrenpreis
  en: Brooklime
levels: [L2, L3, BRONZE, SILVER]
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
  - organ: leaf
    de: Blätter fleischig, glänzend, oval, stumpf, kurz gestielt
    en: Leaves fleshy, glossy, oval, blunt, short-stalked
  - organ: flower
    de: Blüten tiefblau, in paarigen Trauben aus den Blattachseln
    en: Flowers deep blue, in paired racemes from the leaf axils
morphology:
  de: >-
    Die ganze Pflanze ist kahl. Ihr dicker, runder, oft rötlicher Stängel kriecht wurzelnd durch
    Schlamm oder seichtes Wasser und steigt dann auf. Die gegenständigen Blätter sind flach gekerbt.
    Jede der lockeren Trauben trägt 10–25 Blüten von 5–8 mm Breite; die Kapsel ist fast kugelig.
  en: >-
    The whole plant is hairless. Its thick, round, often reddish stem creeps and roots through
    mud or shallow water before rising. The opposite leaves are shallowly crenate. Each of the
    loose racemes carries 10–25 flowers, 5–8 mm across; the capsule is almost globular.
facts:
  de: >-
    Er säumt Quellen, Bäche und Gräben und bleibt im fließenden Wasser auch winters grün. Abgerissene
    Sprosse wurzeln bachabwärts wieder an. Beccabunga ist nichts anderes als das latinisierte
    deutsche Wort Bachbunge.
  en: >-
    It lines springs, brooks and ditches and stays green through winter in running water. Broken
    shoots root again downstream. The odd name beccabunga is simply the German folk name Bachbunge
    turned into Latin.
traits:
  plant_group: [herb]
  growth_form: [ascending, creeping]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [above_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [blue]
  flower_shape: [star]
  flower_shade: [bright]
  petal_count: [four]
  flower_size: [5_to_10_mm]
  inflorescence: [raceme]
  inflorescence_outline: [candle, bunch]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [over_20]
  flower_orientation: [sideways]
  petal_fusion: [fused]
  petal_tip: [rounded]
  flower_markings: [veined]
  spur: [none]
  calyx: [free]
  stamen_count: [one_to_three]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [opposite]
  leaf_shape: [elliptic, round]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [crenate]
  leaf_length: [2_to_5_cm]
  leaf_tip: [rounded]
  leaf_base: [rounded]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [dark_glossy]
  leaf_underside: [green]
  leaf_texture: [fleshy]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [round]
  fruit_appendage: [none]
  habitat: [water]
  altitude: [colline, montane, subalpine]
  soil_moisture: [wet]
  soil_reaction: [neutral]
  light: [sun, half_shade]
