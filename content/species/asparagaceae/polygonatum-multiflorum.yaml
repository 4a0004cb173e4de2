id: 553
scientific_name: Polygonatum multiflorum
author: (L.) All.
synonyms: []
common_names:
  de: Vielblütige Weißwurz
  de_ch: Vielblütiges Salomonssiegel
  en: Solomon's-seal
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [30, 70]
flowering_months: [5, 6]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Alle Teile sind durch Saponine giftig, besonders die blauschwarzen Beeren.
  en: All parts are poisonous owing to saponins, especially the blue-black berries.
key_features:
  - organ: stem
    de: Stängel rund, bogig überhängend
    en: Stem round, arching
  - organ: flower
    de: Je zwei bis fünf hängende, geruchlose Röhrenblüten
    en: Scentless tubular flowers hanging in groups of two to five
morphology:
  de: >-
    Der stielrunde, übergebogene Stängel trägt zweizeilig wechselständige, elliptische, unterseits
    graugrüne Blätter. Aus ihren Achseln hängen kleine Büschel weißer, grün gesäumter Blüten.
    Die schlanke Perigonröhre ist über dem Fruchtknoten etwas eingeschnürt, die Staubfäden sind
    behaart. Die kugeligen Beeren werden blauschwarz und sind bereift.
  en: >-
    The round, arching stem bears two rows of alternate, elliptic leaves that are grey-green beneath.
    Small clusters of white, green-tipped flowers hang from their axils. The slender perianth
    tube is slightly pinched above the ovary, and the filaments are hairy. The round berries turn
    blue-black with a bloom.
facts:
  de: >-
    Jeder abgestorbene Jahrestrieb hinterlässt auf dem weißen Rhizom eine runde Narbe, das Siegel
    Salomos. Die Mullbodenpflanze schattiger Laubwälder wird vor allem von langrüsseligen Hummeln
    bestäubt.
  en: >-
    Each year's dead shoot leaves a round scar on the white rhizome, the seal of Solomon. This
    plant of mull soils in shady broadleaved woods is pollinated mainly by long-tongued bumblebees.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [tube]
  petal_count: [six]
  flower_size: [10_to_20_mm]
  inflorescence: [axillary]
  inflorescence_outline: [along_stem]
  flower_symmetry: [radial]
  flower_count: [6_to_20, over_20]
  flower_orientation: [nodding]
  petal_fusion: [fused]
  flower_markings: [two_colored]
  spur: [none]
  calyx: [absent]
  stamen_count: [six]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [elliptic, ovate]
  leaf_division: [simple]
  foliage_type: [lily_like]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering, rounded]
  leaf_attachment: [sessile]
  leaf_venation: [parallel]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [blue_green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [unbranched]
  stem_leafiness: [leafy]
  fruit_type: [berry]
  fruit_shape: [round]
  fruit_appendage: [none]
  fruit_color: [blue, black]
  habitat: [forest]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [neutral, calcareous]
  light: [shade]
