id: 583
scientific_name: Prunus padus
author: L.
synonyms: [Padus avium]
common_names:
  de: Gewöhnliche Trauben-Kirsche
  de_ch: Traubenkirsche
  en: Bird Cherry
levels: [L2, L3, BRONZE, SILVER]
height_cm: [300, 1500]
flowering_months: [4, 5]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: >-
    Kerne, Rinde und Blätter setzen Blausäure frei und sind giftig. Die Früchte werden mit denen
    des giftigen Faulbaums verwechselt.
  en: >-
    Kernels, bark and leaves release hydrogen cyanide and are poisonous. The fruits are confused
    with those of poisonous Alder Buckthorn.
key_features:
  - organ: flower
    de: Lange, überhängende weiße Trauben zur Zeit des Laubaustriebs
    en: Long, drooping white racemes as the leaves unfold
  - organ: leaf
    de: Blätter matt, weich, mit eingesenkten Nerven
    en: Leaves matt, soft, with sunken veins
morphology:
  de: >-
    Der oft mehrstämmige Baum hat eine dunkle, angeritzt streng riechende Rinde und lange, spitze
    Knospen. Seine elliptischen, fein scharf gesägten Blätter sind matt und etwas runzelig; am
    Stiel sitzen zwei grüne Drüsen. Die stark duftenden Blüten hängen in reichen Trauben. An den
    schwarzen Früchten bleibt kein Kelch zurück.
  en: >-
    This often multi-stemmed tree has dark bark that smells acrid when scratched, and long, pointed
    buds. Its elliptic, finely and sharply serrate leaves are matt and somewhat wrinkled, with
    two green glands on the stalk. The heavily scented flowers hang in full racemes. No calyx
    remains on the black fruits.
facts:
  de: >-
    Der Auwaldbaum zeigt hoch stehendes Grundwasser an und ergrünt als einer der ersten. In manchen
    Jahren fressen ihn Gespinstmotten kahl und hüllen ihn in silbrige Schleier; er treibt danach
    wieder aus.
  en: >-
    This floodplain tree indicates high groundwater and is one of the first to turn green. In
    some years ermine moths strip it bare and wrap it in silvery webs; it then comes into leaf
    again.
traits:
  plant_group: [woody]
  growth_form: [tree, shrub]
  scent: [unpleasant]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [star]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [raceme]
  inflorescence_outline: [tassel]
  inflorescence_size: [3_to_10_cm, over_10_cm]
  flower_symmetry: [radial]
  flower_count: [over_20, 6_to_20]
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
  leaf_shape: [elliptic, obovate]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [serrate]
  leaf_length: [5_to_15_cm]
  leaf_tip: [long_pointed]
  leaf_base: [rounded]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [blue_green]
  leaf_texture: [soft]
  stipules: [small]
  leaf_persistence: [deciduous]
  stem_hairs: [hairless]
  bark: [smooth]
  bud_color: [brown]
  fruit_type: [drupe]
  fruit_shape: [round]
  fruit_appendage: [none]
  fruit_color: [black]
  habitat: [forest, forest_edge, water]
  altitude: [colline, montane]
  soil_moisture: [damp, wet]
  soil_reaction: [neutral]
  light: [half_shade]
