id: 47
scientific_name: Anemone nemorosa
author: L.
synonyms: [Anemonoides nemorosa]
common_names:
  de: Busch-Windröschen
  de_ch: Busch-Windröschen
  en: Wood Anemone
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [10, 25]
flowering_months: [3, 5]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Der frische Saft enthält Protoanemonin, ist giftig und reizt die Haut.
  en: The fresh sap contains protoanemonin, which is poisonous and irritates the skin.
key_features:
  - organ: flower
    de: Blüten einzeln, weiß, mit sechs bis acht kahlen Perigonblättern
    en: Flowers solitary, white, with six to eight hairless tepals
  - organ: leaf
    de: Quirl aus drei deutlich gestielten, geteilten Hochblättern
    en: Whorl of three clearly stalked, divided bracts
morphology:
  de: >-
    Dem dünnen, kriechenden Rhizom entspringen zarte Stängel mit einem Quirl aus drei gestielten,
    handförmig geteilten Hochblättern. Grundblätter fehlen zur Blütezeit meist. Darüber steht
    eine einzelne weiße, außen oft rosa überlaufene Blüte mit sechs bis acht Perigonblättern.
    Das Köpfchen kurz behaarter Nüsschen nickt zur Reife.
  en: >-
    Slender stems spring from a thin creeping rhizome, each with a whorl of three stalked, palmately
    divided bracts. Basal leaves are usually absent at flowering. Above stands one white flower,
    often flushed pink outside, with six to eight tepals. The head of downy achenes nods when
    ripe.
facts:
  de: >-
    Der Frühjahrsgeophyt nutzt das Licht vor dem Laubaustrieb und zieht im Frühsommer ein. Nachts
    und bei Regen schließen sich die Blüten. Große Teppiche deuten auf alte Waldstandorte.
  en: >-
    This spring geophyte uses the light before the canopy closes and dies back in early summer.
    The flowers shut at night and in rain. Large carpets point to ancient woodland.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [below_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [star]
  petal_count: [six, many]
  flower_size: [20_to_40_mm]
  inflorescence: [solitary]
  inflorescence_outline: [single]
  flower_symmetry: [radial]
  flower_count: [one]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [absent]
  stamen_count: [many]
  style_count: [many]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [whorled]
  leaf_shape: [lanceolate]
  leaf_division: [palmately_divided, trifoliate]
  foliage_type: [hand_like]
  leaf_margin: [toothed]
  leaf_length: [2_to_5_cm, 5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [palmate]
  leaf_hairs: [sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [unbranched]
  stem_leafiness: [few_leaves]
  fruit_type: [achene_cluster]
  fruit_shape: [egg]
  fruit_appendage: [beak]
  habitat: [forest, forest_edge]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [neutral, acidic]
  light: [shade, half_shade]
