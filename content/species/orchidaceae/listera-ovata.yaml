id: 426
scientific_name: Listera ovata
author: (L.) R. Br.
synonyms: [Neottia ovata]
common_names:
  de: Großes Zweiblatt
  de_ch: Grosses Zweiblatt
  en: Common Twayblade
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [20, 60]
flowering_months: [5, 7]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Zwei große, eiförmige, fast gegenständige Blätter
    en: Two large, ovate, almost opposite leaves
  - organ: flower
    de: Grüne Blüten mit tief zweispaltiger Lippe
    en: Green flowers with a deeply forked lip
morphology:
  de: >-
    Im unteren Drittel des Stängels sitzt ein Paar derber, bogennerviger Blätter; darüber ist
    er drüsig behaart und fast blattlos. Die lange, schmale Traube trägt 20 bis über 60 gelbgrüne,
    spornlose Blüten. Fünf Perigonblätter neigen locker zusammen, die etwa 1 cm lange Lippe hängt
    herab.
  en: >-
    A pair of firm leaves with arching veins sits on the lower third of the stem, which is glandular-hairy
    and almost leafless above. The long, narrow raceme bears from 20 to over 60 yellowish-green,
    spurless flowers. Five tepals curve loosely together, and the lip, about 1 cm long, hangs
    down.
facts:
  de: >-
    Eine unserer häufigsten und anspruchslosesten Orchideen. Schlupfwespen und Käfer folgen einer
    Nektarrinne die Lippe hinauf, bis ihnen ein Klebstofftropfen blitzschnell die Pollenpakete
    an den Kopf heftet.
  en: >-
    One of our commonest and least demanding orchids. Ichneumon wasps and beetles follow a nectar
    groove up the lip until a drop of glue instantly fixes the pollen masses to their heads.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [green]
  flower_shape: [orchid]
  petal_count: [six]
  flower_size: [10_to_20_mm]
  inflorescence: [raceme]
  inflorescence_outline: [candle]
  inflorescence_size: [over_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [over_20]
  flower_orientation: [sideways]
  petal_fusion: [free]
  flower_markings: [plain]
  spur: [none]
  calyx: [absent]
  stamen_count: [one_to_three]
  style_count: [one]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  orchid_lip: [two_lobed]
  leaf_arrangement: [opposite]
  leaf_shape: [ovate, elliptic]
  leaf_division: [simple]
  foliage_type: [lily_like]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm]
  leaf_tip: [rounded]
  leaf_base: [rounded]
  leaf_attachment: [sessile, clasping]
  leaf_venation: [parallel]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [glandular]
  stem_branching: [unbranched]
  stem_leafiness: [few_leaves]
  fruit_type: [capsule]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [forest, forest_edge, meadow]
  altitude: [colline, montane, subalpine]
  soil_moisture: [fresh, damp]
  soil_reaction: [neutral, calcareous]
  light: [half_shade, sun]
