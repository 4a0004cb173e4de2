id: 228
scientific_name: Dactylorhiza majalis
author: (Rchb.) P. F. Hunt & Summerh.
synonyms: [Orchis majalis, Dactylorhiza fistulosa]
common_names:
  de: Breitblättrige Fingerwurz
  de_ch: Breitblättriges Knabenkraut
  en: Broad-leaved Marsh-orchid
levels: [SILVER]
height_cm: [15, 50]
flowering_months: [5, 7]
red_list:
  ch: LC
  de: '3'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: stem
    de: Stängel dick, hohl, zusammendrückbar
    en: Stem thick, hollow, easily squeezed
  - organ: flower
    de: Purpurrote Blüten, von langen Tragblättern durchsetzt
    en: Magenta flowers interspersed with long bracts
  - organ: leaf
    de: Blätter breit, meist kräftig gefleckt
    en: Leaves broad, usually boldly spotted
morphology:
  de: >-
    Gedrungene Orchidee mit vier bis sechs breit lanzettlichen, etwa in der Mitte breitesten Blättern;
    das oberste erreicht meist die dichte Ähre. Die oft rot überlaufenen unteren Tragblätter überragen
    die satt purpurnen Blüten. Die dreilappige Lippe ist dunkel gezeichnet, der kegelförmige Sporn
    zeigt abwärts.
  en: >-
    A stocky orchid with four to six broadly lanceolate leaves, widest near the middle; the uppermost
    usually reaches the dense spike. The lower bracts, often flushed red, exceed the deep magenta
    flowers. The three-lobed lip has dark markings, and the conical spur points downwards.
facts:
  de: >-
    Die typische Orchidee ungedüngter Nasswiesen ist durch Entwässerung stark zurückgegangen.
    Majalis nennt den Blühmonat Mai. Ob der Stängel hohl ist, verrät sanfter Druck, ohne die geschützte
    Pflanze zu verletzen.
  en: >-
    The typical orchid of unfertilised wet meadows has declined sharply through drainage. Majalis
    names its flowering month, May. Gentle pressure reveals the hollow stem without harming this
    protected plant.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [tuber]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [purple, pink]
  flower_shape: [orchid]
  flower_shade: [dark]
  petal_count: [six]
  flower_size: [10_to_20_mm]
  inflorescence: [spike]
  inflorescence_outline: [candle]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [6_to_20, over_20]
  flower_orientation: [sideways]
  petal_fusion: [free]
  flower_markings: [spotted, veined]
  spur: [short]
  calyx: [absent]
  stamen_count: [one_to_three]
  style_count: [one]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  orchid_lip: [three_lobed]
  leaf_arrangement: [alternate]
  leaf_shape: [elliptic, lanceolate]
  leaf_division: [simple]
  foliage_type: [lily_like]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sheathing]
  leaf_venation: [parallel]
  leaf_hairs: [hairless]
  leaf_color: [spotted]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [unbranched]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [elongated]
  fruit_appendage: [none]
  habitat: [wetland]
  altitude: [colline, montane, subalpine]
  soil_moisture: [damp, wet]
  soil_reaction: [neutral, calcareous]
  light: [sun]
