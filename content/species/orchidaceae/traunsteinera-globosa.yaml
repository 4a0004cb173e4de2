id: 750
scientific_name: Traunsteinera globosa
author: (L.) Rchb.
synonyms: [Orchis globosa]
common_names:
  de: Rote Kugelorchis
  de_ch: Kugelorchis
  en: Globe Orchid
levels: [L3]
height_cm: [25, 60]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: '3'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Kugeliger, rosa Blütenstand auf hohem Stängel
    en: Globular pink head on a tall stem
  - organ: flower
    de: Perigonblätter in keulige Spitzen ausgezogen
    en: Tepals drawn out into club-shaped tips
morphology:
  de: >-
    Der schlanke, oft etwas gebogene Stängel trägt entfernt stehende, aufrechte, bläulich grüne
    Blätter ohne Flecken; eine Rosette fehlt. Der sehr dichte Blütenstand ist erst pyramidenförmig,
    dann kugelig. Die hellrosa Blüten haben eine dreilappige, purpurn punktierte Lippe, einen
    dünnen, kurzen Sporn und spatelig verdickte Zipfel.
  en: >-
    The slender, often slightly wavy stem bears well-spaced, upright, bluish-green leaves without
    spots, and there is no rosette. The very dense inflorescence is pyramidal at first, then globular.
    The pale pink flowers have a three-lobed, purple-dotted lip, a thin, short spur and spoon-shaped
    tips to the tepals.
facts:
  de: >-
    In hochwüchsigen Bergwiesen ähnelt die nektarlose Art Skabiosen und Witwenblumen und profitiert
    von deren Besuchern. Benannt ist sie nach dem Kitzbüheler Apotheker und Botaniker Joseph Traunsteiner.
  en: >-
    In tall mountain meadows this nectarless species resembles the scabiouses around it and profits
    from their visitors. It is named after Joseph Traunsteiner, an apothecary and botanist of
    Kitzbühel.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [tuber]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [pink]
  flower_shape: [orchid]
  flower_shade: [pale]
  petal_count: [six]
  flower_size: [5_to_10_mm, 10_to_20_mm]
  inflorescence: [head, spike]
  inflorescence_outline: [ball]
  inflorescence_size: [under_3_cm, 3_to_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [over_20]
  flower_orientation: [sideways]
  petal_fusion: [free]
  flower_markings: [spotted]
  spur: [short]
  calyx: [absent]
  stamen_count: [one_to_three]
  style_count: [one]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  orchid_lip: [three_lobed]
  leaf_arrangement: [alternate]
  leaf_shape: [lanceolate]
  leaf_division: [simple]
  foliage_type: [lily_like]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sheathing]
  leaf_venation: [parallel]
  leaf_hairs: [hairless]
  leaf_color: [blue_green]
  leaf_underside: [blue_green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [unbranched]
  stem_leafiness: [few_leaves]
  fruit_type: [capsule]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [alpine_grassland, meadow]
  altitude: [montane, subalpine]
  soil_moisture: [fresh]
  soil_reaction: [calcareous, neutral]
  light: [sun]
