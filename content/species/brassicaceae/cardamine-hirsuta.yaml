id: 129
scientific_name: Cardamine hirsuta
author: L.
synonyms: []
common_names:
  de: Behaartes Schaumkraut
  de_ch: Vielstängeliges Schaumkraut
  en: Hairy Bitter-cress
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [5, 30]
flowering_months: [3, 6]
red_list:
  ch: LC
  de: '*'
origin:
  ch: A
  de: I
is_toxic: false
key_features:
  - organ: fruit
    de: Aufrechte Schoten überragen die Blüten
    en: Erect pods overtop the flowers
  - organ: flower
    de: Blüten winzig, weiß, meist nur vier Staubblätter
    en: Flowers tiny, white, usually only four stamens
  - organ: leaf
    de: Dichte Rosette gefiederter Blätter mit runden Blättchen
    en: Dense rosette of pinnate leaves with round leaflets
morphology:
  de: >-
    Aus einer dichten Rosette gefiederter Blätter mit rundlichen Teilblättchen wachsen mehrere
    gerade, meist kahle Stängel mit nur zwei bis vier Blättern. Haare finden sich vor allem an
    den Blattstielen. Die kleinen weißen Blüten haben gewöhnlich vier statt sechs Staubblätter
    und werden von den steil aufgerichteten jungen Schoten überragt.
  en: >-
    Several straight, mostly hairless stems with only two to four leaves grow from a dense rosette
    of pinnate leaves with rounded leaflets. Hairs are found mainly on the leaf stalks. The small
    white flowers normally have four stamens instead of six and are overtopped by the steeply
    erect young pods.
facts:
  de: >-
    Reife Schoten rollen bei Berührung blitzschnell ihre Klappen auf und schleudern die Samen
    über einen Meter weit. Mit Topfpflanzen aus Gärtnereien gelangte die Art in fast jeden Garten.
  en: >-
    At a touch the ripe pods coil up their valves in a flash and fling the seeds over a metre.
    Pot plants from nurseries have brought the species into nearly every garden.
traits:
  plant_group: [herb]
  growth_form: [upright, rosette]
  life_span: [annual]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [cross]
  petal_count: [four]
  flower_size: [under_5_mm]
  inflorescence: [raceme]
  inflorescence_outline: [bunch]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [free]
  stamen_count: [four]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [basal, alternate]
  leaf_shape: [round, obovate]
  leaf_division: [pinnate]
  foliage_type: [ladder_like]
  leaf_margin: [entire, wavy]
  leaf_length: [2_to_5_cm, 5_to_15_cm]
  leaf_tip: [rounded]
  leaf_base: [rounded]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  leaflet_count: [5_to_9]
  leaf_end: [leaflet]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [from_base]
  stem_leafiness: [few_leaves]
  fruit_type: [silique]
  fruit_shape: [elongated]
  fruit_appendage: [none]
  habitat: [ruderal, arable]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [neutral]
  light: [sun, half_shade]
