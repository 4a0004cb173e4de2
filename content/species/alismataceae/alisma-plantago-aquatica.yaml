id: 29
scientific_name: Alisma plantago-aquatica
author: L.
synonyms: []
common_names:
  de: Gewöhnlicher Froschlöffel
  de_ch: Gemeiner Froschlöffel
  en: Water-plantain
levels: [BRONZE, SILVER]
height_cm: [30, 100]
flowering_months: [6, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Frisch schwach giftig; der scharfe Saft reizt Haut und Schleimhäute.
  en: Mildly poisonous when fresh; the acrid sap irritates skin and mucous membranes.
key_features:
  - organ: flower
    de: Kleine dreizählige Blüten in großer, quirlästiger Rispe
    en: Small three-petalled flowers in a large, whorled panicle
  - organ: leaf
    de: Lang gestielte, löffelförmige Grundblätter
    en: Long-stalked, spoon-shaped basal leaves
morphology:
  de: >-
    Kahle Sumpfpflanze mit einer Rosette eiförmiger, bogennerviger Blätter, deren Spreite am Grund
    abgerundet oder schwach herzförmig ist. Die blattlose, pyramidenförmige Rispe ist in Stockwerken
    verzweigt. Jede Blüte hat drei grüne Kelchblätter und drei weiße bis blassrosa Kronblätter
    mit gelbem Grund. Etwa zwanzig flache Nüsschen stehen in einem Ring.
  en: >-
    A hairless marsh plant with a rosette of ovate leaves with arching veins, rounded or slightly
    heart-shaped at the base. The leafless, pyramidal panicle branches in tiers. Each flower has
    three green sepals and three white to pale pink petals with a yellow base. About twenty flat
    nutlets stand in a ring.
facts:
  de: >-
    Die Blüten öffnen sich erst gegen Mittag und welken am selben Abend. Unter Wasser bildet die
    Pflanze bandförmige Blätter. Der Artname bedeutet Wasser-Wegerich, doch verwandt sind die
    beiden nicht.
  en: >-
    The flowers do not open until about midday and wither the same evening. Under water the plant
    makes ribbon-shaped leaves. Although the aerial leaves resemble those of a plantain, the two
    are unrelated.
traits:
  plant_group: [herb]
  growth_form: [rosette]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white, pink]
  flower_shape: [star]
  flower_shade: [pale]
  petal_count: [three]
  flower_size: [5_to_10_mm]
  inflorescence: [panicle, whorls]
  inflorescence_outline: [spray]
  inflorescence_size: [over_10_cm]
  flower_symmetry: [radial]
  flower_count: [over_20]
  flower_orientation: [upright, sideways]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [contrasting_center]
  spur: [none]
  calyx: [free]
  stamen_count: [six]
  style_count: [many]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [basal]
  leaf_shape: [ovate, elliptic]
  leaf_division: [simple]
  foliage_type: [lily_like]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm, over_15_cm]
  leaf_tip: [pointed]
  leaf_base: [rounded, heart]
  leaf_attachment: [stalked]
  leaf_venation: [parallel]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [above]
  stem_leafiness: [leafless]
  fruit_type: [achene_cluster]
  fruit_shape: [flat]
  fruit_appendage: [none]
  habitat: [water, wetland]
  altitude: [colline, montane]
  soil_moisture: [wet]
  soil_reaction: [neutral]
  light: [sun]
