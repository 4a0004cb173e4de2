id: 251
scientific_name: Echium vulgare
author: L.
synonyms: []
common_names:
  de: Gewöhnlicher Natternkopf
  de_ch: Gemeiner Natterkopf
  en: Viper's-bugloss
levels: [L2, L3, BRONZE, SILVER]
height_cm: [30, 100]
flowering_months: [5, 10]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Enthält leberschädigende Pyrrolizidinalkaloide; die Borsten können die Haut reizen.
  en: Contains liver-damaging pyrrolizidine alkaloids; the bristles can irritate the skin.
key_features:
  - organ: flower
    de: Blaue, schiefe Trichterblüten mit herausragenden rötlichen Staubblättern
    en: Blue, lopsided, funnel-shaped flowers with protruding reddish stamens
  - organ: stem
    de: Stängel stechend borstig, Borsten auf dunklen Knötchen
    en: Stem prickly with bristles that stand on dark warts
morphology:
  de: >-
    Aus einer flachen Rosette schmal lanzettlicher, steifhaariger Blätter wächst im zweiten Jahr
    ein kräftiger, gepunkteter Stängel. Zahlreiche kurze, anfangs eingerollte Wickel bilden zusammen
    einen walzigen Blütenstand. Die 15–20 mm langen Kronen sind als Knospen rosa und haben keine
    Schlundschuppen. Der Griffel ist an der Spitze gespalten.
  en: >-
    In its second year a stout, speckled stem grows from a flat rosette of narrowly lanceolate,
    stiffly hairy leaves. Numerous short cymes, coiled at first, together form a cylindrical inflorescence.
    The corollas, 15–20 mm long, are pink in bud and have no throat scales. The style is forked
    at its tip.
facts:
  de: >-
    Der Tiefwurzler besiedelt Schotter, Bahnareale und Steinbrüche und ernährt viele Wildbienen,
    darunter eine ganz auf ihn angewiesene Mauerbiene. Von der Seite gleicht die Blüte einem Schlangenkopf,
    der Griffel der gespaltenen Zunge.
  en: >-
    Deep-rooted, it colonises gravel, railway land and quarries and feeds many wild bees, including
    a mason bee that depends on it entirely. From the side the flower resembles a snake's head,
    the style its forked tongue.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [biennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [blue]
  flower_shape: [funnel]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [coiled_cyme, panicle]
  inflorescence_outline: [candle]
  inflorescence_size: [over_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [over_20]
  flower_orientation: [sideways]
  petal_fusion: [fused]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [free]
  stamen_count: [five]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [lanceolate, linear]
  leaf_division: [simple]
  foliage_type: [willow_like]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [midrib_only]
  leaf_hairs: [rough]
  leaf_color: [green, gray]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [bristly]
  stem_branching: [unbranched, from_base]
  stem_leafiness: [leafy]
  fruit_type: [four_nutlets]
  fruit_shape: [three_sided]
  fruit_appendage: [none]
  habitat: [ruderal, dry_grassland, scree]
  altitude: [colline, montane]
  soil_moisture: [dry]
  soil_reaction: [neutral, calcareous]
  light: [sun]
