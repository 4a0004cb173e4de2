id: 403
scientific_name: Lapsana communis
author: L.
synonyms: []
common_names:
  de: Gewöhnlicher Rainkohl
  de_ch: Rainkohl
  en: Nipplewort
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [30, 120]
flowering_months: [6, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I/N
  de: I
is_toxic: false
key_features:
  - organ: fruit
    de: Früchte ohne Pappus
    en: Fruits without a pappus
  - organ: leaf
    de: Untere Blätter leierförmig mit großem, eiförmigem Endlappen
    en: Lower leaves lyre-shaped with a large ovate end lobe
  - organ: flower
    de: Kleine hellgelbe Köpfchen mit acht bis 15 Zungen
    en: Small light yellow heads of eight to 15 florets
morphology:
  de: >-
    Der schlanke, unten behaarte Stängel verzweigt sich zu einer lockeren Rispe. Die dünnen unteren
    Blätter haben ein bis zwei Paar kleiner Seitenlappen und einen sehr großen Endlappen, die
    oberen sind eiförmig und geschweift gezähnt. Die armblütigen, 1–1,5 cm breiten Köpfchen besitzen
    eine kahle, kantige Hülle, die auch zur Fruchtzeit aufrecht bleibt.
  en: >-
    The slender stem, hairy below, branches into a loose panicle. The thin lower leaves have one
    or two pairs of small side lobes and a very large end lobe; the upper are ovate and shallowly
    toothed. The few-flowered heads, 1–1.5 cm wide, have a hairless, angled involucre that stays
    erect in fruit.
facts:
  de: >-
    Er bildet nie eine Pusteblume: Die nackten Früchte werden vom Wind aus der becherartigen Hülle
    geschüttelt. Die Köpfchen öffnen sich nur an hellen Vormittagen. Man trifft ihn in nährstoffreichen
    Säumen, Gärten und Äckern.
  en: >-
    It never makes a seed clock: the wind shakes the naked fruits out of the cup-like involucre.
    The heads open only on bright mornings. It is met with in nutrient-rich hedge bottoms, gardens
    and fields.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [annual]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [white]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [composite_head]
  flower_shade: [pale]
  flower_size: [10_to_20_mm]
  inflorescence: [panicle, corymb]
  inflorescence_outline: [spray]
  inflorescence_size: [over_10_cm]
  flower_count: [6_to_20, over_20]
  flower_orientation: [upright]
  flower_sex: [bisexual]
  head_florets: [strap_only]
  involucre_rows: [two_rows]
  involucre_tips: [plain]
  involucre_hairs: [hairless]
  receptacle_scales: [absent]
  leaf_arrangement: [alternate]
  leaf_shape: [ovate]
  leaf_division: [simple, pinnately_lobed]
  foliage_type: [oval, dandelion_like]
  leaf_margin: [toothed]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering, rounded]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [ridged]
  stem_hairs: [spreading, hairless]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [achene]
  fruit_shape: [elongated]
  fruit_appendage: [none]
  pappus: [none]
  habitat: [forest_edge, ruderal, arable]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [neutral]
  light: [half_shade, sun]
