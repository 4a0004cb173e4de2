id: 582
scientific_name: Prunus mahaleb
author: L.
synonyms: [Cerasus mahaleb]
common_names:
  de: Felsen-Kirsche
  de_ch: Felsenkirsche
  en: St Lucie Cherry
levels: [L2, L3]
height_cm: [200, 600]
flowering_months: [4, 5]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Die Kerne enthalten Blausäureglykoside, Rinde und Laub Cumarin; schwach giftig.
  en: The kernels contain cyanogenic glycosides, bark and foliage coumarin; mildly poisonous.
key_features:
  - organ: leaf
    de: Blätter klein, rundlich, glänzend, kurz zugespitzt
    en: Leaves small, roundish, glossy, with a short point
  - organ: flower
    de: Vier bis zwölf Blüten in aufrechter Schirmtraube
    en: Four to twelve flowers in an upright corymb
morphology:
  de: >-
    Der sparrige, dornenlose Strauch oder kleine Baum hat fein behaarte Jungtriebe. Seine glänzenden,
    rundlich eiförmigen Blätter sind fein stumpf gesägt und am Grund oft schwach herzförmig. Die
    duftenden weißen Blüten stehen in kurzen, gewölbten Trauben. Aus ihnen entwickeln sich erbsengroße,
    erst rote, dann schwarze Steinfrüchte.
  en: >-
    This spreading, thornless shrub or small tree has finely hairy young shoots. Its glossy, roundish-ovate
    leaves are finely and bluntly serrate and often slightly heart-shaped at the base. The scented
    white flowers stand in short, domed racemes. They develop into pea-sized drupes, first red
    and then black.
facts:
  de: >-
    Die auch Steinweichsel genannte Art wächst an heißen Felshängen und im Flaumeichenbusch. Ihr
    Holz duftet nach Cumarin und wurde zu Pfeifenrohren gedrechselt. Der Beiname mahaleb stammt
    aus dem Arabischen.
  en: >-
    It grows on hot rocky slopes and in Downy Oak scrub. The wood smells of coumarin and was turned
    into pipe stems. The epithet mahaleb comes from Arabic.
traits:
  plant_group: [woody]
  growth_form: [shrub, tree]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [star]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [corymb, raceme]
  inflorescence_outline: [bunch]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20, 2_to_5]
  flower_orientation: [upright]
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
  leaf_shape: [round, ovate]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [serrate, crenate]
  leaf_length: [2_to_5_cm, 5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [rounded, heart]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [dark_glossy]
  leaf_underside: [green]
  leaf_texture: [soft]
  stipules: [small]
  leaf_persistence: [deciduous]
  stem_hairs: [spreading]
  bark: [banded, furrowed]
  bud_color: [brown]
  fruit_type: [drupe]
  fruit_shape: [round, egg]
  fruit_appendage: [none]
  fruit_color: [black]
  habitat: [forest_edge, rock]
  altitude: [colline, montane]
  soil_moisture: [dry]
  soil_reaction: [calcareous]
  light: [sun]
