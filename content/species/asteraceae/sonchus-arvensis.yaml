id: 712
scientific_name: Sonchus arvensis
author: L.
synonyms: []
common_names:
  de: Acker-Gänsedistel
  de_ch: Acker-Gänsedistel
  en: Perennial Sow-thistle
levels: [SILVER]
height_cm: [50, 150]
flowering_months: [7, 10]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Köpfe 4–5 cm, Hülle und Stiele gelb drüsig
    en: Heads 4–5 cm, involucre and stalks yellow-glandular
  - organ: leaf
    de: Blätter glänzend, stachelig gezähnt, mit runden, angedrückten Öhrchen
    en: Leaves glossy, prickly-toothed, with rounded, appressed auricles
morphology:
  de: >-
    Der hohle, stark milchende Stängel verzweigt sich erst im Blütenstand. Die glänzenden, lanzettlichen
    Blätter sind buchtig fiederlappig, fein bestachelt und sitzen mit abgerundeten Öhrchen. Wenige
    große, goldgelbe Köpfe bilden eine lockere Doldenrispe. Hüllen und Kopfstiele sind meist dicht
    mit gelben Drüsenhaaren besetzt, die Früchte dunkelbraun und querrunzelig.
  en: >-
    The hollow, very milky stem branches only in the inflorescence. The glossy, lanceolate leaves
    are wavy-lobed, finely prickly and sessile with rounded auricles. A few large, golden heads
    form a loose corymb. Involucres and stalks are usually thick with yellow glandular hairs,
    and the fruits are dark brown and cross-wrinkled.
facts:
  de: >-
    Anders als ihre einjährigen Verwandten überdauert sie mit kriechenden, brüchigen Wurzeln,
    die der Pflug über den Acker verteilt. Sie zeigt schwere, feuchte Böden an und erträgt an
    Küsten auch Salz.
  en: >-
    Unlike its annual relatives it persists by creeping, brittle roots, which the plough scatters
    over the field. It indicates heavy, moist soil and also tolerates salt on the coast.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [taproot]
  runners: [below_ground]
  scent: [none]
  milky_sap: [white]
  armature: [spiny_leaves]
  flower_color: [yellow]
  flower_shape: [composite_head]
  flower_shade: [bright]
  flower_size: [over_40_mm]
  inflorescence: [corymb]
  inflorescence_outline: [spray]
  inflorescence_size: [over_10_cm]
  flower_count: [6_to_20, 2_to_5]
  flower_orientation: [upright]
  flower_sex: [bisexual]
  head_florets: [strap_only]
  involucre_rows: [overlapping]
  involucre_tips: [plain]
  involucre_hairs: [glandular]
  receptacle_scales: [absent]
  leaf_arrangement: [alternate]
  leaf_shape: [lanceolate]
  leaf_division: [pinnately_lobed]
  foliage_type: [dandelion_like]
  leaf_margin: [spiny, toothed]
  leaf_length: [over_15_cm, 5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [eared, heart]
  leaf_attachment: [clasping]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [dark_glossy, green]
  leaf_underside: [blue_green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [ridged]
  stem_hairs: [glandular, hairless]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [achene]
  fruit_shape: [flat]
  fruit_appendage: [hair_tuft]
  pappus: [simple_hairs]
  habitat: [arable, ruderal]
  altitude: [colline, montane]
  soil_moisture: [fresh, damp]
  soil_reaction: [neutral]
  light: [sun]
