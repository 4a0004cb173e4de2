id: 196
scientific_name: Cirsium spinosissimum
author: (L.) Scop.
synonyms: []
common_names:
  de: Alpen-Kratzdistel
  de_ch: Alpen-Kratzdistel
  en: Spiniest Thistle
levels: [L3]
height_cm: [20, 80]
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
    de: Blassgelbe Köpfe zwischen bleichen, stark stacheligen Hochblättern
    en: Pale yellow heads among pallid, fiercely spiny bracts
  - organ: stem
    de: Stängel bis oben dicht und stechend beblättert
    en: Stem densely clad in prickly leaves to the top
morphology:
  de: >-
    Der dicke, meist unverzweigte Stängel trägt dicht gestellte, gelbgrüne, tief fiederspaltige
    Blätter mit langen, harten Stacheln. Sie umfassen ihn, laufen aber kaum herab. Mehrere gelblich
    weiße Köpfe sitzen gehäuft an der Spitze in einem Kranz schmaler, bleichgelber, ebenfalls
    fiederspaltiger und stechender Hochblätter.
  en: >-
    The thick, usually unbranched stem carries crowded, yellow-green, deeply lobed leaves with
    long, hard spines. They clasp it but scarcely run down it. Several yellowish-white heads are
    bunched at the tip within a ruff of narrow, pale yellow bracts that are likewise lobed and
    prickly.
facts:
  de: >-
    Spinosissimum ist ein Superlativ: die Stacheligste. Vom Vieh gemieden, breitet sie sich auf
    Lägerstellen und in feuchten, lange schneebedeckten Mulden der Alpweiden aus. Die hellen Hochblätter
    verstärken die Schauwirkung der Köpfe.
  en: >-
    Spinosissimum is a superlative: the spiniest of all. Shunned by cattle, it spreads where they
    rest and in damp hollows of alpine pastures with late snow. The pale bracts make the heads
    more conspicuous.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [spiny_leaves]
  flower_color: [yellow, white]
  flower_shape: [composite_head]
  flower_shade: [pale]
  flower_size: [20_to_40_mm]
  inflorescence: [head]
  inflorescence_outline: [bunch, ball]
  inflorescence_size: [3_to_10_cm]
  flower_count: [2_to_5, 6_to_20]
  flower_orientation: [upright]
  flower_sex: [bisexual]
  head_florets: [tubular_only]
  involucre_rows: [overlapping]
  involucre_tips: [spiny]
  involucre_hairs: [hairy]
  receptacle_scales: [present]
  leaf_arrangement: [alternate]
  leaf_shape: [lanceolate]
  leaf_division: [pinnately_lobed]
  foliage_type: [thistle_like]
  leaf_margin: [spiny]
  leaf_length: [5_to_15_cm, over_15_cm]
  leaf_tip: [pointed]
  leaf_base: [heart]
  leaf_attachment: [clasping]
  leaf_venation: [pinnate]
  leaf_hairs: [sparse]
  leaf_color: [yellow_green, green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [ridged]
  stem_hairs: [spreading]
  stem_branching: [unbranched]
  stem_leafiness: [leafy]
  fruit_type: [achene]
  fruit_shape: [elongated]
  fruit_appendage: [hair_tuft]
  pappus: [feathery]
  habitat: [alpine_grassland, tall_herbs, scree]
  altitude: [subalpine, alpine]
  soil_moisture: [damp, fresh]
  soil_reaction: [neutral]
  light: [sun]
