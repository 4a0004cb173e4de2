id: 286
scientific_name: Euphrasia rostkoviana
author: Hayne
german_checklist_name: Euphrasia officinalis
synonyms: [Euphrasia officinalis, Euphrasia officinalis subsp. rostkoviana]
common_names:
  de: Echter Augentrost
  de_ch: Wiesen-Augentrost
  en: Eyebright
levels: [L3]
height_cm: [5, 25]
flowering_months: [6, 10]
red_list:
  ch: LC
  de: '3'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Blüten weiß, violett geadert, mit gelbem Fleck, 8–14 mm
    en: Flowers white, violet-veined, with a yellow blotch, 8–14 mm
  - organ: leaf
    de: Blätter klein, spitz gezähnt, obere mit langen Drüsenhaaren
    en: Leaves small, sharply toothed, upper ones with long glandular hairs
morphology:
  de: >-
    Der dünne, bräunliche Stängel ist meist schon unten verzweigt und oben drüsig-flaumig. Die
    sitzenden, eiförmigen Blätter werden etwa 1 cm lang und tragen jederseits drei bis sechs Zähne.
    In beblätterten Ähren stehen Blüten mit kurzer, oft lila getönter Oberlippe und großer Unterlippe
    aus drei tief ausgerandeten Lappen.
  en: >-
    The thin, brownish stem usually branches from low down and is glandular-downy above. The sessile,
    ovate leaves are about 1 cm long, with three to six teeth on each side. Leafy spikes bear
    flowers with a short, often lilac-tinted upper lip and a large lower lip of three deeply notched
    lobes.
facts:
  de: >-
    Als Halbschmarotzer schwächt er die Gräser magerer Weiden, weshalb Bauern ihn Milchdieb nannten.
    Die Blütenzeichnung erinnert an ein bewimpertes Auge. Früh und spät blühende Formen sind an
    den Mahdtermin angepasst.
  en: >-
    As a hemiparasite it weakens the grasses of poor pastures, which is why Alpine farmers called
    it milk thief. The flower's markings suggest an eye with lashes. Early and late flowering
    forms are attuned to the mowing date.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [annual]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [two_lipped]
  petal_count: [five]
  flower_size: [10_to_20_mm, 5_to_10_mm]
  inflorescence: [spike]
  inflorescence_outline: [along_stem, candle]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [6_to_20, over_20]
  flower_orientation: [sideways]
  petal_fusion: [fused]
  flower_markings: [veined, contrasting_center]
  spur: [none]
  calyx: [fused]
  stamen_count: [four]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  upper_lip: [hooded]
  leaf_arrangement: [opposite]
  leaf_shape: [ovate]
  leaf_division: [simple]
  foliage_type: [tiny]
  leaf_margin: [toothed]
  leaf_length: [under_2_cm]
  leaf_tip: [pointed]
  leaf_base: [rounded, tapering]
  leaf_attachment: [sessile]
  leaf_venation: [palmate]
  leaf_hairs: [glandular]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [glandular, appressed]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [elongated, flat]
  fruit_appendage: [none]
  habitat: [meadow, dry_grassland, alpine_grassland]
  altitude: [colline, montane, subalpine]
  soil_moisture: [fresh]
  soil_reaction: [neutral, acidic]
  light: [sun]
