id: 768
scientific_name: Ulmus glabra
author: Huds.
synonyms: [Ulmus scabra, Ulmus montana]
common_names:
  de: Berg-Ulme
  de_ch: Berg-Ulme
  en: Wych Elm
levels: [L1, L2, L3, SILVER]
height_cm: [1500, 3500]
flowering_months: [3, 4]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter groß, sehr rau, schiefgrundig, oft dreispitzig
    en: Leaves large, very rough, lopsided at the base, often three-pointed
  - organ: fruit
    de: Same in der Mitte des runden Flügels
    en: Seed in the centre of the round wing
morphology:
  de: >-
    Der hohe Baum hat behaarte junge Zweige ohne Korkleisten und dunkle, rostig behaarte Knospen.
    Die acht bis sechzehn Zentimeter langen, doppelt gesägten Blätter fühlen sich wie Sandpapier
    an; ihre größere Hälfte verdeckt den sehr kurzen Stiel. Rötliche Blütenknäuel erscheinen vor
    dem Laub, die Flügelnüsse sind schon im Mai ausgewachsen.
  en: >-
    This tall tree has hairy young twigs without corky ridges and dark, rusty-haired buds. The
    doubly serrate leaves, eight to sixteen centimetres long, feel like sandpaper; their larger
    half hides the very short stalk. Reddish flower clusters appear before the foliage, and the
    winged fruits are full-grown by May.
facts:
  de: >-
    Der Baum feuchter Schlucht- und Hangwälder ist durch das Ulmensterben selten alt: Splintkäfer
    übertragen einen Pilz, der die Leitbahnen verstopft. Glabra, kahl, meint die lange glatt bleibende
    Rinde und nicht das Blatt.
  en: >-
    Dutch elm disease means that this tree of damp ravines and slopes rarely grows old: bark beetles
    carry a fungus that blocks its vessels. Glabra, smooth, refers to the young bark and not to
    the leaf.
traits:
  plant_group: [woody]
  growth_form: [tree]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [red, brown]
  flower_shape: [inconspicuous]
  flower_size: [under_5_mm]
  inflorescence: [head, axillary]
  inflorescence_outline: [ball]
  inflorescence_size: [under_3_cm]
  flower_count: [6_to_20, over_20]
  stamen_count: [five]
  flower_sex: [bisexual]
  flowering_stage: [before_leaves]
  leaf_arrangement: [alternate]
  leaf_shape: [obovate, elliptic]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [double_serrate]
  leaf_length: [5_to_15_cm]
  leaf_tip: [long_pointed]
  leaf_base: [asymmetric]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [rough]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  stipules: [small]
  leaf_persistence: [deciduous]
  stem_hairs: [spreading]
  bark: [furrowed]
  bud_color: [brown, black]
  fruit_type: [samara]
  fruit_shape: [flat, round]
  fruit_appendage: [wing]
  habitat: [forest]
  altitude: [colline, montane]
  soil_moisture: [fresh, damp]
  soil_reaction: [neutral, calcareous]
  light: [half_shade, shade]
