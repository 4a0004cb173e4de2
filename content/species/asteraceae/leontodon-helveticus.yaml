id: 412
scientific_name: Leontodon helveticus
author: Mérat
german_checklist_name: Scorzoneroides helvetica
synonyms: [Scorzoneroides helvetica, Leontodon pyrenaicus subsp. helveticus]
common_names:
  de: Schweizer Schuppenlöwenzahn
  de_ch: Schweizer Milchkraut
  en: Swiss Hawkbit
levels: [L3]
height_cm: [5, 30]
flowering_months: [7, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: stem
    de: Stängel einköpfig, mit mehreren Schuppenblättern, Knospe aufrecht
    en: Stem one-headed, with several scales, bud erect
  - organ: leaf
    de: Blätter deutlich gestielt, seicht gezähnt, kahl oder einfach behaart
    en: Leaves distinctly stalked, shallowly toothed, hairless or with simple hairs
morphology:
  de: >-
    Die schmal verkehrt eiförmigen Rosettenblätter sind in einen deutlichen, oft rötlichen Stiel
    verschmälert und nur entfernt gezähnt. Haare sind, wenn vorhanden, nie gegabelt. Der unverzweigte
    Schaft trägt mehrere Schuppen und einen goldgelben Kopf von 2–3 cm Breite mit schwärzlich
    behaarter Hülle. Der gefiederte Pappus ist gelblich weiß.
  en: >-
    The narrowly obovate rosette leaves taper into a distinct, often reddish stalk and are only
    distantly toothed. Hairs, when present, are never forked. The unbranched scape carries several
    scales and one golden head 2–3 cm wide with a blackish-haired involucre. The feathery pappus
    is yellowish white.
facts:
  de: >-
    Die Art gehört zu den stetigsten der Borstgras- und Krummseggenrasen und zeigt sauren Boden
    an. Trotz des Namens ist sie nicht auf die Schweiz beschränkt, sondern wächst auch in den
    übrigen Alpen, im Schwarzwald und in den Vogesen.
  en: >-
    It is among the most constant species of mat-grass and Carex curvula swards and indicates
    acid soil. Despite its name it is not confined to Switzerland but grows through the Alps and
    in the Black Forest and Vosges.
traits:
  plant_group: [herb]
  growth_form: [rosette]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [white]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [composite_head]
  flower_shade: [bright]
  flower_size: [20_to_40_mm]
  inflorescence: [solitary]
  inflorescence_outline: [single]
  flower_count: [one]
  flower_orientation: [upright]
  flower_sex: [bisexual]
  head_florets: [strap_only]
  involucre_rows: [overlapping]
  involucre_tips: [dark]
  involucre_hairs: [hairy]
  receptacle_scales: [absent]
  leaf_arrangement: [basal]
  leaf_shape: [obovate, lanceolate]
  leaf_division: [simple]
  foliage_type: [dandelion_like, willow_like]
  leaf_margin: [toothed]
  leaf_length: [2_to_5_cm, 5_to_15_cm]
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
  stem_hairs: [hairless, appressed]
  stem_branching: [unbranched]
  stem_leafiness: [leafless]
  fruit_type: [achene]
  fruit_shape: [elongated]
  fruit_appendage: [hair_tuft]
  pappus: [feathery]
  habitat: [alpine_grassland, heath]
  altitude: [subalpine, alpine]
  soil_moisture: [fresh]
  soil_reaction: [acidic]
  light: [sun]
