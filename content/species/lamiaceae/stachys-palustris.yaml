id: 722
scientific_name: Stachys palustris
author: L.
synonyms: []
common_names:
  de: Sumpf-Ziest
  de_ch: Sumpf-Ziest
  en: Marsh Woundwort
levels: [BRONZE, SILVER]
height_cm: [30, 100]
flowering_months: [6, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter länglich lanzettlich, obere sitzend
    en: Leaves oblong-lanceolate, upper ones sessile
  - organ: flower
    de: Blüten hell purpurn, Unterlippe weiß gemustert, in Scheinähre
    en: Flowers light purple, lower lip patterned white, in a spike
morphology:
  de: >-
    Der hohle, meist einfache Stängel ist an den Kanten mit abwärts gerichteten Haaren besetzt.
    Die schmalen, fein gekerbt-gesägten Blätter sind am Grund schwach herzförmig, weich behaart
    und fast geruchlos. Etwa sechsblütige Quirle schließen nach oben zu einer Ähre zusammen. Die
    unterirdischen Ausläufer schwellen im Herbst knollig an.
  en: >-
    The hollow, usually simple stem has downward-pointing hairs along its angles. The narrow,
    finely toothed leaves are slightly heart-shaped at the base, softly hairy and almost scentless.
    Whorls of about six flowers close up into a spike towards the top. The underground runners
    swell into tubers in autumn.
facts:
  de: >-
    Er wächst an Ufern und Gräben, als Nässezeiger auch in Äckern, wo Geräte seine Knollen verschleppen.
    Mit dem Wald-Ziest bildet er einen meist unfruchtbaren Bastard mit kurz gestielten Blättern.
  en: >-
    It grows on banks and in ditches, and marks wet patches in fields, where machinery spreads
    its tubers. With Hedge Woundwort it forms a mostly sterile hybrid with short-stalked leaves.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [below_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [pink, purple]
  flower_shape: [two_lipped]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [spike, whorls]
  inflorescence_outline: [candle, along_stem]
  inflorescence_size: [over_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [over_20]
  flower_orientation: [sideways]
  petal_fusion: [fused]
  flower_markings: [spotted]
  spur: [none]
  calyx: [fused]
  stamen_count: [four]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  upper_lip: [hooded]
  leaf_arrangement: [opposite]
  leaf_shape: [lanceolate]
  leaf_division: [simple]
  foliage_type: [willow_like]
  leaf_margin: [crenate, serrate]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [heart, rounded]
  leaf_attachment: [sessile]
  leaf_venation: [pinnate]
  leaf_hairs: [soft]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [square]
  stem_hairs: [spreading]
  stem_branching: [unbranched, above]
  stem_leafiness: [leafy]
  fruit_type: [four_nutlets]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [water, wetland, arable]
  altitude: [colline, montane]
  soil_moisture: [damp, wet]
  soil_reaction: [neutral]
  light: [sun, half_shade]
