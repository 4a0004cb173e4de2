id: 689
scientific_name: Senecio sylvaticus
author: L.
synonyms: []
common_names:
  de: Wald-Greiskraut
  de_ch: Wald-Greiskraut
  en: Heath Groundsel
levels: [SILVER]
height_cm: [20, 80]
flowering_months: [6, 9]
red_list:
  ch: NT
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Das ganze Kraut ist wegen seiner Pyrrolizidinalkaloide lebergiftig.
  en: The whole herb is toxic to the liver because of its pyrrolizidine alkaloids.
key_features:
  - organ: flower
    de: Schlanke Köpfchen mit sehr kurzen, zurückgerollten Zungen
    en: Slender heads with very short, rolled-back rays
  - organ: stem
    de: Stängel spinnwebig flaumig, nicht klebrig
    en: Stem cobwebby and downy, not sticky
  - organ: fruit
    de: Früchte angedrückt behaart
    en: Fruits with appressed hairs
morphology:
  de: >-
    Die aufrechte, erst oben verzweigte Einjährige ist locker wollig behaart und höchstens spärlich
    drüsig. Ihre Blätter sind in schmale, ungleich gezähnte Abschnitte fiederteilig, die oberen
    geöhrt. Viele nur 5 mm breite Köpfchen stehen in einer Doldenrispe. Die etwa 13 hellgelben
    Zungen rollen sich sofort ein; die Außenhüllblätter sind winzig.
  en: >-
    This erect annual, branched only above, is loosely woolly and at most sparsely glandular.
    Its leaves are cut into narrow, unevenly toothed segments, the upper ones eared. Many heads
    just 5 mm wide stand in a corymb. The 13 or so pale yellow rays roll back at once, and the
    outer bracts are minute.
facts:
  de: >-
    Auf Kahlschlägen und Brandstellen über saurem Sand erscheint es schlagartig in Massen, oft
    mit dem Schmalblättrigen Weidenröschen. Nach zwei, drei Jahren wird es von Gräsern und Stauden
    wieder verdrängt.
  en: >-
    On clear-fells and burnt ground over acid sand it suddenly appears in masses, often with Rosebay
    Willowherb. After two or three years grasses and perennials crowd it out again.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [annual]
  underground_organ: [taproot]
  runners: [none]
  scent: [unpleasant]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [composite_head]
  flower_shade: [pale]
  flower_size: [5_to_10_mm]
  inflorescence: [corymb]
  inflorescence_outline: [spray]
  inflorescence_size: [over_10_cm]
  flower_count: [over_20, 6_to_20]
  flower_orientation: [upright]
  flower_sex: [bisexual]
  head_florets: [rays_and_disc]
  ray_count: [9_to_20]
  involucre_rows: [two_rows]
  involucre_tips: [plain]
  involucre_hairs: [hairy]
  receptacle_scales: [absent]
  leaf_arrangement: [alternate]
  leaf_shape: [elliptic]
  leaf_division: [pinnately_lobed]
  foliage_type: [dandelion_like]
  leaf_margin: [toothed]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [eared]
  leaf_attachment: [clasping, sessile]
  leaf_venation: [pinnate]
  leaf_hairs: [soft]
  leaf_color: [green, gray]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [ridged]
  stem_hairs: [spreading, felted]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [achene]
  fruit_shape: [elongated]
  fruit_appendage: [hair_tuft]
  pappus: [simple_hairs]
  habitat: [forest_edge]
  altitude: [colline, montane]
  soil_moisture: [fresh, dry]
  soil_reaction: [acidic]
  light: [sun, half_shade]
