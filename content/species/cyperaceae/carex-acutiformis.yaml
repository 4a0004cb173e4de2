id: 137
scientific_name: Carex acutiformis
author: Ehrh.
synonyms: [Carex paludosa]
common_names:
  de: Sumpf-Segge
  de_ch: Scharfkantige Segge
  en: Lesser Pond-sedge
levels: [L3, BRONZE, SILVER]
height_cm: [50, 120]
flowering_months: [5, 6]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Grundscheiden rotbraun, mit deutlichem Fasernetz
    en: Basal sheaths red-brown, with a clear fibre network
  - organ: flower
    de: Dicke, dunkle, aufrechte Ähren, drei Narben
    en: Thick, dark, upright spikes, three stigmas
morphology:
  de: >-
    Kräftige Segge mit langen Ausläufern, scharf dreikantigem Stängel und 5–12 mm breiten, unterseits
    blaugrünen Blättern. Die zwei bis drei männlichen Ähren sind dick und dunkelbraun, die walzlichen
    weiblichen stehen aufrecht und sitzen fast. Die matten, deutlich genervten Schläuche sind
    etwa 4 mm lang und kurz geschnäbelt.
  en: >-
    A stout sedge with long rhizomes, a sharply triangular stem and leaves 5–12 mm wide, bluish
    beneath. The two or three male spikes are thick and dark brown, the cylindrical female ones
    erect and almost stalkless. The dull, clearly veined utricles are about 4 mm long with a short
    beak.
facts:
  de: >-
    Sie erträgt mehr Schatten als die meisten Großseggen und wächst daher auch in Erlenbrüchen;
    brachliegende Nasswiesen überzieht sie rasch. Acutiformis verweist auf die Ähnlichkeit mit
    Carex acuta.
  en: >-
    Tolerating more shade than most tall sedges, it also grows in alder carr, and it quickly overruns
    abandoned wet meadows. Acutiformis points to its resemblance to Carex acuta.
traits:
  plant_group: [sedge]
  growth_form: [upright]
  graminoid_habit: [reed_like]
  life_span: [perennial]
  runners: [below_ground]
  flower_color: [brown, green]
  inflorescence_outline: [candle]
  graminoid_inflorescence_posture: [upright]
  sedge_spikes: [distinct_sexes]
  stigma_count: [three]
  spike_posture: [upright]
  female_spike_shape: [long_cylindrical]
  glume_color: [blackish, brown]
  leaf_arrangement: [alternate, basal]
  leaf_shape: [linear]
  leaf_hairs: [hairless]
  leaf_color: [green, blue_green]
  blade_form: [keeled]
  blade_width: [5_to_10_mm]
  stem_section: [triangular]
  fruit_type: [utricle]
  utricle_beak: [short]
  utricle_hairs: [hairless]
  habitat: [wetland, water, forest]
  altitude: [colline, montane]
  soil_moisture: [damp, wet]
  soil_reaction: [neutral, calcareous]
  light: [sun, half_shade]
