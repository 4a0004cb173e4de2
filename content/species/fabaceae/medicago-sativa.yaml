id: 460
scientific_name: Medicago sativa
author: L.
synonyms: []
common_names:
  de: Saat-Luzerne
  de_ch: Saat-Luzerne
  en: Lucerne
levels: [L1, L2, L3, SILVER]
height_cm: [30, 90]
flowering_months: [6, 9]
red_list:
  ch: LC
  de: nb
origin:
  ch: A
  de: N
is_toxic: false
key_features:
  - organ: flower
    de: Blauviolette Blüten in kurzer, dichter Traube
    en: Blue-violet flowers in a short, dense raceme
  - organ: fruit
    de: Hülse mit zwei bis drei Schraubenwindungen
    en: Pod with two to three spiral turns
morphology:
  de: >-
    Die aufrechte, buschige Staude ist nur spärlich behaart. Ihre dreizähligen Blätter haben längliche,
    im vorderen Drittel gezähnte, stachelspitzige Blättchen, von denen das mittlere deutlich gestielt
    ist. Lila bis dunkelviolette Blüten von etwa einem Zentimeter Länge stehen in eiförmigen Trauben.
    Die stachellose Hülse windet sich wie ein Schneckenhaus.
  en: >-
    This upright, bushy perennial is only sparsely hairy. Its trifoliate leaves have oblong, mucronate
    leaflets toothed in the upper third, the middle one distinctly stalked. Lilac to deep violet
    flowers about a centimetre long stand in ovoid racemes. The spineless pod winds like a snail
    shell.
facts:
  de: >-
    Die alte Futterpflanze aus Vorderasien übersteht Dürre dank metertiefer Wurzeln. Der Gattungsname
    verweist auf das Land der Meder. Beim ersten Besuch schnellt die Staubblattsäule hoch, was
    Honigbienen zu meiden lernen.
  en: >-
    This ancient fodder crop from western Asia survives drought on roots several metres deep.
    The genus name refers to the land of the Medes. At the first visit the stamen column snaps
    upwards, which honeybees learn to avoid.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [purple, blue]
  flower_shape: [pea]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [5_to_10_mm, 10_to_20_mm]
  inflorescence: [raceme, head]
  inflorescence_outline: [ball, bunch]
  inflorescence_size: [under_3_cm, 3_to_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [6_to_20, over_20]
  flower_orientation: [upright, sideways]
  petal_fusion: [free]
  flower_markings: [veined]
  spur: [none]
  calyx: [fused]
  stamen_count: [seven_to_twelve]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [obovate, elliptic]
  leaf_division: [trifoliate]
  foliage_type: [clover_like]
  leaf_margin: [toothed]
  leaf_length: [2_to_5_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [small]
  stem_section: [ridged]
  stem_hairs: [hairless, appressed]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [pod]
  fruit_shape: [coiled]
  fruit_appendage: [none]
  habitat: [ruderal, meadow, dry_grassland]
  altitude: [colline, montane]
  soil_moisture: [dry, fresh]
  soil_reaction: [calcareous, neutral]
  light: [sun]
