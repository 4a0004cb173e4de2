id: 577
scientific_name: Primula hirsuta
author: All.
synonyms: [Primula rubra]
common_names:
  de: Behaarte Primel
  de_ch: Rote Felsen-Primel
  en: Hairy Primrose
levels: [L3]
height_cm: [3, 10]
flowering_months: [4, 7]
red_list:
  ch: LC
  de: R
origin:
  ch: I
  de: I
is_toxic: false
toxicity_rejection: The reference lists contact allergy only, not poisoning.
key_features:
  - organ: flower
    de: Blüten leuchtend purpurrosa mit weißem Schlund
    en: Flowers vivid purplish pink with a white throat
  - organ: leaf
    de: Blätter fleischig, grob gezähnt, beidseits klebrig-drüsig
    en: Leaves fleshy, coarsely toothed, sticky with glands on both sides
morphology:
  de: >-
    Die rundlichen bis verkehrt eiförmigen Rosettenblätter verschmälern sich rasch in einen geflügelten
    Stiel. Sie sind nie bemehlt, sondern dicht mit meist farblosen bis gelblichen Drüsenhaaren
    besetzt. Der Schaft bleibt gewöhnlich kürzer als die Blätter und trägt zwei bis fünf etwa
    2 cm breite Blüten mit ausgerandeten Zipfeln.
  en: >-
    The rounded to obovate rosette leaves narrow abruptly into a winged stalk. They are never
    mealy but are densely covered in mostly colourless to yellowish glandular hairs. The stalk
    is usually shorter than the leaves and carries two to five flowers about 2 cm wide, with notched
    lobes.
facts:
  de: >-
    Sie besiedelt Spalten in Granit und Gneis und ist damit das Silikat-Gegenstück zur gelben
    Aurikel. Wo beide Gesteine aneinandergrenzen, entsteht der Bastard Primula ×pubescens. Im
    Tessin steigt sie in Schluchten tief hinab.
  en: >-
    It inhabits crevices in granite and gneiss, making it the silicate counterpart of the yellow
    Auricula. Where the two rock types meet, the hybrid Primula ×pubescens arises. In Ticino it
    descends far into the gorges.
traits:
  plant_group: [herb]
  growth_form: [rosette]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [pink, purple]
  flower_shape: [salver]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [10_to_20_mm, 20_to_40_mm]
  inflorescence: [umbel]
  inflorescence_outline: [bunch]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [2_to_5]
  flower_orientation: [upright, sideways]
  petal_fusion: [fused]
  petal_tip: [notched]
  flower_markings: [contrasting_center]
  spur: [none]
  calyx: [fused]
  stamen_count: [five]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [basal]
  leaf_shape: [obovate, round]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [toothed]
  leaf_length: [2_to_5_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [glandular]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [fleshy]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [glandular]
  stem_branching: [unbranched]
  stem_leafiness: [leafless]
  fruit_type: [capsule]
  fruit_shape: [round]
  fruit_appendage: [none]
  habitat: [rock, alpine_grassland]
  altitude: [subalpine, alpine]
  soil_moisture: [dry, fresh]
  soil_reaction: [acidic]
  light: [sun]
