id: 784
scientific_name: Verbena officinalis
author: L.
synonyms: []
common_names:
  de: Echtes Eisenkraut
  de_ch: Eisenkraut
  en: Vervain
levels: [L2, L3, SILVER]
height_cm: [30, 70]
flowering_months: [6, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: A
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Blüten winzig, blasslila, in rutenförmig dünnen Ähren
    en: Flowers tiny, pale lilac, in thin, wand-like spikes
  - organ: leaf
    de: Blätter gegenständig, mittlere dreispaltig mit großem Endlappen
    en: Leaves opposite, middle ones three-cleft with a large end lobe
  - organ: stem
    de: Stängel zäh, vierkantig, sparrig verzweigt
    en: Stem wiry, square, with widely spreading branches
morphology:
  de: >-
    Der steife, an den Kanten raue Stängel wirkt im oberen Teil fast blattlos. Die mattgrünen,
    rauhaarigen Blätter sind ungleich eingeschnitten gekerbt und geruchlos. An den drüsigen, sich
    stark streckenden Ähren sind immer nur wenige 3–5 mm große, undeutlich zweilippige Blüten
    offen. Die Frucht zerfällt in vier längliche Teile.
  en: >-
    The stiff stem, rough on its angles, looks almost leafless in its upper part. The dull green,
    roughly hairy leaves are unevenly cut and scentless. On the glandular, greatly lengthening
    spikes only a few faintly two-lipped flowers of 3–5 mm are open at a time. The fruit splits
    into four oblong nutlets.
facts:
  de: >-
    Der alte Kulturbegleiter wächst an warmen Wegrändern und auf betretenen Weiden. Bei den Römern
    hießen geweihte Zweige verbenae; später glaubte man, das Kraut härte Eisen. Zur Merkhilfe
    taugen die drahtigen Stängel.
  en: >-
    This ancient follower of people grows on warm waysides and trodden pastures. The Romans called
    sacred boughs verbenae; later the plant was believed to harden iron. Its stems, like bent
    wire, make it easy to remember.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial, annual]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [purple, pink]
  flower_shape: [salver]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [under_5_mm]
  inflorescence: [spike, panicle]
  inflorescence_outline: [candle, spray]
  inflorescence_size: [over_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [over_20]
  flower_orientation: [sideways]
  petal_fusion: [fused]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused]
  stamen_count: [four]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [opposite]
  leaf_shape: [ovate, diamond]
  leaf_division: [pinnately_lobed]
  foliage_type: [dandelion_like]
  leaf_margin: [crenate, toothed]
  leaf_length: [2_to_5_cm, 5_to_15_cm]
  leaf_tip: [rounded, pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile, stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [rough]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [wrinkled]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [square]
  stem_hairs: [bristly, hairless]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [four_nutlets]
  fruit_shape: [elongated]
  fruit_appendage: [none]
  habitat: [ruderal]
  altitude: [colline, montane]
  soil_moisture: [fresh, dry]
  soil_reaction: [neutral]
  light: [sun]
