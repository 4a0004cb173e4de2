id: 581
scientific_name: Prunus avium
author: (L.) L.
synonyms: [Cerasus avium]
common_names:
  de: Vogel-Kirsche
  de_ch: Süsskirsche
  en: Wild Cherry
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [1000, 2500]
flowering_months: [4, 5]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Die Samen in den Steinkernen sind durch Amygdalin schwach giftig.
  en: The seeds inside the stones are mildly poisonous owing to amygdalin.
key_features:
  - organ: leaf
    de: Zwei rote Drüsen oben am Blattstiel
    en: Two red glands at the top of the leaf stalk
  - organ: stem
    de: Glänzende, quer abringelnde Rinde
    en: Shiny bark peeling in horizontal strips
  - organ: flower
    de: Lang gestielte weiße Blüten in Büscheln
    en: Long-stalked white flowers in clusters
morphology:
  de: >-
    Der Baum hat eine rotbraune Ringelborke mit waagrechten Korkwarzenbändern und an den Kurztrieben
    gehäufte Knospen. Seine verkehrt eiförmigen, zugespitzten, grob gesägten Blätter hängen etwas
    schlaff. Die weißen Blüten erscheinen mit dem Laub in sitzenden Dolden; ihre Kelchblätter
    sind zurückgeschlagen. Die kleinen Steinfrüchte reifen rot bis schwarzrot.
  en: >-
    The tree has red-brown bark that peels in rings, with horizontal bands of lenticels, and buds
    clustered on short shoots. Its obovate, long-pointed, coarsely serrate leaves hang rather
    limply. The white flowers appear with the foliage in sessile umbels, their sepals bent back.
    The small drupes ripen red to blackish red.
facts:
  de: >-
    Die Drüsen am Blattstiel locken mit Nektar Ameisen an, die Raupen fernhalten. Vögel verbreiten
    die Kerne, daher avium. Die Stammform der Kultur-Süßkirschen liefert ein geschätztes rötliches
    Möbelholz.
  en: >-
    The glands on the leaf stalk offer nectar to ants, which keep caterpillars away. Birds spread
    the stones, hence avium. This ancestor of cultivated sweet cherries yields a prized reddish
    furniture wood.
traits:
  plant_group: [woody]
  growth_form: [tree]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [star]
  petal_count: [five]
  flower_size: [20_to_40_mm]
  inflorescence: [umbel]
  inflorescence_outline: [bunch]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [2_to_5]
  flower_orientation: [sideways, nodding]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [reflexed]
  stamen_count: [many]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  flowering_stage: [with_leaves]
  leaf_arrangement: [alternate]
  leaf_shape: [obovate, elliptic]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [serrate]
  leaf_length: [5_to_15_cm]
  leaf_tip: [long_pointed]
  leaf_base: [tapering, rounded]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  stipules: [small]
  leaf_persistence: [deciduous]
  stem_hairs: [hairless]
  bark: [banded, peeling]
  bud_color: [brown, red]
  fruit_type: [drupe]
  fruit_shape: [round]
  fruit_appendage: [none]
  fruit_color: [red, black]
  habitat: [forest, forest_edge]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [neutral, calcareous]
  light: [half_shade, sun]
