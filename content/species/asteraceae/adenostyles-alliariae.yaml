id: 15
scientific_name: Adenostyles alliariae
author: (Gouan) A. Kern.
synonyms: []
common_names:
  de: Grauer Alpendost
  de_ch: Grauer Alpendost
  en: Hedge-leaved Adenostyles
levels: [L2, L3]
height_cm: [60, 150]
flowering_months: [7, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Enthält leberschädigende Pyrrolizidinalkaloide.
  en: Contains pyrrolizidine alkaloids that damage the liver.
key_features:
  - organ: leaf
    de: Blätter ungleich grob gezähnt, unterseits abwischbar graufilzig
    en: Leaves coarsely, unevenly toothed, grey felt beneath rubs off
  - organ: leaf
    de: Obere Stängelblätter am Grund geöhrt
    en: Upper stem leaves with auricles at the base
  - organ: flower
    de: Doldenrispe aus schmalen, rosa Köpfchen ohne Zungen
    en: Corymb of narrow pink heads without rays
morphology:
  de: >-
    Die kräftige Hochstaude trägt bis 50 cm breite, herz- bis nierenförmige Blätter mit unregelmäßig
    grob gezähntem Rand und spinnwebig grauer Unterseite. Die oberen umfassen den gefurchten Stängel
    mit Öhrchen. Drei bis sechs rosa Röhrenblüten bilden ein schmales Köpfchen, und viele solcher
    Köpfchen stehen in einer dichten Doldenrispe.
  en: >-
    This stout perennial bears heart- to kidney-shaped leaves up to 50 cm wide with irregular,
    coarse teeth and a cobwebby grey underside. The upper ones clasp the furrowed stem with auricles.
    Three to six pink tubular florets make a narrow head, and many such heads form a dense corymb.
facts:
  de: >-
    Nach ihm sind die subalpinen Hochstaudenfluren, das Adenostylion, benannt. Die Blätter sind
    im Sommer oft von metallisch glänzenden Blattkäfern der Gattung Oreina durchlöchert, die das
    Pflanzengift zur eigenen Abwehr speichern.
  en: >-
    The subalpine tall-herb alliance Adenostylion is named after it. In summer the leaves are
    often riddled by metallic Oreina leaf beetles, which store the plant's poison for their own
    defence.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [pink, purple]
  flower_shape: [composite_head]
  flower_shade: [pale]
  flower_size: [5_to_10_mm]
  inflorescence: [corymb]
  inflorescence_outline: [plate]
  inflorescence_size: [over_10_cm]
  flower_count: [over_20]
  flower_orientation: [upright]
  flower_sex: [bisexual]
  head_florets: [tubular_only]
  involucre_rows: [one_row]
  involucre_tips: [plain]
  involucre_hairs: [hairless]
  receptacle_scales: [absent]
  leaf_arrangement: [alternate]
  leaf_shape: [heart, kidney]
  leaf_division: [simple]
  foliage_type: [rhubarb_like]
  leaf_margin: [toothed]
  leaf_length: [over_15_cm]
  leaf_tip: [pointed, rounded]
  leaf_base: [heart]
  leaf_attachment: [stalked, clasping]
  leaf_venation: [palmate]
  leaf_hairs: [sparse, felted]
  leaf_color: [green]
  leaf_underside: [white_hairy]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [ridged]
  stem_hairs: [felted]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [achene]
  fruit_shape: [elongated]
  fruit_appendage: [hair_tuft]
  pappus: [simple_hairs]
  habitat: [tall_herbs, forest]
  altitude: [montane, subalpine]
  soil_moisture: [damp]
  soil_reaction: [neutral]
  light: [half_shade]
