id: 55
scientific_name: Anthyllis vulneraria
author: L.
synonyms: []
common_names:
  de: Gewöhnlicher Wundklee
  de_ch: Echter Wundklee
  en: Kidney Vetch
levels: [L1, L2, L3, SILVER]
height_cm: [10, 40]
flowering_months: [5, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I/N
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Gelbe Köpfe mit bauchigen, weißzottigen Kelchen
    en: Yellow heads with inflated, white-woolly calyces
  - organ: leaf
    de: Endblättchen viel größer als die seitlichen
    en: Terminal leaflet much larger than the lateral ones
morphology:
  de: >-
    Die anliegend behaarten Stängel steigen bogig auf. An den unteren Blättern ist das Endblättchen
    stark vergrößert, oft steht es allein; die oberen sind gleichmäßiger gefiedert. Fingerförmig
    geteilte Hochblätter umgeben die dichten, hell- bis goldgelben Köpfe. Der zottige Kelch bläht
    sich auf und schließt die einsamige Hülse ein.
  en: >-
    The stems curve upwards and bear appressed hairs. On the lower leaves the terminal leaflet
    is much enlarged and often stands alone; the upper ones are more evenly pinnate. Finger-like
    bracts surround the dense, pale to golden yellow heads. The shaggy calyx swells and encloses
    the one-seeded pod.
facts:
  de: >-
    Der formenreiche Kalkpionier wächst vom Trockenrasen bis in alpinen Schutt. Die Raupen des
    Zwerg-Bläulings leben fast nur in seinen Blütenköpfen. Der trockene Kelch dient der Frucht
    als Ballon für den Wind.
  en: >-
    This variable pioneer of limy ground ranges from dry grassland to alpine scree. Caterpillars
    of the Small Blue live almost solely in its heads. The dry calyx serves the fruit as a balloon
    in the wind.
traits:
  plant_group: [herb]
  growth_form: [ascending, creeping]
  life_span: [perennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [pea]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [head]
  inflorescence_outline: [ball]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [over_20, 6_to_20]
  flower_orientation: [upright, sideways]
  petal_fusion: [free]
  flower_markings: [plain]
  spur: [none]
  calyx: [inflated]
  stamen_count: [seven_to_twelve]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate, basal]
  leaf_shape: [elliptic]
  leaf_division: [pinnate]
  foliage_type: [ladder_like]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [midrib_only]
  leaf_hairs: [sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [small]
  leaflet_count: [5_to_9]
  leaf_end: [leaflet]
  stem_section: [round]
  stem_hairs: [appressed]
  stem_branching: [from_base]
  stem_leafiness: [few_leaves]
  fruit_type: [pod]
  fruit_shape: [egg]
  fruit_appendage: [husk]
  habitat: [dry_grassland, alpine_grassland, scree]
  altitude: [colline, montane, subalpine, alpine]
  soil_moisture: [dry]
  soil_reaction: [calcareous]
  light: [sun]
