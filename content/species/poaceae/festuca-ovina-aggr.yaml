id: 291
scientific_name: Festuca ovina aggr.
author: null
synonyms: []
common_names:
  de: Schaf-Schwingel
  de_ch: Schaf-Schwingel
  en: Sheep's Fescue
levels: [BRONZE, SILVER]
height_cm: [15, 50]
flowering_months: [5, 7]
red_list:
  ch: LC
  de: V
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Alle Blätter borstlich, Scheiden weit offen
    en: All leaves bristle-like, sheaths split far down
  - organ: habit
    de: Dichte kleine Horste ohne Ausläufer
    en: Small dense tufts without runners
morphology:
  de: >-
    Dichte, grüne bis graugrüne Horste, deren junge Triebe innerhalb der alten Scheiden emporwachsen.
    Grund- und Halmblätter sind borstlich gefaltet und meist unter 1 mm dick, das Blatthäutchen
    ist winzig. Die kurze, aufrechte, ziemlich schmale Rispe trägt mehrblütige Ährchen von 5–8
    mm mit kurzer Granne.
  en: >-
    Dense green to grey-green tufts whose young shoots grow up inside the old sheaths. Both basal
    and culm leaves are folded into bristles, mostly under 1 mm thick, and the ligule is minute.
    The short, erect, rather narrow panicle carries several-flowered, short-awned spikelets of
    5–8 mm.
facts:
  de: >-
    Die Gruppe umfasst viele Kleinarten, die sich sicher nur am Blattquerschnitt trennen lassen.
    Ihre Borstenblätter sparen Wasser auf kargen Böden, die einst nur als Schafweide taugten.
  en: >-
    The group contains many microspecies that can be told apart safely only from leaf sections.
    Their bristle leaves save water on meagre soils once fit for nothing but grazing sheep.
traits:
  plant_group: [grass]
  growth_form: [tuft]
  graminoid_habit: [wiry_tuft]
  life_span: [perennial]
  runners: [none]
  flower_color: [green, purple]
  inflorescence_outline: [spray]
  graminoid_inflorescence_posture: [upright]
  grass_inflorescence: [narrow_panicle]
  spikelet_florets: [four_or_more]
  spikelet_length: [4_to_10_mm]
  awn: [short]
  glume_length: [shorter]
  leaf_arrangement: [alternate]
  leaf_shape: [thread]
  leaf_hairs: [hairless]
  leaf_color: [green, blue_green]
  blade_form: [bristle]
  blade_width: [under_2_mm]
  ligule: [very_short]
  auricles: [absent]
  sheath_hairs: [hairless]
  stem_section: [round]
  fruit_type: [grain]
  habitat: [dry_grassland, heath, rock]
  altitude: [colline, montane, subalpine]
  soil_moisture: [dry]
  soil_reaction: [acidic, neutral, calcareous]
  light: [sun]
