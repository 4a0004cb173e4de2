id: 799
scientific_name: Vicia hirsuta
author: (L.) Gray
synonyms: [Ervilia hirsuta, Ervum hirsutum]
common_names:
  de: Behaarte Wicke
  de_ch: Rauhaarige Wicke
  en: Hairy Tare
levels: [BRONZE, SILVER]
height_cm: [15, 60]
flowering_months: [5, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: A
  de: I
is_toxic: true
warning:
  de: Die Samen enthalten Canavanin und gelten als schwach giftig.
  en: The seeds contain canavanine and are considered mildly poisonous.
key_features:
  - organ: fruit
    de: Hülse weich behaart, zweisamig
    en: Pod softly hairy, two-seeded
  - organ: flower
    de: Drei bis sechs winzige, bläulich weiße Blüten
    en: Three to six tiny bluish-white flowers
morphology:
  de: >-
    Die zarte Einjährige hält sich mit verzweigten Ranken an Nachbarpflanzen fest. Ihre Blätter
    haben sechs bis zehn Paare linealischer, vorn gestutzter Fiedern. Die weißlichen Blüten messen
    nur drei bis vier Millimeter und stehen zu wenigen in gestielten Trauben. Die kurzen, flaumigen
    Hülsen werden schwarz und enthalten fast immer zwei Samen.
  en: >-
    This delicate annual clings to its neighbours with branched tendrils. Its leaves have six
    to ten pairs of linear leaflets, cut off at the tip. The whitish flowers measure only three
    to four millimetres and stand a few together in stalked racemes. The short, downy pods turn
    black and nearly always hold two seeds.
facts:
  de: >-
    Als Zitterlinse war sie im Getreide gefürchtet, weil sie die Halme verstrickte und niederzog.
    Sie bestäubt sich meist selbst. Der Name bezieht sich auf die Hülse, denn das Laub ist fast
    kahl.
  en: >-
    It was dreaded in cornfields for tangling the stalks and dragging them down. It mostly pollinates
    itself. The name refers to the pod, since the foliage is almost hairless.
traits:
  plant_group: [herb]
  growth_form: [climber]
  life_span: [annual]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [pea]
  petal_count: [five]
  flower_size: [under_5_mm]
  inflorescence: [raceme]
  inflorescence_outline: [bunch]
  inflorescence_size: [under_3_cm]
  flower_symmetry: [bilateral]
  flower_count: [2_to_5, 6_to_20]
  flower_orientation: [sideways]
  petal_fusion: [free]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused]
  stamen_count: [seven_to_twelve]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [linear]
  leaf_division: [pinnate]
  foliage_type: [ladder_like]
  leaf_margin: [entire]
  leaf_length: [2_to_5_cm]
  leaf_tip: [notched, rounded]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless, sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [small]
  leaflet_count: [10_to_20]
  leaf_end: [tendril]
  stem_section: [ridged]
  stem_hairs: [hairless]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [pod]
  fruit_shape: [elongated, flat]
  fruit_appendage: [none]
  habitat: [arable, ruderal]
  altitude: [colline, montane]
  soil_moisture: [dry, fresh]
  soil_reaction: [neutral, acidic]
  light: [sun]
