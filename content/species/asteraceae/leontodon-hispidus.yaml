id: 413
scientific_name: Leontodon hispidus
author: L.
synonyms: []
common_names:
  de: Steifhaariger Löwenzahn
  de_ch: Raues Milchkraut
  en: Rough Hawkbit
levels: [L1, L2, L3, SILVER]
height_cm: [10, 50]
flowering_months: [6, 10]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: stem
    de: Unverzweigter Schaft, Kopf vor dem Aufblühen nickend
    en: Unbranched scape, head nodding in bud
  - organ: leaf
    de: Blätter buchtig gezähnt, meist rau von Gabelhaaren
    en: Leaves wavy-toothed, usually rough with forked hairs
  - organ: fruit
    de: Pappus gefiedert, schmutzig weiß, ungestielt
    en: Pappus feathery, dirty white, unstalked
morphology:
  de: >-
    Die buchtig gezähnten bis fiederlappigen Rosettenblätter sind meist mit steifen, an der Spitze
    gegabelten Haaren besetzt; es gibt aber auch kahle Formen. Der dünne, feste Schaft hat höchstens
    zwei Schüppchen und einen einzigen gelben Kopf von 2,5–4 cm Breite. Die Knospe hängt über,
    und die Hüllblätter liegen an.
  en: >-
    The wavy-toothed to lobed rosette leaves usually carry stiff hairs forked at the tip, although
    hairless forms exist. The thin, firm scape has at most two small scales and a single yellow
    head 2.5–4 cm wide. The bud droops, and the bracts lie flat against the head.
facts:
  de: >-
    Die vielgestaltige Art reicht von mageren Talwiesen bis in alpine Weiden. Faltet man ein Blatt
    und hält es gegen das Licht, zeigt die Lupe Haare wie winzige Ypsilons. Leontodon ist griechisch
    für Löwenzahn.
  en: >-
    This many-formed species ranges from unimproved valley meadows to alpine pastures. Fold a
    leaf against the light and a lens shows hairs like tiny letter Ys. Leontodon is Greek for
    lion's tooth.
traits:
  plant_group: [herb]
  growth_form: [rosette]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [white]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [composite_head]
  flower_shade: [bright]
  flower_size: [20_to_40_mm]
  inflorescence: [solitary]
  inflorescence_outline: [single]
  flower_count: [one]
  flower_orientation: [upright]
  flower_sex: [bisexual]
  head_florets: [strap_only]
  involucre_rows: [overlapping]
  involucre_tips: [plain]
  involucre_hairs: [hairy]
  receptacle_scales: [absent]
  leaf_arrangement: [basal]
  leaf_shape: [obovate, lanceolate]
  leaf_division: [pinnately_lobed, simple]
  foliage_type: [dandelion_like]
  leaf_margin: [toothed, wavy]
  leaf_length: [5_to_15_cm, over_15_cm]
  leaf_tip: [pointed, rounded]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [rough, hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [bristly, hairless]
  stem_branching: [unbranched]
  stem_leafiness: [leafless]
  fruit_type: [achene]
  fruit_shape: [elongated]
  fruit_appendage: [hair_tuft]
  pappus: [feathery]
  habitat: [meadow, dry_grassland, alpine_grassland]
  altitude: [colline, montane, subalpine, alpine]
  soil_moisture: [fresh, dry]
  soil_reaction: [neutral, calcareous]
  light: [sun]
