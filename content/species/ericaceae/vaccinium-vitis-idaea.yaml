id: 774
scientific_name: Vaccinium vitis-idaea
author: L.
synonyms: []
common_names:
  de: Preiselbeere
  de_ch: Preiselbeere
  en: Cowberry
levels: [L3, SILVER]
height_cm: [5, 30]
flowering_months: [5, 7]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter ledrig, Rand umgerollt, unterseits dunkel punktiert
    en: Leaves leathery, edge rolled under, dark-dotted beneath
  - organ: flower
    de: Blüten weiß bis rosa, offen glockig, in kurzen Trauben
    en: Flowers white to pink, openly bell-shaped, in short racemes
  - organ: fruit
    de: Rote Beeren mit Kelchrest an der Spitze
    en: Red berries with the calyx remains at the tip
morphology:
  de: >-
    Aus unterirdischen Kriechsprossen steigen runde, jung flaumige Zweige auf. Die immergrünen,
    verkehrt eiförmigen Blätter sind 1–2,5 cm lang, oberseits glänzend dunkelgrün und vorn oft
    leicht ausgerandet. Die meist vierzipfligen Blüten nicken zu mehreren an den Triebenden; der
    Griffel ragt heraus. Die Beeren sind zuerst weiß.
  en: >-
    Round twigs, downy when young, rise from creeping underground shoots. The evergreen, obovate
    leaves are 1–2.5 cm long, glossy dark green above and often slightly notched at the tip. The
    mostly four-lobed flowers nod in groups at the shoot ends, with the style protruding. The
    berries are white at first.
facts:
  de: >-
    In sauren Nadelwäldern und Heiden besetzt sie trockenere, hellere Stellen als die Heidelbeere.
    In tiefen Lagen blüht sie oft zweimal im Jahr. Merkhilfe gegenüber der Bärentraube: Preiselbeere
    hat Punkte.
  en: >-
    In acid conifer woods and heaths it takes drier, brighter spots than Bilberry. At low altitudes
    it often flowers twice a year. To tell it from Bearberry, remember that the bear's leaf is
    bare of dots.
traits:
  plant_group: [woody]
  growth_form: [dwarf_shrub]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white, pink]
  flower_shape: [bell]
  flower_shade: [pale]
  petal_count: [four]
  flower_size: [5_to_10_mm]
  inflorescence: [raceme]
  inflorescence_outline: [bunch]
  inflorescence_size: [under_3_cm]
  flower_symmetry: [radial]
  flower_count: [2_to_5, 6_to_20]
  flower_orientation: [nodding]
  petal_fusion: [fused]
  petal_tip: [pointed]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused]
  stamen_count: [seven_to_twelve]
  style_count: [one]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  flowering_stage: [after_leaves]
  leaf_arrangement: [alternate]
  leaf_shape: [obovate, elliptic]
  leaf_division: [simple]
  foliage_type: [oval, tiny]
  leaf_margin: [entire, rolled]
  leaf_length: [under_2_cm, 2_to_5_cm]
  leaf_tip: [rounded, notched]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [dark_glossy]
  leaf_underside: [green]
  leaf_texture: [leathery]
  stipules: [none]
  leaf_persistence: [evergreen]
  stem_hairs: [spreading]
  fruit_type: [berry]
  fruit_shape: [round]
  fruit_appendage: [none]
  fruit_color: [red]
  habitat: [forest, heath, bog]
  altitude: [montane, subalpine, alpine]
  soil_moisture: [dry, fresh]
  soil_reaction: [acidic]
  light: [half_shade, sun]
