id: 191
scientific_name: Cichorium intybus
author: L.
synonyms: []
common_names:
  de: Gewöhnliche Wegwarte
  de_ch: Wegwarte
  en: Chicory
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [30, 120]
flowering_months: [7, 10]
red_list:
  ch: LC
  de: '*'
origin:
  ch: A
  de: I
is_toxic: false
toxicity_rejection: The reference refers to occupational contact allergy, not to poisoning.
key_features:
  - organ: flower
    de: Hellblaue Zungenblütenköpfe, seitlich an den Ästen sitzend
    en: Sky-blue strap-flowered heads sessile along the branches
  - organ: stem
    de: Stängel zäh, sparrig verzweigt, oben fast blattlos
    en: Stem tough, stiffly branched, almost leafless above
morphology:
  de: >-
    Über einer Rosette schrotsägeförmiger, unterseits borstiger Blätter steht ein zäher, sparrig
    verästelter Stängel mit Milchsaft. Die oberen Blätter sind klein, lanzettlich und halb umfassend.
    In ihren Achseln und an den Astenden sitzen 3–4 cm breite Köpfe aus hellblauen, fünfzähnigen
    Zungenblüten. Der Pappus ist zu winzigen Schüppchen verkümmert.
  en: >-
    A tough, stiffly branched stem with milky sap stands over a rosette of backward-lobed leaves
    that are bristly beneath. The upper leaves are small, lanceolate and half clasping. In their
    axils and at the branch tips sit heads 3–4 cm wide of sky-blue, five-toothed strap florets.
    The pappus is reduced to minute scales.
facts:
  de: >-
    Jeder Kopf blüht nur einen Tag und schließt sich meist schon um die Mittagszeit; nachmittags
    übersieht man die Pflanze leicht. Der Sage nach ist sie ein Mädchen, das am Wegrand auf den
    Liebsten wartet.
  en: >-
    Each head lasts a single day and usually closes by about noon, so the plant is easily missed
    in the afternoon. In German legend it is a girl waiting by the wayside for her sweetheart.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [white]
  armature: [none]
  flower_color: [blue]
  flower_shape: [composite_head]
  flower_shade: [pale]
  flower_size: [20_to_40_mm]
  inflorescence: [axillary, spike]
  inflorescence_outline: [along_stem, spray]
  inflorescence_size: [over_10_cm]
  flower_count: [6_to_20, over_20]
  flower_orientation: [sideways]
  flower_sex: [bisexual]
  head_florets: [strap_only]
  involucre_rows: [two_rows]
  involucre_tips: [plain]
  involucre_hairs: [glandular]
  receptacle_scales: [absent]
  leaf_arrangement: [alternate, basal]
  leaf_shape: [lanceolate]
  leaf_division: [pinnately_lobed, simple]
  foliage_type: [dandelion_like]
  leaf_margin: [toothed]
  leaf_length: [5_to_15_cm, over_15_cm]
  leaf_tip: [pointed]
  leaf_base: [eared]
  leaf_attachment: [clasping]
  leaf_venation: [pinnate]
  leaf_hairs: [rough]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [ridged]
  stem_hairs: [bristly]
  stem_branching: [above]
  stem_leafiness: [few_leaves]
  fruit_type: [achene]
  fruit_shape: [egg]
  fruit_appendage: [none]
  pappus: [scales]
  habitat: [ruderal]
  altitude: [colline, montane]
  soil_moisture: [dry, fresh]
  soil_reaction: [neutral, calcareous]
  light: [sun]
