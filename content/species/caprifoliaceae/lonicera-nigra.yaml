id: 433
scientific_name: Lonicera nigra
author: L.
synonyms: []
common_names:
  de: Schwarze Heckenkirsche
  de_ch: Schwarze Heckenkirsche
  en: Black-berried Honeysuckle
levels: [L2, L3]
height_cm: [60, 200]
flowering_months: [5, 6]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Die schwarzen Beeren sind giftig und reizen Magen und Darm.
  en: The black berries are poisonous and irritate the stomach and gut.
key_features:
  - organ: fruit
    de: Zwei schwarze Beeren an langem, dünnem Stiel
    en: Two black berries on a long, thin stalk
  - organ: flower
    de: Blassrosa Blütenpaar, Stiel drei- bis viermal so lang
    en: Pale pink flower pair on a stalk three to four times as long
morphology:
  de: >-
    Die dünnen Zweige des zierlichen Strauchs sind mit weißem Mark gefüllt. Die länglich elliptischen,
    3–7 cm langen Blätter verkahlen bis auf den Mittelnerv der helleren Unterseite. Jedes Paar
    der rötlich weißen, knapp 1 cm langen, zweilippigen Blüten sitzt auf einem 2–4 cm langen,
    kahlen Stiel. Die blauschwarzen Beeren sind nur am Grund verwachsen.
  en: >-
    The thin twigs of this graceful shrub are filled with white pith. The oblong-elliptic leaves,
    3–7 cm long, become hairless except on the midrib of the paler underside. Each pair of pinkish-white,
    two-lipped flowers, just under 1 cm long, sits on a hairless stalk of 2–4 cm. The blue-black
    berries are joined only at the base.
facts:
  de: >-
    Sie erträgt tiefen Schatten und begleitet Tanne und Fichte in kühlen, luftfeuchten Bergwäldern
    auf eher kalkarmem Boden. Die beiden Beeren eines Paares sind oft ungleich groß und werden
    von Vögeln ausgebreitet.
  en: >-
    It tolerates deep shade and accompanies fir and spruce in cool, humid mountain woods on rather
    lime-poor soil. The two berries of a pair are often unequal in size and are dispersed by birds.
traits:
  plant_group: [woody]
  growth_form: [shrub]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [pink, white]
  flower_shape: [two_lipped]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [5_to_10_mm]
  inflorescence: [axillary]
  inflorescence_outline: [along_stem]
  flower_symmetry: [bilateral]
  flower_count: [2_to_5]
  flower_orientation: [sideways]
  petal_fusion: [fused]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused]
  stamen_count: [five]
  style_count: [one]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  flowering_stage: [after_leaves]
  upper_lip: [flat]
  leaf_arrangement: [opposite]
  leaf_shape: [elliptic]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [entire]
  leaf_length: [2_to_5_cm, 5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [rounded, tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless, sparse]
  leaf_color: [green]
  leaf_underside: [blue_green]
  leaf_texture: [soft]
  stipules: [none]
  leaf_persistence: [deciduous]
  stem_hairs: [hairless]
  bark: [smooth, peeling]
  bud_color: [brown]
  fruit_type: [berry]
  fruit_shape: [round]
  fruit_appendage: [none]
  fruit_color: [black]
  habitat: [forest]
  altitude: [montane, subalpine]
  soil_moisture: [fresh]
  soil_reaction: [acidic, neutral]
  light: [shade, half_shade]
