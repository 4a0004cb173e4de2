id: 684
scientific_name: Senecio doronicum
author: (L.) L.
synonyms: []
common_names:
  de: Gämswurz-Greiskraut
  de_ch: Gämswurz-Greiskraut
  en: Chamois Ragwort
levels: [L3]
height_cm: [20, 50]
flowering_months: [7, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Giftig durch Pyrrolizidinalkaloide, die sich auf die Leber auswirken.
  en: Poisonous through pyrrolizidine alkaloids, which affect the liver.
key_features:
  - organ: leaf
    de: Blätter ledrig, länglich, fein gezähnt, unterseits spinnwebig filzig
    en: Leaves leathery, oblong, finely toothed, cobwebby beneath
  - organ: flower
    de: Wenige große orangegelbe Köpfe mit langer Außenhülle
    en: Few large orange-yellow heads with long outer bracts
morphology:
  de: >-
    Der flockig behaarte Stängel trägt wechselständige, derb ledrige Blätter: unten länglich eiförmige
    und gestielte, oben schmal lanzettliche und sitzende. Ihre Unterseite ist meist grauwollig.
    Die ein bis fünf gold- bis orangegelben Köpfe sind 3,5–6 cm breit. Zahlreiche schmale Außenhüllblätter
    erreichen fast die Länge der wolligen Hülle.
  en: >-
    The cottony stem bears alternate, firmly leathery leaves, oblong-ovate and stalked below,
    narrowly lanceolate and sessile above. Their underside is usually grey-woolly. The one to
    five golden to orange-yellow heads are 3.5–6 cm wide. Many narrow outer bracts almost equal
    the woolly involucre in length.
facts:
  de: >-
    In sonnigen, steinigen Kalkrasen wird es oft für Arnika oder eine Gämswurz gehalten, der es
    den Artnamen verdankt. Der Griff ans Blatt klärt die Sache: Es ist steif und filzig statt
    weich und drüsig.
  en: >-
    In sunny, stony limestone turf it is often taken for Arnica or for a Doronicum, to which it
    owes its epithet. Feeling a leaf settles the matter: it is stiff and cottony instead of soft
    and glandular.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow, orange]
  flower_shape: [composite_head]
  flower_shade: [bright]
  flower_size: [over_40_mm]
  inflorescence: [solitary]
  inflorescence_outline: [single]
  flower_count: [one, 2_to_5]
  flower_orientation: [upright]
  flower_sex: [bisexual]
  head_florets: [rays_and_disc]
  ray_count: [9_to_20]
  involucre_rows: [two_rows]
  involucre_tips: [plain]
  involucre_hairs: [woolly]
  receptacle_scales: [absent]
  leaf_arrangement: [alternate, basal]
  leaf_shape: [elliptic, lanceolate]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [toothed]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [pinnate]
  leaf_hairs: [sparse, felted]
  leaf_color: [green]
  leaf_underside: [white_hairy]
  leaf_texture: [leathery]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [ridged]
  stem_hairs: [felted]
  stem_branching: [unbranched]
  stem_leafiness: [leafy]
  fruit_type: [achene]
  fruit_shape: [elongated]
  fruit_appendage: [hair_tuft]
  pappus: [simple_hairs]
  habitat: [alpine_grassland, scree]
  altitude: [subalpine, alpine]
  soil_moisture: [dry, fresh]
  soil_reaction: [calcareous]
  light: [sun]
