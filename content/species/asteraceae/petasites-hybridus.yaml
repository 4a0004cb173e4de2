id: 518
scientific_name: Petasites hybridus
author: (L.) G. Gaertn., B. Mey. & Scherb.
synonyms: [Petasites officinalis]
common_names:
  de: Gewöhnliche Pestwurz
  de_ch: Rote Pestwurz
  en: Butterbur
levels: [L2, L3, SILVER]
height_cm: [15, 100]
flowering_months: [3, 5]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Besonders der Wurzelstock ist reich an lebergiftigen Pyrrolizidinalkaloiden.
  en: The rootstock in particular is rich in pyrrolizidine alkaloids that poison the liver.
key_features:
  - organ: flower
    de: Rötliche Köpfchen in dichter, kolbenartiger Traube
    en: Reddish heads in a dense, club-like raceme
  - organ: leaf
    de: Blätter riesig, Stielbucht von Seitennerven begrenzt
    en: Leaves huge, basal notch bordered by side veins
morphology:
  de: >-
    Im Vorfrühling treibt das dicke Rhizom hohle Schäfte mit purpurnen Schuppen und einer walzlichen
    Traube rötlicher Köpfchen ohne Zungen. Erst danach entfalten sich die bis 60 cm und mehr breiten,
    herzförmigen, flach gezähnten Blätter. Sie sind unterseits nur anfangs grauwollig und stehen
    auf gerippten, oben tief gefurchten Stielen.
  en: >-
    In early spring the thick rhizome sends up hollow stalks with purple scales and a cylindrical
    raceme of reddish, rayless heads. Only afterwards do the heart-shaped, shallowly toothed leaves
    unfold, 60 cm or more across. They are grey-woolly beneath only at first and stand on ribbed,
    deeply grooved stalks.
facts:
  de: >-
    Ihre Blätter gehören zu den größten der heimischen Flora und überdachen ganze Bachufer, die
    das Rhizomgeflecht befestigt. Petasos hieß im Griechischen ein breitkrempiger Hut. Der deutsche
    Name erinnert an vergebliche Hoffnungen in Pestzeiten.
  en: >-
    Its leaves are among the largest in the native flora and roof over whole stream banks, which
    the web of rhizomes binds. A petasos was a broad-brimmed Greek hat. The German name recalls
    vain hopes in times of plague.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [below_ground]
  scent: [unpleasant]
  milky_sap: [none]
  armature: [none]
  flower_color: [pink, purple]
  flower_shape: [composite_head]
  flower_shade: [pale]
  flower_size: [5_to_10_mm]
  inflorescence: [raceme]
  inflorescence_outline: [candle]
  inflorescence_size: [over_10_cm]
  flower_count: [over_20]
  flower_orientation: [upright]
  flower_sex: [dioecious]
  head_florets: [tubular_only]
  involucre_rows: [two_rows]
  involucre_tips: [plain]
  involucre_hairs: [hairless]
  receptacle_scales: [absent]
  leaf_arrangement: [basal]
  leaf_shape: [heart, round]
  leaf_division: [simple]
  foliage_type: [rhubarb_like]
  leaf_margin: [toothed]
  leaf_length: [over_15_cm]
  leaf_tip: [rounded]
  leaf_base: [heart]
  leaf_attachment: [stalked]
  leaf_venation: [palmate]
  leaf_hairs: [sparse]
  leaf_color: [green]
  leaf_underside: [green, white_hairy]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [felted]
  stem_branching: [unbranched]
  stem_leafiness: [few_leaves]
  fruit_type: [achene]
  fruit_shape: [elongated]
  fruit_appendage: [hair_tuft]
  pappus: [simple_hairs]
  habitat: [water, wetland, tall_herbs]
  altitude: [colline, montane]
  soil_moisture: [wet, damp]
  soil_reaction: [neutral]
  light: [sun, half_shade]
