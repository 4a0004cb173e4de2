id: 472
scientific_name: Mercurialis annua
author: L.
synonyms: []
common_names:
  de: Einjähriges Bingelkraut
  de_ch: Einjähriges Bingelkraut
  en: Annual Mercury
levels: [L3, SILVER]
height_cm: [15, 50]
flowering_months: [5, 10]
red_list:
  ch: LC
  de: '*'
origin:
  ch: A
  de: I
is_toxic: true
warning:
  de: >-
    Alle Teile sind giftig, besonders für Weidetiere, bei denen sie rote Blutkörperchen zerstören.
  en: All parts are poisonous, especially to livestock, in which they destroy red blood cells.
key_features:
  - organ: stem
    de: Stängel verzweigt, stumpf vierkantig, gegenständig beblättert, ohne Milchsaft
    en: Stem branched, bluntly four-angled, opposite-leaved, without milky sap
  - organ: flower
    de: Männliche Blüten in Ähren, weibliche fast sitzend
    en: Male flowers in spikes, female ones almost sessile
morphology:
  de: >-
    Die fast kahle, hellgrüne Einjährige ist von unten an gegenständig verzweigt und an den Knoten
    verdickt. Ihre eilanzettlichen Blätter sind stumpf gesägt und fein gewimpert. Männliche Pflanzen
    tragen gelbgrüne Knäuel in aufrechten Scheinähren. Bei weiblichen sitzen die Blüten in den
    Blattachseln und reifen zu zweiknöpfigen, borstigen Kapseln.
  en: >-
    This almost hairless, light green annual has opposite branches from the base up and swollen
    nodes. Its ovate-lanceolate leaves are bluntly serrate and finely fringed. Male plants carry
    yellow-green clusters in upright spikes. On female plants the flowers sit in the leaf axils
    and ripen into two-lobed, bristly capsules.
facts:
  de: >-
    An dieser Art zeigte Camerarius Ende des 17. Jahrhunderts in Tübingen, dass Pflanzen ein Geschlecht
    haben: Isolierte Weibchen bildeten nur taube Samen. Sie wächst in Gärten, Weinbergen und Rübenäckern
    milder Lagen.
  en: >-
    With this species Camerarius showed in Tübingen in the late seventeenth century that plants
    have sexes: isolated females made only empty seeds. It grows in gardens, vineyards and beet
    fields in mild districts.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [annual]
  underground_organ: [taproot]
  runners: [none]
  scent: [unpleasant]
  milky_sap: [none]
  armature: [none]
  flower_color: [green]
  flower_shape: [inconspicuous]
  flower_size: [under_5_mm]
  inflorescence: [spike, axillary]
  inflorescence_outline: [candle]
  inflorescence_size: [3_to_10_cm]
  flower_count: [over_20]
  stamen_count: [seven_to_twelve]
  flower_sex: [dioecious]
  leaf_arrangement: [opposite]
  leaf_shape: [ovate, lanceolate]
  leaf_division: [simple]
  foliage_type: [nettle_like]
  leaf_margin: [crenate, serrate]
  leaf_length: [2_to_5_cm, 5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [rounded]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless, ciliate]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [small]
  stem_section: [square]
  stem_hairs: [hairless]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [round]
  fruit_appendage: [spines]
  habitat: [arable, ruderal]
  altitude: [colline]
  soil_moisture: [fresh]
  soil_reaction: [neutral, calcareous]
  light: [sun]
