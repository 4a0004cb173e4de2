id: 341
scientific_name: Gnaphalium sylvaticum
author: L.
synonyms: [Omalotheca sylvatica]
common_names:
  de: Wald-Ruhrkraut
  de_ch: Wald-Ruhrkraut
  en: Heath Cudweed
levels: [L3, SILVER]
height_cm: [10, 50]
flowering_months: [7, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Bräunliche Köpfchen in langer, beblätterter Ähre
    en: Brownish heads in a long, leafy spike
  - organ: leaf
    de: Blätter schmal, einnervig, oben verkahlend, unten weißfilzig
    en: Leaves narrow, one-veined, becoming hairless above, white-felted beneath
morphology:
  de: >-
    Neben blütenlosen Rosetten stehen steif aufrechte, unverzweigte, graufilzige Stängel. Die
    lineal-lanzettlichen, einnervigen Blätter werden nach oben allmählich kleiner und sind oberseits
    fast kahl. Die 5–7 mm langen Köpfchen sitzen in einer lockeren Ähre, die mindestens ein Drittel
    des Stängels einnimmt. Ihre häutigen Hüllblätter sind vorn braun gefleckt.
  en: >-
    Stiffly erect, unbranched, grey-felted stems stand beside non-flowering rosettes. The linear-lanceolate,
    one-veined leaves become gradually smaller upwards and are almost hairless above. Heads 5–7
    mm long sit in a loose spike that takes up at least a third of the stem. Their membranous
    bracts are blotched brown near the tip.
facts:
  de: >-
    Es erscheint auf Waldwegen, Kahlschlägen und Magerweiden, wo saurer Boden offen liegt, und
    verschwindet wieder, wenn die Vegetation sich schließt. Trotz seines Namens meidet es den
    tiefen Waldschatten.
  en: >-
    It appears on forest tracks, clear-fells and poor pasture where acid soil lies bare, and vanishes
    again as the vegetation closes. Although sylvaticum means 'of woods', it avoids deep shade.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [brown]
  flower_shape: [composite_head]
  flower_size: [5_to_10_mm]
  inflorescence: [spike]
  inflorescence_outline: [candle]
  inflorescence_size: [over_10_cm]
  flower_count: [over_20]
  flower_orientation: [upright]
  flower_sex: [bisexual]
  head_florets: [tubular_only]
  involucre_rows: [overlapping]
  involucre_tips: [papery, dark]
  involucre_hairs: [hairless]
  receptacle_scales: [absent]
  leaf_arrangement: [alternate, basal]
  leaf_shape: [linear, lanceolate]
  leaf_division: [simple]
  foliage_type: [willow_like]
  leaf_margin: [entire]
  leaf_length: [2_to_5_cm, 5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [midrib_only]
  leaf_hairs: [felted]
  leaf_color: [green]
  leaf_underside: [white_hairy]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [felted]
  stem_branching: [unbranched]
  stem_leafiness: [leafy]
  fruit_type: [achene]
  fruit_shape: [elongated]
  fruit_appendage: [hair_tuft]
  pappus: [simple_hairs]
  habitat: [forest_edge, heath]
  altitude: [colline, montane, subalpine]
  soil_moisture: [fresh]
  soil_reaction: [acidic]
  light: [sun, half_shade]
