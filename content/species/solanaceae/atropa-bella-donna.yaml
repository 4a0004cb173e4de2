id: 87
scientific_name: Atropa bella-donna
author: L.
synonyms: [Atropa belladonna]
common_names:
  de: Echte Tollkirsche
  de_ch: Tollkirsche
  en: Deadly Nightshade
levels: [L2, L3, SILVER]
height_cm: [50, 150]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: >-
    Alle Teile sind tödlich giftig (Hyoscyamin, Atropin); wenige Beeren können ein Kind töten.
    Von Kirschen, Heidelbeeren und Schwarzem Nachtschatten unterscheidet sie der große, sternförmige
    Kelch. Die Pflanze wurde auch mit der Großen Klette verwechselt, deren Blätter am Grund herzförmig
    und unterseits graufilzig sind.
  en: >-
    All parts are deadly (hyoscyamine, atropine); a few berries can kill a child. The large, star-shaped
    calyx distinguishes them from cherries, bilberries and Black Nightshade. The plant has also
    been mistaken for Greater Burdock, whose leaves are heart-shaped at the base and grey-felted
    beneath.
key_features:
  - organ: fruit
    de: Glänzend schwarze Beere auf sternförmigem Kelch
    en: Glossy black berry on a star-shaped calyx
  - organ: flower
    de: Einzelne, nickende, braunviolette Glockenblüten
    en: Solitary, nodding, brownish-purple, bell-shaped flowers
  - organ: leaf
    de: Obere Blätter paarweise, je ein großes und ein kleines
    en: Upper leaves paired, one large with one small
morphology:
  de: >-
    Die ausladend verzweigte, drüsig-flaumige Staude wirkt wie ein Strauch, stirbt aber im Herbst
    oberirdisch ab. Ihre trübgrünen, eiförmigen, ganzrandigen Blätter werden bis 15 cm lang. Die
    2,5–3 cm langen Blüten sind innen schmutzig gelb und purpurn geadert. Blüten, grüne und reife
    Beeren findet man oft gleichzeitig.
  en: >-
    Widely branched and glandular-downy, this perennial looks like a shrub but dies back to the
    ground in autumn. Its dull green, ovate, entire leaves grow to 15 cm. The flowers, 2.5–3 cm
    long, are dirty yellow with purple veins inside. Flowers, green berries and ripe ones are
    often found together.
facts:
  de: >-
    Sie kennzeichnet Schläge und Waldwege auf nährstoffreichem Kalkboden; Drosseln verbreiten
    die Samen, ohne Schaden zu nehmen. Atropos hieß die griechische Schicksalsgöttin, die den
    Lebensfaden durchschneidet. Toll bedeutete früher rasend.
  en: >-
    It marks clearings and forest tracks on fertile limestone soil, where thrushes spread the
    seeds without coming to harm. Atropos was the Greek Fate who cuts the thread of life.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [unpleasant]
  milky_sap: [none]
  armature: [none]
  flower_color: [brown, purple]
  flower_shape: [bell]
  flower_shade: [dark]
  petal_count: [five]
  flower_size: [20_to_40_mm]
  inflorescence: [axillary]
  inflorescence_outline: [along_stem]
  flower_symmetry: [radial]
  flower_count: [6_to_20, over_20]
  flower_orientation: [nodding]
  petal_fusion: [fused]
  petal_tip: [rounded]
  flower_markings: [veined]
  spur: [none]
  calyx: [fused]
  stamen_count: [five]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [ovate, elliptic]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [sparse, glandular]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round, ridged]
  stem_hairs: [glandular]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [berry]
  fruit_shape: [round]
  fruit_appendage: [none]
  fruit_color: [black]
  habitat: [forest_edge, forest]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [calcareous, neutral]
  light: [half_shade]
