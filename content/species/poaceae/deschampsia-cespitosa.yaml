id: 233
scientific_name: Deschampsia cespitosa
author: (L.) P. Beauv.
synonyms: [Deschampsia caespitosa, Aira cespitosa]
common_names:
  de: Rasen-Schmiele
  de_ch: Rasen-Schmiele
  en: Tufted Hair-grass
levels: [L2, L3, BRONZE, SILVER]
height_cm: [40, 150]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter sehr rau gerippt, im Gegenlicht hell gestreift
    en: Leaves harshly ribbed, with translucent stripes against light
  - organ: habit
    de: Dichte Horste mit großen, silbrigen Rispen
    en: Dense tussocks with large, silvery panicles
morphology:
  de: >-
    Mächtige, dunkelgrüne Horste aus steifen Blättern, deren Oberseite hohe, sehr raue Längsrippen
    trägt. Das spitze Blatthäutchen wird 6–8 mm lang oder länger. Die pyramidenförmige, lockere
    Rispe hat quirlige Äste und viele zweiblütige, glänzende Ährchen von 4–5 mm, deren feine Grannen
    kaum hervorschauen.
  en: >-
    Massive dark green tussocks of stiff leaves with tall, very rough ribs along the upper side.
    The pointed ligule is 6–8 mm long or more. The open, pyramidal panicle has whorled branches
    and many shiny two-flowered spikelets of 4–5 mm, whose fine awns barely show.
facts:
  de: >-
    Die Art zeigt Stau- und Sickernässe an. Weil das Vieh die kieselsäurereichen, schneidenden
    Blätter meidet, bleiben auf Weiden Bulte stehen. Zur Spitze hin gleitet der Finger, zurück
    kaum.
  en: >-
    It indicates waterlogged or flushed ground. Because cattle avoid the silica-rich, cutting
    leaves, it stands out as hummocks in pasture. A finger slides easily towards the leaf tip
    but hardly back.
traits:
  plant_group: [grass]
  growth_form: [tuft]
  graminoid_habit: [coarse_tussock]
  life_span: [perennial]
  runners: [none]
  flower_color: [green, purple]
  inflorescence_outline: [spray]
  graminoid_inflorescence_posture: [upright]
  grass_inflorescence: [open_panicle]
  spikelet_florets: [two_or_three]
  spikelet_length: [4_to_10_mm]
  awn: [none, short]
  glume_length: [enclosing]
  leaf_arrangement: [alternate]
  leaf_shape: [linear]
  leaf_hairs: [hairless]
  leaf_color: [green]
  blade_form: [flat]
  blade_width: [2_to_5_mm]
  ligule: [long]
  auricles: [absent]
  sheath_hairs: [hairless]
  stem_section: [round]
  fruit_type: [grain]
  habitat: [wetland, meadow, forest]
  altitude: [colline, montane, subalpine, alpine]
  soil_moisture: [damp, wet]
  soil_reaction: [neutral, acidic]
  light: [sun, half_shade]
