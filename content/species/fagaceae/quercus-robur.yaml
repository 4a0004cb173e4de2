id: 597
scientific_name: Quercus robur
author: L.
synonyms: [Quercus pedunculata]
common_names:
  de: Stiel-Eiche
  de_ch: Stiel-Eiche
  en: Pedunculate Oak
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [2000, 4000]
flowering_months: [4, 5]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Schwach giftig durch Gerbstoffe; grüne Eicheln können Pferde und Rinder vergiften.
  en: Mildly poisonous through tannins; green acorns can poison horses and cattle.
key_features:
  - organ: leaf
    de: Blätter fast sitzend, rund gelappt, am Grund geöhrt
    en: Leaves almost sessile, round-lobed, eared at the base
  - organ: fruit
    de: Eicheln an langem gemeinsamem Stiel
    en: Acorns on a long common stalk
morphology:
  de: >-
    Der tief gefurchte Stamm löst sich früh in knorrige, weit ausladende Äste auf. Die kahlen,
    unregelmäßig gelappten Blätter stehen büschelig an den Triebenden, sind nur wenige Millimeter
    gestielt und tragen zwei Öhrchen. Seitennerven laufen auch in die Buchten. Ein bis drei längliche,
    frisch gestreifte Eicheln hängen an mehrere Zentimeter langem Stiel.
  en: >-
    The deeply furrowed trunk soon divides into gnarled, wide-spreading boughs. The hairless,
    irregularly lobed leaves cluster at the shoot tips, have stalks of only a few millimetres
    and bear two auricles. Side veins also run into the bays. One to three oblong acorns, striped
    when fresh, hang on a stalk several centimetres long.
facts:
  de: >-
    Kaum ein heimischer Baum beherbergt mehr Insektenarten, darunter Hirschkäfer und viele Gallwespen.
    Sie erträgt schwere, zeitweise überflutete Böden und wird viele Jahrhunderte alt. Der Eichelhäher
    pflanzt sie mit seinen Wintervorräten.
  en: >-
    Hardly any native tree houses more insect species, among them Stag Beetles and many gall wasps.
    It tolerates heavy, periodically flooded soils and lives for many centuries. Jays plant it
    with their winter stores.
traits:
  plant_group: [woody]
  growth_form: [tree]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [green, yellow]
  flower_shape: [inconspicuous]
  flower_size: [under_5_mm]
  inflorescence: [catkin]
  inflorescence_outline: [tassel]
  inflorescence_size: [3_to_10_cm]
  flower_count: [over_20]
  stamen_count: [six]
  flower_sex: [monoecious]
  flowering_stage: [with_leaves]
  leaf_arrangement: [alternate]
  leaf_shape: [obovate]
  leaf_division: [pinnately_lobed]
  foliage_type: [oak_like]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm]
  leaf_tip: [rounded]
  leaf_base: [eared]
  leaf_attachment: [sessile, stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [blue_green]
  leaf_texture: [leathery]
  stipules: [small]
  leaf_persistence: [deciduous]
  stem_hairs: [hairless]
  bark: [furrowed]
  bud_color: [brown]
  fruit_type: [nut]
  fruit_shape: [egg]
  fruit_appendage: [husk]
  habitat: [forest, forest_edge]
  altitude: [colline, montane]
  soil_moisture: [fresh, damp]
  soil_reaction: [neutral, acidic]
  light: [half_shade, sun]
