id: 685
scientific_name: Senecio inaequidens
author: DC.
synonyms: []
common_names:
  de: Schmalblättriges Greiskraut
  de_ch: Südafrikanisches Greiskraut
  en: Narrow-leaved Ragwort
levels: [SILVER]
height_cm: [30, 100]
flowering_months: [6, 11]
red_list:
  ch: null
  de: nb
origin:
  ch: N
  de: N
is_toxic: true
warning:
  de: Die lebergiftigen Pyrrolizidinalkaloide können in Futter und Erntegut gelangen.
  en: Its liver-damaging pyrrolizidine alkaloids can contaminate fodder and crops.
key_features:
  - organ: leaf
    de: Blätter linealisch, nur 1–7 mm breit, fein gezähnelt
    en: Leaves linear, only 1–7 mm wide, finely toothed
  - organ: habit
    de: Buschig, am Grund verholzt, bis zum Winter gelb blühend
    en: Bushy, woody at the base, flowering yellow until winter
morphology:
  de: >-
    Die kahle Pflanze verzweigt sich vom holzigen Grund an buschig. Ihre linealischen Blätter
    sind ungleich fein gezähnelt, am Rand oft umgerollt und tragen in den Achseln kleine Blattbüschel.
    Die etwa 2 cm breiten Köpfe nicken als Knospe und haben meist 13 glänzend gelbe Zungen. Die
    Hüllblätter sind dunkel gespitzt.
  en: >-
    This hairless plant branches into a bush from a woody base. Its linear leaves have fine, unequal
    teeth, often rolled margins and small tufts of leaves in their axils. The heads, about 2 cm
    wide, nod in bud and usually have 13 shining yellow rays. The bracts are dark-tipped.
facts:
  de: >-
    Mit Schafwolle aus Südafrika eingeschleppt, breitet es sich seit den 1970er-Jahren rasant
    entlang von Autobahnen und Gleisen aus. In der Schweiz zählt es zu den invasiven Neophyten.
    Inaequidens bedeutet ungleich gezähnt.
  en: >-
    Brought in with wool from South Africa, it has raced along motorways and railways since the
    1970s. Switzerland lists it among its invasive aliens. Inaequidens means unequally toothed.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [composite_head]
  flower_shade: [bright]
  flower_size: [10_to_20_mm, 20_to_40_mm]
  inflorescence: [corymb]
  inflorescence_outline: [spray]
  inflorescence_size: [over_10_cm]
  flower_count: [6_to_20, over_20]
  flower_orientation: [upright]
  flower_sex: [bisexual]
  head_florets: [rays_and_disc]
  ray_count: [9_to_20]
  involucre_rows: [two_rows]
  involucre_tips: [dark]
  involucre_hairs: [hairless]
  receptacle_scales: [absent]
  leaf_arrangement: [alternate]
  leaf_shape: [linear]
  leaf_division: [simple]
  foliage_type: [grass_like, willow_like]
  leaf_margin: [toothed, entire]
  leaf_length: [2_to_5_cm, 5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [eared]
  leaf_attachment: [sessile, clasping]
  leaf_venation: [midrib_only]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [ridged]
  stem_hairs: [hairless]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [achene]
  fruit_shape: [elongated]
  fruit_appendage: [hair_tuft]
  pappus: [simple_hairs]
  habitat: [ruderal]
  altitude: [colline]
  soil_moisture: [dry]
  soil_reaction: [neutral]
  light: [sun]
