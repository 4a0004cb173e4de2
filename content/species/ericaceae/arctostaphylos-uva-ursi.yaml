id: 63
scientific_name: Arctostaphylos uva-ursi
author: (L.) Spreng.
synonyms: []
common_names:
  de: Echte Bärentraube
  de_ch: Immergrüne Bärentraube
  en: Bearberry
levels: [L3]
height_cm: [5, 20]
flowering_months: [4, 7]
red_list:
  ch: LC
  de: '2'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter ledrig, Rand flach, unterseits netzadrig ohne Punkte
    en: Leaves leathery, edge flat, net-veined beneath without dots
  - organ: habit
    de: Teppichstrauch mit meterlangen, niederliegenden Ästen
    en: Carpeting shrub with prostrate branches a metre long
  - organ: flower
    de: Kleine, weiße Krugblüten mit rosa Saum
    en: Small, white, urn-shaped flowers with a pink rim
morphology:
  de: >-
    Die rotbraun berindeten Zweige kriechen weit über Boden und Fels. Ihre immergrünen, glänzenden
    Blätter sind verkehrt eiförmig, ganzrandig und 1–3 cm lang. Drei bis zehn etwa 5 mm lange,
    oben eng zusammengezogene Blüten nicken in kurzen Trauben. Die rote, mehlige Steinfrucht trägt
    den Kelch am Stielansatz.
  en: >-
    The branches, with red-brown bark, creep far over soil and rock. Their glossy evergreen leaves
    are obovate, entire and 1–3 cm long. Three to ten flowers, about 5 mm long and tightly pinched
    at the mouth, nod in short racemes. The red, mealy drupe has its calyx at the stalk end.
facts:
  de: >-
    Sie wächst in lichten, trockenen Föhrenwäldern und sonnigen Zwergstrauchheiden, auf Kalk wie
    auf Silikat. Ihr Name sagt zweimal dasselbe: Arctostaphylos heißt auf Griechisch, uva-ursi
    auf Lateinisch Traube des Bären.
  en: >-
    It grows in open, dry pine woods and sunny dwarf-shrub heaths, on limestone and silicate alike.
    Its name says the same thing twice: Arctostaphylos is Greek and uva-ursi Latin for the bear's
    grape.
traits:
  plant_group: [woody]
  growth_form: [dwarf_shrub, creeping]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white, pink]
  flower_shape: [urn]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [5_to_10_mm]
  inflorescence: [raceme]
  inflorescence_outline: [bunch]
  inflorescence_size: [under_3_cm]
  flower_symmetry: [radial]
  flower_count: [2_to_5, 6_to_20]
  flower_orientation: [nodding]
  petal_fusion: [fused]
  flower_markings: [two_colored]
  spur: [none]
  calyx: [fused]
  stamen_count: [seven_to_twelve]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  flowering_stage: [after_leaves]
  leaf_arrangement: [alternate]
  leaf_shape: [obovate]
  leaf_division: [simple]
  foliage_type: [oval, tiny]
  leaf_margin: [entire]
  leaf_length: [under_2_cm, 2_to_5_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [dark_glossy]
  leaf_underside: [green]
  leaf_texture: [leathery]
  stipules: [none]
  leaf_persistence: [evergreen]
  stem_hairs: [spreading]
  fruit_type: [drupe]
  fruit_shape: [round]
  fruit_appendage: [none]
  fruit_color: [red]
  habitat: [heath, forest]
  altitude: [montane, subalpine, alpine]
  soil_moisture: [dry]
  soil_reaction: [neutral, acidic, calcareous]
  light: [sun, half_shade]
