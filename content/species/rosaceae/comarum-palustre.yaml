id: 202
scientific_name: Comarum palustre
author: L.
synonyms: [Potentilla palustris]
common_names:
  de: Blutauge
  de_ch: Blutauge
  en: Marsh Cinquefoil
levels: [SILVER]
height_cm: [20, 60]
flowering_months: [6, 7]
red_list:
  ch: NT
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Dunkelpurpurner Stern, Kelch viel größer als die Krone
    en: Dark purple star, sepals much larger than petals
  - organ: leaf
    de: Fünf bis sieben genäherte, unterseits blaugrüne Fiedern
    en: Five to seven close-set leaflets, blue-green beneath
morphology:
  de: >-
    Aus einem weit kriechenden, verholzenden Rhizom steigen rötliche Stängel auf. Die fünf bis
    sieben länglichen, scharf gesägten Fiedern stehen so dicht, dass das Blatt fast gefingert
    wirkt. Den Schauapparat bilden die innen trübpurpurnen, zugespitzten Kelchblätter; die schmalen
    Kronblätter sind nur halb so lang. Der Fruchtboden schwillt schwammig an.
  en: >-
    Reddish stems ascend from a far-creeping, woody rhizome. The five to seven oblong, sharply
    serrate leaflets stand so close that the leaf looks almost digitate. The display comes from
    the pointed sepals, dull purple inside; the narrow petals are only half as long. The receptacle
    becomes spongy in fruit.
facts:
  de: >-
    Zusammen mit dem Fieberklee schiebt es seine Rhizome ins offene Wasser und baut so Schwingrasen
    auf. Die Nüsschen schwimmen monatelang. Der Fruchtstand erinnert an eine trockene Erdbeere.
  en: >-
    Together with Bogbean it pushes its rhizomes into open water and so builds quaking mats. The
    achenes can float for months. The fruiting head resembles a dry strawberry.
traits:
  plant_group: [herb]
  growth_form: [ascending]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [below_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [red, purple]
  flower_shape: [star]
  flower_shade: [dark]
  petal_count: [five]
  flower_size: [20_to_40_mm]
  inflorescence: [cyme]
  inflorescence_outline: [spray]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [2_to_5, 6_to_20]
  flower_orientation: [upright, sideways]
  petal_fusion: [free]
  petal_tip: [pointed]
  flower_markings: [plain]
  spur: [none]
  calyx: [epicalyx]
  stamen_count: [many]
  style_count: [many]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [elliptic, lanceolate]
  leaf_division: [pinnate]
  foliage_type: [ladder_like]
  leaf_margin: [serrate]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed, rounded]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless, sparse]
  leaf_color: [green, blue_green]
  leaf_underside: [blue_green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [leaf_like]
  leaflet_count: [5_to_9]
  leaf_end: [leaflet]
  stem_section: [round]
  stem_hairs: [appressed, glandular]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [achene_cluster]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [bog, wetland]
  altitude: [colline, montane, subalpine]
  soil_moisture: [wet]
  soil_reaction: [acidic]
  light: [sun]
