id: 756
scientific_name: Trifolium dubium
author: Sibth.
synonyms: [Trifolium minus]
common_names:
  de: Kleiner Klee
  de_ch: Zweifelhafter Klee
  en: Lesser Trefoil
levels: [L2, L3, BRONZE, SILVER]
height_cm: [5, 25]
flowering_months: [5, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Winzige gelbe Köpfe aus fünf bis zwanzig Blüten
    en: Tiny yellow heads of five to twenty flowers
  - organ: leaf
    de: Blättchen fast kahl, ohne aufgesetztes Spitzchen
    en: Leaflets almost hairless, without an added point
morphology:
  de: >-
    Die fadendünnen, oft rötlichen Stängel liegen nieder oder steigen auf. Die kleinen, bläulich
    grünen Blättchen sind keilförmig und vorn ausgerandet, das mittlere ist kurz gestielt. Meist
    nur fünf bis fünfzehn gelbe Blüten bilden ein lockeres Köpfchen. Ihre glatte Fahne ist längs
    gefaltet und umhüllt später gebräunt die Hülse.
  en: >-
    The thread-thin, often reddish stems trail or ascend. The small, bluish-green leaflets are
    wedge-shaped and notched, the middle one shortly stalked. Usually only five to fifteen yellow
    flowers form a loose little head. Their smooth standard is folded lengthwise and later turns
    brown around the pod.
facts:
  de: >-
    Auch Faden-Klee genannt, duckt er sich in Zierrasen unter dem Mäher hindurch und wächst ebenso
    in Wiesen und Weiden. In Irland wird er am häufigsten als Shamrock getragen.
  en: >-
    It ducks beneath the mower in lawns and grows just as well in meadows and pastures. In Ireland
    it is the plant most often worn as shamrock on St Patrick's Day.
traits:
  plant_group: [herb]
  growth_form: [creeping, ascending]
  life_span: [annual]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [pea]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [under_5_mm]
  inflorescence: [head]
  inflorescence_outline: [ball]
  inflorescence_size: [under_3_cm]
  flower_symmetry: [bilateral]
  flower_count: [6_to_20]
  flower_orientation: [sideways, nodding]
  petal_fusion: [free]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused]
  stamen_count: [seven_to_twelve]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [obovate]
  leaf_division: [trifoliate]
  foliage_type: [clover_like]
  leaf_margin: [toothed]
  leaf_length: [under_2_cm]
  leaf_tip: [notched, rounded]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [small]
  stem_section: [round]
  stem_hairs: [appressed]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [pod]
  fruit_shape: [egg]
  fruit_appendage: [husk]
  habitat: [meadow]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [neutral]
  light: [sun]
