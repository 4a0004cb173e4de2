id: 145
scientific_name: Carex echinata
author: Murray
synonyms: [Carex stellulata]
common_names:
  de: Stern-Segge
  de_ch: Igelfrüchtige Segge
  en: Star Sedge
levels: [L2, L3, SILVER]
height_cm: [10, 40]
flowering_months: [5, 7]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: fruit
    de: Schläuche sternförmig spreizend
    en: Utricles spreading like a star
  - organ: flower
    de: Drei bis fünf kleine, etwas entfernte, kugelige Ähren
    en: Three to five small, slightly spaced, globular spikes
morphology:
  de: >-
    Kleine Horste mit steifen, rinnigen, 1–2 mm breiten Blättern und stumpf dreikantigen Stängeln.
    Die wenigen sitzenden Ähren sehen gleich aus, sind am Grund männlich und haben keine langen
    Hüllblätter. Ihre grünlichen, später braunen, zweinarbigen Schläuche laufen in einen rauen
    Schnabel aus und stehen nach allen Seiten ab.
  en: >-
    Small tufts with stiff, channelled leaves 1–2 mm wide and bluntly triangular stems. The few
    stalkless spikes look alike, are male at the base and lack long bracts. Their greenish, later
    brown utricles have two stigmas, taper into a rough beak and stick out in all directions.
facts:
  de: >-
    Die Art zeigt nasse, saure, nährstoffarme Böden an und begleitet die Braune Segge in Flachmooren.
    Echinata heißt igelartig; die reifen Ähren erinnern an winzige Morgensterne.
  en: >-
    It indicates wet, acid, nutrient-poor soil and accompanies Common Sedge in fens. Echinata
    means like a hedgehog, and the ripe spikes bring to mind tiny spiked maces.
traits:
  plant_group: [sedge]
  growth_form: [tuft]
  graminoid_habit: [low_tuft]
  life_span: [perennial]
  runners: [none]
  flower_color: [green, brown]
  inflorescence_outline: [bunch]
  graminoid_inflorescence_posture: [upright]
  sedge_spikes: [uniform]
  stigma_count: [two]
  glume_color: [brown, pale]
  leaf_arrangement: [basal, alternate]
  leaf_shape: [linear]
  leaf_hairs: [hairless]
  leaf_color: [green]
  blade_form: [keeled]
  blade_width: [under_2_mm]
  stem_section: [triangular]
  fruit_type: [utricle]
  utricle_beak: [long]
  utricle_hairs: [hairless]
  habitat: [wetland, bog]
  altitude: [colline, montane, subalpine]
  soil_moisture: [wet]
  soil_reaction: [acidic]
  light: [sun]
