id: 651
scientific_name: Salvia glutinosa
author: L.
synonyms: []
common_names:
  de: Kleb-Salbei
  de_ch: Klebrige Salbei
  en: Sticky Clary
levels: [L2, L3]
height_cm: [50, 100]
flowering_months: [7, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Gilt wegen der Terpene in Drüsenhaaren und Blättern als schwach giftig.
  en: Considered mildly poisonous because of terpenes in its glandular hairs and leaves.
key_features:
  - organ: flower
    de: Blüten hellgelb, 3–4 cm, mit sichelförmiger Oberlippe
    en: Flowers pale yellow, 3–4 cm, with a sickle-shaped upper lip
  - organ: leaf
    de: Blätter groß, am Grund spießförmig
    en: Leaves large, spear-shaped at the base
  - organ: stem
    de: Stängel oben stark klebrig-drüsig
    en: Stem very sticky with glands above
morphology:
  de: >-
    Die kräftige Waldstaude ist bis zum Blütenstand beblättert. Ihre lang gestielten, zugespitzten
    Blätter werden etwa 15 cm lang, sind grob gesägt und haben abstehende Spießecken. Lockere
    Scheinquirle aus zwei bis sechs rotbraun gestrichelten Blüten stehen übereinander. Kelche
    und obere Stängelteile bleiben an den Fingern haften.
  en: >-
    This robust woodland perennial is leafy up to the inflorescence. Its long-stalked, tapering
    leaves reach about 15 cm, are coarsely serrate and have spreading basal lobes. Loose whorls
    of two to six flowers, streaked reddish brown, stand one above another. The calyces and upper
    stem cling to the fingers.
facts:
  de: >-
    In Schlucht- und Bergwäldern heften sich die Fruchtkelche an Fell und Kleidung. Auch kleine
    Insekten bleiben am Leim hängen, werden aber nicht verdaut. Glutinosa bedeutet klebrig; Bestäuber
    sind Hummeln.
  en: >-
    In ravine and mountain woods the fruiting calyces stick to fur and clothing. Small insects
    are caught in the glue too, but are not digested. Glutinosa means sticky; the pollinators
    are bumblebees.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [aromatic]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [two_lipped]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [20_to_40_mm]
  inflorescence: [whorls, spike]
  inflorescence_outline: [candle, along_stem]
  inflorescence_size: [over_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [over_20]
  flower_orientation: [sideways]
  petal_fusion: [fused]
  flower_markings: [spotted]
  spur: [none]
  calyx: [fused]
  stamen_count: [one_to_three]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  upper_lip: [hooded]
  leaf_arrangement: [opposite]
  leaf_shape: [arrow, heart]
  leaf_division: [simple]
  foliage_type: [nettle_like]
  leaf_margin: [serrate]
  leaf_length: [5_to_15_cm, over_15_cm]
  leaf_tip: [long_pointed]
  leaf_base: [eared, heart]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [soft, glandular]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [square]
  stem_hairs: [glandular, spreading]
  stem_branching: [unbranched, above]
  stem_leafiness: [leafy]
  fruit_type: [four_nutlets]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [forest, forest_edge]
  altitude: [colline, montane]
  soil_moisture: [fresh, damp]
  soil_reaction: [calcareous, neutral]
  light: [shade, half_shade]
