id: 495
scientific_name: Ononis spinosa
author: L.
synonyms: []
common_names:
  de: Dornige Hauhechel
  de_ch: Dornige Hauhechel
  en: Spiny Restharrow
levels: [SILVER]
height_cm: [30, 60]
flowering_months: [6, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: stem
    de: Stängel dornig, mit ein bis zwei Haarleisten
    en: Stem thorny, with one or two lines of hairs
  - organ: flower
    de: Rosa Blüten einzeln in den Blattachseln
    en: Pink flowers borne singly in the leaf axils
morphology:
  de: >-
    Der am Grund verholzte Halbstrauch wächst aufsteigend bis aufrecht und bildet keine Ausläufer.
    Seine Zweige sind in Längsreihen behaart, die Kurztriebe enden in oft paarigen Dornen. Die
    kleinen, gezähnten, drüsigen Blätter sind unten dreizählig, oben einfach. Auf die rosa Blüten
    mit großer, gestreifter Fahne folgen kurze, eiförmige Hülsen.
  en: >-
    This subshrub, woody at the base, is ascending to upright and makes no runners. Its twigs
    are hairy in lengthwise rows, and the short shoots end in thorns, often paired. The small,
    toothed, glandular leaves are trifoliate below and simple above. Short ovoid pods follow the
    pink flowers with their large striped standard.
facts:
  de: >-
    Das Vieh meidet die Dornen, weshalb sich die Art auf mageren Weiden ausbreitet. Ihre zähe
    Pfahlwurzel ließ sich nur mit der Haue roden. Zerrieben riecht das Laub unangenehm nach Bock.
  en: >-
    Livestock avoid the thorns, so the species spreads in poor pastures. Its tough taproot could
    arrest a harrow, hence the English name. When crushed, the foliage has an unpleasant goat-like
    smell.
traits:
  plant_group: [woody]
  growth_form: [dwarf_shrub]
  scent: [unpleasant]
  milky_sap: [none]
  armature: [thorns]
  flower_color: [pink]
  flower_shape: [pea]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [axillary]
  inflorescence_outline: [along_stem]
  flower_symmetry: [bilateral]
  flower_count: [one, 2_to_5]
  flower_orientation: [sideways]
  petal_fusion: [free]
  flower_markings: [veined]
  spur: [none]
  calyx: [fused]
  stamen_count: [seven_to_twelve]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  flowering_stage: [after_leaves]
  leaf_arrangement: [alternate]
  leaf_shape: [elliptic]
  leaf_division: [trifoliate, simple]
  foliage_type: [clover_like]
  leaf_margin: [toothed]
  leaf_length: [under_2_cm]
  leaf_tip: [pointed, rounded]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [glandular]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  stipules: [leaf_like]
  leaf_persistence: [deciduous]
  stem_hairs: [in_lines, glandular]
  fruit_type: [pod]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [dry_grassland]
  altitude: [colline, montane]
  soil_moisture: [dry]
  soil_reaction: [calcareous]
  light: [sun]
