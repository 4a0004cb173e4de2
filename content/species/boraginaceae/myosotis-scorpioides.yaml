id: 482
scientific_name: Myosotis scorpioides
author: L.
synonyms: [Myosotis palustris]
common_names:
  de: Sumpf-Vergissmeinnicht
  de_ch: Sumpf-Vergissmeinnicht
  en: Water Forget-me-not
levels: [SILVER]
height_cm: [15, 50]
flowering_months: [5, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Das Kraut enthält Pyrrolizidinalkaloide, die die Leber schädigen.
  en: The foliage contains pyrrolizidine alkaloids that damage the liver.
key_features:
  - organ: flower
    de: Kelch anliegend behaart, nur zu einem Drittel geteilt
    en: Calyx with appressed hairs, divided for only a third
  - organ: flower
    de: Blüten himmelblau mit gelbem Ring, 6–10 mm, flach
    en: Flowers sky-blue with a yellow ring, 6–10 mm, flat
  - organ: habitat
    de: An Ufern, in Gräben und Nasswiesen
    en: On banks, in ditches and wet meadows
morphology:
  de: >-
    Aus einem kriechenden Wurzelstock mit Ausläufern steigen etwas kantige, gleichmäßig beblätterte
    Stängel auf. Die frischgrünen, länglich zungenförmigen Blätter sitzen und wirken fast kahl,
    weil ihre kurzen Haare anliegen. Die oft paarigen, blattlosen Wickel öffnen sich aus rosa
    Knospen. Hakenhaare fehlen am Kelch völlig.
  en: >-
    Somewhat angular, evenly leafy stems ascend from a creeping rhizome with runners. The fresh
    green, tongue-shaped leaves are sessile and look almost hairless because their short hairs
    lie flat. The leafless cymes, often paired, open from pink buds. The calyx is entirely without
    hooked hairs.
facts:
  de: >-
    Der Nässezeiger kann sogar untergetaucht wachsen; seine Teilfrüchte schwimmen und brauchen
    deshalb keine Kletthaare. Scorpioides vergleicht den eingerollten Blütenstand mit dem Schwanz
    eines Skorpions. Mehrere ähnliche Kleinarten werden unterschieden.
  en: >-
    This indicator of wet ground can even grow submerged; its nutlets float and so need no clinging
    hairs. Scorpioides likens the coiled inflorescence to a scorpion's tail. Several similar microspecies
    are recognised.
traits:
  plant_group: [herb]
  growth_form: [ascending]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [above_ground, below_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [blue]
  flower_shape: [salver]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [5_to_10_mm]
  inflorescence: [coiled_cyme]
  inflorescence_outline: [bunch, spray]
  inflorescence_size: [3_to_10_cm, over_10_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20, over_20]
  flower_orientation: [upright]
  petal_fusion: [fused]
  petal_tip: [rounded]
  flower_markings: [contrasting_center]
  spur: [none]
  calyx: [fused]
  stamen_count: [five]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [lanceolate, elliptic]
  leaf_division: [simple]
  foliage_type: [willow_like]
  leaf_margin: [entire]
  leaf_length: [2_to_5_cm, 5_to_15_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [midrib_only]
  leaf_hairs: [sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [ridged]
  stem_hairs: [appressed]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [four_nutlets]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [wetland, water]
  altitude: [colline, montane, subalpine]
  soil_moisture: [wet]
  soil_reaction: [neutral]
  light: [sun, half_shade]
