id: 670
scientific_name: Schoenus nigricans
author: L.
synonyms: []
common_names:
  de: Schwarzes Kopfried
  de_ch: Schwärzliche Kopfbinse
  en: Black Bog-rush
levels: [L2, L3]
height_cm: [20, 60]
flowering_months: [5, 7]
red_list:
  ch: NT
  de: '2'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Schwarzbraunes Köpfchen, vom Hüllblatt deutlich überragt
    en: Blackish head clearly overtopped by its bract
  - organ: habit
    de: Starre Horste mit schwarzbraunen Grundscheiden
    en: Stiff tussocks with blackish-brown basal sheaths
morphology:
  de: >-
    Dichte, binsenartige Horste mit runden, drahtigen Stängeln. Die grundständigen, graugrünen
    Borstenblätter sind mindestens halb so lang wie diese. Fünf bis zehn abgeflachte Ährchen mit
    zweizeilig gestellten Spelzen bilden einen endständigen Kopf. Die zwittrigen Blüten haben
    drei Narben und liefern porzellanweiße Nüsschen.
  en: >-
    Dense, rush-like tussocks with round, wiry stems. The basal, grey-green bristle leaves are
    at least half as long as these. Five to ten flattened spikelets with glumes in two rows form
    a terminal head. The bisexual flowers have three stigmas and produce porcelain-white nutlets.
facts:
  de: >-
    Die stark zurückgegangene Art wächst in kalkreichen Quellmooren milder Lagen, oft auf Tuff.
    Beim verwandten Rostroten Kopfried überragt das Hüllblatt den nur zwei- bis dreiährigen Kopf
    kaum.
  en: >-
    This much-declined species grows in lime-rich spring fens in mild districts, often on tufa.
    In the related Brown Bog-rush the bract hardly exceeds a head of only two or three spikelets.
traits:
  plant_group: [sedge]
  growth_form: [tuft]
  graminoid_habit: [rush_like]
  life_span: [perennial]
  runners: [none]
  flower_color: [brown]
  inflorescence_outline: [ball]
  graminoid_inflorescence_posture: [upright]
  sedge_spikes: [uniform]
  stigma_count: [three]
  glume_color: [blackish]
  leaf_arrangement: [basal]
  leaf_shape: [thread]
  leaf_hairs: [hairless]
  leaf_color: [blue_green, green]
  blade_form: [bristle]
  blade_width: [under_2_mm]
  stem_section: [round]
  fruit_type: [achene]
  habitat: [wetland]
  altitude: [colline, montane]
  soil_moisture: [wet]
  soil_reaction: [calcareous]
  light: [sun]
