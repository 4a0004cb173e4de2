id: 667
scientific_name: Saxifraga rotundifolia
author: L.
synonyms: []
common_names:
  de: Rundblättriger Steinbrech
  de_ch: Rundblättriger Steinbrech
  en: Round-leaved Saxifrage
levels: [L2, L3]
height_cm: [20, 60]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter rundlich nierenförmig, grob gezähnt, lang gestielt
    en: Leaves round to kidney-shaped, coarsely toothed, long-stalked
  - organ: flower
    de: Weiße Sternblüten mit gelben und roten Punkten
    en: Starry white flowers with yellow and red dots
morphology:
  de: >-
    Für die Gattung ungewöhnlich hohe, weich behaarte Staude mit beblättertem, oben drüsigem Stängel.
    Die lang gestielten Grundblätter sind rundlich, tief herzförmig eingeschnitten und ringsum
    grob gezähnt. In einer lockeren Rispe stehen viele sternförmige Blüten, deren schmale weiße
    Kronblätter am Grund gelb und darüber rot punktiert sind.
  en: >-
    A softly hairy perennial, unusually tall for its genus, with a leafy stem that is glandular
    above. The long-stalked basal leaves are round, deeply cordate and coarsely toothed all round.
    A loose panicle holds many starry flowers whose narrow white petals are dotted yellow at the
    base and red further up.
facts:
  de: >-
    Statt sonniger Felsen bewohnt er schattige Bachschluchten, Bergwälder und Grünerlengebüsche.
    Seine dünnen Blätter brauchen hohe Luftfeuchtigkeit. Die Farbpunkte leiten kleine Fliegen
    zum Nektar in der Blütenmitte.
  en: >-
    Instead of sunny rocks it inhabits shady stream gorges, mountain woods and green alder scrub.
    Its thin leaves need humid air. The coloured dots guide small flies to the nectar at the centre.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [star]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [panicle]
  inflorescence_outline: [spray]
  inflorescence_size: [over_10_cm]
  flower_symmetry: [radial]
  flower_count: [over_20, 6_to_20]
  flower_orientation: [upright, sideways]
  petal_fusion: [free]
  petal_tip: [pointed]
  flower_markings: [spotted]
  spur: [none]
  calyx: [free]
  stamen_count: [seven_to_twelve]
  style_count: [two]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [basal, alternate]
  leaf_shape: [kidney, round]
  leaf_division: [simple]
  foliage_type: [rounded]
  leaf_margin: [toothed, crenate]
  leaf_length: [2_to_5_cm, 5_to_15_cm]
  leaf_tip: [rounded]
  leaf_base: [heart]
  leaf_attachment: [stalked]
  leaf_venation: [palmate]
  leaf_hairs: [soft]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [spreading, glandular]
  stem_branching: [above]
  stem_leafiness: [few_leaves]
  fruit_type: [capsule]
  fruit_shape: [egg]
  fruit_appendage: [beak]
  habitat: [tall_herbs, forest]
  altitude: [montane, subalpine]
  soil_moisture: [damp]
  soil_reaction: [neutral, calcareous]
  light: [shade, half_shade]
