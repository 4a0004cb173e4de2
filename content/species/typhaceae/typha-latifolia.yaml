id: 767
scientific_name: Typha latifolia
author: L.
synonyms: []
common_names:
  de: Breitblättriger Rohrkolben
  de_ch: Breitblättriger Rohrkolben
  en: Bulrush
levels: [L2, L3, BRONZE, SILVER]
height_cm: [100, 250]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Dicker, schwarzbrauner Kolben, männlicher Teil direkt darüber
    en: Thick, dark brown spike with the male part directly above
  - organ: leaf
    de: Blätter blaugrün, flach, 1–2 cm breit
    en: Leaves blue-green, flat, 1–2 cm wide
morphology:
  de: >-
    Hohe Röhrichtpflanze mit dickem, kriechendem Rhizom und zweizeiligen, bandförmigen, leicht
    gedrehten Blättern. Der steife, knotenlose Stängel endet in einem 2–3 cm dicken, samtigen
    weiblichen Kolben. Ohne Lücke schließt der etwa gleich lange, gelbliche männliche an, der
    nach dem Stäuben zerfällt. Die winzigen Früchte tragen Flughaare.
  en: >-
    A tall reed-bed plant with a thick, creeping rhizome and two rows of strap-shaped, slightly
    twisted leaves. The stiff, jointless stem ends in a velvety female spike 2–3 cm thick. The
    yellowish male spike, about as long, follows without a gap and disintegrates after shedding
    pollen. The tiny fruits bear hairs for flight.
facts:
  de: >-
    Ein Kolben entlässt im Winter weit über hunderttausend Früchte, sodass neue Teiche rasch besiedelt
    werden. Küfer dichteten mit den luftkammerreichen Blättern Fässer ab; volkstümlich heißt die
    Pflanze Lampenputzer.
  en: >-
    In winter a single spike releases well over a hundred thousand fruits, so new ponds are soon
    colonised. Coopers sealed barrels with the air-filled leaves. The plant is also known as Reedmace.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [below_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [brown]
  flower_shape: [inconspicuous]
  flower_size: [under_5_mm]
  inflorescence: [spadix]
  inflorescence_outline: [candle]
  inflorescence_size: [over_10_cm]
  flower_count: [over_20]
  stamen_count: [one_to_three]
  flower_sex: [monoecious]
  leaf_arrangement: [basal, alternate]
  leaf_shape: [linear]
  leaf_division: [simple]
  foliage_type: [grass_like]
  leaf_margin: [entire]
  leaf_length: [over_15_cm]
  leaf_tip: [rounded, pointed]
  leaf_base: [tapering]
  leaf_attachment: [sheathing]
  leaf_venation: [parallel]
  leaf_hairs: [hairless]
  leaf_color: [blue_green]
  leaf_underside: [blue_green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [unbranched]
  stem_leafiness: [few_leaves]
  fruit_type: [achene]
  fruit_shape: [elongated]
  fruit_appendage: [hair_tuft]
  habitat: [water, wetland]
  altitude: [colline, montane]
  soil_moisture: [wet]
  soil_reaction: [neutral]
  light: [sun]
