id: 128
scientific_name: Cardamine heptaphylla
author: (Vill.) O. E. Schulz
synonyms: [Dentaria heptaphylla, Dentaria pinnata]
common_names:
  de: Fieder-Zahnwurz
  de_ch: Fiederblättrige Zahnwurz
  en: Pinnate Coralroot
levels: [L2, L3]
height_cm: [30, 60]
flowering_months: [4, 5]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter groß, gefiedert mit meist sieben gesägten Blättchen
    en: Leaves large, pinnate with usually seven serrate leaflets
  - organ: flower
    de: Blüten weiß bis blasslila, etwa zwei Zentimeter lang
    en: Flowers white to pale lilac, about two centimetres long
morphology:
  de: >-
    Aus dem dicken, mit kurzen Schuppen besetzten Rhizom steigt ein unverzweigter, unten blattloser
    Stängel auf. Oben trägt er zwei bis vier wechselständige, gefiederte Blätter mit fünf bis
    neun lanzettlichen, gesägten Teilblättern. Die großen Kreuzblüten sind weiß oder blasslila,
    die Schoten bis sieben Zentimeter lang. Brutzwiebeln fehlen.
  en: >-
    An unbranched stem, leafless below, rises from a thick rhizome set with short scales. Higher
    up it carries two to four alternate, pinnate leaves with five to nine lanceolate, serrate
    leaflets. The large flowers are white or pale lilac, the pods up to seven centimetres long.
    There are no bulbils.
facts:
  de: >-
    Heptaphylla heißt «siebenblättrig», und die zahnartigen Rhizomschuppen gaben den Zahnwurzen
    ihren Namen. Die Art prägt Kalkbuchenwälder im Jura und erreicht Deutschland nur im äußersten
    Südwesten.
  en: >-
    Heptaphylla means 'seven-leaved', while the old genus Dentaria was named for the tooth-like
    rhizome scales. The species is typical of limestone beechwoods in the Jura and reaches only
    the far south-west of Germany.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white, purple]
  flower_shape: [cross]
  flower_shade: [pale]
  petal_count: [four]
  flower_size: [20_to_40_mm]
  inflorescence: [raceme]
  inflorescence_outline: [bunch]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20]
  flower_orientation: [upright, sideways]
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
  leaf_shape: [lanceolate]
  leaf_division: [pinnate]
  foliage_type: [ladder_like]
  leaf_margin: [serrate]
  leaf_length: [over_15_cm]
  leaf_tip: [long_pointed]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless, sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  leaflet_count: [5_to_9]
  leaf_end: [leaflet]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [unbranched]
  stem_leafiness: [few_leaves]
  fruit_type: [silique]
  fruit_shape: [elongated]
  fruit_appendage: [none]
  habitat: [forest]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [calcareous]
  light: [shade]
