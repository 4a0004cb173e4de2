id: 240
scientific_name: Dipsacus fullonum
author: L.
synonyms: [Dipsacus sylvestris]
common_names:
  de: Wilde Karde
  de_ch: Wilde Karde
  en: Wild Teasel
levels: [L3, SILVER]
height_cm: [80, 200]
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
    de: Eiförmiger, stechender Kopf mit lila Blütenringen
    en: Egg-shaped, prickly head with rings of lilac flowers
  - organ: leaf
    de: Stängelblätter paarweise zu Trichtern verwachsen
    en: Stem leaves fused in pairs to form cups
  - organ: stem
    de: Stängel kantig und bestachelt
    en: Stem angled and prickly
morphology:
  de: >-
    Stängel und Mittelrippen der Blätter sind mit Stacheln besetzt. Die länglichen, ungeteilten
    Stängelblätter sind gegenständig und am Grund tütenförmig verwachsen. Lange, bogig aufsteigende
    Hüllblätter umgeben die 4–8 cm hohen, eiförmigen Köpfe. Zwischen geraden, stechenden Spreublättern
    sitzen kleine, vierzipflige lila Blüten mit vier freien Staubblättern.
  en: >-
    The stem and the leaf midribs are set with prickles. The oblong, undivided stem leaves are
    opposite and fused at the base into a cup. Long, upcurved bracts surround the egg-shaped heads,
    which are 4–8 cm tall. Small, four-lobed lilac flowers with four free stamens sit between
    straight, spiny scales.
facts:
  de: >-
    Die Blüte beginnt in der Mitte des Kopfes und wandert in zwei Ringen nach oben und unten.
    In den Blatttrichtern sammelt sich Regenwasser. Im Winter holen Distelfinken die Früchte aus
    den dürren Köpfen.
  en: >-
    Flowering starts round the middle of the head and travels up and down in two rings. Rainwater
    collects in the leaf cups. In winter goldfinches pick the fruits from the dry heads.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [biennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [prickles]
  flower_color: [purple, pink]
  flower_shape: [tube]
  flower_shade: [pale]
  petal_count: [four]
  flower_size: [5_to_10_mm, 10_to_20_mm]
  inflorescence: [head]
  inflorescence_outline: [ball]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [over_20]
  flower_orientation: [sideways]
  petal_fusion: [fused]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused, epicalyx]
  stamen_count: [four]
  style_count: [one]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  leaf_arrangement: [opposite]
  leaf_shape: [lanceolate, elliptic]
  leaf_division: [simple]
  foliage_type: [willow_like]
  leaf_margin: [entire, crenate]
  leaf_length: [over_15_cm]
  leaf_tip: [pointed]
  leaf_base: [rounded]
  leaf_attachment: [fused_pair]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [ridged]
  stem_hairs: [hairless]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [achene]
  fruit_shape: [elongated]
  fruit_appendage: [none]
  habitat: [ruderal]
  altitude: [colline, montane]
  soil_moisture: [fresh, damp]
  soil_reaction: [neutral, calcareous]
  light: [sun]
