id: 115
scientific_name: Caltha palustris
author: L.
synonyms: []
common_names:
  de: Sumpf-Dotterblume
  de_ch: Sumpf-Dotterblume
  en: Marsh-marigold
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [15, 50]
flowering_months: [3, 6]
red_list:
  ch: LC
  de: V
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Alle Teile sind giftig und reizen Haut und Schleimhäute.
  en: All parts are poisonous and irritate skin and mucous membranes.
key_features:
  - organ: flower
    de: Fünf glänzend gelbe Perigonblätter, kein Kelch
    en: Five shining yellow tepals, no calyx
  - organ: leaf
    de: Blätter groß, herz- bis nierenförmig, gekerbt, glänzend
    en: Leaves large, heart- to kidney-shaped, crenate, glossy
  - organ: fruit
    de: Sternförmig ausgebreitete Bälge
    en: Follicles spreading like a star
morphology:
  de: >-
    Kahle, saftige Staude mit hohlen, bogig aufsteigenden Stängeln. Die dunkelgrün glänzenden
    Blätter sind herz- bis nierenförmig und fein gekerbt, die unteren lang gestielt, die oberen
    fast sitzend. Die bis vier Zentimeter breiten Blüten haben fünf sattgelbe Perigonblätter und
    keinen Kelch. Die mehrsamigen Bälge spreizen sternförmig.
  en: >-
    A hairless, succulent perennial with hollow, ascending stems. The glossy dark green leaves
    are heart- to kidney-shaped and finely crenate, the lower long-stalked, the upper almost sessile.
    Flowers up to four centimetres across have five rich yellow tepals and no calyx. The many-seeded
    follicles spread like a star.
facts:
  de: >-
    Regentropfen schleudern die schwimmfähigen Samen aus den offenen Bälgen, und der Bach trägt
    sie weiter. Die Art säumt Quellen und Gräben vom Tiefland bis über die Waldgrenze.
  en: >-
    Raindrops splash the buoyant seeds out of the open follicles, and the stream carries them
    on. The species lines springs and ditches from the lowlands to above the treeline.
traits:
  plant_group: [herb]
  growth_form: [ascending]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [star]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [20_to_40_mm]
  inflorescence: [cyme]
  inflorescence_outline: [single, spray]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [2_to_5, 6_to_20]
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
  leaf_arrangement: [basal, alternate]
  leaf_shape: [kidney, heart]
  leaf_division: [simple]
  foliage_type: [rounded]
  leaf_margin: [crenate]
  leaf_length: [5_to_15_cm]
  leaf_tip: [rounded]
  leaf_base: [heart]
  leaf_attachment: [stalked]
  leaf_venation: [palmate]
  leaf_hairs: [hairless]
  leaf_color: [dark_glossy]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [sheath]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [above]
  stem_leafiness: [few_leaves]
  fruit_type: [follicle]
  fruit_shape: [elongated]
  fruit_appendage: [beak]
  habitat: [wetland, water]
  altitude: [colline, montane, subalpine]
  soil_moisture: [wet]
  soil_reaction: [neutral]
  light: [sun, half_shade]
