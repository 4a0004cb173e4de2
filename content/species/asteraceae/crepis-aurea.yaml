id: 214
scientific_name: Crepis aurea
author: (L.) Cass.
synonyms: []
common_names:
  de: Gold-Pippau
  de_ch: Gold-Pippau
  en: Golden Hawk's-beard
levels: [L3]
height_cm: [5, 30]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Ein orangeroter Kopf, Hülle schwarzzottig
    en: One orange-red head, involucre shaggy with black hairs
  - organ: leaf
    de: Rosette kahl, glänzend, buchtig gezähnt
    en: Rosette hairless, glossy, with wavy teeth
morphology:
  de: >-
    Die kahlen, glänzenden Rosettenblätter sind buchtig gezähnt bis schrotsägeförmig und ähneln
    denen eines kleinen Löwenzahns. Der blattlose Stängel trägt meist nur einen 2–3 cm breiten
    Kopf aus orangegelben bis feuerroten Zungenblüten. Hülle und oberster Stängelteil sind dicht
    mit schwarzen Haaren besetzt; der weiche Pappus ist reinweiß.
  en: >-
    The hairless, glossy rosette leaves are wavy-toothed to backward-lobed and resemble those
    of a small dandelion. The leafless stem usually bears just one head 2–3 cm wide of orange
    to fiery red strap florets. The involucre and top of the stem are densely black-haired; the
    soft pappus is pure white.
facts:
  de: >-
    Er ist eine Kennart der Milchkrautweiden, der ertragreichsten Alpweiden auf frischen, nährstoffreichen
    Böden. Das ebenfalls orange blühende Orangerote Habichtskraut hat im Gegensatz zu ihm mehrere
    Köpfe und lang behaarte Blätter.
  en: >-
    It characterises the most productive alpine pastures, those on fresh, nutrient-rich soil.
    Fox-and-cubs, the other common orange composite of the mountains, differs in having several
    heads and long-haired leaves.
traits:
  plant_group: [herb]
  growth_form: [rosette]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [white]
  armature: [none]
  flower_color: [orange]
  flower_shape: [composite_head]
  flower_shade: [bright]
  flower_size: [20_to_40_mm]
  inflorescence: [solitary]
  inflorescence_outline: [single]
  flower_count: [one]
  flower_orientation: [upright]
  flower_sex: [bisexual]
  head_florets: [strap_only]
  involucre_rows: [two_rows]
  involucre_tips: [dark]
  involucre_hairs: [hairy]
  receptacle_scales: [absent]
  leaf_arrangement: [basal]
  leaf_shape: [obovate]
  leaf_division: [pinnately_lobed, simple]
  foliage_type: [dandelion_like]
  leaf_margin: [toothed]
  leaf_length: [2_to_5_cm, 5_to_15_cm]
  leaf_tip: [rounded, pointed]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [spreading]
  stem_branching: [unbranched]
  stem_leafiness: [leafless]
  fruit_type: [achene]
  fruit_shape: [elongated]
  fruit_appendage: [hair_tuft]
  pappus: [simple_hairs]
  habitat: [alpine_grassland, meadow]
  altitude: [subalpine, alpine]
  soil_moisture: [fresh]
  soil_reaction: [neutral]
  light: [sun]
