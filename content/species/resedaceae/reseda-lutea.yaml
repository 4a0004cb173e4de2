id: 613
scientific_name: Reseda lutea
author: L.
synonyms: []
common_names:
  de: Gelbe Resede
  de_ch: Gelbe Reseda
  en: Wild Mignonette
levels: [SILVER]
height_cm: [25, 70]
flowering_months: [5, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Blüten grünlich gelb, sechs zerschlitzte Kronblätter, in Trauben
    en: Flowers greenish yellow, six slashed petals, in racemes
  - organ: leaf
    de: Blätter fiederteilig mit schmalen, welligen Zipfeln
    en: Leaves pinnately cut into narrow, wavy lobes
  - organ: fruit
    de: Aufrechte, oben offene Kapsel
    en: Erect capsule, open at the top
morphology:
  de: >-
    Buschig verzweigte, fast kahle Pflanze mit gerippten Stängeln. Die Blätter sind dreiteilig
    bis doppelt fiederteilig, ihre langen, schmalen Zipfel am Rand gewellt. In dichten, kegelförmigen
    Trauben stehen geruchlose, blassgelbe Blüten mit je sechs Kelch- und Kronblättern, von denen
    die oberen zerteilt sind. Die längliche Kapsel endet dreizähnig.
  en: >-
    A bushy, almost hairless plant with ribbed stems. The leaves are three-lobed to twice pinnately
    cut, their long, narrow lobes wavy at the edges. Dense, conical racemes hold scentless, pale
    yellow flowers with six sepals and six petals, the upper petals divided. The oblong capsule
    ends in three teeth.
facts:
  de: >-
    Schon in die unreife Frucht kann man von oben hineinsehen. Der tief wurzelnde Rohbodenpionier
    folgt Bahndämmen und Kiesgruben; die Reseden-Maskenbiene ist ganz auf seine Gattung angewiesen.
  en: >-
    One can look into the fruit from above even before it ripens. This deep-rooted pioneer of
    raw soil follows railway banks and gravel pits; the Large Yellow-face Bee depends entirely
    on its genus.
traits:
  plant_group: [herb]
  growth_form: [upright, ascending]
  life_span: [biennial, perennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow, green]
  flower_shape: [irregular]
  flower_shade: [pale]
  petal_count: [six]
  flower_size: [5_to_10_mm]
  inflorescence: [raceme]
  inflorescence_outline: [candle]
  inflorescence_size: [over_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [over_20]
  flower_orientation: [sideways]
  petal_fusion: [free]
  flower_markings: [plain]
  spur: [none]
  calyx: [free]
  stamen_count: [many]
  style_count: [three]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [linear, lanceolate]
  leaf_division: [pinnately_lobed]
  foliage_type: [dandelion_like]
  leaf_margin: [wavy, entire]
  leaf_length: [5_to_15_cm, 2_to_5_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [ridged]
  stem_hairs: [hairless]
  stem_branching: [from_base, above]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [elongated, three_sided]
  fruit_appendage: [none]
  habitat: [ruderal]
  altitude: [colline, montane]
  soil_moisture: [dry]
  soil_reaction: [calcareous]
  light: [sun]
