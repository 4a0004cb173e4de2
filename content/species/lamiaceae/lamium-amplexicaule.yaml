id: 399
scientific_name: Lamium amplexicaule
author: L.
synonyms: []
common_names:
  de: Stängelumfassende Taubnessel
  de_ch: Stängelumfassende Taubnessel
  en: Henbit Dead-nettle
levels: [SILVER]
height_cm: [10, 25]
flowering_months: [3, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Obere Blätter sitzend, nierenförmig, einen Kragen bildend
    en: Upper leaves sessile, kidney-shaped, forming a collar
  - organ: flower
    de: Blüten purpurrosa, mit langer, gerader, aufrechter Röhre
    en: Flowers purplish pink, with a long, straight, erect tube
morphology:
  de: >-
    Die zierliche Einjährige verzweigt sich am Grund und hat auffallend lange Stängelglieder.
    Ihre unteren Blätter sind gestielt und rundlich, die tief gekerbten Tragblätter dagegen umfassen
    den Stängel. Aus diesen Manschetten ragen wenige schlanke, etwa 15 mm lange Blüten; viele
    weitere bleiben als dunkelrote Knospen geschlossen.
  en: >-
    This slight annual branches at the base and has strikingly long internodes. Its lower leaves
    are stalked and rounded, whereas the deeply crenate bracts clasp the stem. A few slender flowers
    about 15 mm long stand up out of these ruffs; many others stay closed as dark red buds.
facts:
  de: >-
    Das Wildkraut lockerer Äcker, Gärten und Weinberge bestäubt sich bei kühlem Wetter in geschlossener
    Blüte selbst (Kleistogamie). So setzt es auch ohne Insekten Früchte an. Amplexicaule bedeutet
    den Stängel umarmend.
  en: >-
    A weed of light fields, gardens and vineyards, it pollinates itself inside closed flowers
    in cool weather (cleistogamy) and so fruits without insects. Amplexicaule means embracing
    the stem.
traits:
  plant_group: [herb]
  growth_form: [ascending]
  life_span: [annual]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [pink, purple]
  flower_shape: [two_lipped]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [whorls]
  inflorescence_outline: [along_stem]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [6_to_20, over_20]
  flower_orientation: [upright]
  petal_fusion: [fused]
  flower_markings: [spotted]
  spur: [none]
  calyx: [fused]
  stamen_count: [four]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  upper_lip: [hooded]
  leaf_arrangement: [opposite]
  leaf_shape: [kidney, round]
  leaf_division: [simple]
  foliage_type: [rounded]
  leaf_margin: [crenate]
  leaf_length: [under_2_cm, 2_to_5_cm]
  leaf_tip: [rounded]
  leaf_base: [heart]
  leaf_attachment: [clasping, stalked]
  leaf_venation: [palmate]
  leaf_hairs: [soft]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [square]
  stem_hairs: [hairless, appressed]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [four_nutlets]
  fruit_shape: [three_sided]
  fruit_appendage: [none]
  habitat: [arable, ruderal]
  altitude: [colline, montane]
  soil_moisture: [dry, fresh]
  soil_reaction: [neutral]
  light: [sun]
