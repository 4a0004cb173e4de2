id: 186
scientific_name: Chenopodium album
author: L.
synonyms: []
common_names:
  de: Weißer Gänsefuß
  de_ch: Weisser Gänsefuss
  en: Fat-hen
levels: [L2, L3, BRONZE, SILVER]
height_cm: [20, 150]
flowering_months: [7, 10]
red_list:
  ch: LC
  de: '*'
origin:
  ch: A
  de: I
is_toxic: true
warning:
  de: >-
    Schwach giftig durch Oxalsäure, Saponine und Nitrat; jung dem giftigen Schwarzen Nachtschatten
    ähnlich.
  en: >-
    Mildly poisonous through oxalic acid, saponins and nitrate; when young it resembles the poisonous
    Black Nightshade.
key_features:
  - organ: leaf
    de: Blätter rautenförmig, unregelmäßig gezähnt, weiß bemehlt
    en: Leaves diamond-shaped, irregularly toothed, white-mealy
  - organ: flower
    de: Graugrüne, mehlige Blütenknäuel in ähriger Rispe
    en: Grey-green, mealy flower clusters in a spiky panicle
morphology:
  de: >-
    Sehr vielgestaltige, aufrechte Einjährige mit grün oder rötlich gestreiftem Stängel. Triebspitzen
    und Blattunterseiten wirken wie mit Mehl bestäubt. Die gestielten Blätter sind rautenförmig
    eiförmig und ungleich gezähnt, die oberen lanzettlich. Die zwittrigen Blüten sitzen in dichten
    Knäueln, und ihre fünf gekielten Hüllblätter bedecken die linsenförmige Frucht.
  en: >-
    A highly variable, upright annual with a green- or red-striped stem. The shoot tips and leaf
    undersides look dusted with flour. The stalked leaves are diamond-shaped to ovate and unevenly
    toothed, the upper ones lanceolate. Bisexual flowers sit in dense clusters, their five keeled
    tepals covering the lens-shaped fruit.
facts:
  de: >-
    Das abwischbare «Mehl» besteht aus winzigen Blasenhaaren. Als Erstbesiedler stickstoffreicher
    Böden zählt die Art zu den häufigsten Ackerunkräutern der Welt; ihre Samen bleiben viele Jahrzehnte
    keimfähig.
  en: >-
    The 'flour', which rubs off, consists of tiny bladder hairs. An early colonist of nitrogen-rich
    soil, it is among the world's commonest arable weeds, and its seeds stay viable for many decades.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [annual]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [green]
  flower_shape: [inconspicuous]
  flower_size: [under_5_mm]
  inflorescence: [panicle, spike]
  inflorescence_outline: [candle, spray]
  inflorescence_size: [over_10_cm]
  flower_count: [over_20]
  stamen_count: [five]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [diamond, lanceolate]
  leaf_division: [simple]
  foliage_type: [nettle_like]
  leaf_margin: [toothed]
  leaf_length: [2_to_5_cm, 5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [gray, blue_green]
  leaf_underside: [blue_green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [ridged]
  stem_hairs: [hairless]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [nut]
  fruit_shape: [flat, round]
  fruit_appendage: [none]
  habitat: [arable, ruderal]
  altitude: [colline, montane]
  soil_moisture: [fresh, dry]
  soil_reaction: [neutral]
  light: [sun]
