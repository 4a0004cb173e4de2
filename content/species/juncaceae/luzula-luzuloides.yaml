id: 442
scientific_name: Luzula luzuloides
author: (Lam.) Dandy & Wilmott
synonyms: [Luzula albida, Luzula nemorosa]
common_names:
  de: Schmalblättrige Hainsimse
  de_ch: Weissliche Hainsimse
  en: White Wood-rush
levels: [SILVER]
height_cm: [30, 70]
flowering_months: [6, 7]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Weißliche Blüten in kleinen Büscheln, Spirre locker
    en: Whitish flowers in small clusters, inflorescence loose
  - organ: leaf
    de: Blätter schmal, bewimpert, Hüllblatt lang
    en: Leaves narrow, fringed, bract long
morphology:
  de: >-
    Lockere Horste mit schlanken, beblätterten Stängeln und 3–5 mm breiten, lang bewimperten Blättern.
    Das unterste Hüllblatt erreicht oder überragt die ausgebreitete Spirre. Die etwa 3 mm langen
    Blüten stehen zu zwei bis acht beisammen und sind schmutzig weiß, im Gebirge oft kupferrot
    überlaufen.
  en: >-
    Loose tufts with slender, leafy stems and long-fringed leaves 3–5 mm wide. The lowest bract
    reaches or overtops the spreading inflorescence. The flowers, about 3 mm long, stand in groups
    of two to eight and are dirty white, in the mountains often flushed coppery red.
facts:
  de: >-
    Nach diesem Säurezeiger heißt der Hainsimsen-Buchenwald, das Luzulo-Fagetum der Silikatgebirge.
    Der seltsame Name, Luzula-ähnliche Luzula, entstand, weil Lamarck die Art zunächst zu den
    Binsen der Gattung Juncus gestellt hatte.
  en: >-
    The acid beech wood Luzulo-Fagetum is named after this indicator. Its odd name, the Luzula-like
    Luzula, survives from Lamarck's first description of the species as a member of Juncus.
traits:
  plant_group: [rush]
  growth_form: [tuft, upright]
  graminoid_habit: [soft_arching]
  life_span: [perennial]
  runners: [below_ground]
  flower_color: [white]
  inflorescence_outline: [spray]
  graminoid_inflorescence_posture: [upright]
  glume_color: [pale]
  rush_inflorescence: [loose]
  leaf_arrangement: [alternate, basal]
  leaf_shape: [linear]
  leaf_hairs: [ciliate]
  leaf_color: [green]
  blade_form: [flat]
  blade_width: [2_to_5_mm]
  stem_section: [round]
  fruit_type: [capsule]
  habitat: [forest, forest_edge]
  altitude: [colline, montane, subalpine]
  soil_moisture: [dry, fresh]
  soil_reaction: [acidic]
  light: [shade, half_shade]
