id: 699
scientific_name: Silene nutans
author: L.
synonyms: []
common_names:
  de: Nickendes Leimkraut
  de_ch: Nickendes Leimkraut
  en: Nottingham Catchfly
levels: [L1, L2, L3, SILVER]
height_cm: [25, 60]
flowering_months: [5, 7]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Blüten nickend, einseitswendig, Kronblätter tagsüber eingerollt
    en: Flowers nodding to one side, petals rolled up by day
  - organ: stem
    de: Stängel unten weichhaarig, oben drüsig klebrig
    en: Stem softly hairy below, sticky with glands above
morphology:
  de: >-
    Über einer Rosette spateliger, weich behaarter Blätter erhebt sich der oben klebrige Stängel
    mit wenigen schmalen Blattpaaren. Die Blüten nicken in einer einseitswendigen Rispe. Ihre
    schmutzig weißen Kronblätter sind tief in zwei schmale Zipfel gespalten und tagsüber eingerollt.
    Der schlanke, drüsige Kelch zeigt zehn dunkle Nerven.
  en: >-
    Above a rosette of spoon-shaped, softly hairy leaves rises a stem that is sticky at the top
    and has a few narrow leaf pairs. The flowers nod in a one-sided panicle. Their off-white petals
    are deeply split into two narrow lobes and curl up by day. The slender, glandular calyx shows
    ten dark veins.
facts:
  de: >-
    Jede Blüte öffnet sich in drei Nächten und duftet dann nach Hyazinthen: Zweimal bietet sie
    Nachtfaltern Pollen, zuletzt die Narben. Am Tag wirkt die Pflanze wie verwelkt.
  en: >-
    Each flower opens on three nights, smelling of hyacinths: twice it presents pollen to moths,
    and finally its stigmas. By day the plant looks as though it has wilted.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [salver]
  petal_count: [five]
  flower_size: [10_to_20_mm, 20_to_40_mm]
  inflorescence: [panicle]
  inflorescence_outline: [spray]
  inflorescence_size: [over_10_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20]
  flower_orientation: [nodding, sideways]
  petal_fusion: [free]
  petal_tip: [deeply_split]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused]
  stamen_count: [seven_to_twelve]
  style_count: [three]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [opposite, basal]
  leaf_shape: [obovate, lanceolate]
  leaf_division: [simple]
  foliage_type: [willow_like]
  leaf_margin: [entire]
  leaf_length: [2_to_5_cm, 5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [pinnate]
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
  fruit_appendage: [none]
  habitat: [dry_grassland, forest_edge, rock]
  altitude: [colline, montane, subalpine]
  soil_moisture: [dry]
  soil_reaction: [neutral, calcareous]
  light: [sun, half_shade]
