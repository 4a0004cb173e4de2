id: 565
scientific_name: Potentilla anserina
author: L.
synonyms: [Argentina anserina]
common_names:
  de: Gänse-Fingerkraut
  de_ch: Gänse-Fingerkraut
  en: Silverweed
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [5, 20]
flowering_months: [5, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter vielpaarig gefiedert, unterseits silbrig seidig
    en: Leaves pinnate with many pairs, silvery-silky beneath
  - organ: habit
    de: Rote Ausläufer mit gelben Einzelblüten
    en: Red runners with solitary yellow flowers
morphology:
  de: >-
    Von der Rosette kriechen lange, rötliche Ausläufer aus, die an den Knoten wurzeln. Die Blätter
    sind unterbrochen gefiedert und tragen sechs bis zwölf Paare tief gesägter, mindestens unterseits
    silberglänzender Fiedern. Die goldgelben, etwa zwei Zentimeter breiten Blüten stehen einzeln
    auf langen Stielen; ihre fünf Kronblätter sind vorn abgerundet.
  en: >-
    Long reddish runners creep out from the rosette and root at the nodes. The leaves are interruptedly
    pinnate, with six to twelve pairs of deeply serrate leaflets that shine silver at least beneath.
    The golden flowers, about two centimetres wide, stand singly on long stalks; their five petals
    are rounded.
facts:
  de: >-
    Die Art erträgt Tritt, Überflutung und Salz und gedieh deshalb auf den Gänseangern der Dörfer;
    anser ist die Gans. Sie zeigt verdichteten Boden an. Bei Trockenheit wendet sie die reflektierende
    Blattunterseite nach außen.
  en: >-
    It tolerates trampling, flooding and salt, and so thrived on village goose greens; anser is
    the goose. It indicates compacted soil. In drought it turns the reflective underside of its
    leaves outwards.
traits:
  plant_group: [herb]
  growth_form: [creeping, rosette]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [above_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [star]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [10_to_20_mm, 20_to_40_mm]
  inflorescence: [solitary]
  inflorescence_outline: [single]
  flower_symmetry: [radial]
  flower_count: [one]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [epicalyx]
  stamen_count: [many]
  style_count: [many]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [basal]
  leaf_shape: [elliptic]
  leaf_division: [pinnate]
  foliage_type: [ladder_like]
  leaf_margin: [serrate]
  leaf_length: [5_to_15_cm, over_15_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [soft, sparse]
  leaf_color: [green, gray]
  leaf_underside: [white_hairy]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [small]
  leaflet_count: [10_to_20, over_20]
  leaf_end: [leaflet]
  stem_section: [round]
  stem_hairs: [appressed]
  stem_branching: [unbranched]
  stem_leafiness: [few_leaves]
  fruit_type: [achene_cluster]
  fruit_shape: [round]
  fruit_appendage: [none]
  habitat: [ruderal, meadow, water]
  altitude: [colline, montane]
  soil_moisture: [fresh, damp]
  soil_reaction: [neutral]
  light: [sun]
