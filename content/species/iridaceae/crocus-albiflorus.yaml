id: 218
scientific_name: Crocus albiflorus
author: Kit.
synonyms: [Crocus vernus subsp. albiflorus, Crocus vernus]
common_names:
  de: Weißer Krokus
  de_ch: Frühlings-Krokus
  en: Spring Crocus
levels: [L3]
height_cm: [5, 15]
flowering_months: [3, 6]
red_list:
  ch: LC
  de: '3'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: >-
    Gilt als giftig, vor allem die Knolle; ähnelt zudem der tödlich giftigen Herbst-Zeitlose.
  en: Regarded as poisonous, especially the corm; it also resembles the deadly Meadow Saffron.
key_features:
  - organ: leaf
    de: Grasartige Blätter mit weißem Mittelstreifen
    en: Grass-like leaves with a white central stripe
  - organ: flower
    de: Weiße oder violette Trichterblüte mit drei Staubblättern
    en: White or violet funnel-shaped flower with three stamens
morphology:
  de: >-
    Aus einer faserig umhüllten Knolle erscheinen zugleich schmale, am Rand umgerollte Blätter
    und meist eine stängellose Blüte. Ihre lange Röhre geht in sechs längliche, weiße, violette
    oder gestreifte Zipfel über. Die drei orangefarbenen, krausen Narben sind meist kürzer als
    die Staubblätter. Der Fruchtknoten liegt zur Blütezeit im Boden.
  en: >-
    Narrow leaves with rolled margins and usually one stemless flower appear together from a fibre-coated
    corm. The long tube opens into six oblong lobes that are white, violet or striped. The three
    frilled orange stigmas are usually shorter than the stamens. At flowering time the ovary lies
    below ground.
facts:
  de: >-
    Unmittelbar nach der Schneeschmelze überzieht die Art Bergwiesen und Alpweiden zu Tausenden.
    Die Blüten reagieren auf kleinste Temperaturunterschiede und schließen sich schon, wenn eine
    Wolke die Sonne verdeckt.
  en: >-
    Straight after the thaw it covers mountain meadows and pastures in thousands. The flowers
    respond to the slightest change in temperature and begin to close when a cloud hides the sun.
traits:
  plant_group: [herb]
  growth_form: [rosette]
  life_span: [perennial]
  underground_organ: [tuber]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white, purple]
  flower_shape: [funnel]
  flower_shade: [pale]
  petal_count: [six]
  flower_size: [20_to_40_mm, over_40_mm]
  inflorescence: [solitary]
  inflorescence_outline: [single]
  flower_symmetry: [radial]
  flower_count: [one]
  flower_orientation: [upright]
  petal_fusion: [fused]
  petal_tip: [rounded]
  flower_markings: [plain, veined]
  spur: [none]
  calyx: [absent]
  stamen_count: [one_to_three]
  style_count: [one]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  leaf_arrangement: [basal]
  leaf_shape: [linear]
  leaf_division: [simple]
  foliage_type: [grass_like]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm]
  leaf_tip: [rounded, pointed]
  leaf_base: [tapering]
  leaf_attachment: [sheathing]
  leaf_venation: [midrib_only]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [unbranched]
  stem_leafiness: [leafless]
  fruit_type: [capsule]
  fruit_shape: [elongated]
  fruit_appendage: [none]
  habitat: [meadow, alpine_grassland]
  altitude: [montane, subalpine]
  soil_moisture: [fresh]
  soil_reaction: [neutral]
  light: [sun]
