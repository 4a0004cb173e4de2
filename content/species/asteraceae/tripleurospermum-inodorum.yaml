id: 762
scientific_name: Tripleurospermum inodorum
author: (L.) Sch. Bip.
german_checklist_name: Tripleurospermum perforatum
synonyms: [Tripleurospermum perforatum, Matricaria inodora, Matricaria perforata]
common_names:
  de: Geruchlose Kamille
  de_ch: Geruchlose Strandkamille
  en: Scentless Mayweed
levels: [BRONZE, SILVER]
height_cm: [20, 80]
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
    de: Köpfchenboden halbkugelig, markig, ohne Spreublätter
    en: Receptacle hemispherical, solid, without scales
  - organ: leaf
    de: Blätter kahl, fädlich zerteilt, fast geruchlos
    en: Leaves hairless, cut into threads, almost scentless
morphology:
  de: >-
    Der kahle Stängel verzweigt sich meist erst oben und trägt zwei- bis dreifach fiederteilige
    Blätter mit langen, fädlichen Zipfeln. Die Köpfe sind mit 2,5–4 cm recht groß, ihre weißen
    Zungen stehen waagrecht ab. Der gewölbte Boden ist mit Mark gefüllt. Jede Frucht hat drei
    helle Rippen und zwei dunkle Öldrüsen.
  en: >-
    The hairless stem usually branches only above and bears leaves cut two or three times into
    long, thread-like lobes. At 2.5–4 cm the heads are fairly large, their white rays spreading
    horizontally. The domed receptacle is filled with pith. Each fruit has three pale ribs and
    two dark oil glands.
facts:
  de: >-
    An Straßenrändern, auf Erdhaufen und in gedüngten Äckern ist sie heute oft die häufigste «Kamille».
    Eine Pflanze kann Zehntausende Früchte bilden. Der sperrige Gattungsname bedeutet dreirippiger
    Same.
  en: >-
    On verges, soil heaps and fertilised fields it is now often the commonest mayweed. One plant
    can produce tens of thousands of fruits. The unwieldy generic name means three-ribbed seed.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [annual, biennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [composite_head]
  flower_size: [20_to_40_mm]
  inflorescence: [corymb, solitary]
  inflorescence_outline: [single, spray]
  inflorescence_size: [over_10_cm]
  flower_count: [6_to_20, over_20]
  flower_orientation: [upright]
  flower_sex: [bisexual]
  head_florets: [rays_and_disc]
  ray_count: [9_to_20, over_20]
  involucre_rows: [overlapping]
  involucre_tips: [papery]
  involucre_hairs: [hairless]
  receptacle_scales: [absent]
  leaf_arrangement: [alternate]
  leaf_shape: [elliptic]
  leaf_division: [multiply_divided]
  foliage_type: [feathery]
  leaf_margin: [entire]
  leaf_length: [2_to_5_cm, 5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [achene]
  fruit_shape: [elongated]
  fruit_appendage: [none]
  pappus: [scales]
  habitat: [arable, ruderal]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [neutral]
  light: [sun]
