id: 48
scientific_name: Anemone ranunculoides
author: L.
synonyms: [Anemonoides ranunculoides]
common_names:
  de: Gelbes Windröschen
  de_ch: Gelbes Windröschen
  en: Yellow Anemone
levels: [SILVER]
height_cm: [10, 25]
flowering_months: [3, 5]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Frisch in allen Teilen giftig und hautreizend.
  en: All fresh parts are poisonous and irritate the skin.
key_features:
  - organ: flower
    de: Blüten gelb, oft zu zweit, ohne Kelch, außen behaart
    en: Flowers yellow, often paired, without calyx, hairy outside
  - organ: leaf
    de: Drei fast sitzende Hochblätter im Quirl
    en: Three almost stalkless bracts in a whorl
morphology:
  de: >-
    Die drei quirlständigen Hochblätter sind höchstens ganz kurz gestielt und bis zum Grund in
    lanzettliche, eingeschnitten gezähnte Abschnitte geteilt. Aus ihrer Mitte erheben sich ein
    bis zwei goldgelbe Blüten mit meist fünf außen behaarten Perigonblättern. Ein Kelch fehlt.
    Das waagrechte Rhizom lässt lockere Herden entstehen.
  en: >-
    The three whorled bracts have very short stalks at most and are cut to the base into lanceolate,
    deeply toothed segments. From their centre rise one or two golden flowers, usually with five
    tepals that are hairy outside. There is no calyx. The horizontal rhizome produces loose colonies.
facts:
  de: >-
    Es ist anspruchsvoller als das Busch-Windröschen und zeigt feuchte, basenreiche Auenböden
    an. Wo beide zusammen wachsen, entsteht gelegentlich ein blassgelber Bastard. Ameisen verschleppen
    die Früchtchen.
  en: >-
    More demanding than Wood Anemone, it indicates moist, base-rich floodplain soils. Where the
    two grow together a pale yellow hybrid occasionally arises. Ants carry off the achenes.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [below_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [star]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [20_to_40_mm, 10_to_20_mm]
  inflorescence: [solitary]
  inflorescence_outline: [single]
  flower_symmetry: [radial]
  flower_count: [one, 2_to_5]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [absent]
  stamen_count: [many]
  style_count: [many]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [whorled]
  leaf_shape: [lanceolate]
  leaf_division: [palmately_divided, trifoliate]
  foliage_type: [hand_like]
  leaf_margin: [toothed]
  leaf_length: [2_to_5_cm, 5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [palmate]
  leaf_hairs: [sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [unbranched]
  stem_leafiness: [few_leaves]
  fruit_type: [achene_cluster]
  fruit_shape: [egg]
  fruit_appendage: [beak]
  habitat: [forest]
  altitude: [colline, montane]
  soil_moisture: [fresh, damp]
  soil_reaction: [calcareous, neutral]
  light: [shade, half_shade]
