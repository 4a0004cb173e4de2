id: 139
scientific_name: Carex brizoides
author: L.
synonyms: []
common_names:
  de: Zittergras-Segge
  de_ch: Zittergras-Segge
  en: Quaking-grass Sedge
levels: [SILVER]
height_cm: [30, 70]
flowering_months: [5, 6]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: habit
    de: Wogende Teppiche aus langen, überhängenden Blättern
    en: Billowing carpets of long, drooping leaves
  - organ: flower
    de: Ähren gleichartig, strohgelb, meist gekrümmt
    en: Spikes all alike, straw-coloured, usually curved
morphology:
  de: >-
    Aus weit kriechenden Rhizomen wachsen dünne, dreikantige, zuletzt niederliegende Stängel und
    schlaffe, nur 2–3 mm breite Blätter. Der kurze Blütenstand besteht aus fünf bis acht schmalen,
    bleichen, etwas nach außen gebogenen Ähren, die am Grund männlich sind. Die lanzettlichen
    Schläuche sind schmal geflügelt und zweinarbig.
  en: >-
    Far-creeping rhizomes produce thin, triangular stems that finally flop, and limp leaves only
    2–3 mm wide. The short inflorescence consists of five to eight narrow, pale spikes that curve
    slightly outwards and are male at the base. The lanceolate utricles are narrowly winged and
    have two stigmas.
facts:
  de: >-
    Auf verdichteten, staufeuchten Waldböden behindern ihre dichten Bestände die Verjüngung der
    Bäume. Als Seegras oder Waldhaar wurden die zähen Blätter früher zum Stopfen von Matratzen
    geerntet.
  en: >-
    On compacted, waterlogged forest soils its dense stands hinder the regeneration of trees.
    The tough leaves were once harvested under the name of sea grass for stuffing mattresses.
traits:
  plant_group: [sedge]
  growth_form: [upright, ascending]
  graminoid_habit: [soft_arching]
  life_span: [perennial]
  runners: [below_ground]
  flower_color: [green, yellow]
  inflorescence_outline: [bunch]
  graminoid_inflorescence_posture: [nodding]
  sedge_spikes: [uniform]
  stigma_count: [two]
  glume_color: [pale]
  leaf_arrangement: [alternate, basal]
  leaf_shape: [linear]
  leaf_hairs: [hairless]
  leaf_color: [green]
  blade_form: [flat, keeled]
  blade_width: [2_to_5_mm]
  stem_section: [triangular]
  fruit_type: [utricle]
  utricle_beak: [long]
  utricle_hairs: [hairless]
  habitat: [forest, forest_edge]
  altitude: [colline, montane]
  soil_moisture: [fresh, damp]
  soil_reaction: [acidic]
  light: [half_shade, shade]
