id: 515
scientific_name: Persicaria hydropiper
author: (L.) Delarbre
synonyms: [Polygonum hydropiper]
common_names:
  de: Wasserpfeffer
  de_ch: Wasserpfeffer-Knöterich
  en: Water-pepper
levels: [BRONZE, SILVER]
height_cm: [20, 70]
flowering_months: [7, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Dünne, nickende Blütenähren, Hülle dicht drüsig punktiert
    en: Thin, nodding flower spikes, perianth densely gland-dotted
  - organ: leaf
    de: Blätter lanzettlich, Scheide fast kahl, kurz bewimpert
    en: Leaves lanceolate, sheath almost hairless, shortly fringed
morphology:
  de: >-
    Einjähriges, oft rot überlaufenes Kraut mit lanzettlichen, beidendig verschmälerten, meist
    ungefleckten Blättern. Die etwas aufgeblasenen Nebenblattscheiden sind auf der Fläche kahl
    und tragen nur wenige kurze Wimpern. Die schlanken, lockeren Scheinähren hängen über. Unter
    der Lupe ist die grünliche bis rötliche Blütenhülle dicht mit gelblichen Drüsen besetzt.
  en: >-
    An annual, often flushed red, with lanceolate, mostly unblotched leaves that taper at both
    ends. The slightly inflated stipular sheaths are hairless on the surface and carry just a
    few short bristles. The slender, loose spikes droop. Under a lens the greenish to reddish
    perianth is densely dotted with yellowish glands.
facts:
  de: >-
    Der Scharfstoff Polygodial schützt ihn vor Fraß und kann Haut und Augen reizen. Typisch ist
    er für nasse, nährstoffreiche Fahrspuren auf Waldwegen und für schlammige Grabenränder.
  en: >-
    The pungent compound polygodial protects it from grazers and can irritate skin and eyes. It
    is typical of wet, nutrient-rich ruts in forest tracks and of muddy ditch margins.
traits:
  plant_group: [herb]
  growth_form: [upright, ascending]
  life_span: [annual]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [green, pink]
  flower_shape: [inconspicuous]
  flower_size: [under_5_mm]
  inflorescence: [spike]
  inflorescence_outline: [candle, tassel]
  inflorescence_size: [3_to_10_cm]
  flower_count: [over_20]
  stamen_count: [six]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [lanceolate]
  leaf_division: [simple]
  foliage_type: [willow_like]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm]
  leaf_tip: [long_pointed]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [sheath]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [above, from_base]
  stem_leafiness: [leafy]
  fruit_type: [nut]
  fruit_shape: [flat, three_sided]
  fruit_appendage: [none]
  habitat: [water, ruderal, forest_edge]
  altitude: [colline, montane]
  soil_moisture: [wet, damp]
  soil_reaction: [acidic, neutral]
  light: [half_shade, sun]
