id: 810
scientific_name: Viola reichenbachiana
author: Boreau
synonyms: [Viola sylvestris]
common_names:
  de: Wald-Veilchen
  de_ch: Wald-Veilchen
  en: Early Dog-violet
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [5, 20]
flowering_months: [3, 5]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Sporn schlank, dunkelviolett, nicht gefurcht
    en: Spur slender, dark violet, not furrowed
  - organ: stem
    de: Blüten an beblättertem Stängel, Kelchblätter spitz
    en: Flowers on a leafy stem, sepals pointed
morphology:
  de: >-
    Neben der Grundrosette steigen beblätterte Stängel auf, in deren Achseln die duftlosen Blüten
    stehen. Die herzförmigen Blätter haben schmale, lang gefranste Nebenblätter. Die rötlich violetten
    Kronblätter sind schmal und überdecken sich nicht. Der dünne Sporn ist mindestens so dunkel
    wie die Krone; die Kelchanhängsel bleiben sehr kurz.
  en: >-
    Leafy stems ascend beside the basal rosette, with the scentless flowers in their axils. The
    heart-shaped leaves have narrow, long-fringed stipules. The reddish-violet petals are narrow
    and do not overlap. The thin spur is at least as dark as the corolla, and the sepal appendages
    remain very short.
facts:
  de: >-
    Die Art zeigt guten Mullboden in Buchenwäldern an und ernährt die Raupen des Kaisermantels.
    Im Sommer bildet sie geschlossen bleibende Blüten, die sich selbst befruchten. Merke: dunkler
    Wald, dunkler Sporn.
  en: >-
    It indicates good mull soil in beech woods and feeds the caterpillars of the Silver-washed
    Fritillary. In summer it makes flowers that stay closed and fertilise themselves. Remember:
    dark wood, dark spur.
traits:
  plant_group: [herb]
  growth_form: [ascending]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [purple]
  flower_shape: [irregular]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [solitary]
  inflorescence_outline: [single]
  flower_symmetry: [bilateral]
  flower_count: [2_to_5, one]
  flower_orientation: [sideways, nodding]
  petal_fusion: [free]
  flower_markings: [veined]
  spur: [short]
  calyx: [free]
  stamen_count: [five]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate, basal]
  leaf_shape: [heart]
  leaf_division: [simple]
  foliage_type: [rounded]
  leaf_margin: [crenate]
  leaf_length: [2_to_5_cm]
  leaf_tip: [pointed]
  leaf_base: [heart]
  leaf_attachment: [stalked]
  leaf_venation: [palmate]
  leaf_hairs: [sparse]
  leaf_color: [green]
  leaf_underside: [green, purple]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [small]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [forest]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [neutral, calcareous]
  light: [shade]
