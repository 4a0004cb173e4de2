id: 456
scientific_name: Matricaria chamomilla
author: L.
synonyms: [Matricaria recutita, Chamomilla recutita]
common_names:
  de: Echte Kamille
  de_ch: Echte Kamille
  en: Scented Mayweed
levels: [L2, L3, BRONZE, SILVER]
height_cm: [15, 50]
flowering_months: [5, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
toxicity_rejection: The reference concerns occasional contact allergy, not poisoning.
key_features:
  - organ: flower
    de: Köpfchenboden kegelförmig und hohl, ohne Spreublätter
    en: Receptacle conical and hollow, without scales
  - organ: flower
    de: Weiße Zungen bald herabgeschlagen, kräftiger Duft
    en: White rays soon turned down, strong sweet scent
  - organ: leaf
    de: Blätter kahl, in fädliche Zipfel zerteilt
    en: Leaves hairless, cut into thread-like lobes
morphology:
  de: >-
    Die kahle, verzweigte Einjährige hat zwei- bis dreifach fiederteilige Blätter mit kaum 0,5
    mm breiten Zipfeln. Ihre 1,5–2,5 cm breiten Köpfchen duften beim Zerreiben stark. Während
    der Blüte wölbt sich die gelbe Scheibe zu einem Kegel, der im Längsschnitt hohl ist, und die
    weißen Zungen klappen nach unten.
  en: >-
    This hairless, branched annual has leaves cut two or three times into lobes barely 0.5 mm
    wide. Its heads, 1.5–2.5 cm across, smell strongly when crushed. As flowering goes on, the
    yellow disc rises into a cone that is hollow in lengthwise section, and the white rays fold
    downwards.
facts:
  de: >-
    Sie kam mit dem Ackerbau nach Mitteleuropa und bevorzugt kalkarme Lehmböden. Chamomilla geht
    auf das griechische Wort für «Apfel am Boden» zurück und meint den Duft. Ein Schnitt mit dem
    Daumennagel durchs Köpfchen sichert die Bestimmung.
  en: >-
    It reached Central Europe with farming and prefers lime-poor loam. Chamomilla goes back to
    the Greek for 'ground apple', after the scent. Splitting a head with a thumbnail settles its
    identity.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [annual]
  underground_organ: [taproot]
  runners: [none]
  scent: [aromatic]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [composite_head]
  flower_size: [10_to_20_mm, 20_to_40_mm]
  inflorescence: [corymb, solitary]
  inflorescence_outline: [single, spray]
  inflorescence_size: [over_10_cm]
  flower_count: [6_to_20, over_20]
  flower_orientation: [upright]
  flower_sex: [bisexual]
  head_florets: [rays_and_disc]
  ray_count: [9_to_20]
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
  stem_branching: [above, from_base]
  stem_leafiness: [leafy]
  fruit_type: [achene]
  fruit_shape: [elongated]
  fruit_appendage: [none]
  pappus: [none]
  habitat: [arable, ruderal]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [neutral, acidic]
  light: [sun]
