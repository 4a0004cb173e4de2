id: 342
scientific_name: Gnaphalium uliginosum
author: L.
synonyms: [Filaginella uliginosa]
common_names:
  de: Sumpf-Ruhrkraut
  de_ch: Sumpf-Ruhrkraut
  en: Marsh Cudweed
levels: [SILVER]
height_cm: [5, 20]
flowering_months: [6, 10]
red_list:
  ch: NT
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Bräunliche Köpfchenknäuel, von Blättern sternförmig überragt
    en: Brownish clusters of heads overtopped by radiating leaves
  - organ: habit
    de: Graufilzig, vom Grund an ausgebreitet verzweigt
    en: Grey-felted, with spreading branches from the base
morphology:
  de: >-
    Die kleine Einjährige verzweigt sich vom Grund an und ist überall grauwollig. Ihre wechselständigen
    Blätter sind schmal länglich und zum Grund hin verschmälert. An den Zweigenden sitzen je drei
    bis zehn nur 3–4 mm lange Köpfchen mit hellbraunen, häutigen Hüllblättern in Knäueln, die
    von den obersten Blättern weit überragt werden.
  en: >-
    This small annual branches from the base and is grey-woolly throughout. Its alternate leaves
    are narrowly oblong and taper downwards. At the branch tips, heads only 3–4 mm long with light
    brown, membranous bracts sit in clusters of three to ten, far overtopped by the uppermost
    leaves.
facts:
  de: >-
    Im Acker verrät es verdichtete, zeitweise vernässte Stellen; auch in Fahrspuren und auf Teichböden
    wächst es, oft mit der Kröten-Binse. Eigentliche Sümpfe mit geschlossener Pflanzendecke besiedelt
    es dagegen nicht.
  en: >-
    In arable fields it betrays compacted, periodically waterlogged patches, and it also grows
    in wheel ruts and on pond beds, often with Toad Rush. True marshes with closed vegetation
    are not its home.
traits:
  plant_group: [herb]
  growth_form: [ascending, upright]
  life_span: [annual]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [brown, yellow]
  flower_shape: [composite_head]
  flower_size: [under_5_mm]
  inflorescence: [head]
  inflorescence_outline: [bunch, ball]
  inflorescence_size: [under_3_cm]
  flower_count: [6_to_20, over_20]
  flower_orientation: [upright]
  flower_sex: [bisexual]
  head_florets: [tubular_only]
  involucre_rows: [overlapping]
  involucre_tips: [papery]
  involucre_hairs: [woolly]
  receptacle_scales: [absent]
  leaf_arrangement: [alternate]
  leaf_shape: [linear, lanceolate]
  leaf_division: [simple]
  foliage_type: [willow_like]
  leaf_margin: [entire]
  leaf_length: [2_to_5_cm]
  leaf_tip: [pointed, rounded]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [midrib_only]
  leaf_hairs: [felted]
  leaf_color: [gray]
  leaf_underside: [white_hairy]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [felted]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [achene]
  fruit_shape: [elongated]
  fruit_appendage: [hair_tuft]
  pappus: [simple_hairs]
  habitat: [arable, water, ruderal]
  altitude: [colline, montane]
  soil_moisture: [damp]
  soil_reaction: [acidic]
  light: [sun]
