id: 673
scientific_name: Scrophularia nodosa
author: L.
synonyms: []
common_names:
  de: Knoten-Braunwurz
  de_ch: Knotige Braunwurz
  en: Common Figwort
levels: [BRONZE, SILVER]
height_cm: [50, 120]
flowering_months: [6, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Blüten klein, kugelig-bauchig, grünlich mit rotbrauner Oberlippe
    en: Flowers small, pot-bellied, greenish with a red-brown upper lip
  - organ: stem
    de: Stängel scharf vierkantig, aber ungeflügelt
    en: Stem sharply square but not winged
morphology:
  de: >-
    Der Wurzelstock ist knollig verdickt. Die kahlen, gegenständigen Blätter sind eiförmig, spitz,
    ungleich doppelt gesägt und riechen zerrieben unangenehm. In einer lockeren, drüsigen Rispe
    stehen 7–9 mm lange Blüten mit vier Staubblättern und einem schuppenförmigen fünften unter
    der Oberlippe. Die Kelchzipfel haben nur einen schmalen Hautrand.
  en: >-
    The rootstock is swollen into knots. The hairless, opposite leaves are ovate, pointed, unevenly
    double-serrate and smell unpleasant when crushed. A loose, glandular panicle bears flowers
    7–9 mm long, with four stamens and a scale-like fifth beneath the upper lip. The calyx lobes
    have only a narrow papery border.
facts:
  de: >-
    Die Pflanze frischer Wälder und Schläge ist eine typische Wespenblume: trüb gefärbt und mit
    leicht erreichbarem Nektar. Der kantige Stängel täuscht einen Lippenblütler vor, doch die
    Frucht ist eine vielsamige Kapsel.
  en: >-
    This plant of moist woods and clearings is a typical wasp flower, dull in colour with easily
    reached nectar. The square stem suggests a labiate, but the fruit is a many-seeded capsule.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [tuber]
  runners: [none]
  scent: [unpleasant]
  milky_sap: [none]
  armature: [none]
  flower_color: [brown, green]
  flower_shape: [two_lipped]
  petal_count: [five]
  flower_size: [5_to_10_mm]
  inflorescence: [panicle]
  inflorescence_outline: [spray]
  inflorescence_size: [over_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [over_20]
  flower_orientation: [sideways]
  petal_fusion: [fused]
  flower_markings: [two_colored]
  spur: [none]
  calyx: [fused]
  stamen_count: [four]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  upper_lip: [flat]
  leaf_arrangement: [opposite]
  leaf_shape: [ovate]
  leaf_division: [simple]
  foliage_type: [nettle_like]
  leaf_margin: [double_serrate, serrate]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [rounded, heart]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [square]
  stem_hairs: [hairless]
  stem_branching: [unbranched, above]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [forest, forest_edge]
  altitude: [colline, montane]
  soil_moisture: [fresh, damp]
  soil_reaction: [neutral]
  light: [half_shade, shade]
