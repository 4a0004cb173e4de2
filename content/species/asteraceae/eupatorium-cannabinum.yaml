id: 280
scientific_name: Eupatorium cannabinum
author: L.
synonyms: []
common_names:
  de: Gewöhnlicher Wasserdost
  de_ch: Wasserdost
  en: Hemp-agrimony
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [50, 150]
flowering_months: [7, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Das Kraut enthält Pyrrolizidinalkaloide, die der Leber schaden.
  en: The foliage contains pyrrolizidine alkaloids harmful to the liver.
key_features:
  - organ: leaf
    de: Blätter gegenständig, handförmig drei- bis fünfteilig
    en: Leaves opposite, palmately divided into three to five
  - organ: flower
    de: Dichte altrosa Doldenrispen mit weit herausragenden Griffeln
    en: Dense dusky pink corymbs with long protruding styles
morphology:
  de: >-
    Die hohe Staude hat kurzhaarige, oft rote Stängel und gegenständige, kurz gestielte Blätter,
    die bis zum Grund in drei bis fünf lanzettliche, gesägte Abschnitte geteilt sind. Jedes schmale
    Köpfchen enthält nur vier bis sechs rosa Röhrenblüten. Die langen Griffeläste lassen die gewölbten
    Doldenrispen fransig erscheinen.
  en: >-
    This tall perennial has downy, often red stems and opposite, short-stalked leaves divided
    to the base into three to five lanceolate, serrate segments. Each narrow head holds only four
    to six pink tubular florets. The long style branches give the domed corymbs a fluffy look.
facts:
  de: >-
    An feuchten Waldwegen, Schlägen und Ufern ist er im Hochsommer ein Magnet für Falter wie Kaisermantel
    und Spanische Flagge. Cannabinum verweist auf die hanfähnlichen Blätter; mit Hanf oder Dost
    ist er nicht verwandt.
  en: >-
    Along damp forest tracks, clearings and banks it is a late-summer magnet for Silver-washed
    Fritillaries and Jersey Tigers. Cannabinum points to the hemp-like leaves, though it is related
    to neither hemp nor agrimony.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [pink]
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
  involucre_rows: [overlapping]
  involucre_tips: [plain]
  involucre_hairs: [hairy]
  receptacle_scales: [absent]
  leaf_arrangement: [opposite]
  leaf_shape: [lanceolate]
  leaf_division: [trifoliate, palmately_divided]
  foliage_type: [celery_like, hand_like]
  leaf_margin: [serrate]
  leaf_length: [5_to_15_cm]
  leaf_tip: [long_pointed]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [spreading]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [achene]
  fruit_shape: [elongated]
  fruit_appendage: [hair_tuft]
  pappus: [simple_hairs]
  habitat: [forest_edge, wetland, water]
  altitude: [colline, montane]
  soil_moisture: [damp]
  soil_reaction: [neutral, calcareous]
  light: [sun, half_shade]
