id: 130
scientific_name: Cardamine pratensis
author: L.
synonyms: []
common_names:
  de: Wiesen-Schaumkraut
  de_ch: Wiesen-Schaumkraut
  en: Cuckooflower
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [15, 50]
flowering_months: [4, 6]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Blüten blasslila, dunkler geadert, Staubbeutel gelb
    en: Flowers pale lilac, darker-veined, anthers yellow
  - organ: leaf
    de: Fiedern der Grundblätter rund, der Stängelblätter linealisch
    en: Leaflets round on basal leaves, linear on stem leaves
morphology:
  de: >-
    Der runde, hohle Stängel erhebt sich aus einer Rosette gefiederter Blätter mit rundlichen
    Teilblättchen und größerem Endblättchen. Die wenigen Stängelblätter haben dagegen schmal linealische
    Fiedern. Die bis zwei Zentimeter breiten Blüten sind blasslila, rosa oder fast weiß, dunkler
    geadert und besitzen gelbe Staubbeutel. Die Schoten stehen schräg aufrecht.
  en: >-
    The round, hollow stem rises from a rosette of pinnate leaves with rounded leaflets and a
    larger terminal one. The few stem leaves, by contrast, have narrowly linear leaflets. Up to
    two centimetres wide, the flowers are pale lilac, pink or nearly white, with darker veins
    and yellow anthers. The pods stand obliquely erect.
facts:
  de: >-
    Am Stängel hängen oft die Schaumnester von Zikadenlarven. Im April legt die Art einen lila
    Schleier über feuchte Wiesen; aufliegende Grundblätter können Tochterpflänzchen bilden und
    sich bewurzeln.
  en: >-
    The foam nests of froghopper nymphs often hang on its stems. In April the species casts a
    lilac veil over damp meadows; basal leaves touching the ground can root and form plantlets.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [pink, purple, white]
  flower_shape: [cross]
  flower_shade: [pale]
  petal_count: [four]
  flower_size: [10_to_20_mm]
  inflorescence: [raceme]
  inflorescence_outline: [bunch]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [veined]
  spur: [none]
  calyx: [free]
  stamen_count: [six]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [basal, alternate]
  leaf_shape: [round, linear]
  leaf_division: [pinnate]
  foliage_type: [ladder_like]
  leaf_margin: [entire, wavy]
  leaf_length: [5_to_15_cm]
  leaf_tip: [rounded]
  leaf_base: [rounded, tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  leaflet_count: [5_to_9, 10_to_20]
  leaf_end: [leaflet]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [unbranched]
  stem_leafiness: [few_leaves]
  fruit_type: [silique]
  fruit_shape: [elongated]
  fruit_appendage: [none]
  habitat: [meadow, wetland]
  altitude: [colline, montane]
  soil_moisture: [damp, fresh]
  soil_reaction: [neutral]
  light: [sun, half_shade]
