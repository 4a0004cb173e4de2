id: 503
scientific_name: Oxyria digyna
author: (L.) Hill
synonyms: []
common_names:
  de: Alpen-Säuerling
  de_ch: Säuerling
  en: Mountain Sorrel
levels: [L3]
height_cm: [5, 25]
flowering_months: [7, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter nierenförmig, lang gestielt, fast alle grundständig
    en: Leaves kidney-shaped, long-stalked, nearly all basal
  - organ: fruit
    de: Früchte linsenförmig, hängend, mit rotem Flügelsaum
    en: Fruits lens-shaped, hanging, with a red wing
morphology:
  de: >-
    Kahle Staude mit einem Büschel lang gestielter, nierenförmiger und etwas fleischiger Grundblätter,
    die sich im Spätsommer röten. Der meist blattlose Stängel trägt eine schmale Rispe hängender,
    grünlicher Blüten mit vier Hüllblättern und zwei pinselförmigen Narben. Auffälliger sind die
    flachen Früchte mit ihrem breiten, purpurroten Flügel.
  en: >-
    A hairless perennial with a tuft of long-stalked, kidney-shaped, rather fleshy basal leaves
    that redden in late summer. The usually leafless stem bears a narrow panicle of drooping,
    greenish flowers with four tepals and two brush-like stigmas. More conspicuous are the flat
    fruits with their broad crimson wing.
facts:
  de: >-
    Digyna verweist auf die zwei Narben; Ampfer haben drei. Die arktisch-alpine Art besiedelt
    frische Moränen und feuchten Silikatschutt und wuchs während der Eiszeit auch im mitteleuropäischen
    Tiefland.
  en: >-
    Digyna refers to the two stigmas, where docks have three. This arctic-alpine colonises fresh
    moraines and damp siliceous scree, and during the Ice Age it also grew in the Central European
    lowlands.
traits:
  plant_group: [herb]
  growth_form: [rosette, upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [green, red]
  flower_shape: [inconspicuous]
  flower_size: [under_5_mm]
  inflorescence: [panicle]
  inflorescence_outline: [candle]
  inflorescence_size: [3_to_10_cm]
  flower_count: [over_20]
  stamen_count: [six]
  flower_sex: [bisexual]
  leaf_arrangement: [basal]
  leaf_shape: [kidney]
  leaf_division: [simple]
  foliage_type: [rounded]
  leaf_margin: [entire]
  leaf_length: [2_to_5_cm, under_2_cm]
  leaf_tip: [rounded]
  leaf_base: [heart]
  leaf_attachment: [stalked]
  leaf_venation: [palmate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [fleshy]
  basal_rosette: [present]
  stipules: [sheath]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [unbranched, above]
  stem_leafiness: [leafless]
  fruit_type: [nut]
  fruit_shape: [flat]
  fruit_appendage: [wing]
  habitat: [scree, snowbed]
  altitude: [alpine, subalpine]
  soil_moisture: [damp, fresh]
  soil_reaction: [acidic]
  light: [sun]
