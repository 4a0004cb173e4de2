id: 6
scientific_name: Achillea atrata
author: L.
synonyms: []
common_names:
  de: Schwarzrandige Schafgarbe
  de_ch: Schwarze Schafgarbe
  en: Black Yarrow
levels: [L3]
height_cm: [5, 25]
flowering_months: [7, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Hüllblätter mit breitem schwarzem Rand
    en: Involucral bracts with a broad black margin
  - organ: leaf
    de: Blätter fiederschnittig, Abschnitte meist drei- bis fünfspaltig
    en: Leaves deeply pinnate, segments mostly cleft into three to five
  - organ: habitat
    de: Feuchter Kalkschutt der alpinen Stufe
    en: Damp limestone scree in the alpine belt
morphology:
  de: >-
    Der aufsteigende, oben weich behaarte Stängel trägt längliche, fiederschnittige Blätter, deren
    Abschnitte nochmals in schmale, spitze Zipfel geteilt sind. Drüsenpunkte fehlen, die Pflanze
    duftet kaum. Drei bis zwölf Köpfchen von etwa 15 mm Breite bilden eine Doldentraube; jedes
    hat sieben bis zwölf weiße Zungen und schwarz berandete Hüllblätter.
  en: >-
    The ascending stem, softly hairy above, bears oblong, deeply pinnate leaves whose segments
    are cut again into narrow, pointed lobes. There are no gland dots and hardly any scent. Three
    to twelve heads about 15 mm wide form a corymb, each with seven to twelve white rays and black-edged
    bracts.
facts:
  de: >-
    Sie besiedelt lange schneebedeckten Kalkschutt und wird auf Silikat von der Moschus-Schafgarbe
    abgelöst: ein Lehrbuchbeispiel für ökologische Vikarianz. Das lateinische atrata, «schwarz
    gekleidet», meint den Trauerrand der Hülle.
  en: >-
    It colonises limestone scree where snow lies late and gives way to Musk Yarrow on siliceous
    rock, a textbook case of ecological vicariance. Latin atrata, 'dressed in black', refers to
    the mourning border of the involucre.
traits:
  plant_group: [herb]
  growth_form: [ascending]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [composite_head]
  flower_size: [10_to_20_mm]
  inflorescence: [corymb]
  inflorescence_outline: [plate]
  inflorescence_size: [3_to_10_cm]
  flower_count: [2_to_5, 6_to_20]
  flower_orientation: [upright]
  flower_sex: [bisexual]
  head_florets: [rays_and_disc]
  ray_count: [up_to_8, 9_to_20]
  involucre_rows: [overlapping]
  involucre_tips: [dark]
  involucre_hairs: [hairy]
  receptacle_scales: [present]
  leaf_arrangement: [alternate]
  leaf_shape: [elliptic]
  leaf_division: [multiply_divided, pinnately_lobed]
  foliage_type: [feathery]
  leaf_margin: [entire]
  leaf_length: [2_to_5_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [pinnate]
  leaf_hairs: [sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [spreading]
  stem_branching: [unbranched]
  stem_leafiness: [leafy]
  fruit_type: [achene]
  fruit_shape: [flat]
  fruit_appendage: [none]
  pappus: [none]
  habitat: [scree, snowbed]
  altitude: [subalpine, alpine]
  soil_moisture: [fresh, damp]
  soil_reaction: [calcareous]
  light: [sun]
