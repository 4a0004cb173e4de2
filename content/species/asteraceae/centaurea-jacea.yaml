id: 172
scientific_name: Centaurea jacea
author: L.
synonyms: []
common_names:
  de: Wiesen-Flockenblume
  de_ch: Wiesen-Flockenblume
  en: Brown Knapweed
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [20, 80]
flowering_months: [6, 10]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Hüllblätter mit abgesetztem, braunem, oft eingerissenem Anhängsel
    en: Bracts with a distinct brown, often torn appendage
  - organ: leaf
    de: Stängelblätter ungeteilt, lanzettlich, rau
    en: Stem leaves undivided, lanceolate, rough
morphology:
  de: >-
    Der kantige, raue Stängel trägt sitzende, lanzettliche, meist ganzrandige Blätter; nur die
    untersten sind manchmal buchtig gelappt. Die purpurrosa Köpfe sind 2,5–4 cm breit und haben
    vergrößerte Randblüten. Rundliche, trockenhäutige, braune Anhängsel verdecken das Grün der
    Hüllblätter ganz. Den Früchten fehlt ein Pappus.
  en: >-
    The angled, rough stem bears sessile, lanceolate, mostly entire leaves; only the lowest are
    sometimes shallowly lobed. The pinkish-purple heads are 2.5–4 cm wide with enlarged outer
    florets. Rounded, papery brown appendages completely hide the green of the bracts. The fruits
    lack a pappus.
facts:
  de: >-
    Berührt ein Insekt die Staubfäden, ziehen sie sich zusammen, und aus der Staubbeutelröhre
    quillt frischer Pollen. Mit einem Grashalm lässt sich das auslösen. Die formenreiche Art kennzeichnet
    wenig gedüngte Wiesen.
  en: >-
    When an insect touches the filaments they contract, and fresh pollen wells out of the anther
    tube. A grass stalk will trigger the movement too. This variable species marks lightly fertilised
    meadows.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [purple, pink]
  flower_shape: [composite_head]
  flower_shade: [bright]
  flower_size: [20_to_40_mm]
  inflorescence: [solitary]
  inflorescence_outline: [single]
  flower_count: [one, 2_to_5]
  flower_orientation: [upright]
  flower_sex: [bisexual]
  head_florets: [tubular_only]
  involucre_rows: [overlapping]
  involucre_tips: [papery]
  involucre_hairs: [hairless]
  receptacle_scales: [present]
  leaf_arrangement: [alternate]
  leaf_shape: [lanceolate]
  leaf_division: [simple]
  foliage_type: [willow_like]
  leaf_margin: [entire, toothed]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [pinnate]
  leaf_hairs: [rough]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [ridged]
  stem_hairs: [bristly, hairless]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [achene]
  fruit_shape: [egg]
  fruit_appendage: [none]
  pappus: [none]
  habitat: [meadow, dry_grassland]
  altitude: [colline, montane]
  soil_moisture: [fresh, dry]
  soil_reaction: [neutral, calcareous]
  light: [sun]
