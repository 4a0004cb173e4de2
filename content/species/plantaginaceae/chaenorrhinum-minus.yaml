id: 182
scientific_name: Chaenorrhinum minus
author: (L.) Lange
german_checklist_name: Chaenorhinum minus
synonyms: [Chaenorhinum minus, Linaria minor, Microrrhinum minus]
common_names:
  de: Kleiner Orant
  de_ch: Kleines Leinkraut
  en: Small Toadflax
levels: [L2, L3]
height_cm: [5, 25]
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
    de: Blüten blasslila, 6–9 mm, kurz gespornt, Schlund etwas offen
    en: Flowers pale lilac, 6–9 mm, short-spurred, throat slightly open
  - organ: stem
    de: Sparrig verzweigt, überall drüsig behaart
    en: Widely branched, glandular-hairy throughout
morphology:
  de: >-
    Das unscheinbare einjährige Kraut trägt schmal lanzettliche, stumpfe und ganzrandige Blätter,
    die unten gegenständig, oben wechselständig stehen. Die kleinen Löwenmäulchen sitzen einzeln
    auf langen, schräg abstehenden Stielen in den Blattachseln. Ihr gelblicher Gaumen verschließt
    den Eingang nicht ganz. Die eiförmige Kapsel öffnet sich mit Poren.
  en: >-
    This inconspicuous annual has narrowly lanceolate, blunt, entire leaves, opposite below and
    alternate above. Its tiny snapdragon flowers sit singly in the leaf axils on long, slanting
    stalks. Their yellowish palate does not quite seal the entrance. The ovoid capsule opens by
    pores.
facts:
  de: >-
    Der wärmeliebende Pionier hat sich entlang der Eisenbahn ausgebreitet und wächst heute häufiger
    im Gleisschotter als auf Äckern. Der griechische Gattungsname bedeutet klaffende Nase und
    beschreibt den Unterschied zu Linaria.
  en: >-
    A warmth-loving pioneer, it spread along the railways and is now commoner on track ballast
    than in fields. The Greek genus name means gaping snout and describes the difference from
    Linaria.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [annual]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [purple, white]
  flower_shape: [two_lipped]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [5_to_10_mm]
  inflorescence: [axillary, raceme]
  inflorescence_outline: [spray]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [6_to_20, over_20]
  flower_orientation: [sideways]
  petal_fusion: [fused]
  flower_markings: [two_colored]
  spur: [short]
  calyx: [free]
  stamen_count: [four]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  upper_lip: [closed_throat]
  leaf_arrangement: [alternate, opposite]
  leaf_shape: [lanceolate, linear]
  leaf_division: [simple]
  foliage_type: [willow_like]
  leaf_margin: [entire]
  leaf_length: [under_2_cm, 2_to_5_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [midrib_only]
  leaf_hairs: [glandular]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [glandular]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [ruderal, arable, scree]
  altitude: [colline, montane]
  soil_moisture: [dry]
  soil_reaction: [calcareous, neutral]
  light: [sun]
