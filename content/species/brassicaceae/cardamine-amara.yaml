id: 127
scientific_name: Cardamine amara
author: L.
synonyms: []
common_names:
  de: Bitteres Schaumkraut
  de_ch: Bitteres Schaumkraut
  en: Large Bitter-cress
levels: [SILVER]
height_cm: [10, 60]
flowering_months: [4, 7]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Blüten weiß mit purpurvioletten Staubbeuteln
    en: Flowers white with purple-violet anthers
  - organ: stem
    de: Stängel kantig, markig, ohne Grundrosette
    en: Stem ridged, pithy, without a basal rosette
morphology:
  de: >-
    Die Staude kriecht mit Ausläufern und bildet keine Grundrosette. Ihr kantiger, markgefüllter
    Stängel ist gleichmäßig mit gefiederten Blättern besetzt, deren eiförmige Teilblättchen eckig
    geschweift sind. Die weißen, gut zentimeterbreiten Blüten fallen durch purpurviolette Staubbeutel
    auf. Die schlanken, geraden Schoten enthalten in jedem Fach eine Samenreihe.
  en: >-
    This perennial creeps by runners and forms no basal rosette. Its ridged, pith-filled stem
    is evenly set with pinnate leaves whose ovate leaflets have angular, wavy edges. The white
    flowers, a good centimetre across, stand out for their purple-violet anthers. The slender,
    straight pods hold one row of seeds in each cell.
facts:
  de: >-
    Es kennzeichnet kühle, beschattete Quellfluren und Erlenbrüche und wird oft für Brunnenkresse
    gehalten. Ein Blick in die Blüte genügt: Violette Staubbeutel hat nur das Schaumkraut.
  en: >-
    It is typical of cool, shaded springs and alder swamps and is often taken for Water-cress.
    One look into the flower settles the matter: of the two, only this has violet anthers.
traits:
  plant_group: [herb]
  growth_form: [ascending]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [above_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [cross]
  petal_count: [four]
  flower_size: [10_to_20_mm]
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
  stamen_count: [six]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [ovate, elliptic]
  leaf_division: [pinnate]
  foliage_type: [ladder_like]
  leaf_margin: [wavy, crenate]
  leaf_length: [5_to_15_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  leaflet_count: [5_to_9]
  leaf_end: [leaflet]
  stem_section: [ridged]
  stem_hairs: [hairless]
  stem_branching: [unbranched, above]
  stem_leafiness: [leafy]
  fruit_type: [silique]
  fruit_shape: [elongated]
  fruit_appendage: [none]
  habitat: [water, wetland, forest]
  altitude: [colline, montane, subalpine]
  soil_moisture: [wet]
  soil_reaction: [neutral]
  light: [half_shade]
