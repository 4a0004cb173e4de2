id: 16
scientific_name: Adenostyles alpina
author: (L.) Bluff & Fingerh.
synonyms: [Adenostyles glabra]
common_names:
  de: Kahler Alpendost
  de_ch: Kahler Alpendost
  en: Alpine Adenostyles
levels: [L2, L3]
height_cm: [30, 80]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Die ganze Pflanze führt lebergiftige Pyrrolizidinalkaloide.
  en: The whole plant carries pyrrolizidine alkaloids toxic to the liver.
key_features:
  - organ: leaf
    de: Blätter gleichmäßig gezähnt, derb, nur auf den Nerven behaart
    en: Leaves evenly toothed, firm, hairy only on the veins
  - organ: leaf
    de: Auch obere Blätter gestielt und ohne Öhrchen
    en: Even upper leaves stalked and without auricles
morphology:
  de: >-
    Die rundlich nierenförmigen, etwas ledrigen Blätter sind ziemlich regelmäßig gezähnt und unterseits
    graugrün mit engem, vortretendem Nervennetz, aber ohne Filz. Alle Stängelblätter sind gestielt
    und nicht geöhrt. Die blassrosa bis lila Köpfchen enthalten meist nur drei Röhrenblüten und
    stehen gebüschelt in einer Doldenrispe über dem oft rötlichen Stängel.
  en: >-
    The rounded, kidney-shaped, somewhat leathery leaves are fairly regularly toothed and grey-green
    beneath, with a close, raised network of veins but no felt. All stem leaves are stalked and
    lack auricles. The pale pink to lilac heads usually hold just three tubular florets and cluster
    in a corymb on the often reddish stem.
facts:
  de: >-
    Er wächst auf feuchtem Kalkschutt und in steinigen Bergwäldern, also magerer als sein grauer
    Verwandter. Als Merkhilfe dient: Beim Kahlen ist alles ordentlich, mit gleichen Zähnen, ohne
    Filz und ohne Ohren.
  en: >-
    It grows on damp limestone scree and in stony mountain woods, on leaner ground than its grey
    relative. As a reminder, everything about this one is tidy: even teeth, no felt and no ears.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [pink, purple]
  flower_shape: [composite_head]
  flower_shade: [pale]
  flower_size: [5_to_10_mm]
  inflorescence: [corymb]
  inflorescence_outline: [plate]
  inflorescence_size: [3_to_10_cm, over_10_cm]
  flower_count: [over_20]
  flower_orientation: [upright]
  flower_sex: [bisexual]
  head_florets: [tubular_only]
  involucre_rows: [one_row]
  involucre_tips: [plain]
  involucre_hairs: [hairless]
  receptacle_scales: [absent]
  leaf_arrangement: [alternate]
  leaf_shape: [kidney, heart]
  leaf_division: [simple]
  foliage_type: [rounded, rhubarb_like]
  leaf_margin: [toothed]
  leaf_length: [5_to_15_cm, over_15_cm]
  leaf_tip: [rounded]
  leaf_base: [heart]
  leaf_attachment: [stalked]
  leaf_venation: [palmate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [leathery]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [felted]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [achene]
  fruit_shape: [elongated]
  fruit_appendage: [hair_tuft]
  pappus: [simple_hairs]
  habitat: [scree, forest]
  altitude: [montane, subalpine]
  soil_moisture: [fresh, damp]
  soil_reaction: [calcareous]
  light: [half_shade]
