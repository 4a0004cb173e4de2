id: 309
scientific_name: Galium palustre
author: L.
synonyms: []
common_names:
  de: Sumpf-Labkraut
  de_ch: Sumpf-Labkraut
  en: Marsh-bedstraw
levels: [BRONZE, SILVER]
height_cm: [15, 60]
flowering_months: [5, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter meist zu viert, stumpf, ohne Stachelspitze
    en: Leaves usually in fours, blunt, without a bristle tip
  - organ: flower
    de: Blüten weiß, mit roten Staubbeuteln, in lockerer Rispe
    en: Flowers white, with red anthers, in a loose panicle
morphology:
  de: >-
    Die dünnen, schlaffen Stängel lehnen sich an Nachbarpflanzen und sind an den vier Kanten meist
    etwas rau. Die einnervigen, nach vorn verbreiterten Blätter werden 1–2 cm lang und stehen
    zu vier, seltener bis sechs. Die etwa 3 mm breiten Blüten hinterlassen glatte Früchte auf
    spreizenden Stielen.
  en: >-
    The thin, weak stems lean on neighbouring plants and are usually slightly rough on their four
    angles. The one-veined leaves, widening towards the tip, are 1–2 cm long and stand in fours,
    less often up to six. The flowers, about 3 mm wide, leave smooth fruits on spreading stalks.
facts:
  de: >-
    Es durchwebt Großseggenriede, Gräben und Bruchwälder und erträgt längere Überflutung. Beim
    Trocknen wird es schwärzlich, während das ähnliche Moor-Labkraut grün bleibt. Merkhilfe für
    die Blattspitze: Sumpf ist stumpf.
  en: >-
    It weaves through tall sedge beds, ditches and carr and tolerates prolonged flooding. It turns
    blackish on drying, whereas the similar Fen Bedstraw stays green. For the leaf tip, remember:
    marsh is mild, fen is fierce.
traits:
  plant_group: [herb]
  growth_form: [ascending]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [below_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [cross]
  petal_count: [four]
  flower_size: [under_5_mm]
  inflorescence: [panicle]
  inflorescence_outline: [spray]
  inflorescence_size: [3_to_10_cm, over_10_cm]
  flower_symmetry: [radial]
  flower_count: [over_20]
  flower_orientation: [upright]
  petal_fusion: [fused]
  petal_tip: [pointed]
  flower_markings: [plain]
  spur: [none]
  calyx: [absent]
  stamen_count: [four]
  style_count: [two]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  leaf_arrangement: [whorled]
  leaf_shape: [lanceolate, obovate]
  leaf_division: [simple]
  foliage_type: [tiny]
  leaf_margin: [entire]
  leaf_length: [under_2_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [midrib_only]
  leaf_hairs: [hairless, rough]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [leaf_like]
  stem_section: [square]
  stem_hairs: [bristly, hairless]
  stem_branching: [from_base, above]
  stem_leafiness: [leafy]
  fruit_type: [split_fruit]
  fruit_shape: [round]
  fruit_appendage: [none]
  habitat: [wetland, water]
  altitude: [colline, montane]
  soil_moisture: [wet]
  soil_reaction: [neutral, acidic]
  light: [sun, half_shade]
