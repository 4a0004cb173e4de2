id: 312
scientific_name: Galium uliginosum
author: L.
synonyms: []
common_names:
  de: Moor-Labkraut
  de_ch: Moor-Labkraut
  en: Fen Bedstraw
levels: [SILVER]
height_cm: [10, 50]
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
    de: Blätter zu sechs bis acht, schmal, mit Stachelspitze
    en: Leaves six to eight per whorl, narrow, bristle-tipped
  - organ: stem
    de: Stängel dünn, durch abwärts gerichtete Stachelchen sehr rau
    en: Stem thin, very rough with downward-pointing prickles
  - organ: flower
    de: Blüten weiß, mit gelben Staubbeuteln
    en: Flowers white, with yellow anthers
morphology:
  de: >-
    Die zarten, vierkantigen Stängel klimmen zwischen Gräsern und Seggen empor. Ihre glänzend
    hellgrünen, steiflichen Blätter sind etwa 1 cm lang und am Rand rückwärts stachelig. Die 2–3
    mm breiten Blüten stehen in schmalen, lockeren Rispen. Die winzigen Früchte sind feinkörnig,
    tragen aber keine Haken.
  en: >-
    The slender, square stems scramble up among grasses and sedges. Their glossy, light green,
    rather stiff leaves are about 1 cm long, with backward-pointing prickles on the margin. The
    flowers, 2–3 mm wide, stand in narrow, loose panicles. The tiny fruits are finely granular
    but have no hooks.
facts:
  de: >-
    Es wächst in mageren Nass- und Pfeifengraswiesen und steht weniger lange im Wasser als das
    Sumpf-Labkraut. Uliginosus bedeutet morastig. Es haftet wie ein Kletten-Labkraut im Kleinformat,
    ist jedoch ausdauernd.
  en: >-
    It grows in unimproved wet meadows and moor-grass fens, standing in water less than Marsh-bedstraw
    does. Uliginosus means boggy. It clings like a miniature Cleavers but, unlike that species,
    is perennial.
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
  inflorescence_size: [3_to_10_cm]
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
  leaf_shape: [lanceolate, linear]
  leaf_division: [simple]
  foliage_type: [tiny]
  leaf_margin: [entire]
  leaf_length: [under_2_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [midrib_only]
  leaf_hairs: [rough]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [leaf_like]
  stem_section: [square]
  stem_hairs: [bristly]
  stem_branching: [from_base, above]
  stem_leafiness: [leafy]
  fruit_type: [split_fruit]
  fruit_shape: [round]
  fruit_appendage: [none]
  habitat: [wetland]
  altitude: [colline, montane]
  soil_moisture: [wet, damp]
  soil_reaction: [neutral, acidic]
  light: [sun]
