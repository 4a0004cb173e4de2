id: 561
scientific_name: Populus alba
author: L.
synonyms: []
common_names:
  de: Silber-Pappel
  de_ch: Silber-Pappel
  en: White Poplar
levels: [L2, L3]
height_cm: [1500, 3000]
flowering_months: [3, 4]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter buchtig gelappt, unterseits schneeweiß filzig
    en: Leaves wavy-lobed, snow-white and felted beneath
  - organ: stem
    de: Weißgraue Rinde mit rautenförmigen Korkwarzen
    en: Whitish-grey bark with diamond-shaped lenticels
morphology:
  de: >-
    Der breitkronige Baum hat eine helle, erst im Alter unten dunkel gefurchte Rinde; Knospen
    und junge Zweige sind weißfilzig. An Langtrieben sind die Blätter drei- bis fünflappig, oben
    dunkelgrün und unten weiß, an Kurztrieben eiförmig und buchtig gezähnt. Die hängenden Kätzchen
    erscheinen vor dem Laub auf getrennten Bäumen.
  en: >-
    This broad-crowned tree has pale bark, darkly furrowed at the base only in old age; buds and
    young twigs are white-felted. On long shoots the leaves have three to five lobes and are dark
    green above and white beneath; on short shoots they are ovate and wavy-toothed. Hanging catkins
    appear before the foliage on separate trees.
facts:
  de: >-
    Der Baum der großen Stromauen bildet mit Wurzelsprossen ganze Haine und wird zur Befestigung
    von Dünen gepflanzt. Mit der Zitter-Pappel kreuzt er sich zur Grau-Pappel, deren Blätter nur
    dünn graufilzig sind.
  en: >-
    This tree of the great floodplains forms whole groves from root suckers and is planted to
    fix dunes. It crosses with Aspen to give Grey Poplar, whose leaves are only thinly grey-felted.
traits:
  plant_group: [woody]
  growth_form: [tree]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [red, green]
  flower_shape: [inconspicuous]
  flower_size: [under_5_mm]
  inflorescence: [catkin]
  inflorescence_outline: [tassel]
  inflorescence_size: [3_to_10_cm]
  flower_count: [over_20]
  stamen_count: [seven_to_twelve]
  flower_sex: [dioecious]
  flowering_stage: [before_leaves]
  leaf_arrangement: [alternate]
  leaf_shape: [ovate, round]
  leaf_division: [palmately_lobed, simple]
  foliage_type: [oak_like, hand_like]
  leaf_margin: [toothed, wavy]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed, rounded]
  leaf_base: [rounded]
  leaf_attachment: [stalked]
  leaf_venation: [palmate]
  leaf_hairs: [hairless]
  leaf_color: [dark_glossy]
  leaf_underside: [white_hairy]
  leaf_texture: [soft]
  stipules: [small]
  leaf_persistence: [deciduous]
  stem_hairs: [felted]
  bark: [white, furrowed]
  bud_color: [gray]
  fruit_type: [capsule]
  fruit_shape: [egg]
  fruit_appendage: [hair_tuft]
  habitat: [forest, water]
  altitude: [colline]
  soil_moisture: [fresh, damp]
  soil_reaction: [calcareous, neutral]
  light: [sun]
