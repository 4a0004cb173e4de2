id: 316
scientific_name: Gentiana campestris
author: L.
german_checklist_name: Gentianella campestris
synonyms: [Gentianella campestris]
common_names:
  de: Feld-Kranzenzian
  de_ch: Feld-Enzian
  en: Field Gentian
levels: [L3]
height_cm: [5, 25]
flowering_months: [7, 10]
red_list:
  ch: LC
  de: '3'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Blüten violett, vierzipflig, im Schlund bärtig
    en: Flowers violet, four-lobed, bearded in the throat
  - organ: flower
    de: Zwei breite Kelchzipfel verdecken zwei schmale
    en: Two broad calyx lobes hide two narrow ones
morphology:
  de: >-
    Der kahle, kantige Stängel ist oft vom Grund an verzweigt und rötlich überlaufen. Die spateligen
    Grundblätter sind zur Blütezeit meist verwelkt, die sitzenden Stängelblätter eilanzettlich.
    Die aufrechten, 15–30 mm langen Blüten sind trüb violett, gelegentlich weiß. Ihr Kelch ist
    fast bis zum Grund geteilt.
  en: >-
    The hairless, angled stem is often branched from the base and tinged red. The spoon-shaped
    basal leaves have usually withered by flowering time; the sessile stem leaves are ovate-lanceolate.
    The upright flowers, 15–30 mm long, are dull violet, occasionally white. Their calyx is divided
    almost to the base.
facts:
  de: >-
    In mageren Alpweiden ist die kurzlebige Art noch häufig, im Tiefland dagegen fast verschwunden,
    da sie zum Keimen kurzrasige Lücken braucht. Merkhilfe: Ein Feld hat vier Ecken, die Blüte
    vier Zipfel.
  en: >-
    Still common in unimproved alpine pastures, this short-lived species has almost vanished from
    the lowlands, as it needs gaps in short turf to germinate. Remember: a field has four corners,
    and this flower has four lobes.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [biennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [purple]
  flower_shape: [salver]
  flower_shade: [bright]
  petal_count: [four]
  flower_size: [20_to_40_mm, 10_to_20_mm]
  inflorescence: [panicle, cyme]
  inflorescence_outline: [bunch]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [2_to_5, 6_to_20]
  flower_orientation: [upright]
  petal_fusion: [fused]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [free]
  stamen_count: [four]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [opposite]
  leaf_shape: [ovate, lanceolate]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [entire]
  leaf_length: [under_2_cm, 2_to_5_cm]
  leaf_tip: [pointed]
  leaf_base: [rounded]
  leaf_attachment: [sessile]
  leaf_venation: [parallel]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [ridged]
  stem_hairs: [hairless]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [elongated]
  fruit_appendage: [none]
  habitat: [alpine_grassland, dry_grassland]
  altitude: [montane, subalpine, alpine]
  soil_moisture: [fresh]
  soil_reaction: [acidic, neutral]
  light: [sun]
