id: 143
scientific_name: Carex digitata
author: L.
synonyms: []
common_names:
  de: Finger-Segge
  de_ch: Finger-Segge
  en: Fingered Sedge
levels: [L2, L3, SILVER]
height_cm: [10, 30]
flowering_months: [3, 5]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Lockere, fingerartige Ähren, die oberste überragt die männliche
    en: Loose finger-like spikes, the top one overtopping the male
  - organ: leaf
    de: Grundscheiden purpurrot, Blätter wintergrün
    en: Basal sheaths crimson, leaves green in winter
morphology:
  de: >-
    Horstsegge mit dunkelgrünen, 2–5 mm breiten Blättern und seitlich entspringenden, dünnen Stängeln.
    Die zwei bis drei schmalen weiblichen Ähren haben je fünf bis zehn Blüten; die unterste ist
    etwas abgerückt. Die rotbraunen, hell gerandeten Spelzen sind etwa so lang wie die fein behaarten,
    dreinarbigen Schläuche.
  en: >-
    A tufted sedge with dark green leaves 2–5 mm wide and thin stems that arise at the sides.
    The two or three narrow female spikes have five to ten flowers each, the lowest spike set
    slightly apart. The red-brown, pale-edged glumes are about as long as the finely hairy utricles
    with three stigmas.
facts:
  de: >-
    Die Art blüht in kalkreichen Buchenwäldern vor dem Laubaustrieb. Zur Reife legen sich die
    Stängel auf den Boden, wo Ameisen die Schläuche wegen ihres Ölkörpers abholen.
  en: >-
    It flowers in lime-rich beech woods before the trees come into leaf. When ripe the stems lie
    down on the ground, where ants collect the utricles for the sake of their oil body.
traits:
  plant_group: [sedge]
  growth_form: [tuft]
  graminoid_habit: [low_tuft]
  life_span: [perennial]
  runners: [none]
  flower_color: [brown]
  inflorescence_outline: [bunch]
  graminoid_inflorescence_posture: [upright]
  sedge_spikes: [distinct_sexes]
  stigma_count: [three]
  spike_posture: [upright]
  female_spike_shape: [loose]
  glume_color: [brown]
  leaf_arrangement: [basal]
  leaf_shape: [linear]
  leaf_hairs: [hairless]
  leaf_color: [green]
  blade_form: [flat, keeled]
  blade_width: [2_to_5_mm]
  stem_section: [triangular]
  fruit_type: [utricle]
  utricle_beak: [short]
  utricle_hairs: [hairy]
  habitat: [forest]
  altitude: [colline, montane]
  soil_moisture: [dry, fresh]
  soil_reaction: [calcareous, neutral]
  light: [shade, half_shade]
