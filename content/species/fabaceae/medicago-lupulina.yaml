id: 459
scientific_name: Medicago lupulina
author: L.
synonyms: []
common_names:
  de: Hopfen-Luzerne
  de_ch: Hopfenklee
  en: Black Medick
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [10, 40]
flowering_months: [5, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: A
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blättchen mit aufgesetztem Spitzchen in der Ausrandung
    en: Leaflets with a tiny point in the notch
  - organ: fruit
    de: Nierenförmige, reif schwarze Hülsen, Krone abfallend
    en: Kidney-shaped pods, black when ripe, corolla falling
morphology:
  de: >-
    Die kantigen, behaarten Stängel liegen oder steigen auf. Jedes der drei verkehrt eiförmigen
    Blättchen trägt vorn ein feines Spitzchen. Zehn bis fünfzig gelbe, kaum drei Millimeter lange
    Blüten bilden kugelige Köpfchen. Nach dem Verblühen fallen die Kronen ab und geben nierenförmige,
    einsamige, zuletzt schwarze Hülsen frei.
  en: >-
    The angled, hairy stems trail or ascend. Each of the three obovate leaflets carries a fine
    point at its apex. Ten to fifty yellow flowers, barely three millimetres long, form globular
    heads. After flowering the corollas drop to reveal kidney-shaped, one-seeded pods that finally
    turn black.
facts:
  de: >-
    Der anspruchslose Pionier wächst in Wiesen, Rasen und an Wegen auf basenreichem Boden. Seine
    Köpfchen erinnern an winzige Hopfenzapfen. Merke: Medicago hat den Mucro, das Spitzchen, das
    den gelben Kleearten fehlt.
  en: >-
    This undemanding pioneer grows in meadows, lawns and waysides on base-rich soil. Its heads
    recall tiny hop cones. Remember that Medicago has the mucro, the little point that the yellow
    clovers lack.
traits:
  plant_group: [herb]
  growth_form: [creeping, ascending]
  life_span: [annual, biennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [pea]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [under_5_mm]
  inflorescence: [head]
  inflorescence_outline: [ball]
  inflorescence_size: [under_3_cm]
  flower_symmetry: [bilateral]
  flower_count: [over_20]
  flower_orientation: [sideways, upright]
  petal_fusion: [free]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused]
  stamen_count: [seven_to_twelve]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [obovate]
  leaf_division: [trifoliate]
  foliage_type: [clover_like]
  leaf_margin: [toothed]
  leaf_length: [under_2_cm]
  leaf_tip: [notched, rounded]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [soft]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [small]
  stem_section: [ridged]
  stem_hairs: [appressed]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [pod]
  fruit_shape: [coiled]
  fruit_appendage: [none]
  habitat: [meadow, dry_grassland, ruderal]
  altitude: [colline, montane]
  soil_moisture: [dry, fresh]
  soil_reaction: [calcareous, neutral]
  light: [sun]
