id: 709
scientific_name: Solidago canadensis
author: L.
synonyms: []
common_names:
  de: Kanadische Goldrute
  de_ch: Kanadische Goldrute
  en: Canadian Goldenrod
levels: [L2, L3, BRONZE, SILVER]
height_cm: [60, 220]
flowering_months: [8, 10]
red_list:
  ch: null
  de: nb
origin:
  ch: N
  de: N
is_toxic: false
toxicity_rejection: Only allergic reactions are recorded; the plant is not regarded as poisonous
  to people.
key_features:
  - organ: stem
    de: Stängel grün, zumindest oben dicht kurzhaarig
    en: Stem green, densely downy at least above
  - organ: flower
    de: Winzige gelbe Köpfchen einseitig auf gebogenen Rispenästen
    en: Tiny yellow heads along one side of arching branches
  - organ: flower
    de: Zungen kaum länger als die Röhrenblüten
    en: Rays scarcely longer than the disc florets
morphology:
  de: >-
    Die dicht beblätterten, flaumig behaarten Stängel stehen in großen Herden. Die lanzettlichen,
    dreinervigen Blätter sind vorn gesägt und unterseits behaart. Auf den bogig ausladenden Ästen
    der pyramidenförmigen Rispe reihen sich unzählige, nach oben gewandte Köpfchen. Ihre Hülle
    ist nur 2–3 mm lang, die Zungen überragen die Scheibe kaum.
  en: >-
    The densely leafy, downy stems stand in large colonies. The lanceolate, three-veined leaves
    are serrate towards the tip and hairy beneath. Countless upward-facing heads line the arching
    branches of a pyramidal panicle. Their involucre is only 2–3 mm long, and the rays barely
    exceed the disc.
facts:
  de: >-
    Die nordamerikanische Zierpflanze überwuchert mit Rhizomen und Tausenden Flugfrüchten pro
    Stängel Brachen und ungemähte Magerrasen. In der Schweiz darf der invasive Neophyt weder verkauft
    noch angepflanzt werden.
  en: >-
    With rhizomes and thousands of airborne fruits per stem, this North American ornamental overruns
    fallow land and unmown dry grassland. In Switzerland the invasive alien may be neither sold
    nor planted.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [below_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [composite_head]
  flower_shade: [bright]
  flower_size: [under_5_mm]
  inflorescence: [panicle]
  inflorescence_outline: [spray]
  inflorescence_size: [over_10_cm]
  flower_count: [over_20]
  flower_orientation: [upright]
  flower_sex: [bisexual]
  head_florets: [rays_and_disc]
  ray_count: [9_to_20]
  involucre_rows: [overlapping]
  involucre_tips: [plain]
  involucre_hairs: [hairless]
  receptacle_scales: [absent]
  leaf_arrangement: [alternate]
  leaf_shape: [lanceolate]
  leaf_division: [simple]
  foliage_type: [willow_like]
  leaf_margin: [serrate]
  leaf_length: [5_to_15_cm]
  leaf_tip: [long_pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [parallel]
  leaf_hairs: [soft, rough]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [spreading]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [achene]
  fruit_shape: [elongated]
  fruit_appendage: [hair_tuft]
  pappus: [simple_hairs]
  habitat: [ruderal, forest_edge]
  altitude: [colline, montane]
  soil_moisture: [fresh, dry]
  soil_reaction: [neutral]
  light: [sun]
