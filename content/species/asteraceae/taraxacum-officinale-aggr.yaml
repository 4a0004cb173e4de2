id: 735
scientific_name: Taraxacum officinale aggr.
author: null
synonyms: [Taraxacum sect. Ruderalia]
common_names:
  de: Gewöhnlicher Löwenzahn
  de_ch: Gewöhnlicher Löwenzahn
  en: Dandelion
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [5, 40]
flowering_months: [4, 10]
red_list:
  ch: LC
  de: null
origin:
  ch: I
  de: null
is_toxic: false
key_features:
  - organ: stem
    de: Schaft weit hohl, blattlos, milchend, einköpfig
    en: Scape widely hollow, leafless, milky, one-headed
  - organ: flower
    de: Äußere Hüllblätter zurückgeschlagen
    en: Outer bracts turned down
  - organ: fruit
    de: Pappus auf langem Schnabel, eine Kugel bildend
    en: Pappus on a long beak, forming a globe
morphology:
  de: >-
    Aus einer kräftigen Pfahlwurzel wächst eine Rosette fast kahler, schrotsägeförmiger Blätter
    mit rückwärts gerichteten Lappen. Die glatten, röhrigen Schäfte tragen weder Blätter noch
    Schuppen und je einen 3–5 cm breiten, goldgelben Kopf aus Zungenblüten. Die oben bestachelten
    Früchte hängen mit einem dünnen Stiel an ihrem Schirm aus einfachen Haaren.
  en: >-
    A rosette of almost hairless leaves with backward-pointing lobes grows from a stout taproot.
    The smooth, tubular scapes bear neither leaves nor scales, each ending in one golden head
    of strap florets 3–5 cm wide. The fruits, spiny at the top, hang by a thin stalk from a parachute
    of simple hairs.
facts:
  de: >-
    Gelbe Wiesen im April zeigen starke Düngung an. Hinter der Pusteblume verbergen sich Hunderte
    von Kleinarten, die ihre Samen meist ohne Befruchtung bilden. Schon ein Wurzelstück kann zu
    einer neuen Pflanze austreiben.
  en: >-
    Meadows that turn yellow in April point to heavy manuring. The familiar clock hides hundreds
    of microspecies, most of which set seed without fertilisation. Even a piece of root can sprout
    into a new plant.
traits:
  plant_group: [herb]
  growth_form: [rosette]
  life_span: [perennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [white]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [composite_head]
  flower_shade: [bright]
  flower_size: [20_to_40_mm, over_40_mm]
  inflorescence: [solitary]
  inflorescence_outline: [single]
  flower_count: [one]
  flower_orientation: [upright]
  flower_sex: [bisexual]
  head_florets: [strap_only]
  involucre_rows: [two_rows]
  involucre_tips: [recurved]
  involucre_hairs: [hairless]
  receptacle_scales: [absent]
  leaf_arrangement: [basal]
  leaf_shape: [obovate, lanceolate]
  leaf_division: [pinnately_lobed]
  foliage_type: [dandelion_like]
  leaf_margin: [toothed]
  leaf_length: [5_to_15_cm, over_15_cm]
  leaf_tip: [pointed, rounded]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless, sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [unbranched]
  stem_leafiness: [leafless]
  fruit_type: [achene]
  fruit_shape: [elongated]
  fruit_appendage: [hair_tuft, beak]
  pappus: [simple_hairs]
  habitat: [meadow, ruderal]
  altitude: [colline, montane, subalpine]
  soil_moisture: [fresh]
  soil_reaction: [neutral]
  light: [sun]
