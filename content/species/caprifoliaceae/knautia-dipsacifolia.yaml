id: 395
scientific_name: Knautia dipsacifolia
author: Kreutzer
german_checklist_name: Knautia maxima
synonyms: [Knautia maxima, Knautia sylvatica]
common_names:
  de: Wald-Witwenblume
  de_ch: Wald-Witwenblume
  en: Wood Scabious
levels: [L3]
height_cm: [30, 100]
flowering_months: [6, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Alle Blätter ungeteilt, gegenständig, gezähnt, lang zugespitzt
    en: All leaves undivided, opposite, toothed, long-pointed
  - organ: flower
    de: Rotviolette, flache Köpfchen mit vierzipfligen Kronen
    en: Flat red-violet heads with four-lobed corollas
morphology:
  de: >-
    Der unten meist borstige Stängel trägt große, frischgrüne, elliptisch-lanzettliche Blätter,
    die gekerbt oder gezähnt, aber nie fiederteilig sind. Die oberen sitzen mit breitem Grund.
    Die 2,5–4 cm breiten Köpfchen stehen auf oft drüsigen Stielen und blühen rotviolett. Ihre
    Randblüten sind nur wenig vergrößert; Spreublätter fehlen.
  en: >-
    The stem, usually bristly below, bears large, fresh green, elliptic-lanceolate leaves that
    are crenate or toothed but never lobed. The upper are sessile with a broad base. The heads,
    2.5–4 cm wide, stand on often glandular stalks and are red-violet. Their outer flowers are
    only slightly enlarged, and receptacle scales are absent.
facts:
  de: >-
    Sie ersetzt die Wiesen-Witwenblume an luftfeuchten Waldrändern und in Hochstaudenfluren des
    Berglands. Dipsacifolia heißt kardenblättrig und erinnert daran, dass ihre Blätter wie die
    der Wilden Karde ungeteilt sind.
  en: >-
    It replaces Field Scabious along humid wood margins and in tall-herb stands of the uplands.
    Dipsacifolia means teasel-leaved, a reminder that its leaves are undivided like those of Wild
    Teasel.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [purple]
  flower_shape: [funnel]
  flower_shade: [bright]
  petal_count: [four]
  flower_size: [10_to_20_mm]
  inflorescence: [head]
  inflorescence_outline: [plate, ball]
  inflorescence_size: [under_3_cm, 3_to_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [over_20]
  flower_orientation: [upright]
  petal_fusion: [fused]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused, epicalyx]
  stamen_count: [four]
  style_count: [one]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  leaf_arrangement: [opposite]
  leaf_shape: [elliptic, lanceolate]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [toothed, crenate]
  leaf_length: [5_to_15_cm, over_15_cm]
  leaf_tip: [long_pointed]
  leaf_base: [tapering, rounded]
  leaf_attachment: [sessile]
  leaf_venation: [pinnate]
  leaf_hairs: [sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [bristly, glandular]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [achene]
  fruit_shape: [elongated]
  fruit_appendage: [none]
  habitat: [forest_edge, tall_herbs, forest]
  altitude: [montane, subalpine]
  soil_moisture: [fresh, damp]
  soil_reaction: [neutral]
  light: [half_shade]
