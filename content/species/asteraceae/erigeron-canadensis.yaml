id: 272
scientific_name: Erigeron canadensis
author: L.
synonyms: [Conyza canadensis]
common_names:
  de: Kanadisches Berufkraut
  de_ch: Kanadisches Berufkraut
  en: Canadian Fleabane
levels: [BRONZE, SILVER]
height_cm: [20, 100]
flowering_months: [7, 10]
red_list:
  ch: null
  de: nb
origin:
  ch: N
  de: N
is_toxic: false
key_features:
  - organ: flower
    de: Hunderte 3–5 mm kleine Köpfchen in langer Rispe
    en: Hundreds of 3–5 mm heads in a long panicle
  - organ: leaf
    de: Blätter schmal lanzettlich, dicht stehend, borstig bewimpert
    en: Leaves narrowly lanceolate, crowded, fringed with bristles
morphology:
  de: >-
    Der straff aufrechte, steifhaarige Stängel ist dicht mit lineal-lanzettlichen, hellgrünen
    Blättern besetzt, deren Rand lange Wimpern trägt. Er endet in einer säulenförmigen Rispe aus
    sehr vielen winzigen, walzlichen Köpfchen. Die weißlichen Zungen stehen aufrecht und überragen
    die fast kahle Hülle kaum. Bald erscheinen schmutzig weiße Pappuskügelchen.
  en: >-
    The strictly erect, stiff-haired stem is crowded with linear-lanceolate, light green leaves
    edged with long cilia. It ends in a columnar panicle of very many tiny, cylindrical heads.
    The whitish rays stand upright and barely exceed the almost hairless involucre. Little off-white
    balls of pappus soon follow.
facts:
  de: >-
    Seit dem 17. Jahrhundert hat es von Gärten aus ganz Europa erobert. Eine Pflanze entlässt
    Zehntausende Flugfrüchte, die in Pflasterfugen und Bahnschotter keimen. Manche Bestände sind
    gegen Herbizide resistent geworden.
  en: >-
    Since the seventeenth century it has spread from gardens over all of Europe. One plant releases
    tens of thousands of airborne fruits, which germinate in pavement cracks and railway ballast.
    Some populations have become resistant to herbicides.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [annual]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [composite_head]
  flower_size: [under_5_mm]
  inflorescence: [panicle]
  inflorescence_outline: [spray, candle]
  inflorescence_size: [over_10_cm]
  flower_count: [over_20]
  flower_orientation: [upright]
  flower_sex: [bisexual]
  head_florets: [rays_and_disc]
  ray_count: [over_20]
  involucre_rows: [overlapping]
  involucre_tips: [plain]
  involucre_hairs: [hairless]
  receptacle_scales: [absent]
  leaf_arrangement: [alternate]
  leaf_shape: [linear, lanceolate]
  leaf_division: [simple]
  foliage_type: [willow_like]
  leaf_margin: [entire, toothed]
  leaf_length: [2_to_5_cm, 5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [midrib_only]
  leaf_hairs: [ciliate, rough]
  leaf_color: [green, yellow_green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [ridged]
  stem_hairs: [spreading, bristly]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [achene]
  fruit_shape: [flat]
  fruit_appendage: [hair_tuft]
  pappus: [simple_hairs]
  habitat: [ruderal, arable]
  altitude: [colline, montane]
  soil_moisture: [dry, fresh]
  soil_reaction: [neutral]
  light: [sun]
