id: 683
scientific_name: Senecio alpinus
author: (L.) Scop.
synonyms: [Jacobaea alpina, Senecio cordatus]
common_names:
  de: Alpen-Greiskraut
  de_ch: Alpen-Greiskraut
  en: Alpine Ragwort
levels: [L3]
height_cm: [30, 120]
flowering_months: [7, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Pyrrolizidinalkaloide schädigen die Leber von Mensch und Vieh, auch im Heu.
  en: Pyrrolizidine alkaloids damage the liver of people and livestock, even in hay.
key_features:
  - organ: leaf
    de: Blätter gestielt, herzförmig, grob gezähnt, unterseits graufilzig
    en: Leaves stalked, heart-shaped, coarsely toothed, grey-felted beneath
  - organ: flower
    de: Goldgelbe, 3–4 cm breite Köpfe in Doldenrispen
    en: Golden heads 3–4 cm wide in corymbs
morphology:
  de: >-
    Die kräftige Staude hat kantige Stängel und ungeteilte, herz-eiförmige Blätter, die etwa anderthalbmal
    so lang wie breit sind. Sie sind grob gezähnt, oben dunkelgrün, unten spinnwebig grau und
    bis hinauf gestielt, am Stielgrund oft mit kleinen Öhrchen. Sechs bis zwanzig Köpfe mit je
    13 bis 21 schmalen Zungen bilden eine Doldenrispe.
  en: >-
    This robust perennial has angled stems and undivided, heart-shaped to ovate leaves about one
    and a half times as long as wide. They are coarsely toothed, dark green above, cobwebby grey
    beneath and stalked right up the stem, often with small auricles. Six to twenty heads with
    13 to 21 narrow rays form a corymb.
facts:
  de: >-
    Rund um Alphütten und auf Viehlägern bildet es mit dem Alpen-Ampfer dichte Bestände. Der Stickstoffzeiger
    wird vom Vieh gemieden und hält sich noch Jahrzehnte, nachdem eine Alp aufgegeben worden ist.
  en: >-
    Round alpine huts and where cattle rest it forms dense stands with Monk's-rhubarb. Livestock
    avoid this nitrogen indicator, and it persists for decades after a summer farm has been abandoned.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [composite_head]
  flower_shade: [bright]
  flower_size: [20_to_40_mm]
  inflorescence: [corymb]
  inflorescence_outline: [plate]
  inflorescence_size: [over_10_cm]
  flower_count: [6_to_20]
  flower_orientation: [upright]
  flower_sex: [bisexual]
  head_florets: [rays_and_disc]
  ray_count: [9_to_20]
  involucre_rows: [two_rows]
  involucre_tips: [plain]
  involucre_hairs: [woolly]
  receptacle_scales: [absent]
  leaf_arrangement: [alternate]
  leaf_shape: [heart, ovate]
  leaf_division: [simple]
  foliage_type: [rounded, nettle_like]
  leaf_margin: [toothed, serrate]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [heart]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [sparse]
  leaf_color: [green]
  leaf_underside: [white_hairy]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [ridged]
  stem_hairs: [felted]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [achene]
  fruit_shape: [elongated]
  fruit_appendage: [hair_tuft]
  pappus: [simple_hairs]
  habitat: [tall_herbs, meadow]
  altitude: [montane, subalpine]
  soil_moisture: [fresh, damp]
  soil_reaction: [neutral, calcareous]
  light: [sun]
