id: 159
scientific_name: Carex pendula
author: Huds.
synonyms: [Carex maxima]
common_names:
  de: Hänge-Segge
  de_ch: Hänge-Segge
  en: Pendulous Sedge
levels: [L2, L3, SILVER]
height_cm: [60, 150]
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
    de: Bis 15 cm lange, bogig hängende Ähren
    en: Arching, pendent spikes up to 15 cm long
  - organ: leaf
    de: Blätter 1–2 cm breit, glänzend dunkelgrün
    en: Leaves 1–2 cm wide, glossy dark green
morphology:
  de: >-
    Sehr große, wintergrüne Horste mit breiten, gekielten, unterseits bläulichen Blättern und
    rotbraunen Grundscheiden. Der dreikantige, beblätterte Stängel neigt sich im Bogen. Er trägt
    meist eine männliche und vier bis sechs entfernte, dichtblütige weibliche Ähren. Die kleinen,
    bleichgrünen Schläuche sind kurz geschnäbelt, die Spelzen rotbraun.
  en: >-
    Very large, evergreen tussocks with broad, keeled leaves, bluish beneath, and red-brown basal
    sheaths. The triangular, leafy stem leans in an arc. It usually carries one male spike and
    four to six distant, densely flowered female ones. The small, pale green utricles are short-beaked,
    the glumes red-brown.
facts:
  de: >-
    Unsere größte Waldsegge verrät Quellaustritte und wasserzügige Tonböden in Eschenwäldern wintermilder
    Lagen. Als Zierpflanze wird sie oft in Gärten gesetzt und verwildert von dort leicht.
  en: >-
    Our largest woodland sedge betrays springs and seeping clay in ash woods where winters are
    mild. It is often planted in gardens as an ornamental and readily escapes from them.
traits:
  plant_group: [sedge]
  growth_form: [tuft]
  graminoid_habit: [coarse_tussock]
  life_span: [perennial]
  runners: [none]
  flower_color: [green, brown]
  inflorescence_outline: [tassel]
  graminoid_inflorescence_posture: [nodding]
  sedge_spikes: [distinct_sexes]
  stigma_count: [three]
  spike_posture: [drooping]
  female_spike_shape: [long_cylindrical]
  glume_color: [brown]
  leaf_arrangement: [alternate, basal]
  leaf_shape: [linear]
  leaf_hairs: [hairless]
  leaf_color: [dark_glossy]
  blade_form: [keeled, flat]
  blade_width: [over_10_mm]
  stem_section: [triangular]
  fruit_type: [utricle]
  utricle_beak: [short]
  utricle_hairs: [hairless]
  habitat: [forest]
  altitude: [colline, montane]
  soil_moisture: [damp, wet]
  soil_reaction: [neutral]
  light: [shade, half_shade]
