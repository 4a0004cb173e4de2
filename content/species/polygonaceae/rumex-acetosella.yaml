id: 631
scientific_name: Rumex acetosella
author: L.
synonyms: []
common_names:
  de: Kleiner Sauerampfer
  de_ch: Kleiner Sauerampfer
  en: Sheep's Sorrel
levels: [BRONZE, SILVER]
height_cm: [10, 30]
flowering_months: [5, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
toxicity_rejection: >-
  The reference lists skin irritation only; its oxalate content matters only when large amounts
  are ingested.
key_features:
  - organ: leaf
    de: Blätter schmal spießförmig, Ecken abstehend oder aufwärts gebogen
    en: Leaves narrowly spear-shaped, lobes spreading or curved forwards
  - organ: habit
    de: Zierlich, oft rot überlaufen, in Herden
    en: Slender, often flushed red, in patches
morphology:
  de: >-
    Zierliche, oft ganz rot überlaufene Pflanze, die sich mit Wurzelsprossen ausbreitet. Alle
    Blätter sind gestielt, schmal lanzettlich und tragen am Grund zwei waagrecht abstehende oder
    nach vorn gebogene Spießecken. Die Scheiden sind silbrig. Winzige eingeschlechtige Blüten
    stehen in dünnen Rispen; die schwielenlosen Fruchtklappen sind kaum größer als die Nuss.
  en: >-
    A slender plant, often red all over, that spreads by root buds. All leaves are stalked and
    narrowly lanceolate, with two basal lobes that stick out sideways or curve forwards. The sheaths
    are silvery. Tiny unisexual flowers are borne in thin panicles; the wartless valves are scarcely
    larger than the nut.
facts:
  de: >-
    Rote Flecken im Rasen oder auf der Brache verraten von Weitem sauren, mageren Sandboden. Nach
    Bränden und Kahlschlägen erscheint die Art rasch aus ihrer langlebigen Samenbank.
  en: >-
    Its red patches in turf or fallow betray acid, poor, sandy soil from a distance. After fires
    and clear-felling the species quickly reappears from its long-lived seed bank.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [below_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [red, green]
  flower_shape: [inconspicuous]
  flower_size: [under_5_mm]
  inflorescence: [panicle]
  inflorescence_outline: [spray]
  inflorescence_size: [3_to_10_cm, over_10_cm]
  flower_count: [over_20]
  stamen_count: [six]
  flower_sex: [dioecious]
  leaf_arrangement: [basal, alternate]
  leaf_shape: [arrow, lanceolate]
  leaf_division: [simple]
  foliage_type: [arrow_like]
  leaf_margin: [entire]
  leaf_length: [2_to_5_cm]
  leaf_tip: [pointed]
  leaf_base: [eared]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [sheath]
  stem_section: [ridged]
  stem_hairs: [hairless]
  stem_branching: [above, from_base]
  stem_leafiness: [few_leaves]
  fruit_type: [nut]
  fruit_shape: [three_sided]
  fruit_appendage: [none]
  habitat: [dry_grassland, heath, arable]
  altitude: [colline, montane, subalpine]
  soil_moisture: [dry]
  soil_reaction: [acidic]
  light: [sun]
