id: 771
scientific_name: Urtica urens
author: L.
synonyms: []
common_names:
  de: Kleine Brennnessel
  de_ch: Kleine Brennnessel
  en: Small Nettle
levels: [SILVER]
height_cm: [10, 50]
flowering_months: [6, 10]
red_list:
  ch: VU
  de: '*'
origin:
  ch: A
  de: I
is_toxic: false
toxicity_rejection: >-
  The reference lists only allergenic pollen. The sting is recorded as stinging hairs; the plant
  is not poisonous.
warning:
  de: Berührung brennt heftig und hinterlässt juckende Quaddeln.
  en: Contact stings fiercely and leaves itching weals.
key_features:
  - organ: leaf
    de: Blätter klein, eiförmig, tief gesägt, Endzahn nicht verlängert
    en: Leaves small, ovate, deeply serrate, end tooth not elongated
  - organ: flower
    de: Blütenknäuel meist kürzer als die Blattstiele
    en: Flower clusters usually shorter than the leaf stalks
morphology:
  de: >-
    Die einjährige, frischgrüne Pflanze hat eine Pfahlwurzel und ist oft vom Grund an verzweigt.
    Außer den Brennhaaren ist sie fast kahl. Ihre gegenständigen, zwei bis fünf Zentimeter langen
    Blätter sind am Grund keilig bis abgerundet und eingeschnitten gezähnt. Männliche und weibliche
    Blüten stehen gemischt in kurzen, abstehenden Rispen.
  en: >-
    This fresh green annual has a taproot and often branches from the base. Apart from the stinging
    hairs it is almost hairless. Its opposite leaves, two to five centimetres long, are wedge-shaped
    to rounded at the base and deeply toothed. Male and female flowers are mixed in short, spreading
    panicles.
facts:
  de: >-
    Urens heißt brennend, und tatsächlich brennt sie stärker als ihre große Schwester. Sie braucht
    offene, überdüngte Erde in Gemüsebeeten oder an Ställen und ist mit den dörflichen Misthaufen
    vielerorts verschwunden.
  en: >-
    Urens means burning, and it does sting more sharply than its big sister. It needs open, heavily
    manured soil in vegetable plots or by stables and has vanished from many villages along with
    their dung heaps.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [annual]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [stinging_hairs]
  flower_color: [green]
  flower_shape: [inconspicuous]
  flower_size: [under_5_mm]
  inflorescence: [panicle, axillary]
  inflorescence_outline: [along_stem]
  inflorescence_size: [under_3_cm]
  flower_count: [over_20]
  stamen_count: [four]
  flower_sex: [monoecious]
  leaf_arrangement: [opposite]
  leaf_shape: [ovate, elliptic]
  leaf_division: [simple]
  foliage_type: [nettle_like]
  leaf_margin: [serrate]
  leaf_length: [2_to_5_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering, rounded]
  leaf_attachment: [stalked]
  leaf_venation: [palmate]
  leaf_hairs: [rough]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [small]
  stem_section: [square]
  stem_hairs: [bristly]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [achene]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [ruderal, arable]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [neutral]
  light: [sun]
