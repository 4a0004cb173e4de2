id: 772
scientific_name: Vaccinium myrtillus
author: L.
synonyms: []
common_names:
  de: Heidelbeere
  de_ch: Heidelbeere
  en: Bilberry
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [15, 50]
flowering_months: [4, 6]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
warning:
  de: >-
    Die blauschwarze Frucht der giftigen Einbeere sieht ähnlich aus, steht aber einzeln über einem
    Quirl aus vier großen Blättern.
  en: >-
    The blue-black fruit of the poisonous Herb-Paris looks similar but stands alone above a whorl
    of four large leaves.
key_features:
  - organ: stem
    de: Zweige grün, scharfkantig
    en: Twigs green, sharply angled
  - organ: leaf
    de: Blätter dünn, hellgrün, spitz, fein gesägt
    en: Leaves thin, light green, pointed, finely serrate
  - organ: fruit
    de: Beeren blauschwarz bereift, auch innen dunkel
    en: Berries blue-black with a bloom, dark inside too
morphology:
  de: >-
    Der sommergrüne, kahle Zwergstrauch breitet sich mit unterirdischen Sprossen flächig aus.
    Seine eiförmigen, 1–3 cm langen Blätter färben sich im Herbst leuchtend rot. Die kugelig-krugförmigen,
    grünlichen, rot überlaufenen Blüten hängen einzeln in den Achseln. Am Scheitel der Beere bleibt
    der Kelchsaum als Ring erhalten.
  en: >-
    This deciduous, hairless dwarf shrub spreads widely by underground shoots. Its ovate leaves,
    1–3 cm long, turn brilliant red in autumn. The globular, urn-shaped flowers, greenish with
    a red flush, hang singly in the axils. The calyx rim persists as a ring on top of the berry.
facts:
  de: >-
    Sie zeigt sauren Rohhumus in Nadelwäldern und Bergheiden an und ist die wichtigste Nahrungspflanze
    des Auerhuhns. Ein einziger Klon kann viele Quadratmeter bedecken. Auch kahl ist sie an den
    grünen Zweigen sofort kenntlich.
  en: >-
    It indicates acid raw humus in conifer woods and mountain heaths and is the capercaillie's
    most important food plant. A single clone can cover many square metres. Even when leafless,
    its green twigs give it away.
traits:
  plant_group: [woody]
  growth_form: [dwarf_shrub]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [pink, green]
  flower_shape: [urn]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [5_to_10_mm, under_5_mm]
  inflorescence: [axillary]
  inflorescence_outline: [along_stem]
  flower_symmetry: [radial]
  flower_count: [one]
  flower_orientation: [nodding]
  petal_fusion: [fused]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused]
  stamen_count: [seven_to_twelve]
  style_count: [one]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  flowering_stage: [with_leaves]
  leaf_arrangement: [alternate]
  leaf_shape: [ovate, elliptic]
  leaf_division: [simple]
  foliage_type: [oval, tiny]
  leaf_margin: [serrate]
  leaf_length: [under_2_cm, 2_to_5_cm]
  leaf_tip: [pointed]
  leaf_base: [rounded]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  stipules: [none]
  leaf_persistence: [deciduous]
  stem_hairs: [hairless]
  fruit_type: [berry]
  fruit_shape: [round]
  fruit_appendage: [none]
  fruit_color: [blue, black]
  habitat: [forest, heath, bog]
  altitude: [colline, montane, subalpine]
  soil_moisture: [fresh]
  soil_reaction: [acidic]
  light: [half_shade]
