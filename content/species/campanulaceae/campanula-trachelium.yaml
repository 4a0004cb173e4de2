id: 125
scientific_name: Campanula trachelium
author: L.
synonyms: []
common_names:
  de: Nesselblättrige Glockenblume
  de_ch: Nesselblättrige Glockenblume
  en: Nettle-leaved Bellflower
levels: [L2, L3, BRONZE, SILVER]
height_cm: [40, 100]
flowering_months: [7, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter herz-eiförmig, grob doppelt gesägt, steifhaarig
    en: Leaves heart-shaped to ovate, coarsely double-serrate, bristly
  - organ: stem
    de: Stängel scharfkantig und borstig
    en: Stem sharply angled and bristly
  - organ: flower
    de: Große, innen bärtige Glocken in beblätterter Traube
    en: Large bells, bearded inside, in a leafy raceme
morphology:
  de: >-
    Der scharfkantige, oft rötliche Stängel ist steif behaart. Die unteren Blätter sind lang gestielt,
    tief herzförmig und grob doppelt gesägt, die oberen kürzer gestielt bis sitzend. Die 3–4 cm
    langen, blauvioletten Blüten stehen aufrecht bis abstehend rund um den Stängel. Ihre Zipfel
    sind lang bewimpert, die borstigen Kelchzipfel liegen an.
  en: >-
    The sharply angled, often reddish stem is stiffly hairy. The lower leaves are long-stalked,
    deeply heart-shaped and coarsely double-serrate, the upper short-stalked to sessile. Violet-blue
    flowers 3–4 cm long stand upright or spreading all round the stem. Their lobes bear long hairs,
    and the bristly sepals lie against the corolla.
facts:
  de: >-
    Ohne Blüten gleicht sie einer Brennnessel, hat aber wechselständige Blätter und brennt nicht.
    Sie wächst in krautreichen Laubwäldern auf Lehm. Trachelium leitet sich vom griechischen Wort
    für Hals ab.
  en: >-
    Out of flower it resembles a stinging nettle, but its leaves are alternate and do not sting.
    It grows in herb-rich broadleaved woods on loam. Trachelium derives from the Greek word for
    neck.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [white]
  armature: [none]
  flower_color: [purple, blue]
  flower_shape: [bell]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [20_to_40_mm]
  inflorescence: [raceme]
  inflorescence_outline: [candle]
  inflorescence_size: [over_10_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20]
  flower_orientation: [sideways, upright]
  petal_fusion: [fused]
  petal_tip: [pointed]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused]
  stamen_count: [five]
  style_count: [one]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [ovate, heart]
  leaf_division: [simple]
  foliage_type: [nettle_like]
  leaf_margin: [double_serrate]
  leaf_length: [5_to_15_cm]
  leaf_tip: [long_pointed]
  leaf_base: [heart, rounded]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [rough]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [ridged]
  stem_hairs: [bristly]
  stem_branching: [unbranched]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [round]
  fruit_appendage: [none]
  habitat: [forest, forest_edge]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [neutral, calcareous]
  light: [half_shade]
