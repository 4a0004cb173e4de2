id: 136
scientific_name: Carex acuta
author: L.
synonyms: [Carex gracilis]
common_names:
  de: Schlanke Segge
  de_ch: Schlanke Segge
  en: Slender Tufted-sedge
levels: [SILVER]
height_cm: [50, 130]
flowering_months: [5, 6]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Unterstes Hüllblatt überragt den Blütenstand
    en: Lowest bract overtopping the inflorescence
  - organ: flower
    de: Lange, schlanke, schwärzliche Ähren, zwei Narben
    en: Long, slender, blackish spikes, two stigmas
  - organ: habit
    de: Rasig durch Ausläufer, Scheiden ohne Fasernetz
    en: Spreading by rhizomes, sheaths without fibre network
morphology:
  de: >-
    Großsegge mit scharf dreikantigem, rauem, oben übergebogenem Stängel und 5–10 mm breiten,
    oberseits grasgrünen Blättern. Unter zwei bis vier männlichen Ähren stehen ebenso viele weibliche,
    die bis 10 cm lang werden und oft nicken. Spitze, schwarze Spelzen decken die linsenförmigen,
    fast schnabellosen Schläuche.
  en: >-
    A tall sedge with a sharply triangular, rough stem that arches at the top, and leaves 5–10
    mm wide, grass-green above. Below two to four male spikes stand as many female ones, up to
    10 cm long and often nodding. Pointed black glumes cover the lens-shaped, almost beakless
    utricles.
facts:
  de: >-
    In überschwemmten Flussauen bildet die Art ausgedehnte, ebene Riede, die früher als Stallstreu
    gemäht wurden. Acuta heißt scharf: An Blatträndern und Stängelkanten schneidet man sich leicht.
  en: >-
    On inundated flood plains it forms wide, level sedge beds that used to be mown for animal
    bedding. Acuta means sharp, and the leaf margins and stem angles easily cut the skin.
traits:
  plant_group: [sedge]
  growth_form: [upright]
  graminoid_habit: [reed_like]
  life_span: [perennial]
  runners: [below_ground]
  flower_color: [brown, green]
  inflorescence_outline: [candle, tassel]
  graminoid_inflorescence_posture: [nodding]
  sedge_spikes: [distinct_sexes]
  stigma_count: [two]
  spike_posture: [upright, drooping]
  female_spike_shape: [long_cylindrical]
  glume_color: [blackish]
  leaf_arrangement: [alternate, basal]
  leaf_shape: [linear]
  leaf_hairs: [hairless]
  leaf_color: [green]
  blade_form: [keeled]
  blade_width: [5_to_10_mm]
  stem_section: [triangular]
  fruit_type: [utricle]
  utricle_beak: [short]
  utricle_hairs: [hairless]
  habitat: [wetland, water]
  altitude: [colline, montane]
  soil_moisture: [wet]
  soil_reaction: [neutral, calcareous]
  light: [sun]
