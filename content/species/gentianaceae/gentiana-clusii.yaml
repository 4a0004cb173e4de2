id: 317
scientific_name: Gentiana clusii
author: E. P. Perrier & Songeon
synonyms: []
common_names:
  de: Kalk-Glocken-Enzian
  de_ch: Kalk-Glocken-Enzian
  en: Trumpet Gentian
levels: [L2, L3]
height_cm: [5, 10]
flowering_months: [4, 8]
red_list:
  ch: LC
  de: V
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Eine große blaue Glocke, innen ohne grüne Flecken
    en: One large blue trumpet, without green blotches inside
  - organ: flower
    de: Kelchzähne anliegend, am Grund am breitesten, Buchten spitz
    en: Calyx teeth appressed, widest at the base, gaps acute
morphology:
  de: >-
    Die steifen, ledrig glänzenden Rosettenblätter sind lanzettlich, spitz und meist nur 2–5 cm
    lang. Die einzige, etwa 5 cm lange Blüte sitzt fast direkt darüber und ist im Schlund heller
    gestreift. Ihre schmal dreieckigen Kelchzähne erreichen mindestens die halbe Länge der Kelchröhre;
    eine Verbindungshaut ist kaum zu sehen.
  en: >-
    The stiff, leathery, glossy rosette leaves are lanceolate, pointed and mostly only 2–5 cm
    long. The single flower, about 5 cm long, sits almost directly above them and has paler stripes
    in the throat. Its narrowly triangular calyx teeth reach at least half the length of the calyx
    tube; hardly any connecting membrane shows.
facts:
  de: >-
    Der Kalkzeiger blüht in Blaugras- und Polsterseggenrasen, als Eiszeitrelikt auch in Mooren
    des Alpenvorlands. Benannt ist er nach Carolus Clusius, einem Pionier der Alpenbotanik. Merkhilfe:
    Clusius wächst auf Calcium.
  en: >-
    This lime indicator flowers in blue moor-grass and cushion-sedge turf, and as an ice-age relict
    in fens of the Alpine foreland. It is named after Carolus Clusius, a pioneer of alpine botany.
    Remember: Clusius likes calcium.
traits:
  plant_group: [herb]
  growth_form: [rosette]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [blue]
  flower_shape: [bell]
  flower_shade: [dark]
  petal_count: [five]
  flower_size: [over_40_mm]
  inflorescence: [solitary]
  inflorescence_outline: [single]
  flower_symmetry: [radial]
  flower_count: [one]
  flower_orientation: [upright, sideways]
  petal_fusion: [fused]
  petal_tip: [pointed]
  flower_markings: [veined]
  spur: [none]
  calyx: [fused]
  stamen_count: [five]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [basal, opposite]
  leaf_shape: [lanceolate, elliptic]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [entire]
  leaf_length: [2_to_5_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [parallel]
  leaf_hairs: [hairless]
  leaf_color: [dark_glossy]
  leaf_underside: [green]
  leaf_texture: [leathery]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [ridged]
  stem_hairs: [hairless]
  stem_branching: [unbranched]
  stem_leafiness: [few_leaves]
  fruit_type: [capsule]
  fruit_shape: [elongated]
  fruit_appendage: [none]
  habitat: [alpine_grassland, rock]
  altitude: [montane, subalpine, alpine]
  soil_moisture: [fresh, dry]
  soil_reaction: [calcareous]
  light: [sun]
