id: 711
scientific_name: Solidago virgaurea
author: L.
synonyms: []
common_names:
  de: Gewöhnliche Goldrute
  de_ch: Echte Goldrute
  en: Goldenrod
levels: [L2, L3, SILVER]
height_cm: [15, 100]
flowering_months: [7, 10]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
warning:
  de: >-
    Wird mit dem giftigen Fuchs-Greiskraut verwechselt, dessen Hüllblätter in einer Reihe stehen.
  en: It is confused with the poisonous Wood Ragwort, whose bracts stand in a single row.
key_features:
  - organ: flower
    de: Gelbe Köpfchen allseitswendig in schmaler, aufrechter Rispe
    en: Yellow heads all round a narrow, upright panicle
  - organ: flower
    de: Sechs bis zwölf Zungen, Hülle dachziegelig
    en: Six to twelve rays, bracts overlapping
morphology:
  de: >-
    Der rutenförmige, oft braunrote Stängel trägt unten elliptische, gesägte Blätter mit geflügeltem
    Stiel und oben schmalere, sitzende. Die 1–2 cm breiten Köpfchen stehen rundum in einer schlanken
    Rispe oder Traube. Ihre sechs bis zwölf locker gestellten Zungen ragen weit über die mehrreihige,
    grünliche Hülle hinaus.
  en: >-
    The wand-like, often brownish-red stem bears elliptic, serrate leaves with winged stalks below
    and narrower, sessile ones above. Heads 1–2 cm wide are set all round a slender panicle or
    raceme. Their six to twelve loosely spaced rays reach well beyond the greenish, many-rowed
    involucre.
facts:
  de: >-
    Die einzige einheimische Goldrute wächst vereinzelt in lichten Wäldern und bildet keine Herden.
    Oberhalb der Waldgrenze lebt eine niedrige Unterart mit größeren Köpfen. Virga aurea heißt
    wörtlich goldene Rute.
  en: >-
    The only native goldenrod grows scattered in open woods and forms no colonies. A low subspecies
    with larger heads lives above the tree line. Virga aurea translates literally as golden rod.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [composite_head]
  flower_shade: [bright]
  flower_size: [10_to_20_mm]
  inflorescence: [panicle, raceme]
  inflorescence_outline: [candle, spray]
  inflorescence_size: [over_10_cm]
  flower_count: [over_20, 6_to_20]
  flower_orientation: [upright]
  flower_sex: [bisexual]
  head_florets: [rays_and_disc]
  ray_count: [up_to_8, 9_to_20]
  involucre_rows: [overlapping]
  involucre_tips: [plain]
  involucre_hairs: [hairless]
  receptacle_scales: [absent]
  leaf_arrangement: [alternate]
  leaf_shape: [lanceolate, elliptic]
  leaf_division: [simple]
  foliage_type: [willow_like]
  leaf_margin: [serrate]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [stalked, sessile]
  leaf_venation: [pinnate]
  leaf_hairs: [sparse, hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless, appressed]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [achene]
  fruit_shape: [elongated]
  fruit_appendage: [hair_tuft]
  pappus: [simple_hairs]
  habitat: [forest, forest_edge, heath]
  altitude: [colline, montane, subalpine]
  soil_moisture: [fresh, dry]
  soil_reaction: [acidic, neutral]
  light: [half_shade]
