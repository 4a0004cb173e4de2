id: 93
scientific_name: Bellis perennis
author: L.
synonyms: []
common_names:
  de: Gänseblümchen
  de_ch: Massliebchen
  en: Daisy
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [4, 15]
flowering_months: [2, 11]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: habit
    de: Niedrige Rosette, blattloser Schaft mit einem Köpfchen
    en: Low rosette, leafless stalk with a single head
  - organ: flower
    de: Weiße, unterseits oft rote Zungen, Hüllblätter stumpf
    en: White rays often red beneath, bracts blunt
  - organ: fruit
    de: Früchte ohne Haarkranz
    en: Fruits without a pappus
morphology:
  de: >-
    Die spateligen, schwach gekerbten Blätter verschmälern sich in einen breiten Stiel und liegen
    als Rosette dem Boden an. Jeder anliegend behaarte Schaft trägt ein 1,5–3 cm breites Köpfchen
    mit vielen weißen, außen oft rot überlaufenen Zungen. Die gelben Röhrenblüten sitzen auf einem
    kegelförmigen, hohlen Boden; ein Pappus fehlt.
  en: >-
    The spoon-shaped, faintly crenate leaves narrow into a broad stalk and lie against the ground
    in a rosette. Each appressed-hairy scape bears one head 1.5–3 cm wide with many white rays,
    often flushed red outside. The yellow florets sit on a conical, hollow receptacle, and there
    is no pappus.
facts:
  de: >-
    Die flache Rosette entgeht Rasenmäher und Weidevieh, darum wird die Art umso häufiger, je
    öfter geschnitten wird. Die Köpfchen schließen sich nachts und bei Regen und erscheinen selbst
    in milden Wintern.
  en: >-
    The flat rosette escapes mower and muzzle, so the more often turf is cut, the commoner the
    plant becomes. The heads appear even in mild winters and close at night and in rain, which
    earned it the name 'day's eye'.
traits:
  plant_group: [herb]
  growth_form: [rosette]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [composite_head]
  flower_size: [10_to_20_mm, 20_to_40_mm]
  inflorescence: [solitary]
  inflorescence_outline: [single]
  flower_count: [one]
  flower_orientation: [upright]
  flower_sex: [bisexual]
  head_florets: [rays_and_disc]
  ray_count: [over_20]
  involucre_rows: [two_rows]
  involucre_tips: [plain]
  involucre_hairs: [hairy]
  receptacle_scales: [absent]
  leaf_arrangement: [basal]
  leaf_shape: [obovate]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [crenate]
  leaf_length: [2_to_5_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [appressed]
  stem_branching: [unbranched]
  stem_leafiness: [leafless]
  fruit_type: [achene]
  fruit_shape: [flat]
  fruit_appendage: [none]
  pappus: [none]
  habitat: [meadow]
  altitude: [colline, montane, subalpine]
  soil_moisture: [fresh]
  soil_reaction: [neutral]
  light: [sun]
