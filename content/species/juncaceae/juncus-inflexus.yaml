id: 387
scientific_name: Juncus inflexus
author: L.
synonyms: [Juncus glaucus]
common_names:
  de: Blaugrüne Binse
  de_ch: Blaugrüne Binse
  en: Hard Rush
levels: [L1, L2, L3, SILVER]
height_cm: [30, 80]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: stem
    de: Stängel blaugrün, gerippt, Mark gekammert
    en: Stem blue-green, ridged, pith interrupted
  - organ: leaf
    de: Grundscheiden glänzend schwarzbraun
    en: Basal sheaths glossy blackish brown
morphology:
  de: >-
    Dichte Horste aus harten, dünnen, matt blaugrünen Stängeln mit 12–18 kräftigen Längsrippen.
    Das Mark ist leiterartig unterbrochen, Laubblätter fehlen. Die lockere, braune Spirre mit
    aufrechten Ästen steht scheinbar seitlich unter einem sehr langen Hüllblatt. Die Blüten haben
    sechs Staubblätter, die Kapsel ist bespitzt.
  en: >-
    Dense tufts of hard, thin, dull blue-green stems with 12–18 strong ridges. The pith is interrupted
    like a ladder, and there are no foliage leaves. The loose brown inflorescence with its upright
    branches appears lateral beneath a very long bract. The flowers have six stamens, and the
    capsule is pointed.
facts:
  de: >-
    Sie vertritt die Flatter-Binse auf kalkreichen, verdichteten Tonböden, gern an Viehtränken.
    Mit den zähen Stängeln banden Gärtner und Winzer ihre Pflanzen an. Zur Bestimmung schlitzt
    man einen Stängel längs auf.
  en: >-
    It replaces Soft-rush on lime-rich, compacted clay, often where cattle come to drink. Gardeners
    and vine growers used the tough stems as ties. Slit one lengthways to confirm the identification.
traits:
  plant_group: [rush]
  growth_form: [tuft]
  graminoid_habit: [rush_like]
  life_span: [perennial]
  runners: [none]
  flower_color: [brown]
  inflorescence_outline: [spray, bunch]
  graminoid_inflorescence_posture: [upright]
  glume_color: [brown]
  rush_inflorescence: [lateral]
  leaf_arrangement: [basal]
  leaf_shape: [scale, linear]
  leaf_hairs: [hairless]
  leaf_color: [blue_green]
  blade_form: [reduced, round]
  blade_width: [under_2_mm]
  stem_section: [round, ridged]
  fruit_type: [capsule]
  habitat: [wetland, meadow, ruderal]
  altitude: [colline, montane]
  soil_moisture: [damp, wet]
  soil_reaction: [neutral, calcareous]
  light: [sun]
