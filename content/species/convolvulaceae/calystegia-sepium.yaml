id: 116
scientific_name: Calystegia sepium
author: (L.) R. Br.
synonyms: [Convolvulus sepium]
common_names:
  de: Gewöhnliche Zaunwinde
  de_ch: Echte Zaunwinde
  en: Hedge Bindweed
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [100, 300]
flowering_months: [6, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: 'Schwach giftig: Harzglykoside reizen Magen und Darm.'
  en: 'Mildly poisonous: resin glycosides irritate the stomach and gut.'
key_features:
  - organ: flower
    de: Reinweiße Trichterblüten von 4–6 cm
    en: Pure white, funnel-shaped flowers of 4–6 cm
  - organ: flower
    de: Zwei große, herzförmige Vorblätter umfassen den Kelch
    en: Two large, heart-shaped bracteoles enclose the calyx
morphology:
  de: >-
    Die kahlen Stängel winden sich an Stauden, Schilf und Zäunen meterhoch empor. Ihre gestielten,
    5–12 cm langen Blätter sind pfeilförmig, zugespitzt und haben eckige Grundlappen. Die geruchlosen
    Blüten stehen einzeln auf langen Stielen in den Achseln; die Narbe hat zwei ovale Lappen.
    Im Boden kriechen dicke, weiße Rhizome.
  en: >-
    The hairless stems twine for metres up tall herbs, reeds and fences. Their stalked leaves,
    5–12 cm long, are arrow-shaped and pointed, with angular basal lobes. The scentless flowers
    stand singly on long axillary stalks; the stigma has two oval lobes. Thick white rhizomes
    creep through the soil.
facts:
  de: >-
    An Flussufern überzieht sie Hochstauden mit ganzen Schleiern. Die Blüten bleiben oft nachts
    offen und werden vom Windenschwärmer besucht. Calystegia bedeutet Kelchdecke und nennt den
    Unterschied zur Acker-Winde.
  en: >-
    Along rivers it drapes tall herbs in whole curtains. The flowers often stay open at night
    and are visited by the convolvulus hawkmoth. Calystegia means calyx cover and names the difference
    from Field Bindweed.
traits:
  plant_group: [herb]
  growth_form: [climber]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [below_ground]
  scent: [none]
  milky_sap: [white]
  armature: [none]
  flower_color: [white]
  flower_shape: [funnel]
  petal_count: [five]
  flower_size: [over_40_mm]
  inflorescence: [axillary]
  inflorescence_outline: [single]
  flower_symmetry: [radial]
  flower_count: [6_to_20]
  flower_orientation: [sideways, upright]
  petal_fusion: [fused]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [free, epicalyx]
  stamen_count: [five]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [arrow, heart]
  leaf_division: [simple]
  foliage_type: [arrow_like]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [eared, heart]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round, ridged]
  stem_hairs: [hairless]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [round]
  fruit_appendage: [none]
  habitat: [forest_edge, water, ruderal]
  altitude: [colline, montane]
  soil_moisture: [damp, fresh]
  soil_reaction: [neutral]
  light: [sun, half_shade]
