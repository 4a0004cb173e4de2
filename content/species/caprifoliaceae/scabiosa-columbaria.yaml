id: 669
scientific_name: Scabiosa columbaria
author: L.
synonyms: []
common_names:
  de: Tauben-Skabiose
  de_ch: Tauben-Skabiose
  en: Small Scabious
levels: [L1, L2, L3]
height_cm: [20, 70]
flowering_months: [6, 10]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Kronen fünfzipflig, dazwischen schwarze Kelchborsten
    en: Corollas five-lobed, with black calyx bristles between them
  - organ: leaf
    de: Obere Blätter in schmale Zipfel fiederteilig
    en: Upper leaves cut into narrow lobes
  - organ: stem
    de: Stängel unter dem Köpfchen anliegend behaart
    en: Stem appressed-hairy below the head
morphology:
  de: >-
    Die Grundblätter sind spatelig und gekerbt oder leierförmig, die gegenständigen Stängelblätter
    nach oben immer feiner fiederteilig. Auf dünnen, anliegend behaarten Stielen stehen 2–3,5
    cm breite, blaulila Köpfchen mit strahlenden Randblüten und schmalen Spreublättern. Die Krone
    hat fünf Zipfel. Jede Frucht trägt einen häutigen Saum und fünf dunkle Borsten.
  en: >-
    The basal leaves are spoon-shaped and crenate or lyre-shaped, the opposite stem leaves ever
    more finely cut upwards. Bluish-lilac heads 2–3.5 cm wide, with radiating outer flowers and
    narrow receptacle scales, stand on thin, appressed-hairy stalks. The corolla has five lobes.
    Each fruit bears a membranous collar and five dark bristles.
facts:
  de: >-
    Die Kennart der Kalkmagerrasen bietet Faltern bis in den Herbst Nektar. Ihre Früchte gleichen
    winzigen Federbällen und werden vom Wind ein Stück weit getragen. Columbaria spielt wohl auf
    das Taubenblau der Blüten an.
  en: >-
    This character species of limestone grassland offers butterflies nectar well into autumn.
    Its fruits look like tiny shuttlecocks and are carried a short way by the wind. Columbaria
    probably alludes to the dove-blue flowers.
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
  flower_shape: [funnel]
  flower_shade: [pale]
  petal_count: [five]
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
  leaf_shape: [obovate, elliptic]
  leaf_division: [pinnately_lobed, multiply_divided]
  foliage_type: [dandelion_like]
  leaf_margin: [crenate, entire]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [pinnate]
  leaf_hairs: [sparse, soft]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [appressed]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [achene]
  fruit_shape: [elongated]
  fruit_appendage: [wing]
  habitat: [dry_grassland, meadow]
  altitude: [colline, montane]
  soil_moisture: [dry]
  soil_reaction: [calcareous]
  light: [sun]
