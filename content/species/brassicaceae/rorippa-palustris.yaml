id: 623
scientific_name: Rorippa palustris
author: (L.) Besser
synonyms: []
common_names:
  de: Gewöhnliche Sumpfkresse
  de_ch: Echte Sumpfkresse
  en: Marsh Yellow-cress
levels: [SILVER]
height_cm: [15, 60]
flowering_months: [6, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Blüten blassgelb, Kronblätter höchstens so lang wie der Kelch
    en: Flowers pale yellow, petals no longer than the sepals
  - organ: fruit
    de: Frucht gedunsen wurstförmig, etwa so lang wie ihr Stiel
    en: Fruit plump, sausage-shaped, about as long as its stalk
morphology:
  de: >-
    Meist einjährige, fast kahle Pflanze mit aufrechtem, kantigem Stängel und ohne Ausläufer.
    Die Blätter sind leierförmig fiederteilig, mit größerem Endabschnitt und kleinen Öhrchen am
    Stielgrund. Die blassgelben Kronblätter messen nur etwa zwei Millimeter. Die kurzen, dicken,
    leicht gekrümmten Früchte stehen auf waagrechten, ungefähr gleich langen Stielen.
  en: >-
    A mostly annual, almost hairless plant with an erect, ridged stem and no runners. The leaves
    are lyre-shaped and pinnately lobed, with a larger end segment and small auricles at the base
    of the stalk. The pale yellow petals measure only about two millimetres. Short, thick, slightly
    curved fruits stand on horizontal stalks of similar length.
facts:
  de: >-
    Sobald im Sommer Teichböden und Flussufer trockenfallen, keimt sie massenhaft im Schlamm.
    Auch nasse Ackersenken nimmt sie an. Die leichten Samen verbreiten sich schwimmend und an
    Vogelfüßen.
  en: >-
    As soon as pond beds and riverbanks dry out in summer, it germinates in the mud in masses.
    Wet hollows in fields suit it too. The light seeds spread by floating and on birds' feet.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [annual]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [cross]
  flower_shade: [pale]
  petal_count: [four]
  flower_size: [under_5_mm]
  inflorescence: [raceme]
  inflorescence_outline: [bunch]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [over_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [free]
  stamen_count: [six]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [lanceolate, obovate]
  leaf_division: [pinnately_lobed]
  foliage_type: [dandelion_like]
  leaf_margin: [toothed]
  leaf_length: [5_to_15_cm]
  leaf_tip: [rounded]
  leaf_base: [eared]
  leaf_attachment: [stalked, clasping]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [ridged]
  stem_hairs: [hairless]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [silique]
  fruit_shape: [elongated, egg]
  fruit_appendage: [none]
  habitat: [water, arable, ruderal]
  altitude: [colline, montane]
  soil_moisture: [wet, damp]
  soil_reaction: [neutral]
  light: [sun]
