id: 174
scientific_name: Centaurea scabiosa
author: L.
synonyms: []
common_names:
  de: Skabiosen-Flockenblume
  de_ch: Skabiosen-Flockenblume
  en: Greater Knapweed
levels: [L1, L2, L3, SILVER]
height_cm: [30, 120]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Alle Blätter fiederteilig, derb, dunkelgrün
    en: All leaves deeply pinnate, firm, dark green
  - organ: flower
    de: Hüllblätter grün, mit schwarzbraunem, herablaufendem Fransensaum
    en: Bracts green, with a blackish fringe running down the sides
morphology:
  de: >-
    Die kräftige Staude hat raue, etwas ledrige Blätter, die ein- bis zweifach in längliche Abschnitte
    geteilt sind. Auf langen, kantigen Ästen stehen einzeln 3–5 cm breite purpurne Köpfe mit strahlenden
    Randblüten. Das dunkle, gefranste Anhängsel umrahmt jedes Hüllblatt hufeisenförmig, sodass
    die kugelige Hülle grün und schwarz gescheckt erscheint.
  en: >-
    This sturdy perennial has rough, rather leathery leaves cut once or twice into oblong segments.
    Purple heads 3–5 cm wide with radiating outer florets stand singly on long, angled branches.
    The dark, fringed appendage frames each bract like a horseshoe, making the globular involucre
    look chequered green and black.
facts:
  de: >-
    Ihre Pfahlwurzel reicht bis zwei Meter tief und versorgt sie in Kalkmagerrasen auch bei Dürre.
    Auf den Köpfen sammeln sich Widderchen und Schachbrettfalter. Der Name spielt auf die skabiosenähnlich
    geteilten Blätter an.
  en: >-
    Its taproot reaches two metres down and supplies it through droughts on limestone grassland.
    Burnet moths and Marbled Whites gather on the heads. The epithet alludes to leaves divided
    like those of a scabious.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [purple]
  flower_shape: [composite_head]
  flower_shade: [bright]
  flower_size: [20_to_40_mm, over_40_mm]
  inflorescence: [solitary]
  inflorescence_outline: [single]
  flower_count: [one, 2_to_5]
  flower_orientation: [upright]
  flower_sex: [bisexual]
  head_florets: [tubular_only]
  involucre_rows: [overlapping]
  involucre_tips: [fringed, dark]
  involucre_hairs: [hairless]
  receptacle_scales: [present]
  leaf_arrangement: [alternate]
  leaf_shape: [elliptic]
  leaf_division: [pinnately_lobed]
  foliage_type: [dandelion_like]
  leaf_margin: [entire, toothed]
  leaf_length: [5_to_15_cm, over_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile, stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [rough]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [leathery]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [ridged]
  stem_hairs: [bristly]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [achene]
  fruit_shape: [egg]
  fruit_appendage: [hair_tuft]
  pappus: [scales]
  habitat: [dry_grassland, meadow]
  altitude: [colline, montane, subalpine]
  soil_moisture: [dry]
  soil_reaction: [calcareous]
  light: [sun]
