id: 315
scientific_name: Gentiana acaulis
author: L.
synonyms: [Gentiana kochiana]
common_names:
  de: Kiesel-Glocken-Enzian
  de_ch: Silikat-Glocken-Enzian
  en: Koch's Gentian
levels: [L1, L2, L3]
height_cm: [5, 10]
flowering_months: [5, 8]
red_list:
  ch: LC
  de: '3'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Eine große blaue Glocke, innen olivgrün gefleckt
    en: One large blue trumpet, blotched olive-green inside
  - organ: flower
    de: Kelchzähne am Grund eingeschnürt, Buchten breit, weißhäutig
    en: Calyx teeth pinched at the base, gaps wide, white-skinned
morphology:
  de: >-
    Die Rosette besteht aus ziemlich weichen, mattgrünen, elliptischen bis verkehrt eiförmigen
    Blättern von bis zu 10 cm Länge. Auf sehr kurzem Stängel steht eine 5–6 cm lange, tief azurblaue
    Blüte. Ihre etwas abstehenden Kelchzähne sind meist kürzer als die halbe Kelchröhre. Zur Fruchtzeit
    streckt sich der Stängel.
  en: >-
    The rosette consists of rather soft, matt green, elliptic to obovate leaves up to 10 cm long.
    A deep azure flower of 5–6 cm stands on a very short stem. Its slightly spreading calyx teeth
    are usually less than half as long as the calyx tube. The stem lengthens in fruit.
facts:
  de: >-
    Er wächst in sauren Borstgrasweiden und bildet mit dem Kalk-Glocken-Enzian (Gentiana clusii)
    das Lehrbuchbeispiel einander vertretender Arten (Vikarianz). Acaulis heißt stängellos. Bei
    Kälte und Regen schließen sich die Blüten.
  en: >-
    It grows in acid mat-grass pastures and, with the lime-loving Gentiana clusii, provides the
    textbook example of species that replace each other on different soils. Acaulis means stemless.
    The flowers close in cold and rain.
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
  flower_markings: [spotted]
  spur: [none]
  calyx: [fused]
  stamen_count: [five]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [basal, opposite]
  leaf_shape: [elliptic, obovate]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [entire]
  leaf_length: [2_to_5_cm, 5_to_15_cm]
  leaf_tip: [rounded, pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [parallel]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [ridged]
  stem_hairs: [hairless]
  stem_branching: [unbranched]
  stem_leafiness: [few_leaves]
  fruit_type: [capsule]
  fruit_shape: [elongated]
  fruit_appendage: [none]
  habitat: [alpine_grassland]
  altitude: [subalpine, alpine]
  soil_moisture: [fresh]
  soil_reaction: [acidic]
  light: [sun]
