id: 416
scientific_name: Leucanthemopsis alpina
author: (L.) Heywood
synonyms: [Chrysanthemum alpinum, Tanacetum alpinum]
common_names:
  de: Alpenmargerite
  de_ch: Gewöhnliche Alpenmargerite
  en: Alpine Moon Daisy
levels: [L3]
height_cm: [5, 15]
flowering_months: [7, 8]
red_list:
  ch: LC
  de: '2'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Grundblätter klein, kammförmig fiederspaltig
    en: Basal leaves small, cut like a comb
  - organ: flower
    de: Ein weißstrahliger Kopf auf fast blattlosem Stängel
    en: One white-rayed head on an almost leafless stem
morphology:
  de: >-
    Die niedrige Pflanze wächst in lockeren Rasen. Ihre gestielten Grundblätter sind kammartig
    in fünf bis neun genäherte Zipfel gespalten, die wenigen Stängelblätter dagegen linealisch
    und ganzrandig. Jeder Stängel trägt einen 2–4 cm breiten Kopf mit goldgelber Scheibe und weißen,
    im Verblühen oft rosa Zungen. Die Hüllblätter sind dunkelbraun gesäumt.
  en: >-
    This low plant grows in loose mats. Its stalked basal leaves are cleft like a comb into five
    to nine close-set lobes, whereas the few stem leaves are linear and entire. Each stem bears
    one head 2–4 cm wide with a golden disc and white rays that often fade pink. The bracts are
    edged dark brown.
facts:
  de: >-
    Auf Silikatschutt, Moränen und in Schneetälchen steigt sie bis über 3500 Meter. Die Endung
    -opsis bedeutet «aussehend wie»: Der Kopf gleicht dem einer Margerite, doch die Kammblättchen
    unterscheiden sie sofort.
  en: >-
    On siliceous scree, moraines and snowbeds it climbs above 3500 metres. The ending -opsis means
    'looking like': the head matches that of an oxeye daisy, but the little comb leaves separate
    it at once.
traits:
  plant_group: [herb]
  growth_form: [ascending, rosette]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [composite_head]
  flower_size: [20_to_40_mm]
  inflorescence: [solitary]
  inflorescence_outline: [single]
  flower_count: [one]
  flower_orientation: [upright]
  flower_sex: [bisexual]
  head_florets: [rays_and_disc]
  ray_count: [9_to_20, over_20]
  involucre_rows: [overlapping]
  involucre_tips: [dark, papery]
  involucre_hairs: [hairless]
  receptacle_scales: [absent]
  leaf_arrangement: [basal, alternate]
  leaf_shape: [obovate]
  leaf_division: [pinnately_lobed]
  foliage_type: [dandelion_like]
  leaf_margin: [entire]
  leaf_length: [under_2_cm, 2_to_5_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless, sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless, appressed]
  stem_branching: [unbranched]
  stem_leafiness: [few_leaves]
  fruit_type: [achene]
  fruit_shape: [elongated]
  fruit_appendage: [none]
  pappus: [scales]
  habitat: [scree, snowbed]
  altitude: [alpine]
  soil_moisture: [fresh, damp]
  soil_reaction: [acidic]
  light: [sun]
