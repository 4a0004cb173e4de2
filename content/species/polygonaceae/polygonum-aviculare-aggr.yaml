id: 556
scientific_name: Polygonum aviculare aggr.
author: null
synonyms: []
common_names:
  de: Echter Vogelknöterich
  de_ch: Vogel-Knöterich
  en: Knotgrass
levels: [L2, L3, BRONZE, SILVER]
height_cm: [5, 50]
flowering_months: [5, 10]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Blüten zu wenigen in den Blattachseln, grün mit hellem Rand
    en: Flowers a few in each leaf axil, green with pale edges
  - organ: habit
    de: Niederliegend, zäh, mit silbrigen, zerschlitzten Scheiden
    en: Prostrate, wiry, with silvery, torn sheaths
morphology:
  de: >-
    Die zähen, dunkel gestreiften Stängel liegen meist flach am Boden und sind bis zur Spitze
    beblättert. An jedem Knoten sitzt eine silbrig durchscheinende, zerschlitzte Scheide mit einem
    kleinen, elliptischen bis lanzettlichen, fast ungestielten Blatt. Die grünlichen, weiß oder
    rosa gesäumten Blüten stehen zu ein bis fünf in den Achseln.
  en: >-
    The tough, dark-striped stems usually lie flat on the ground and are leafy to the tip. At
    each node is a silvery, translucent, torn sheath with a small, elliptic to lanceolate, almost
    stalkless leaf. Greenish flowers edged with white or pink sit in the axils in groups of one
    to five.
facts:
  de: >-
    Kaum eine Pflanze erträgt mehr Tritt: Sie wächst auf Feldwegen, in Pflasterfugen und vor Fußballtoren.
    Spatzen und Finken picken die Nüsschen auf, worauf aviculare, von avicula für Vögelchen, anspielt.
  en: >-
    Few plants stand more trampling: it grows on farm tracks, between paving stones and in goalmouths.
    Sparrows and finches pick up the nutlets, hence aviculare, from avicula, a little bird.
traits:
  plant_group: [herb]
  growth_form: [creeping, ascending]
  life_span: [annual]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [green, white, pink]
  flower_shape: [inconspicuous]
  flower_size: [under_5_mm]
  inflorescence: [axillary]
  inflorescence_outline: [along_stem]
  flower_count: [6_to_20, over_20]
  stamen_count: [seven_to_twelve]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [elliptic, lanceolate]
  leaf_division: [simple]
  foliage_type: [tiny, willow_like]
  leaf_margin: [entire]
  leaf_length: [under_2_cm, 2_to_5_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green, blue_green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [sheath]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [nut]
  fruit_shape: [three_sided]
  fruit_appendage: [none]
  habitat: [ruderal, arable]
  altitude: [colline, montane]
  soil_moisture: [dry, fresh]
  soil_reaction: [neutral]
  light: [sun]
