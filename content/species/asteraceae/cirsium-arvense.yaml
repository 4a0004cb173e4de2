id: 193
scientific_name: Cirsium arvense
author: (L.) Scop.
synonyms: []
common_names:
  de: Acker-Kratzdistel
  de_ch: Acker-Kratzdistel
  en: Creeping Thistle
levels: [L2, L3, BRONZE, SILVER]
height_cm: [50, 130]
flowering_months: [7, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Viele kleine, blasslila Köpfe in Doldenrispen
    en: Many small, pale lilac heads in corymbs
  - organ: stem
    de: Stängel ungeflügelt, ohne Stacheln, fast kahl
    en: Stem unwinged, spineless, almost hairless
  - organ: habit
    de: Bildet Herden aus Wurzelsprossen
    en: Forms colonies from root suckers
morphology:
  de: >-
    Aus weit kriechenden Wurzeln treiben reich beblätterte, glatte Stängel. Die lanzettlichen
    Blätter sind buchtig gelappt, wellig und stachelig, laufen aber kaum herab und sind oberseits
    kahl. Die zahlreichen, nur 1–2 cm breiten Köpfe blühen lila und haben anliegende, violett
    überlaufene Hüllblätter. Der gefiederte Pappus wird bis 3 cm lang.
  en: >-
    Smooth, very leafy stems sprout from far-creeping roots. The lanceolate leaves are lobed,
    wavy and spiny, but hardly decurrent, and hairless above. The many heads, only 1–2 cm wide,
    are lilac and have appressed, violet-tinged bracts. The feathery pappus grows up to 3 cm long.
facts:
  de: >-
    Schon kurze Wurzelstücke treiben neu aus, was sie zu einem gefürchteten Ackerunkraut macht.
    Eine Herde ist oft ein einziger Klon und funktionell männlich oder weiblich. Die Köpfe duften
    nach Honig.
  en: >-
    Even short pieces of root regrow, which makes it a dreaded arable weed. A colony is often
    a single clone and is functionally either male or female. The heads smell of honey.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [taproot]
  runners: [below_ground]
  scent: [none]
  milky_sap: [none]
  armature: [spiny_leaves]
  flower_color: [purple, pink]
  flower_shape: [composite_head]
  flower_shade: [pale]
  flower_size: [10_to_20_mm]
  inflorescence: [corymb, panicle]
  inflorescence_outline: [spray]
  inflorescence_size: [over_10_cm]
  flower_count: [6_to_20, over_20]
  flower_orientation: [upright]
  flower_sex: [dioecious]
  head_florets: [tubular_only]
  involucre_rows: [overlapping]
  involucre_tips: [spiny]
  involucre_hairs: [hairless, woolly]
  receptacle_scales: [present]
  leaf_arrangement: [alternate]
  leaf_shape: [lanceolate]
  leaf_division: [pinnately_lobed, simple]
  foliage_type: [thistle_like]
  leaf_margin: [spiny, wavy]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless, sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [ridged]
  stem_hairs: [hairless]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [achene]
  fruit_shape: [elongated]
  fruit_appendage: [hair_tuft]
  pappus: [feathery]
  habitat: [arable, ruderal]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [neutral]
  light: [sun]
