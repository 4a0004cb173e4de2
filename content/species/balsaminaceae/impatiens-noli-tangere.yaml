id: 375
scientific_name: Impatiens noli-tangere
author: L.
synonyms: []
common_names:
  de: Großes Springkraut
  de_ch: Wald-Springkraut
  en: Touch-me-not Balsam
levels: [L2, L3, BRONZE, SILVER]
height_cm: [30, 80]
flowering_months: [6, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Blüten goldgelb, um 3 cm, hängend, Sporn gekrümmt
    en: Flowers golden yellow, about 3 cm, hanging, spur curved
  - organ: leaf
    de: Blätter wechselständig, matt, grob und stumpf gezähnt
    en: Leaves alternate, matt, coarsely and bluntly toothed
morphology:
  de: >-
    Der saftige, durchscheinende Stängel ist an den Knoten verdickt und oben verzweigt. Die dünnen,
    eiförmigen Blätter sind bläulich bereift, lassen Wasser abperlen und welken gepflückt sofort.
    Unter ihnen hängen an feinen Stielen je zwei bis vier trompetenförmige, innen rot punktierte
    Blüten. Die schmalen Kapseln stehen unter Spannung.
  en: >-
    The juicy, translucent stem is thickened at the nodes and branched above. The thin, ovate
    leaves have a bluish bloom, shed water in beads and wilt at once when picked. Beneath them,
    two to four trumpet-shaped flowers, red-dotted inside, hang on fine stalks. The narrow capsules
    are held under tension.
facts:
  de: >-
    Das einzige einheimische Springkraut zeigt sickernasse, schattige Stellen in Auen- und Schluchtwäldern
    an. Noli tangere heißt rühr nicht an: Die Fruchtklappen rollen sich blitzschnell ein und schleudern
    die Samen meterweit fort.
  en: >-
    The only native balsam marks wet, shady seepages in floodplain and ravine woods. Noli tangere
    means do not touch: the valves of the fruit coil up in a flash and hurl the seeds for metres.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [annual]
  underground_organ: [fibrous]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [irregular]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [20_to_40_mm]
  inflorescence: [raceme, axillary]
  inflorescence_outline: [spray]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [2_to_5, 6_to_20]
  flower_orientation: [nodding]
  petal_fusion: [free]
  flower_markings: [spotted]
  spur: [long]
  calyx: [absent]
  stamen_count: [five]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [ovate, elliptic]
  leaf_division: [simple]
  foliage_type: [nettle_like]
  leaf_margin: [crenate, toothed]
  leaf_length: [5_to_15_cm]
  leaf_tip: [rounded, pointed]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green, blue_green]
  leaf_underside: [blue_green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [elongated]
  fruit_appendage: [none]
  habitat: [forest, water]
  altitude: [colline, montane]
  soil_moisture: [damp, wet]
  soil_reaction: [neutral]
  light: [shade, half_shade]
