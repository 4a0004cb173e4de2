id: 7
scientific_name: Achillea erba-rotta subsp. moschata
author: (Wulfen) Vacc.
synonyms: [Achillea moschata]
common_names:
  de: Moschus-Schafgarbe
  de_ch: Moschus-Schafgarbe
  en: Musk Yarrow
levels: [L3]
height_cm: [5, 20]
flowering_months: [7, 8]
red_list:
  ch: LC
  de: null
origin:
  ch: I
  de: null
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter kammförmig fiederschnittig, drüsig punktiert, stark würzig
    en: Leaves comb-like, gland-dotted and strongly aromatic
  - organ: flower
    de: Sechs bis acht weiße Zungen, Hülle braun berandet
    en: Six to eight white rays, bracts edged brown
  - organ: habitat
    de: Silikatschutt und Moränen
    en: Siliceous scree and moraines
morphology:
  de: >-
    Aus dem kriechenden Wurzelstock steigen fast kahle Stängel zu lockeren Rasen auf. Die lebhaft
    grünen Blätter sind kammartig in meist ungeteilte, etwa 1 mm breite Zipfel zerschnitten und
    mit eingesenkten Drüsen punktiert. Die gut 1 cm breiten Köpfchen stehen doldentraubig und
    zeigen sechs bis acht kurze weiße Zungen.
  en: >-
    Almost hairless stems rise in loose mats from a creeping rootstock. The bright green leaves
    are cut like a comb into mostly undivided lobes about 1 mm wide and are dotted with sunken
    glands. Heads a little over 1 cm across stand in a corymb and show six to eight short white
    rays.
facts:
  de: >-
    In Graubünden heißt die Pflanze Iva. Sie gehört zu den ersten Siedlern auf kalkfreien Gletschervorfeldern.
    Wer ein Blatt reibt, erkennt sie am kräftigen Duft sofort, denn ihre Schwesterart vom Kalk
    riecht fast gar nicht.
  en: >-
    In Graubünden the plant is called Iva. It is among the first settlers of lime-free glacier
    forelands. Rubbing a leaf identifies it at once, because its sister species on limestone has
    almost no smell.
traits:
  plant_group: [herb]
  growth_form: [ascending]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [aromatic]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [composite_head]
  flower_size: [10_to_20_mm]
  inflorescence: [corymb]
  inflorescence_outline: [plate]
  inflorescence_size: [under_3_cm, 3_to_10_cm]
  flower_count: [2_to_5, 6_to_20]
  flower_orientation: [upright]
  flower_sex: [bisexual]
  head_florets: [rays_and_disc]
  ray_count: [up_to_8]
  involucre_rows: [overlapping]
  involucre_tips: [dark]
  involucre_hairs: [hairless]
  receptacle_scales: [present]
  leaf_arrangement: [alternate]
  leaf_shape: [elliptic]
  leaf_division: [pinnately_lobed]
  foliage_type: [feathery]
  leaf_margin: [entire]
  leaf_length: [2_to_5_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless, glandular]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [unbranched]
  stem_leafiness: [leafy]
  fruit_type: [achene]
  fruit_shape: [flat]
  fruit_appendage: [none]
  pappus: [none]
  habitat: [scree, alpine_grassland]
  altitude: [subalpine, alpine]
  soil_moisture: [fresh]
  soil_reaction: [acidic]
  light: [sun]
