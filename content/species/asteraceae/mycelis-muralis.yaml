id: 479
scientific_name: Mycelis muralis
author: (L.) Dumort.
synonyms: [Lactuca muralis]
common_names:
  de: Gewöhnlicher Mauerlattich
  de_ch: Mauerlattich
  en: Wall Lettuce
levels: [BRONZE, SILVER]
height_cm: [30, 100]
flowering_months: [7, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Köpfchen mit nur fünf gelben Zungenblüten
    en: Heads with only five yellow strap florets
  - organ: leaf
    de: Blätter leierförmig, mit großem, eckigem Endabschnitt
    en: Leaves lyre-shaped, with a large, angular end lobe
morphology:
  de: >-
    Die kahle, oft rötlich überlaufene Pflanze hat einen hohlen, bereiften Stängel. Ihre dünnen,
    unterseits blaugrünen Blätter sind leierförmig fiederteilig mit eckigen Abschnitten; der Endlappen
    erinnert an ein Efeublatt. Die Äste der lockeren Rispe spreizen fast rechtwinklig ab und tragen
    schmale, fünfblütige Köpfchen. Die schwärzlichen Früchte sind kurz geschnäbelt.
  en: >-
    This hairless, often red-tinged plant has a hollow stem with a waxy bloom. Its thin leaves,
    blue-green beneath, are lyre-shaped with angular segments, the end lobe recalling an ivy leaf.
    The branches of the open panicle spread almost at right angles and bear narrow, five-flowered
    heads. The blackish fruits are short-beaked.
facts:
  de: >-
    Jedes Köpfchen täuscht eine einzelne Blüte mit fünf Kronblättern vor, doch jede Zunge hat
    ihren eigenen Griffel. Die Art wächst häufiger an Waldwegen und auf morschen Strünken als
    an schattigen Mauern.
  en: >-
    Each head mimics a single five-petalled flower, yet every strap has its own style. The species
    is more often found along forest tracks and on rotting stumps than on shady walls.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [white]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [composite_head]
  flower_shade: [pale]
  flower_size: [10_to_20_mm]
  inflorescence: [panicle]
  inflorescence_outline: [spray]
  inflorescence_size: [over_10_cm]
  flower_count: [over_20]
  flower_orientation: [upright, sideways]
  flower_sex: [bisexual]
  head_florets: [strap_only]
  involucre_rows: [two_rows]
  involucre_tips: [plain]
  involucre_hairs: [hairless]
  receptacle_scales: [absent]
  leaf_arrangement: [alternate]
  leaf_shape: [obovate, triangular]
  leaf_division: [pinnately_lobed]
  foliage_type: [dandelion_like]
  leaf_margin: [toothed]
  leaf_length: [5_to_15_cm, over_15_cm]
  leaf_tip: [pointed]
  leaf_base: [eared]
  leaf_attachment: [clasping]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [blue_green, purple]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [achene]
  fruit_shape: [elongated, flat]
  fruit_appendage: [hair_tuft, beak]
  pappus: [simple_hairs]
  habitat: [forest, forest_edge, rock]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [neutral]
  light: [shade, half_shade]
